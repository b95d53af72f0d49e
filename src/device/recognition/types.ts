import type { RecognisedLine } from '@/domain/receipts/types';

export interface Recognition {
  text: string;
  lines: RecognisedLine[];
}

export interface Recogniser {
  /** Runs on the device. Where no recogniser is available, it finds no text. */
  recognise(imageUri: string): Promise<Recognition>;
}
