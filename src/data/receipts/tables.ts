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

// The rest are worked out from `receipts`.

/** A row for every month that has had a receipt. Refunds are taken off. */
export const receiptMonths = sqliteTable('receipt_months', {
  month: text().primaryKey(),
  spentMinor: integer().notNull(),
});

/** Which of a month's receipts hold a word, as their rowids, each followed by a comma. */
export const receiptWords = sqliteTable('receipt_words', {
  month: text().notNull(),
  word: text().notNull(),
  rowids: text().notNull(),
});

/** Photo files that may exist and that no receipt names. `turn` only ever rises. */
export const loosePhotos = sqliteTable('loose_photos', {
  turn: integer().primaryKey(),
  path: text().notNull(),
});
