import { printDocument } from '@/features/documents/printing';
import { loadPrintable } from '@/features/documents/view';
import { allRows } from '@testing/backup';
import { addReceipt } from '@testing/receipts';
import { addSampleRecords } from '@testing/sampleRecords';
import { servicesFor, VAT_REGISTERED, type TestServices } from '@testing/services';

import { changeCurrency } from './changeCurrency';

async function printed(services: TestServices, id: string) {
  await printDocument(services, await loadPrintable(services, id));
  return services.printer.printed.at(-1)!.html;
}

const figures = async ({ connection }: TestServices) =>
  (
    await connection.query(
      `SELECT max(total_minor), max(paid_minor), (SELECT claim_minor FROM trips), (SELECT spent_minor FROM receipt_months) FROM documents`,
      [],
    )
  )[0];

it.each([
  ['EUR', [60000, 20000, 1100, 11000]],
  ['JPY', [600, 200, 11, 110]],
  ['BHD', [600000, 200000, 11000, 110000]],
])(
  'keeps face values in %s, prints issued documents as they were, and can go back',
  async (currency, expected) => {
    const services = await servicesFor(VAT_REGISTERED);
    const { invoiceId } = await addSampleRecords(services);
    const [rows, pdf] = [await allRows(services), await printed(services, invoiceId)];

    await changeCurrency(services, currency);
    expect(await figures(services)).toEqual(expected);
    expect(await printed(services, invoiceId)).toBe(pdf);

    await changeCurrency(services, 'GBP');
    expect(await allRows(services)).toEqual(rows);
  },
);

it('is refused, with an example, where digits would be lost', async () => {
  const services = await servicesFor();
  await addReceipt(services, { totalMinor: 4250 });
  const before = await allRows(services);
  await expect(changeCurrency(services, 'JPY')).rejects.toThrow(
    'JPY has no decimal places, so amounts such as £42.50 would lose digits.',
  );
  expect(await allRows(services)).toEqual(before);
});

it('is refused where an amount would pass the limit', async () => {
  const services = await servicesFor();
  await addReceipt(services, { totalMinor: 10 ** 12 });
  await expect(changeCurrency(services, 'BHD')).rejects.toThrow(/more than the app can hold in BHD/);
});

it('turns CIS off outside GBP', async () => {
  const services = await servicesFor({ cisEnabled: true });
  await changeCurrency(services, 'EUR');
  expect(await services.records.read(({ business }) => business.get())).toMatchObject({
    currency: 'EUR',
    cisEnabled: false,
  });
});

it.each([
  [{ vatRegistered: false, defaultTaxRate: '0' }, '20'],
  [{ vatRegistered: true, defaultTaxRate: '0' }, '0'],
  [{ vatRegistered: false, defaultTaxRate: '13.5' }, '13.5'],
])('moves %j from euros to pounds with a rate of %s', async (tax, defaultTaxRate) => {
  const services = await servicesFor({ currency: 'EUR', ...tax });
  await changeCurrency(services, 'GBP');
  expect(await services.records.read(({ business }) => business.get())).toMatchObject({ defaultTaxRate });
});
