import fc from 'fast-check';

import { daysAfter, daysBetween, isDay } from './days';
import { periodHolding, periodOf } from './periods';

const days = fc.nat(20_000).map((offset) => daysAfter('2000-01-01', offset));

it('starts the tax year on 6 April under GBP, and the calendar year elsewhere', () => {
  expect(periodHolding('2026-04-05', 'GBP')).toMatchObject({ from: '2025-04-06', to: '2026-04-05' });
  expect(periodHolding('2026-04-06', 'GBP')).toMatchObject({ from: '2026-04-06', to: '2027-04-05' });
  expect(periodHolding('2026-04-05', 'EUR')).toMatchObject({ from: '2026-01-01', to: '2026-12-31' });
});

it('ends tax-year quarters on the 5th', () => {
  const ends = ([1, 2, 3, 4] as const).map((quarter) => periodOf('tax', 2026, quarter).to);
  expect(ends).toEqual(['2026-07-05', '2026-10-05', '2027-01-05', '2027-04-05']);
});

it('puts every day in exactly one quarter of its year', () => {
  fc.assert(
    fc.property(days, fc.constantFrom('GBP', 'EUR'), (day, currency) => {
      const { kind, year } = periodHolding(day, currency);
      const quarters = ([1, 2, 3, 4] as const).map((quarter) => periodOf(kind, year, quarter));
      expect(quarters.filter(({ from, to }) => from <= day && day <= to)).toHaveLength(1);
    }),
  );
});

it('counts days both ways', () => {
  fc.assert(
    fc.property(days, fc.integer({ min: -800, max: 800 }), (day, gap) => {
      expect(daysBetween(day, daysAfter(day, gap))).toBe(gap);
    }),
  );
});

it('knows a real day', () => {
  expect(['2028-02-29', '2027-02-29', '2027-1-6', '0027-01-06'].map(isDay)).toEqual([
    true,
    false,
    false,
    false,
  ]);
});
