import fc from 'fast-check';

import { atFaceValue } from './faceValue';
import { toMajor } from './money';

it.each([
  [60000, 'GBP', 'EUR', 60000],
  [60000, 'GBP', 'JPY', 600],
  [600, 'JPY', 'BHD', 600000],
  [60050, 'GBP', 'JPY', null],
  [1255, 'BHD', 'GBP', null],
])('%d in %s is, in %s, %s', (amount, from, to, expected) => {
  expect(atFaceValue(amount, from, to)).toBe(expected);
});

it('keeps the figure or refuses, and never rounds', () => {
  const currency = fc.constantFrom('JPY', 'GBP', 'BHD', 'CLF');
  const amounts = fc.tuple(fc.nat(1e7), fc.nat(4)).map(([digits, zeros]) => digits * 10 ** zeros);
  fc.assert(
    fc.property(amounts, currency, currency, (amount, from, to) => {
      const moved = atFaceValue(amount, from, to);
      fc.pre(moved !== null);
      expect(Number.isInteger(moved)).toBe(true);
      expect(Number(toMajor(moved, to))).toBe(Number(toMajor(amount, from)));
      expect(atFaceValue(moved, to, from)).toBe(amount);
    }),
  );
});
