import type { RecognisedLine } from '@/domain/receipts/types';

const LETTER = { width: 12, height: 20 };
const ROW_PITCH = 28;

/** How recognisers part a row: not at all, at wide gaps, or at every space. */
export const PARTINGS = { rows: /\S.*\S|\S/g, columns: /\S+(?: \S+)*/g, words: /\S+/g };
type Parting = keyof typeof PARTINGS;

/** The lines that a recogniser would find on a photo of this text, printed in a till's even type. */
export function printed(text: string, parting: Parting = 'columns', degrees = 0): RecognisedLine[] {
  const [sin, cos] = [Math.sin((degrees * Math.PI) / 180), Math.cos((degrees * Math.PI) / 180)];
  return text.split('\n').flatMap((row, rowIndex) =>
    [...row.matchAll(PARTINGS[parting])].map(({ 0: piece, index }) => {
      const length = piece.length * LETTER.width;
      const [across, down] = [index * LETTER.width + length / 2, rowIndex * ROW_PITCH];
      const width = length * cos + LETTER.height * Math.abs(sin);
      const height = LETTER.height * cos + length * Math.abs(sin);
      const [x, y] = [across * cos - down * sin - width / 2, across * sin + down * cos - height / 2];
      return { text: piece.replace(/ +/g, ' '), x: x + 500, y: y + 500, width, height };
    }),
  );
}
