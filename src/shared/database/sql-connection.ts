export type SqlValue = string | number | null | Uint8Array;

/** One open SQLite database. */
export interface SqlConnection {
  executeScript(sql: string): Promise<void>;
  /** Runs one statement and returns its rows as arrays of column values. */
  queryRows(sql: string, params: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
}

export async function runInTransaction<Result>(
  connection: SqlConnection,
  runStatements: () => Promise<Result>
): Promise<Result> {
  await connection.executeScript('BEGIN IMMEDIATE');
  try {
    const result = await runStatements();
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself on a full disk; ROLLBACK then fails and must not hide `error`.
    await connection.executeScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
