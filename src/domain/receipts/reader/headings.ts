import type { Amount } from './amounts';
import { roleOf, type Label } from './labels';
import { nearest, xAt, type Row } from './rows';
import { lettersIn, termsIn, type Meaning, type Term } from './vocabulary';

/** A label that stands above its figures. */
interface Heading extends Label {
  x: number;
}

const NOUNS: readonly Meaning[] = ['total', 'amount', 'tax', 'net', 'goods', 'gross', 'rate', 'balance'];
// The nouns that make one heading when they stand together: VAT AMOUNT, GOODS VALUE.
const PHRASES = ['tax amount', 'tax rate', 'net amount', 'goods amount', 'gross amount', 'total amount'];
const LOOSE_PHRASES = ['total tax', 'total goods', 'total net', 'tax total', 'goods total', 'net total'];
const FOLLOWERS: readonly Meaning[] = ['due', 'paid', 'filler'];
const LEAST_CLARITY = 0.6;

function continues(phrase: readonly Term[], next: Term, row: Row, phrases: readonly string[]): boolean {
  const last = phrase[phrase.length - 1];
  if (!last || /[%|]| {2}/.test(row.plain.slice(last.end, next.start))) return false;
  if (FOLLOWERS.includes(next.meaning) || !NOUNS.includes(last.meaning)) {
    return !FOLLOWERS.includes(last.meaning) || last.meaning === 'filler';
  }
  return phrase.length === 1 && phrases.includes(`${last.meaning} ${next.meaning}`);
}

function headingsOf(row: Row, terms: readonly Term[], phrases: readonly string[]): Heading[] {
  const groups: Term[][] = [];
  for (const term of terms) {
    const open = groups[groups.length - 1];
    if (open && continues(open, term, row, phrases)) open.push(term);
    else groups.push([term]);
  }
  return groups
    .map((group) => {
      const meanings = new Set(group.map(({ meaning }) => meaning));
      const middle = ((group[0]?.start ?? 0) + (group[group.length - 1]?.end ?? 0)) / 2;
      const role = meanings.has('rate') || row.plain[group[0]?.end ?? 0] === '%' ? 'aside' : roleOf(meanings);
      return { role, clarity: 1, meanings, x: xAt(row, middle) };
    })
    .filter(({ role }) => role !== 'item');
}

/**
 * The heading over each of a row's amounts, as in a merchant's Goods, VAT, Invoice total. They pair off
 * in order where the counts agree, since a box of several words places each only roughly.
 */
export function headingsOver(amounts: readonly Amount[], row: Row, above: Row): (Heading | undefined)[] {
  const { terms, otherLetters } = termsIn(above.plain);
  if (lettersIn(terms) < LEAST_CLARITY * (lettersIn(terms) + otherLetters)) return [];
  // Over a list of goods, TOTAL and VAT are each line's own.
  if (terms.some(({ meaning }) => meaning === 'count')) return [];

  const loose = headingsOf(above, terms, [...PHRASES, ...LOOSE_PHRASES]);
  const readings = [headingsOf(above, terms, PHRASES), loose].flatMap((headings) => [
    headings,
    headings.filter(({ role }) => role !== 'aside'),
  ]);
  return (
    readings.find(({ length }) => length === amounts.length) ??
    amounts.map(({ start, end }) => nearest(loose, xAt(row, (start + end) / 2)))
  );
}
