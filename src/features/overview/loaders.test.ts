import fc from 'fast-check';

import { daysAfter } from '@/domain/common/days';
import { outstanding } from '@/domain/overview/rules';
import { TILES, type DocumentSearch } from '@/domain/overview/types';
import { answerQuote, voidDocument } from '@/features/documents/issuing';
import { addDraft, addInvoice, addPayment, addQuote, lump } from '@testing/documents';
import { addClient, addJob, servicesFor } from '@testing/services';
import type { Services } from '@/store/services';

import { listDocuments, loadHome } from './loaders';

const list = (services: Services, narrowed: Partial<DocumentSearch>, page = { offset: 0, limit: 100 }) =>
  listDocuments(services, { search: '', type: null, filter: null, ...narrowed }, page);

const numbers = async (...args: Parameters<typeof list>) => (await list(...args)).map(({ number }) => number);

it('moves an invoice to Overdue on the day after it is due, and keeps it there when part paid', async () => {
  const services = await servicesFor({}, { today: '2027-01-29' });
  const id = await addInvoice(services, { lines: [lump(60000)], dueDate: '2027-01-29' });
  expect((await loadHome(services)).tallies).toMatchObject({ unpaid: { count: 1 }, overdue: { count: 0 } });

  services.clock.day = '2027-01-30';
  await addPayment(services, id, 20000);
  const { tallies, toChase } = await loadHome(services);
  expect(tallies.unpaid).toEqual({ count: 0, amountMinor: 0 });
  expect(tallies.overdue).toEqual({ count: 1, amountMinor: 40000 });
  expect(toChase).toMatchObject([{ id, status: 'partPaid' }]);
});

it.each([
  ['GBP', '2026-04-05', '2026-04-06'],
  ['EUR', '2025-12-31', '2026-01-01'],
])(
  'in %s, an invoice settled on %s was paid last year, and on %s this year',
  async (currency, last, first) => {
    const services = await servicesFor({ currency }, { today: '2026-06-01' });
    for (const date of [last, first]) {
      const id = await addInvoice(services, { lines: [lump(10000)], issueDate: '2025-12-01' });
      await addPayment(services, id, 4000, { date: '2025-12-02' });
      await addPayment(services, id, 6000, { date });
    }
    expect((await loadHome(services)).tallies.paid).toEqual({ count: 1, amountMinor: 10000 });
    expect(await numbers(services, { filter: 'paid' })).toEqual(['INV-0002']);
    expect(await numbers(services, { filter: 'paidEarlier' })).toEqual(['INV-0001']);
  },
);

it('adds payments by the month they came in', async () => {
  const services = await servicesFor({}, { today: '2027-01-06' });
  const id = await addInvoice(services, { issueDate: '2026-07-01' });
  const paid = { '2026-07-31': 1, '2026-08-01': 20, '2026-12-01': 300, '2026-12-31': 4000, '2027-01-06': 5 };
  for (const [date, amount] of Object.entries(paid)) await addPayment(services, id, amount, { date });
  expect(
    (await loadHome(services)).received.map(({ month, amountMinor }) => `${month} ${amountMinor}`),
  ).toEqual(['2026-08 20', '2026-09 0', '2026-10 0', '2026-11 0', '2026-12 4300', '2027-01 5']);
});

it('chases the three that have been overdue longest', async () => {
  const services = await servicesFor({}, { today: '2027-01-06' });
  for (const day of ['03', '01', '05', '02']) await addInvoice(services, { dueDate: `2027-01-${day}` });
  expect((await loadHome(services)).toChase.map(({ dueDate }) => dueDate.slice(8))).toEqual([
    '01',
    '02',
    '03',
  ]);
});

it.each([
  ['oneill', ['INV-0002', 'Q-0001']],
  ['O’NEILL inv', ['INV-0002']],
  ['cafe', ['INV-0002', 'Q-0001']],
  ['0001', ['Q-0001', 'INV-0001']],
  ['inv-0001 kitchen', ['INV-0001']],
  ['inv-0001 cafe', []],
  ['%', []],
  ['inv_0001', []],
  ["!' or 1=1 --", []],
])('a search for %s finds %j', async (search, expected) => {
  const services = await servicesFor();
  await addInvoice(services);
  const clientId = await addClient(services, { name: "O'Neill & Sons" });
  const jobId = await addJob(services, { name: 'Café roof', clientId });
  await addQuote(services, { jobId });
  await addInvoice(services, { jobId });
  expect(await numbers(services, { search })).toEqual(expected);
});

it('lists by date, newest first, and its pages neither repeat nor skip', async () => {
  const services = await servicesFor({}, { today: '2027-01-06' });
  for (const day of ['02', '04', '02', '01']) await addInvoice(services, { issueDate: `2027-01-${day}` });
  await addQuote(services);
  const page = (offset: number) => numbers(services, { type: 'invoice' }, { offset, limit: 2 });
  expect([...(await page(0)), ...(await page(2))]).toEqual(['INV-0002', 'INV-0003', 'INV-0001', 'INV-0004']);
});

it('gives each tile the count and sum of the list that it opens, whatever has happened', async () => {
  const story = fc.record({
    fate: fc.constantFrom('draft', 'quoted', 'accepted', 'declined', 'sent', 'part', 'paid', 'void'),
    amount: fc.integer({ min: 2, max: 1e7 }),
    dueIn: fc.integer({ min: -3, max: 3 }),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(story, { maxLength: 10 }), fc.nat(3), async (stories, daysOn) => {
      const services = await servicesFor();
      const jobId = await addJob(services);
      const expected = { quoted: 0, unpaid: 0, overdue: 0, paid: 0 };
      for (const { fate, amount, dueIn } of stories) {
        const options = { jobId, lines: [lump(amount)], dueDate: daysAfter(services.clock.day, dueIn) };
        if (fate === 'draft') await addDraft(services, 'invoice', options);
        else if (fate === 'quoted' || fate === 'accepted' || fate === 'declined') {
          const id = await addQuote(services, options);
          if (fate === 'quoted') expected.quoted += amount;
          else await answerQuote(services, id, fate);
        } else {
          const id = await addInvoice(services, options);
          if (fate === 'void') await voidDocument(services, id);
          else if (fate !== 'sent') await addPayment(services, id, fate === 'paid' ? amount : 1);
          if (fate === 'paid') expected.paid += amount;
          else if (fate !== 'void')
            expected[dueIn < daysOn ? 'overdue' : 'unpaid'] += fate === 'part' ? amount - 1 : amount;
        }
      }
      services.clock.day = daysAfter(services.clock.day, daysOn);

      const { tallies } = await loadHome(services);
      expect(outstanding(tallies)).toBe(expected.unpaid + expected.overdue);
      for (const filter of TILES) {
        const rows = await list(services, { filter });
        const sum = rows.reduce(
          (all, row) => all + row.totalMinor - (filter === 'paid' ? 0 : row.paidMinor),
          0,
        );
        expect(tallies[filter]).toEqual({ count: rows.length, amountMinor: sum });
        expect(sum).toBe(expected[filter]);
      }
    }),
    { numRuns: 25 },
  );
});
