import type { Connection } from './connection';

export async function inTransaction<Result>(
  connection: Connection,
  work: () => Promise<Result>,
): Promise<Result> {
  try {
    await connection.exec('BEGIN IMMEDIATE');
    const result = await work();
    await connection.exec('COMMIT');
    return result;
  } catch (error) {
    // SQLite has already rolled back after some errors, such as a full disk.
    await connection.exec('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
