import type { Question } from '@/components/feedback/context';
import type { Money } from '@/domain/common/types';
import type { ReceiptDetails } from '@/domain/receipts/types';
import { formatDay, formatNumber } from '@/lib/common/format';

export function saveTwice({ supplier, date, totalMinor }: ReceiptDetails, money: Money): Question {
  const from = supplier === '' ? '' : ` from ${supplier}`;
  return {
    title: 'Is this the same one again?',
    message: `You have already saved ${money(totalMinor)}${from} on ${formatDay(date)}.`,
    yes: 'Save anyway',
  };
}

export const SAVE_WITHOUT_PHOTO: Question = {
  title: 'Save without this photo?',
  message: 'It still could not be opened.',
  yes: 'Save anyway',
};

export const SKIP_PHOTO: Question = {
  title: 'Skip this photo?',
  message: 'What you entered for it will be lost.',
  yes: 'Skip',
  no: 'Stay',
  danger: true,
};

export function photosLost(waiting: number): string {
  const others = waiting === 0 ? 'what you entered' : `${formatNumber(waiting)} more`;
  return `This photo and ${others} will not be saved.`;
}
