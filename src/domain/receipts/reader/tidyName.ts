import { capitals } from './misread';
import { THANKS } from './phrases';

const LONGEST_NAME = 60;
const SHORT_WORDS = /^(?:LTD|AND|OF|BY|CO|[^AEIOU][AEIOU][^AEIOU]|THE)\W?$/;

/** Initials stay as they are: "JT DOVE LTD" becomes "JT Dove Ltd". */
function inTitleCase(word: string): string {
  const isInitials = word.replace(/[^A-Z]/g, '').length <= 3 && !SHORT_WORDS.test(word);
  return isInitials
    ? word
    : word.toLowerCase().replace(/(?<![\p{L}'’])\p{L}/gu, (first) => first.toUpperCase());
}

/** A printed name fit for the form: no greeting, company number or specks, and not all in capitals. */
export function tidyName(text: string): string {
  const greeting = THANKS.exec(capitals(text));
  const name = text
    .slice(greeting ? greeting.index + greeting[0].length : 0)
    .replace(/[(<]?(?:[A-Z]{0,3}\d{5,}).*$/, (number, at: number) =>
      at > 3 ? '' : number.replace(/^\S+/, ''),
    )
    .replace(/^[^\p{L}\d]+|[^\p{L}\d).]+$/gu, '')
    .replace(/^(?:[a-z]{1,2} )+(?=[A-Z])|(?: [a-z]{1,2})+$/g, '')
    .replace(/\s+/g, ' ')
    .slice(0, LONGEST_NAME)
    .trim();
  return /[a-z]/.test(name) ? name : name.split(' ').map(inTitleCase).join(' ');
}
