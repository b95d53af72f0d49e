import { deleteJob, setJobStatus } from '@/features/jobs/actions';
import { deleteReceipt, saveReceipt, undoDelete } from '@/features/receipts/actions';
import { addLabour, addMaterial, figuresFor } from '@testing/costing';
import { addReceipt, receiptDetails } from '@testing/receipts';
import { addJob, servicesFor } from '@testing/services';
import { addTrip } from '@testing/trips';

import { deleteMaterial, repeatLastDay, restoreMaterial, takeBackLabour } from './entries';
import { listJobRows, loadJobOverview, loadLabour, loadLastRate, loadMaterial } from './loaders';

async function aJob() {
  const services = await servicesFor();
  const jobId = await addJob(services);
  return { services, jobId, costs: async () => (await figuresFor(services, jobId)).costsMinor };
}

it('rounds each row half-up', async () => {
  const { services, jobId, costs } = await aJob();
  await addLabour(services, jobId, { hours: '1.5', rateMinor: 3333 });
  await addMaterial(services, jobId, { qty: '2.5', unitCostMinor: 1245 });
  expect(await costs()).toBe(8113);
});

it('refuses a cost past the limit, and a refund as a receipt, beside their fields', async () => {
  const { services, jobId, costs } = await aJob();
  await expect(addLabour(services, jobId, { hours: '2', rateMinor: 10 ** 12 })).rejects.toMatchObject({
    field: 'hours',
  });
  await expect(addMaterial(services, jobId, { qty: '1'.repeat(30) })).rejects.toMatchObject({ field: 'qty' });
  const receiptId = await addReceipt(services, { isRefund: true });
  await expect(addMaterial(services, jobId, { receiptId })).rejects.toMatchObject({ field: 'receiptId' });
  expect(await costs()).toBe(0);
});

it('starts from the rate last entered on this job, or else on any', async () => {
  const { services, jobId } = await aJob();
  expect(await loadLastRate(services, jobId)).toBeNull();
  await addLabour(services, await addJob(services), { rateMinor: 3000 });
  expect(await loadLastRate(services, jobId)).toBe(3000);
  await addLabour(services, jobId, { rateMinor: 2000 });
  await addLabour(services, jobId, { rateMinor: 2200, date: '2026-12-01' });
  await addLabour(services, await addJob(services), { rateMinor: 4000 });
  expect(await loadLastRate(services, jobId)).toBe(2200);
});

it('repeats all of the last day worked, once', async () => {
  const { services, jobId, costs } = await aJob();
  const toRepeat = async () => (await loadJobOverview(services, jobId)).toRepeat;
  await addLabour(services, jobId, { date: '2027-01-02', description: 'Digging' });
  await addLabour(services, jobId, { date: '2027-01-04' });
  await addLabour(services, jobId, {
    date: '2027-01-04',
    description: 'Mate',
    rateMinor: 1500,
    chargeable: false,
  });
  await addLabour(services, jobId, { date: '2027-01-09', description: 'Planned' });

  jest.spyOn(services.clock, 'now').mockReturnValue('2027-01-06T13:00:00.000Z');
  const ids = await repeatLastDay(services, jobId);
  expect((await loadJobOverview(services, jobId)).latest.labour.slice(1, 3).map(({ id }) => id)).toEqual(
    [...ids].reverse(),
  );
  expect(await Promise.all(ids.map((id) => loadLabour(services, id)))).toMatchObject([
    { date: '2027-01-06', description: 'Bricklaying', costMinor: 20000 },
    { date: '2027-01-06', description: 'Mate', costMinor: 12000, chargeable: false },
  ]);
  expect(await repeatLastDay(services, jobId)).toEqual([]);

  await takeBackLabour(services, ids);
  expect(await costs()).toBe(72000);
  await addLabour(services, jobId, { hours: '4' });
  expect(await toRepeat()).toMatchObject([{ description: 'Mate' }]);
  await setJobStatus(services, jobId, 'complete');
  expect(await toRepeat()).toEqual([]);
});

it('counts a material again while its receipt is deleted', async () => {
  const { services, jobId, costs } = await aJob();
  const receiptId = await addReceipt(services, { jobId, totalMinor: 50000 });
  await addMaterial(services, jobId, { receiptId });
  const deleted = await deleteReceipt(services, receiptId);
  expect(await costs()).toBe(12000);
  await undoDelete(services, deleted);
  expect(await costs()).toBe(50000);
});

it('brings a material back with its receipt, or without one that has gone', async () => {
  const { services, jobId } = await aJob();
  const receiptId = await addReceipt(services, { jobId });
  const id = await addMaterial(services, jobId, { receiptId });
  const before = await loadMaterial(services, id);
  await restoreMaterial(services, await deleteMaterial(services, id));
  expect(await loadMaterial(services, id)).toEqual(before);

  const deleted = await deleteMaterial(services, id);
  await deleteReceipt(services, receiptId);
  await restoreMaterial(services, deleted);
  expect(await loadMaterial(services, id)).toEqual({ ...before, receiptId: null });

  await deleteJob(services, jobId);
  await expect(restoreMaterial(services, deleted)).rejects.toThrow('That job has been deleted.');
});

it('lists a section by pages, newest first', async () => {
  const { services, jobId } = await aJob();
  const ids = [];
  for (const day of [1, 2, 2, 3, 4, 5])
    ids.unshift(await addMaterial(services, jobId, { date: `2027-01-0${day}` }));
  const page = (offset: number) =>
    listJobRows(services, { jobId, section: 'materials' }, { offset, limit: 4 });
  expect([...(await page(0)), ...(await page(4))].map(({ id }) => id)).toEqual(ids);
});

it('refuses any cost that is dated more than a year ahead, beside its date', async () => {
  const services = await servicesFor();
  const jobId = await addJob(services);
  const addsOn = (date: string) => [
    () => addLabour(services, jobId, { date }),
    () => addMaterial(services, jobId, { date }),
    () => addReceipt(services, { date }),
    () => addTrip(services, { date }),
  ];
  for (const add of addsOn('2072-01-05')) await expect(add()).rejects.toMatchObject({ field: 'date' });
  for (const add of addsOn('2028-01-06')) await expect(add()).resolves.toBeTruthy();
});

it('will not make a refund of a receipt that materials were bought on', async () => {
  const services = await servicesFor();
  const jobId = await addJob(services);
  const receiptId = await addReceipt(services, { jobId });
  await addMaterial(services, jobId, { receiptId });
  const refund = receiptDetails(services, { jobId, isRefund: true });
  await expect(saveReceipt(services, receiptId, refund)).rejects.toThrow(/cannot be a refund/);
  expect((await figuresFor(services, jobId)).costsMinor).toBe(4250);
});
