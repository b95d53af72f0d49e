import fc from 'fast-check';

import { unwatched } from '@testing/backup';
import { csvRows } from '@testing/exports';

import { csvOf, plainColumn, typedColumn } from './csv';

const COLUMNS = [typedColumn('Supplier', (text: string) => text), plainColumn('Gross', () => '-5.00')];
const written = async (texts: string[]) => Buffer.from(await csvOf(COLUMNS, texts, unwatched)).toString();
const readBack = async (texts: string[]) => csvRows(await written(texts));

test('a file is a byte-order mark, a header and its rows', async () => {
  expect(await written(['4" Pipes\nLeeds', 'A; B', ''])).toBe(
    '\ufeffSupplier,Gross\r\n"4"" Pipes\nLeeds",-5.00\r\n"A; B",-5.00\r\n,-5.00\r\n',
  );
  expect(await written([])).toBe('\ufeffSupplier,Gross\r\n');
});

test.each([
  ...[
    '=1+1',
    '-10% Tiles',
    '+44 Timber',
    '@SUM(A1)',
    '=1+1\nLeeds',
    '\n=1+1',
    '\t=1+1',
    '  =1+1',
    '\u00a0=1',
    '＝1+1',
  ],
  ...['-5.00', '0001', '2026/0001', '26-01', '1.10', '1E5', '10%', '£5', '12:30', '123456789012345678'],
])('%j would be run or rewritten, so it is marked as text', async (text) => {
  expect(await readBack([text])).toEqual([{ Supplier: `'${text}`, Gross: '-5.00' }]);
});

test.each(['Café Tŷ Gwyn £5', 'Smith, Jones & Co', 'INV-0001', 'A=B', '1001', '4 x 2', '12 Elm Road', '...'])(
  '%j is left as it is',
  async (text) => {
    expect(await readBack([text])).toEqual([{ Supplier: text, Gross: '-5.00' }]);
  },
);

test('any text comes back whole in its own cell, and never starts like a formula', async () => {
  const awkward = fc.string({ unit: fc.constantFrom(...'=+-@"\',; \t\r\n01aŷ£'), maxLength: 8 });
  await fc.assert(
    fc.asyncProperty(fc.array(fc.oneof(awkward, fc.string({ unit: 'grapheme' }))), async (texts) => {
      const rows = await readBack(texts);
      expect(rows).toHaveLength(texts.length);
      rows.forEach(({ Supplier, Gross }, at) => {
        expect([texts[at], `'${texts[at]}`]).toContain(Supplier);
        expect(Supplier).not.toMatch(/^\s*[=+\-@]/);
        expect(Gross).toBe('-5.00');
      });
    }),
  );
});
