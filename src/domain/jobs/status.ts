import { WORKING_STATUSES, type Job, type WorkingStatus } from './types';

/** Moves a job on when a quote is sent or accepted. It never goes backwards, nor out of the archive. */
export function advancedTo<Kind extends Job>(job: Kind, reached: WorkingStatus): Kind {
  const later = (status: WorkingStatus): WorkingStatus =>
    WORKING_STATUSES.indexOf(reached) > WORKING_STATUSES.indexOf(status) ? reached : status;
  return job.status === 'archived'
    ? { ...job, archivedFrom: later(job.archivedFrom ?? 'lead') }
    : { ...job, status: later(job.status) };
}
