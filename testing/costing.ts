import type { LabourDetails, MaterialDetails } from '@/domain/costing/types';
import { saveLabour, saveMaterial } from '@/features/costing/entries';
import { loadJobOverview } from '@/features/costing/loaders';
import type { Services } from '@/store/services';

/** Eight hours at £25 today, unless told otherwise. */
export async function addLabour(services: Services, jobId: string, details: Partial<LabourDetails> = {}) {
  const id = services.newId();
  const date = services.clock.today();
  const usual = { jobId, date, description: 'Bricklaying', hours: '8', rateMinor: 2500, chargeable: true };
  await saveLabour(services, id, { ...usual, ...details });
  return id;
}

/** One at £120 today, unless told otherwise. */
export async function addMaterial(services: Services, jobId: string, details: Partial<MaterialDetails> = {}) {
  const id = services.newId();
  const date = services.clock.today();
  const usual = { jobId, date, description: 'Timber', qty: '1', unitCostMinor: 12000, receiptId: null };
  await saveMaterial(services, id, { ...usual, ...details });
  return id;
}

export async function figuresFor(services: Services, jobId: string) {
  return (await loadJobOverview(services, jobId)).job.figures;
}
