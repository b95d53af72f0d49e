import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { flag } from '@/data/common/columns';

export const clients = sqliteTable('clients', {
  id: text().primaryKey(),
  name: text().notNull(),
  email: text().notNull(),
  phone: text().notNull(),
  address: text().notNull(),
  deductsCis: flag(),
  reverseCharge: flag().notNull(),
  searchText: text().notNull(),
  createdAt: text().notNull(),
});
