import { sumOf } from '@/domain/common/money';
import type { Currency, Minor } from '@/domain/common/types';

import type { Clue } from './evidence';
import { bandsOf, withRole, type Figure } from './figures';
import type { Role } from './labels';
import { couldBeTaxOn, fitsKnownRate } from './taxRates';

const RUNNING_SUMS: readonly Role[] = ['due', 'total', 'amount', 'subtotal', 'net'];
const PAYMENTS: readonly Role[] = ['cash', 'card', 'prepaid'];
// How many figures apart the parts of one sum may stand. It also bounds the work.
const REACH = 6;

/** What was handed over, less the change. */
function paidLessChange(figures: readonly Figure[]): Clue<Minor>[] {
  const sums = new Set(figures.filter(({ role }) => !PAYMENTS.includes(role)).map(({ minor }) => minor));
  return figures.flatMap((change, index) => {
    if (change.role !== 'change') return [];
    const before = figures.slice(Math.max(index - REACH, 0), index);
    const payments = withRole(before, ...PAYMENTS).map(({ minor }) => minor);
    // It is all the tenders together, or the last of them, or a figure just above whose label was misread.
    const unread = withRole(before.slice(-1), 'item').map(({ minor }) => minor);
    const printed = [sumOf(payments, (minor) => minor), ...payments.slice(-1), ...unread]
      .map((handedOver) => handedOver - change.minor)
      .find((paid) => paid > 0 && sums.has(paid));
    if (printed !== undefined && (change.minor > 0 || payments.length > 0)) {
      return [{ value: printed, reason: 'change', weight: 3.5 }];
    }
    const paid = payments.slice(-1).map((handedOver) => handedOver - change.minor);
    return paid.map((value) => ({ value, reason: 'change', weight: change.doubtful ? 0 : 2 }));
  });
}

/** The ways in which a figure can move a running sum. Signs are often lost, and tax may be included. */
function movesOf({ role, minor, negative }: Figure): Minor[] {
  if (role === 'tax' || role === 'extra') return [minor];
  if (role === 'saving') return [-minor];
  if (role === 'rounding') return [minor, -minor];
  return role === 'item' ? [negative ? -minor : minor] : [];
}

/** A sum that tax, delivery, a discount or rounding turns into a later one was not the last word. */
function carriedForward(figures: readonly Figure[]): Clue<Minor>[] {
  return figures.flatMap((base, index) => {
    if (!RUNNING_SUMS.includes(base.role) || base.minor === 0) return [];
    const clues: Clue<Minor>[] = [];
    let reachable = [base.minor];
    for (const next of figures.slice(index + 1, index + 1 + REACH)) {
      // A VAT analysis adds up within each rate, which says nothing of the whole sale.
      if (next.role === 'change' || (next.tabled && (next.role === 'gross' || next.row === base.row))) break;
      const isResult = !['tax', 'extra', 'saving', 'aside', 'net'].includes(next.role);
      if (isResult && next.minor !== base.minor && reachable.includes(next.minor)) {
        clues.push({ value: next.minor, reason: 'carried to', weight: 3 });
        clues.push({ value: base.minor, reason: 'carried from', weight: next.role === 'item' ? -1 : -4 });
        break;
      }
      reachable = reachable.concat(movesOf(next).flatMap((move) => reachable.map((sum) => sum + move)));
    }
    return clues;
  });
}

/** Net, tax and their sum in a column, whichever labels have slipped beside them. */
function netPlusTax(figures: readonly Figure[], currency: Currency): Clue<Minor>[] {
  return figures.flatMap((sum, index) => {
    const [net, tax] = [figures[index - 2], figures[index - 1]];
    if (!net || !tax || tax.minor === 0 || net.minor + tax.minor !== sum.minor) return [];
    if (sum.tabled || PAYMENTS.includes(sum.role) || !couldBeTaxOn(tax.minor, net.minor, currency)) return [];
    return [{ value: sum.minor, reason: 'carried to', weight: 3 }];
  });
}

/** The printed tax is a known share of the total, and a larger share of the sum before tax. */
function inProportionToTax(figures: readonly Figure[], currency: Currency): Clue<Minor>[] {
  const taxes = withRole(figures, 'tax', 'inclusive')
    .filter(({ minor }) => minor > 0)
    .slice(-REACH);
  const isTaxedNet = (net: (tax: Minor) => Minor): boolean =>
    taxes.some(({ minor, rate }) => fitsKnownRate(minor, net(minor), rate, currency));
  return figures.flatMap(({ minor, role }) => {
    if (role === 'gross') return [];
    if (isTaxedNet((tax) => minor - tax)) return [{ value: minor, reason: 'holds tax', weight: 1.25 }];
    return role === 'total' && isTaxedNet(() => minor)
      ? [{ value: minor, reason: 'before tax', weight: -2.5 }]
      : [];
  });
}

/** Each row of a VAT analysis covers one rate's goods, and together they cover the sale. */
function bandsAddedUp(figures: readonly Figure[]): Clue<Minor>[] {
  const bands = bandsOf(figures).map(({ gross }) => gross);
  if (new Set(bands).size < 2) return [];
  const all = sumOf(bands, (minor) => minor);
  const isPrinted = figures.some(({ minor }) => minor === all);
  // The last row may be the table's own total.
  const whole = isPrinted ? all : (bands.find((minor) => minor * 2 === all) ?? all);
  return [
    { value: whole, reason: 'bands', weight: isPrinted || whole !== all ? 1.75 : 0 },
    ...bands.filter((minor) => minor !== whole).map((value) => ({ value, reason: 'one band', weight: -3 })),
  ];
}

/** The goods above the first sum add up to it, and none of them costs more than the whole. */
function goodsAddedUp(figures: readonly Figure[]): Clue<Minor>[] {
  const lineEnds = figures.filter(({ row }, index) => figures[index + 1]?.row !== row);
  const clues: Clue<Minor>[] = [];
  let [sum, count] = [0, 0];
  for (const { role, minor, negative } of lineEnds) {
    if (count > 0 && minor === Math.abs(sum) && (role !== 'item' || count > 2)) {
      clues.push({ value: minor, reason: 'goods', weight: 1.5 });
      break;
    }
    if (role !== 'item' && role !== 'saving' && role !== 'amount' && role !== 'extra') continue;
    sum += negative || role === 'saving' ? -minor : minor;
    count += 1;
  }
  return clues;
}

/** What is left after a deposit or a voucher is a payment, and not what the goods cost. */
function leftAfterPartPayment(figures: readonly Figure[]): Clue<Minor>[] {
  return figures.flatMap((rest, index) => {
    const [whole, part] = [figures[index - 2], figures[index - 1]];
    if (!whole || !part || !['due', 'total'].includes(whole.role) || !PAYMENTS.includes(part.role)) return [];
    if (part.minor === 0 || rest.minor === 0 || whole.minor - part.minor !== rest.minor) return [];
    return [
      { value: whole.minor, reason: 'change', weight: 3.5 },
      { value: rest.minor, reason: 'part payment', weight: -6 },
    ];
  });
}

/** What the receipt's own sums say about its total. */
export function arithmeticClues(figures: readonly Figure[], currency: Currency): Clue<Minor>[] {
  return [
    ...paidLessChange(figures),
    ...carriedForward(figures),
    ...netPlusTax(figures, currency),
    ...inProportionToTax(figures, currency),
    ...bandsAddedUp(figures),
    ...goodsAddedUp(figures),
    ...leftAfterPartPayment(figures),
  ];
}
