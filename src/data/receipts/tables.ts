import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { flag } from '@/data/common/columns';
import type { Category } from '@/domain/receipts/types';

export const receipts = sqliteTable('receipts', {
  id: text().primaryKey(),
  jobId: text(),
  supplier: text().notNull(),
  date: text().notNull(),
  totalMinor: integer().notNull(),
  taxMinor: integer().notNull(),
  category: text().$type<Category>().notNull(),
  isRefund: flag().notNull(),
  taxReclaimable: flag().notNull(),
  imageUri: text(),
  createdAt: text().notNull(),
  ocrText: text(),
});
