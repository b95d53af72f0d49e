import { followsUkRules } from '@/domain/common/currency';
import type { Currency } from '@/domain/common/types';
import type { Category } from '@/domain/receipts/types';

import type { Figure } from './figures';
import { headName } from './headName';
import { knownSupplier } from './knownSupplier';
import { capitals } from './misread';
import { COMPANY } from './phrases';
import type { Row } from './rows';

interface Supplier {
  name: string;
  category: Category | null;
}

const LONGEST_HEAD = 12;

/** A known merchant under its proper name, or else the likeliest name above the first price. */
export function supplierOf(
  rows: readonly Row[],
  figures: readonly Figure[],
  currency: Currency,
): Supplier | null {
  const firstPrice = figures.find(({ doubtful, row }) => !doubtful && row > 0)?.row;
  const headLength = Math.min(firstPrice ?? rows.length, LONGEST_HEAD);
  const name = headName(rows, headLength);
  // Abroad, a brand that is known in the UK is often run by a local company, which is then the supplier.
  const isLocalCompany = !followsUkRules(currency) && name !== null && COMPANY.test(capitals(name));
  const known = isLocalCompany ? null : knownSupplier(rows, headLength);
  return known ?? (name === null ? null : { name, category: null });
}
