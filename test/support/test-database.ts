import { join } from 'node:path';

import BetterSqlite from 'better-sqlite3';

import { getUserDatabase, type SqlConnection } from '@/shared/database';

import { createTemporaryDirectory } from './temporary-directory';

/** Returns an `openDatabase` service over real SQLite files in `directory`. */
export function createDatabaseOpener(directory: string) {
  return async (name: string): Promise<SqlConnection> => {
    const database = new BetterSqlite(join(directory, name));
    // expo-sqlite's default; better-sqlite3 would hide a missing pragma.
    database.pragma('foreign_keys = OFF');
    // No test cuts the power, so none needs to wait for the disk.
    database.pragma('synchronous = OFF');
    return {
      executeScript: async (sql) => void database.exec(sql),
      async queryRows(sql, params) {
        const statement = database.prepare(sql);
        if (statement.reader) return statement.raw().all(...params);
        statement.run(...params);
        return [];
      },
      close: async () => void database.close()
    };
  };
}

export function createTestDatabase() {
  return getUserDatabase({ openDatabase: createDatabaseOpener(createTemporaryDirectory()) });
}
