import { backupDatabaseAsync, openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';

import { claimDatabase } from './claimDatabase';
import type { Connection, SqlValue } from './connection';

const FILE_NAME = 'builder-invoicing.db';
const MOST_STATEMENTS_KEPT = 200;

/** Phones cut text short at a NUL, which pasted or recognised text can hold. */
const withoutNul = (value: SqlValue): SqlValue =>
  typeof value === 'string' ? value.replaceAll('\0', ' ') : value;

export async function connect(): Promise<Connection> {
  await claimDatabase();
  const database = await openDatabaseAsync(FILE_NAME);
  // Preparing and finalising are each a trip to another thread, so statements are kept for next time.
  const kept = new Map<string, SQLiteStatement>();

  return {
    exec: (sql) => database.execAsync(sql),

    async query(sql, values) {
      const statement = kept.get(sql) ?? (await database.prepareAsync(sql));
      kept.delete(sql);
      let rows: SqlValue[][];
      try {
        const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(
          values.map(withoutNul),
        );
        rows = await result.getAllAsync();
      } catch (error) {
        // Finalising a failed statement repeats its error.
        await statement.finalizeAsync().catch(() => undefined);
        throw error;
      }
      kept.set(sql, statement);
      for (const [stalestSql, stalest] of kept) {
        if (kept.size <= MOST_STATEMENTS_KEPT) break;
        kept.delete(stalestSql);
        await stalest.finalizeAsync();
      }
      return rows;
    },

    async keepCopy(label) {
      const copy = await openDatabaseAsync(`${label}-${FILE_NAME}`);
      try {
        await backupDatabaseAsync({ sourceDatabase: database, destDatabase: copy });
      } finally {
        await copy.closeAsync();
      }
    },

    close: () => database.closeAsync(),
  };
}
