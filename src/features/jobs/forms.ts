import { z } from 'zod';

import type { Id } from '@/domain/common/types';
import type { JobDetails } from '@/domain/jobs/types';
import { chosen, day, optionalText, requiredText } from '@/features/common/fields';

export type JobForm = Omit<JobDetails, 'clientId'> & { clientId: Id | null };

export const jobSchema: z.ZodType<JobDetails, JobForm> = z.object({
  name: requiredText('Give the job a name.'),
  clientId: chosen('Choose a client, or add one.'),
  siteAddress: optionalText(),
  startDate: day(),
});
