export interface ClientLinks {
  jobs: number;
  /** An issued document keeps its client when its job moves to another. */
  documents: number;
}

export function whyClientCannotBeDeleted({ jobs, documents }: ClientLinks): string | null {
  if (jobs === 1) return 'This client has a job. Delete the job or move it to another client first.';
  if (jobs > 1) return `This client has ${jobs} jobs. Delete them or move them to another client first.`;
  return documents > 0 ? 'You have sent this client a quote or invoice, so they stay in your records.' : null;
}
