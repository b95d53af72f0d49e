import type { Day, Id } from '@/domain/common/types';
import type { LineDetails } from '@/domain/documents/types';
import { convertQuote } from '@/features/documents/copies';
import { issueDocument } from '@/features/documents/issuing';
import { addLabour, addMaterial } from '@testing/costing';
import { addAcceptedQuote, addInvoice, addPayment, addQuote, line, lump } from '@testing/documents';
import { addReceipt } from '@testing/receipts';
import { addClient, addJob, servicesFor, type TestServices } from '@testing/services';
import { addTrip } from '@testing/trips';

export const EXAMPLE_TODAY: Day = '2027-01-20';

const EXTENSION: LineDetails[] = [
  line({ description: 'Groundwork and brickwork', qty: '32', unit: 'day', unitPriceMinor: 28000 }),
  lump(664000, { description: 'Bricks, blocks and roof', kind: 'material' }),
];

const BATHROOM: LineDetails[] = [
  line({ description: 'Strip out and refit', qty: '6', unit: 'day', unitPriceMinor: 26000 }),
  line({ description: 'Wall tiles', qty: '18.5', unit: 'm²', unitPriceMinor: 3400, kind: 'material' }),
];

/** A few months of an invented builder's work, entered through the app's own actions. */
export async function exampleRecords(): Promise<TestServices> {
  const services = await servicesFor(
    { vatRegistered: true, vatNumber: 'GB 000 0000 00', address: '1 Example Yard\nExampleton EX1 1AA' },
    { today: '2026-11-02' },
  );
  const on = (day: Day): void => services.clock.wakeOn(day);
  const job = async (name: string, client: string, siteAddress: string): Promise<Id> =>
    addJob(services, { name, siteAddress, clientId: await addClient(services, { name: client }) });
  const drive = (jobId: Id, toText: string, distance: string, date: Day): Promise<unknown> =>
    addTrip(services, { jobId, toText, distance, date, purpose: '', returnTrip: true });

  const roof = await job('Barn roof', 'Example Farm', 'Example Farm, Far Exampleton');
  const roofInvoice = await addInvoice(services, { jobId: roof, lines: [lump(685000)] });
  on('2026-11-13');
  await addPayment(services, roofInvoice, 822000);
  for (let day = 2; day <= 27; day++)
    await drive(roof, 'Example Farm', '41', `2026-11-${String(day).padStart(2, '0')}`);

  on('2026-12-01');
  const extension = await job('Rear extension', 'Mr and Mrs Sample', '14 Sample Street, Exampleton');
  const quoteId = await addAcceptedQuote(services, { jobId: extension, lines: EXTENSION });
  const depositId = await convertQuote(services, quoteId, { kind: 'percent', percent: '25' });
  await issueDocument(services, depositId);
  await addPayment(services, depositId, 468000);

  on('2026-12-31');
  const wall = await job('Garden wall', 'Demo Lettings', '3 Demo Close, Exampleton');
  await addInvoice(services, { jobId: wall, lines: [lump(115000)] });

  on('2027-01-12');
  const bathroom = await job('Bathroom refit', 'Ms Specimen', '8 Specimen Road, Exampleton');
  const bathroomInvoice = await addInvoice(services, { jobId: bathroom, lines: BATHROOM });
  await addPayment(services, bathroomInvoice, 100000);
  const loft = await job('Loft conversion', 'Dr Model', '21 Model Avenue, Exampleton');
  await addQuote(services, { jobId: loft, lines: [lump(1840000)] });

  on('2027-01-19');
  await issueDocument(services, await convertQuote(services, quoteId, { kind: 'percent', percent: '40' }));
  const onExtension = { jobId: extension };
  await addLabour(services, extension, { hours: '128' });
  await addMaterial(services, extension, { description: 'Facing bricks', qty: '1850', unitCostMinor: 72 });
  await addReceipt(services, { ...onExtension, totalMinor: 226800, taxMinor: 37800 });
  await addReceipt(services, { ...onExtension, category: 'tools', totalMinor: 43200, taxMinor: 7200 });
  await drive(bathroom, '8 Specimen Road', '6.5', '2027-01-12');
  await drive(extension, 'Example Timber', '9', '2027-01-15');
  await drive(loft, '21 Model Avenue', '17', '2027-01-18');
  await drive(extension, '14 Sample Street', '12', '2027-01-19');
  on(EXAMPLE_TODAY);
  return services;
}
