import initialScript from './migrations/0000_initial.sql';
import { runInTransaction, type SqlConnection } from './sql-connection';

/** The script at index n upgrades `user_version` n to n + 1. Released scripts never change. */
const MIGRATION_SCRIPTS = [initialScript];

export class NewerDatabaseError extends Error {}

export async function migrateDatabase(
  connection: SqlConnection,
  scripts: string[] = MIGRATION_SCRIPTS
): Promise<void> {
  const rows = await connection.queryRows('PRAGMA user_version', []);
  const storedVersion = Number(rows[0]?.[0]);
  if (storedVersion > scripts.length) {
    throw new NewerDatabaseError(
      `user_version must be at most ${scripts.length}, received ${storedVersion}`
    );
  }
  for (const [index, script] of scripts.entries()) {
    if (index < storedVersion) continue;
    await runInTransaction(connection, () =>
      connection.executeScript(`${script}\nPRAGMA user_version = ${index + 1};`)
    );
  }
}
