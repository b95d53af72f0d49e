import { lettersIn, termsIn, type Meaning } from './vocabulary';

/** What a figure is, going by the words beside it. */
export type Role =
  | 'due' // The last word on what is owed: TO PAY, GRAND TOTAL, TOTAL INC VAT.
  | 'total'
  | 'amount' // Often the total, on a slip that has no other: AMOUNT, FEE, BALANCE.
  | 'subtotal'
  | 'net'
  | 'tax'
  | 'gross'
  | 'inclusive' // "Inc VAT" stands beside the tax on some receipts, and beside the total on others.
  | 'card'
  | 'cash'
  | 'prepaid'
  | 'change'
  | 'saving'
  | 'extra'
  | 'rounding'
  | 'aside' // No part of this sale: points, a credit limit, an account's balance.
  | 'item';

export interface Label {
  role: Role;
  /** From 0 to 1: the share of the label that is known words. A product's name may hold TOTAL too. */
  clarity: number;
  meanings: ReadonlySet<Meaning>;
}

/** The first rule whose meanings are all in the label gives the role. */
const RULES: readonly (readonly [Role, ...Meaning[]])[] = [
  ['aside', 'aside'],
  ['aside', 'account', 'balance'],
  ['aside', 'card', 'balance'],
  ['aside', 'prepaid', 'balance'],
  ['aside', 'account', 'total'],
  ['change', 'change'],
  ['total', 'total', 'including', 'saving'],
  ['prepaid', 'prepaid'],
  ['prepaid', 'saving', 'paid'],
  ['saving', 'saving'],
  ['net', 'excluding'],
  ['subtotal', 'sub'],
  ['tax', 'tax', 'included'],
  ['due', 'total', 'including'],
  ['due', 'due', 'including'],
  ['gross', 'gross', 'tax'],
  ['inclusive', 'tax', 'including'],
  ['net', 'net', 'tax'],
  ['net', 'goods'],
  ['tax', 'tax'],
  ['due', 'total', 'rounding'],
  ['rounding', 'rounding'],

  ['extra', 'extra'],
  ['card', 'card'],
  ['cash', 'cash'],
  ['due', 'due'],
  ['due', 'total', 'final'],
  ['due', 'amount', 'final'],
  ['cash', 'paid'],
  ['subtotal', 'total', 'count'],
  ['total', 'total'],
  ['net', 'net'],
  ['gross', 'gross'],
  ['gross', 'including'],
  ['card', 'account'],
  ['amount', 'refund'],
  ['amount', 'balance'],
  ['amount', 'amount'],
];

const LEAST_CLARITY = 0.34;

export function roleOf(meanings: ReadonlySet<Meaning>): Role {
  return RULES.find(([, ...needed]) => needed.every((meaning) => meanings.has(meaning)))?.[0] ?? 'item';
}

/** Null where the text has no words at all. */
export function labelOf(plain: string): Label | null {
  const { terms, otherLetters } = termsIn(plain);
  const meanings = new Set(terms.map(({ meaning }) => meaning).filter((meaning) => meaning !== 'filler'));
  if (meanings.size === 0 && otherLetters === 0) return null;
  const clarity = lettersIn(terms) / (lettersIn(terms) + otherLetters);
  return { role: clarity < LEAST_CLARITY ? 'item' : roleOf(meanings), clarity, meanings };
}
