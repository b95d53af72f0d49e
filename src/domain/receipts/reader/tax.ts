import { sumOf } from '@/domain/common/money';
import type { Currency, Minor } from '@/domain/common/types';

import { verdict, type Clue } from './evidence';
import { withRole, type Figure } from './figures';
import { couldBeTaxOn, fitsKnownRate, looksLikeRate } from './taxRates';

function labelClue({ minor, clarity, doubtful, meanings, tabled }: Figure, currency: Currency): Clue<Minor> {
  const unsure = doubtful || clarity < 0.5 || looksLikeRate(minor, currency);
  const weight = unsure ? 0.5 : minor === 0 ? 2 : meanings.has('total') ? 4 : 3;
  return { value: minor, reason: tabled ? 'table' : 'label', weight };
}

/** Several rates, or several taxes, each have a line. Their sum is stated in parts, so it is no guess. */
function partsAddedUp(taxes: readonly Figure[]): Clue<Minor>[] {
  const parts = taxes.filter(({ minor, doubtful }) => minor > 0 && !doubtful);
  const blocks: Figure[][] = [];
  for (const part of parts) {
    const block = blocks[blocks.length - 1];
    const last = block?.[block.length - 1];
    if (block && last && part.row > last.row && part.row - last.row <= 2 && part.tabled === last.tabled) {
      block.push(part);
    } else blocks.push([part]);
  }
  return blocks
    .filter((block) => new Set(block.map(({ minor }) => minor)).size > 1)
    .flatMap((block) => {
      const all = sumOf(block, ({ minor }) => minor);
      const printedSum = block.find(({ minor }) => minor * 2 === all);
      const value = printedSum?.minor ?? all;
      // A line that calls itself the total and is not one shows that something was misread.
      const weight = printedSum || !block.some(({ meanings }) => meanings.has('total')) ? 4 : 0;
      const lesser = block.filter(({ minor }) => minor !== value);
      return [
        { value, reason: 'parts', weight },
        ...lesser.map(({ minor }) => ({ value: minor, reason: 'a part', weight: -2 })),
      ];
    });
}

function agreesWithTotal(
  tax: Figure,
  figures: readonly Figure[],
  total: Minor,
  currency: Currency,
): Clue<Minor>[] {
  const net = total - tax.minor;
  const clues: Clue<Minor>[] = [];
  if (tax.minor > 0 && figures.some(({ minor }) => minor === net)) {
    clues.push({ value: tax.minor, reason: 'net', weight: 3 });
  }
  if (fitsKnownRate(tax.minor, net, tax.rate, currency))
    clues.push({ value: tax.minor, reason: 'rate', weight: 3 });
  return clues;
}

/** With its label misread, the tax still stands between the net and the total, at the right rate. */
function unlabelledTax(figures: readonly Figure[], total: Minor, currency: Currency): Clue<Minor>[] {
  return withRole(figures, 'item', 'aside', 'total', 'amount')
    .filter(({ minor, rate, row }) => {
      const net = figures.find((other) => other.minor === total - minor && other.role !== 'item');
      return (
        minor > 0 && net && Math.abs(net.row - row) <= 1 && fitsKnownRate(minor, net.minor, rate, currency)
      );
    })
    .map(({ minor }) => ({ value: minor, reason: 'unlabelled', weight: 3 }));
}

/** The tax as the receipt states it. It is claimed back, so it is never worked out from a rate. */
export function taxOf(figures: readonly Figure[], total: Minor | null, currency: Currency): Minor | null {
  const ceiling = total ?? Math.max(0, ...figures.map(({ minor }) => minor));
  const isPossible = (tax: Minor): boolean => couldBeTaxOn(tax, ceiling - tax, currency);
  const taxes = withRole(figures, 'tax', 'inclusive').filter(({ minor }) => isPossible(minor));
  const clues = [...taxes.map((tax) => labelClue(tax, currency)), ...partsAddedUp(taxes)];
  if (total !== null) {
    clues.push(...taxes.flatMap((tax) => agreesWithTotal(tax, figures, total, currency)));
    clues.push(...unlabelledTax(figures, total, currency));
  }
  return verdict(
    clues.filter(({ value }) => isPossible(value)),
    { least: 2, lead: 0.75 },
  );
}
