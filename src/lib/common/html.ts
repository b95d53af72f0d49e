/** Markup that is safe to place in a page. Only the `html` tag and `trusted` make it. */
export class Html {
  constructor(readonly markup: string) {}
}

export type HtmlPart = Html | string | number | null | false | readonly HtmlPart[];

function markupOf(part: HtmlPart): string {
  if (part instanceof Html) return part.markup;
  if (part === null || part === false) return '';
  if (typeof part === 'object') return part.map(markupOf).join('');
  return String(part).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every string placed in it, so that users' text stays text. */
export function html(literals: TemplateStringsArray, ...parts: HtmlPart[]): Html {
  return new Html(literals.reduce((page, literal, at) => page + markupOf(parts[at - 1] ?? null) + literal));
}

/** For the app's own constant markup, such as a style sheet. */
export function trusted(markup: string): Html {
  return new Html(markup);
}
