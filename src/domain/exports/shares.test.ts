import fc from 'fast-check';

import { percentOf, sumOf } from '@/domain/common/money';
import type { Totals } from '@/domain/documents/types';

import { shareOfPayment } from './shares';

const invoices = fc
  .record({
    net: fc.oneof(fc.integer({ min: 1, max: 30 }), fc.integer({ min: 1, max: 5 * 10 ** 11 })),
    labourPercent: fc.integer({ min: 0, max: 100 }),
    taxRate: fc.constantFrom('0', '5', '17.5', '20', '100'),
    cisRate: fc.constantFrom(0, 20, 30),
    reverseCharge: fc.boolean(),
  })
  .map(({ net, labourPercent, taxRate, cisRate, reverseCharge }): Totals => {
    const vat = percentOf(net, taxRate);
    const taxMinor = reverseCharge ? 0 : vat;
    const cisMinor = percentOf(percentOf(net, labourPercent), cisRate);
    const totalMinor = net + taxMinor - cisMinor;
    return { subtotalMinor: net, taxMinor, reverseChargeMinor: vat - taxMinor, cisMinor, totalMinor };
  });

const paidInParts = invoices.chain((invoice) =>
  fc.uniqueArray(fc.integer({ min: 1, max: invoice.totalMinor }), { maxLength: 12 }).map((cuts) => {
    const paidSoFar = [...new Set([0, ...cuts, invoice.totalMinor])].sort((a, b) => a - b);
    const payments = paidSoFar.slice(1).map((paid, at) => {
      const amount = paid - paidSoFar[at]!;
      return { amount, ...shareOfPayment(invoice, paidSoFar[at]!, amount) };
    });
    return { invoice, payments };
  }),
);

test('half of a £2,600 reverse-charge invoice is £1,500 net and £200 CIS', () => {
  const invoice = {
    subtotalMinor: 300000,
    taxMinor: 0,
    reverseChargeMinor: 60000,
    cisMinor: 40000,
    totalMinor: 260000,
  };
  const half = { netMinor: 150000, taxMinor: 0, reverseChargeMinor: 30000, cisMinor: 20000 };
  expect(shareOfPayment(invoice, 0, 130000)).toEqual(half);
  expect(shareOfPayment(invoice, 130000, 130000)).toEqual(half);
});

test('thirds that do not divide still add up', () => {
  const invoice = {
    subtotalMinor: 10000,
    taxMinor: 2000,
    reverseChargeMinor: 0,
    cisMinor: 0,
    totalMinor: 12000,
  };
  expect([0, 4000, 8000].map((before) => shareOfPayment(invoice, before, 4000).taxMinor)).toEqual([
    667, 666, 667,
  ]);
});

test('every share adds up to its payment, and none is negative', () => {
  fc.assert(
    fc.property(paidInParts, ({ payments }) => {
      for (const { amount, ...share } of payments) {
        expect(share.netMinor + share.taxMinor - share.cisMinor).toBe(amount);
        expect(Math.min(...Object.values(share))).toBeGreaterThanOrEqual(0);
      }
    }),
    { numRuns: 500 },
  );
});

test("a paid invoice's shares add up to its figures", () => {
  fc.assert(
    fc.property(paidInParts, ({ invoice, payments }) => {
      expect({
        subtotalMinor: sumOf(payments, (share) => share.netMinor),
        taxMinor: sumOf(payments, (share) => share.taxMinor),
        reverseChargeMinor: sumOf(payments, (share) => share.reverseChargeMinor),
        cisMinor: sumOf(payments, (share) => share.cisMinor),
        totalMinor: sumOf(payments, (share) => share.amount),
      }).toEqual(invoice);
    }),
    { numRuns: 500 },
  );
});

test('tax and CIS are within a penny of their exact shares', () => {
  fc.assert(
    fc.property(paidInParts, ({ invoice, payments }) => {
      for (const payment of payments)
        for (const figure of ['taxMinor', 'cisMinor', 'reverseChargeMinor'] as const) {
          const exact = (invoice[figure] / invoice.totalMinor) * payment.amount;
          expect(Math.abs(payment[figure] - exact)).toBeLessThan(1.001);
        }
    }),
  );
});
