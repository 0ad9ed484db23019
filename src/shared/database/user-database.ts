import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import { memoizeByObject } from '@/shared/lib';

import { migrateDatabase } from './migrate';
import { runInTransaction, type SqlConnection } from './sql-connection';

export const USER_DATABASE_NAME = 'boletarium.db';

// secure_delete overwrites deleted content, which "Delete all personal data" relies on.
const CONNECTION_PRAGMAS =
  'PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;';

export type Orm = SqliteRemoteDatabase;

/**
 * The only access to the user's records. Operations run one at a time, in call order, so an
 * operation must use its `orm` argument: awaiting another `read` or `write` inside it deadlocks.
 */
export interface UserDatabase {
  read<Result>(operation: (orm: Orm) => PromiseLike<Result>): Promise<Result>;
  /** Runs `operation` in a transaction. */
  write<Result>(operation: (orm: Orm) => PromiseLike<Result>): Promise<Result>;
  /** Empties the write-ahead log, which still holds the pages of deleted rows. */
  truncateLog(): Promise<void>;
}

interface DatabaseOpener {
  openDatabase(name: string): Promise<SqlConnection>;
}

/** Returns the one queue of these services, shared by the screens and the background task. */
export const getUserDatabase = memoizeByObject(createUserDatabase);

function createUserDatabase(opener: DatabaseOpener): UserDatabase {
  let session: { connection: SqlConnection; orm: Orm } | undefined;
  let queueTail: Promise<unknown> = Promise.resolve();

  // The first operation opens the file. After a failure the next operation tries again.
  function enqueueOperation<Result>(
    operation: (connection: SqlConnection, orm: Orm) => PromiseLike<Result>
  ): Promise<Result> {
    const result = queueTail.then(async () => {
      session ??= await openSession(opener);
      return operation(session.connection, session.orm);
    });
    queueTail = result.catch(() => undefined);
    return result;
  }

  return {
    read: (operation) => enqueueOperation((_connection, orm) => operation(orm)),
    write: (operation) =>
      enqueueOperation((connection, orm) =>
        runInTransaction(connection, async () => operation(orm))
      ),
    truncateLog: () =>
      enqueueOperation((connection) => connection.executeScript('PRAGMA wal_checkpoint(TRUNCATE)'))
  };
}

async function openSession(opener: DatabaseOpener) {
  const connection = await opener.openDatabase(USER_DATABASE_NAME);
  try {
    await connection.executeScript(CONNECTION_PRAGMAS);
    await migrateDatabase(connection);
  } catch (error) {
    await connection.close();
    throw error;
  }
  const orm = drizzle(async (sql, params, method) => {
    const rows = await connection.queryRows(sql, params);
    // For `get`, Drizzle expects the row itself, or undefined, in place of the row list.
    return { rows: (method === 'get' ? rows[0] : rows) as unknown[] };
  });
  return { connection, orm };
}
