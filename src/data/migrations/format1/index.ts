import { BUSINESS } from './business';
import { COSTING } from './costing';
import { DOCUMENTS } from './documents';
import { JOBS } from './jobs';
import { MILEAGE } from './mileage';
import { RECEIPTS } from './receipts';

// Tables are STRICT, so SQLite itself refuses a fraction of a penny.
export const FORMAT_1 = [BUSINESS, JOBS, RECEIPTS, COSTING, DOCUMENTS, MILEAGE].join('\n');
