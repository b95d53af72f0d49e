import Sqlite from 'better-sqlite3';

import type { Connection, SqlValue } from '@/data/common/connection';

/** Real SQLite under Node, in memory unless given a file. */
export function connectTo(file = ':memory:'): Connection {
  const database = new Sqlite(file);
  const kept = new Map<string, Sqlite.Statement<SqlValue[]>>();
  return {
    async exec(sql) {
      database.exec(sql);
    },
    async query(sql, values) {
      const statement = kept.get(sql) ?? database.prepare<SqlValue[]>(sql);
      kept.set(sql, statement);
      if (statement.reader) return statement.raw().all(...values) as SqlValue[][];
      statement.run(...values);
      return [];
    },
    async keepCopy(label) {
      await database.backup(`${file}.${label}`);
    },
    async close() {
      database.close();
    },
  };
}
