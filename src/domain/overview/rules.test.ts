import { filterSuits, monthsUpTo } from './rules';

it('counts months back over a new year, from any day of the month', () => {
  expect(monthsUpTo('2027-03-31', 5)).toEqual(['2026-11', '2026-12', '2027-01', '2027-02', '2027-03']);
  expect(monthsUpTo('2026-12-01', 2)).toEqual(['2026-11', '2026-12']);
});

it('offers a filter only for the types that can pass it', () => {
  expect(filterSuits('overdue', 'quote')).toBe(false);
  expect(filterSuits('accepted', 'invoice')).toBe(false);
  expect(filterSuits('overdue', null)).toBe(true);
  expect(filterSuits('draft', 'quote')).toBe(true);
});
