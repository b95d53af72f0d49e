import fc from 'fast-check';

import { periodOf } from '@/domain/common/periods';

import { safeFileName } from './fileName';
import { formatDay, formatMoney, formatPeriod } from './format';
import { html } from './html';

it('formats money, days and periods as a builder reads them', () => {
  expect(formatMoney(123456789, 'GBP')).toBe('£1,234,567.89');
  expect(formatMoney(-500, 'EUR')).toBe('−€5.00');
  expect(formatMoney(1234567, 'BHD')).toBe('BHD\u00a01,234.567');
  expect(formatDay('2026-04-06')).toBe('6 Apr 2026');
  expect(formatPeriod(periodOf('tax', 2026, 2))).toBe('2026/27 Q2');
});

it('keeps text as text in HTML, and nests markup', () => {
  expect(html`${[html`${'<b> & "x"'}`, null, false, 0]}`.markup).toBe('&#60;b&#62; &#38; &#34;x&#34;0');
});

it('makes one safe file name from any text', () => {
  expect(safeFileName("Invoice INV/2026/0001 O'Neill & Sons")).toBe("Invoice INV-2026-0001 O'Neill & Sons");
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 300, size: 'max' }), (text) => {
      const name = safeFileName(text);
      expect(name).toMatch(/^[^./\\][^/\\:*?"<>|\n]*$/);
      expect(Buffer.byteLength(name)).toBeLessThanOrEqual(240);
    }),
  );
});
