import { WORKING_STATUSES, type Job, type JobStatus, type WorkingStatus } from './types';

/** Moves a job on when a quote is sent or accepted, or an invoice sent. It never goes backwards, nor out of the archive. */
export function advancedTo<Kind extends Job>(job: Kind, reached: WorkingStatus): Kind {
  const later = (status: WorkingStatus): WorkingStatus =>
    WORKING_STATUSES.indexOf(reached) > WORKING_STATUSES.indexOf(status) ? reached : status;
  return job.status === 'archived'
    ? { ...job, archivedFrom: later(job.archivedFrom ?? 'lead') }
    : { ...job, status: later(job.status) };
}

/** An archived job remembers where it had got to. */
export function withStatus<Kind extends Job>(job: Kind, status: JobStatus): Kind {
  if (status !== 'archived') return { ...job, status, archivedFrom: null };
  return job.status === 'archived' ? job : { ...job, status, archivedFrom: job.status };
}

export function broughtBack<Kind extends Job>(job: Kind): Kind {
  return job.status === 'archived' ? withStatus(job, job.archivedFrom ?? 'lead') : job;
}
