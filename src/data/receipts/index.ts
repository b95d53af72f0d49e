import type { Database } from '@/data/common/sql';

import { ReceiptsRepo } from './ReceiptsRepo';

export interface ReceiptRepos {
  receipts: ReceiptsRepo;
}

export function receiptRepos(db: Database): ReceiptRepos {
  return { receipts: new ReceiptsRepo(db) };
}
