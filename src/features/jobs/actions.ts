import { found } from '@/domain/common/refusal';
import type { Id } from '@/domain/common/types';
import type { JobDetails } from '@/domain/jobs/types';
import type { Services } from '@/store/services';

export function saveJob({ records, clock }: Services, id: Id, details: JobDetails): Promise<void> {
  return records.write(async ({ jobs, clients }) => {
    found(await clients.find(details.clientId), 'client');
    const saved = await jobs.find(id);
    await jobs.save({ id, status: 'lead', archivedFrom: null, createdAt: clock.now(), ...saved, ...details });
  });
}
