import type { Scan } from '@/features/receipts/useScan';
import type { Tone } from '@/theme/palette';

interface Status {
  title: string;
  message: string;
  tone?: Tone;
}

const STATUSES = {
  saved: { title: 'Photo', message: 'Tap it to see it full size.' },
  missing: {
    title: 'The photo is missing',
    message: 'The details are safe. You can add another.',
    tone: 'warning',
  },
  reading: { title: 'Reading…', message: 'You can start typing.' },
  read: { title: 'Check the details', message: 'Tap the photo to compare.' },
  unread: {
    title: 'Nothing could be read',
    message: 'Type the details, or try a clearer photo.',
    tone: 'warning',
  },
  unusable: {
    title: 'Could not open this',
    message: 'It may not be a picture, or the phone may be full.',
    tone: 'danger',
  },
} satisfies Record<string, Status>;

export function photoStatus(scan: Scan | null, savedIsMissing: boolean): Status {
  if (scan === null) return savedIsMissing ? STATUSES.missing : STATUSES.saved;
  if (scan.stage !== 'read') return STATUSES[scan.stage];
  const { supplier = null, date = null, totalMinor = null } = scan.reading ?? {};
  return (supplier ?? date ?? totalMinor) === null ? STATUSES.unread : STATUSES.read;
}
