import type { Database } from '@/data/common/sql';

import { LoosePhotosRepo } from './LoosePhotosRepo';
import { ReceiptListRepo } from './ReceiptListRepo';
import { ReceiptsRepo } from './ReceiptsRepo';

export interface ReceiptRepos {
  receipts: ReceiptsRepo;
  receiptList: ReceiptListRepo;
  loosePhotos: LoosePhotosRepo;
}

export function receiptRepos(db: Database): ReceiptRepos {
  return {
    receipts: new ReceiptsRepo(db),
    receiptList: new ReceiptListRepo(db),
    loosePhotos: new LoosePhotosRepo(db),
  };
}
