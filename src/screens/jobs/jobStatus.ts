import type { JobStatus } from '@/domain/jobs/types';
import { JOB_STATUS_LABELS } from '@/lib/common/labels';
import type { Tone } from '@/theme/palette';

const TONES: Record<JobStatus, Tone> = {
  lead: 'quiet',
  quoted: 'warning',
  active: 'primary',
  complete: 'text',
  archived: 'quiet',
};

export function jobStatusPill(status: JobStatus): { label: string; tone: Tone } {
  return { label: JOB_STATUS_LABELS[status], tone: TONES[status] };
}
