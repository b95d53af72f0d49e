import { printed } from '@testing/reader/print';
import fc from 'fast-check';

import { isDay } from '@/domain/common/days';
import { MAX_MINOR } from '@/domain/common/limits';
import { toMajor } from '@/domain/common/money';

import { readReceipt } from './readReceipt';
import { rowsOf } from './rows';

const today = '2026-03-20';
const currencies = fc.constantFrom('GBP', 'USD', 'EUR', 'JPY', 'BHD');
const pieces = fc.oneof(
  fc.constantFrom(
    'TOTAL',
    'VAT',
    'NET',
    'CASH',
    'CHANGE',
    'REFUND',
    'Ltd',
    '20%',
    '£',
    '-',
    ' ',
    '\n',
    '.',
    ',',
    '/',
    'MAR',
  ),
  fc.nat(99_999).map((pence) => ` ${toMajor(pence, 'GBP')} `),
  fc.maxSafeNat().map(String),
  fc.string({ unit: 'binary', maxLength: 6 }),
);
const pixels = fc.oneof({ arbitrary: fc.nat(300), weight: 9 }, { arbitrary: fc.double(), weight: 1 });
const lines = fc.array(
  fc.record({
    text: fc.array(pieces).map((all) => all.join('')),
    x: pixels,
    y: pixels,
    width: pixels,
    height: pixels,
  }),
  { maxLength: 40, size: 'max' },
);

test('any text in any boxes gives fields that the form can hold', () => {
  fc.assert(
    fc.property(lines, currencies, (found, currency) => {
      const { supplier, date, totalMinor, taxMinor } = readReceipt(found, { currency, today });
      for (const minor of [totalMinor ?? 0, taxMinor ?? 0]) {
        expect(Number.isInteger(minor) && minor >= 0 && minor <= MAX_MINOR).toBe(true);
      }
      expect(taxMinor ?? 0).toBeLessThanOrEqual(totalMinor ?? Infinity);
      expect(date === null || (isDay(date) && date <= today)).toBe(true);
      expect(supplier ?? 'blank').toMatch(/^\S.{0,59}$/);
    }),
    { numRuns: 300 },
  );
});

test('any cash sale reads to the penny, and has tax only where it is printed', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 10, max: 5_000_000 }),
      fc.nat(5_000),
      fc.boolean(),
      (net, change, showsVat) => {
        const vat = Math.round(net / 5);
        const rows = {
          SUBTOTAL: net,
          ...(showsVat && { VAT: vat }),
          TOTAL: net + vat,
          CASH: net + vat + change,
          CHANGE: change,
        };
        const text = Object.entries(rows).map(
          ([label, minor]) => label.padEnd(12) + toMajor(minor, 'GBP').padStart(10),
        );
        expect(readReceipt(printed(text.join('\n')), { currency: 'GBP', today })).toMatchObject({
          totalMinor: net + vat,
          taxMinor: showsVat ? vat : null,
        });
      },
    ),
    { numRuns: 300 },
  );
});

// Every step works on the rows, so a bound on them is a bound on the whole reading.
test.each(['1', '1,', '1.00 ', 'TOTAL 1.00 VAT ', '1/1/', 'A ', 'O.'])(
  'a huge page of "%s" is cut down, and keeps its total',
  (piece) => {
    const text = piece.repeat(20_000);
    const page = Array.from({ length: 5_000 }, (_, i) => ({
      text,
      x: (i % 50) * 10,
      y: Math.floor(i / 50) * 30,
      width: 9,
      height: 20,
    }));
    page.push({ text: 'BALANCE DUE 42.50', x: 0, y: 9_000, width: 200, height: 20 });

    const rows = rowsOf(page);
    expect(rows.reduce((letters, row) => letters + row.text.length, 0)).toBeLessThan(30_000);
    expect(rows.at(-1).text).toBe('BALANCE DUE 42.50');
    expect(() => readReceipt(page, { currency: 'GBP', today })).not.toThrow();
  },
);
