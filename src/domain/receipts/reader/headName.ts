import { median, type Box } from './boxes';
import { verdict, type Clue } from './evidence';
import { capitals, squashed } from './misread';
import { ADDRESS, COMPANY, CONTACT, isFilledIn, PAPERWORK, THANKS, TRADE, WEB } from './phrases';
import { textAbove, type Row } from './rows';
import { tidyName } from './tidyName';

/** Some text at the head of the receipt that could be a name. */
interface Candidate {
  name: string;
  plain: string;
  box: Box;
  row: number;
  /** Whether it starts on the row above. */
  runsOn: boolean;
  /** In plain capitals, with the text above it first. */
  inContext: string;
}

const RUNS_ON = /^(?:&|AND\b|\(\w+\)|[^(]*\))/;

const TRADES = new RegExp(TRADE.source, 'g');
const SHORTEST_FULL_NAME = 5;

/** From 0 to 1: how much of the text is words that could be said aloud, as specks on a photo are not. */
function wordiness(plain: string): number {
  const words = plain.match(/[A-Z']{3,}|^(?:[A-Z] ?[&.]? ?){1,3}(?= [A-Z]{4})/g) ?? [];
  const sayable = words.filter(
    (word) => (word.length <= 3 || /[AEIOUY]/.test(word)) && !/(.)\1\1/.test(word),
  );
  return sayable.join('').replace(/[ .&]/g, '').length / plain.replace(/[ .&()]/g, '').length;
}

/** A name too long for one row ends on the next: "& Sons Ltd", "Builders Merchants". */
function endsName(plain: string, above: string): boolean {
  if (!COMPANY.test(plain) && !TRADE.test(plain)) return false;
  if (!/[A-Z]{3}/.test(above) || PAPERWORK.test(above)) return false;
  const ownWords = plain
    .replace(COMPANY, '')
    .replace(TRADES, '')
    .replace(/\(.*?\)|\bAND\b|[^A-Z]/g, '');
  return RUNS_ON.test(plain) || ownWords.length < 2 || above.endsWith('&');
}

function candidatesIn(head: readonly Row[]): Candidate[] {
  const candidates = head.flatMap((row, index) =>
    row.boxes.flatMap((box) => {
      const overhead = textAbove(head[index - 1], box.x);
      const [own, above] = [capitals(box.text), capitals(overhead)];
      const runsOn = endsName(own, above);
      const name = tidyName(runsOn ? `${overhead} ${box.text}` : box.text);
      const plain = capitals(name);
      if (!/[A-Z].*[A-Z].*[A-Z]/.test(plain) || isFilledIn(own, above)) return [];
      const isName =
        COMPANY.test(plain) || !(PAPERWORK.test(plain) || WEB.test(plain) || wordiness(plain) < 0.5);
      return isName ? [{ name, plain, box, row: index, runsOn, inContext: `${above} ${own}` }] : [];
    }),
  );
  // The first row of a name that runs on is no name by itself.
  return candidates.filter(
    ({ plain }, index) => !(candidates[index + 1]?.runsOn && candidates[index + 1]?.plain.startsWith(plain)),
  );
}

function wordingWeight({ plain, box, row, inContext }: Candidate): number {
  if (COMPANY.test(plain)) return 4.5;
  const isPlace = ADDRESS.test(capitals(box.text)) && (row > 0 || /\d/.test(box.text));
  return (
    wordiness(plain) +
    (TRADE.test(plain) ? 1.5 : 0) +
    (THANKS.test(inContext) ? 1 : 0) -
    (isPlace ? 3 : /^\d+ |\d$/.test(plain) ? 1 : 0) -
    (squashed(plain).length < SHORTEST_FULL_NAME ? 1 : 0)
  );
}

/** The likeliest name at the head: early, in large print, worded like a business, and signed again below. */
export function headName(rows: readonly Row[], headLength: number): string | null {
  const usualHeight = median(rows.flatMap(({ boxes }) => boxes.map(({ height }) => height)));
  const signatures = rows
    .filter(({ plain }) => WEB.test(plain) || THANKS.test(plain))
    .map(({ plain }) => squashed(plain));
  // A phone number closes the letterhead. A name below it is usually the customer's.
  const letterheadEnd = rows.findIndex(({ plain }) => CONTACT.test(plain));
  let namesAbove = 0;
  const clues = candidatesIn(rows.slice(0, headLength)).map((candidate): Clue<string> => {
    const key = squashed(candidate.plain).slice(0, 8);
    const signed = key.length >= 4 && signatures.some((signature) => signature.includes(key));
    const size = Math.min(Math.max(candidate.box.height / usualHeight - 1, -0.5), 1);
    const below = namesAbove > 0 && letterheadEnd >= 0 && candidate.row > letterheadEnd;
    const lateness = Math.min(namesAbove, 3) * 0.75 + (below ? 3.5 : 0);
    const weight = 2 + wordingWeight(candidate) + size + (signed ? 1.5 : 0) - lateness;
    namesAbove += key.length < SHORTEST_FULL_NAME ? 0.5 : wordiness(candidate.plain);
    return { value: candidate.name, reason: 'head', weight };
  });
  return verdict(clues, { least: 1.5, lead: 0 });
}
