import { sumOf } from '@/domain/common/money';
import type { Currency, Minor } from '@/domain/common/types';

import { verdict, type Clue } from './evidence';
import { bandsOf, withRole, type Figure } from './figures';
import type { Row } from './rows';
import { couldBeTaxOn, fitsKnownRate, looksLikeRate } from './taxRates';

const REVERSE_CHARGE = /REVERSE ?CHARGE/;

/** The figures labelled as tax. Among the goods, a bare "inc VAT" is one item's price. */
function statedTaxes(figures: readonly Figure[]): Figure[] {
  const sumsStart = withRole(figures, 'due', 'total', 'subtotal')[0]?.row ?? Infinity;
  const taxes = withRole(figures, 'tax', 'inclusive').filter(
    ({ role, rate, row }) => role === 'tax' || rate !== null || row >= sumsStart,
  );
  // A zero-rated line says nothing of the rest of the sale.
  const isTaxed = taxes.some(({ minor, doubtful, role }) => minor > 0 && !doubtful && role === 'tax');
  return isTaxed ? taxes.filter(({ minor }) => minor > 0) : taxes;
}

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

/** Table rows whose grosses make up the total hold all of its tax between them. */
function bandsAddedUp(figures: readonly Figure[], total: Minor): Clue<Minor>[] {
  const bands = bandsOf(figures);
  if (bands.length < 2 || sumOf(bands, ({ gross }) => gross) !== total) return [];
  return [{ value: sumOf(bands, ({ tax }) => tax), reason: 'bands', weight: 6 }];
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

/** Where the net and the total are a whole rate apart, any other figure for the tax was misread. */
function contradicted(
  taxes: readonly Figure[],
  figures: readonly Figure[],
  total: Minor,
  currency: Currency,
): Clue<Minor>[] {
  const net = withRole(figures, 'net', 'subtotal').find(({ minor }) =>
    fitsKnownRate(total - minor, minor, null, currency),
  );
  if (!net) return [];
  return taxes
    .filter(({ minor }) => !fitsKnownRate(minor, net.minor, null, currency))
    .map(({ minor }) => ({ value: minor, reason: 'contradicted', weight: -3 }));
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
export function taxOf(
  rows: readonly Row[],
  figures: readonly Figure[],
  total: Minor | null,
  currency: Currency,
): Minor | null {
  const ceiling = total ?? Math.max(0, ...figures.map(({ minor }) => minor));
  // Under the reverse charge, VAT is shown and not paid. It counts only where the sums show that it was added.
  const mustBeAdded = rows.some(({ plain }) => REVERSE_CHARGE.test(plain));
  const nets = new Set(withRole(figures, 'net', 'subtotal').map(({ minor }) => minor));
  const isPossible = (tax: Minor): boolean =>
    couldBeTaxOn(tax, ceiling - tax, currency) && (!mustBeAdded || nets.has(ceiling - tax));

  const taxes = statedTaxes(figures).filter(({ minor }) => isPossible(minor));
  const clues = [...taxes.map((tax) => labelClue(tax, currency)), ...partsAddedUp(taxes)];
  if (total !== null) {
    clues.push(
      ...taxes.flatMap((tax) => agreesWithTotal(tax, figures, total, currency)),
      ...bandsAddedUp(figures, total),
      ...contradicted(taxes, figures, total, currency),
      ...unlabelledTax(figures, total, currency),
    );
  }
  return verdict(
    clues.filter(({ value }) => isPossible(value)),
    { least: 2, lead: 0.75 },
  );
}
