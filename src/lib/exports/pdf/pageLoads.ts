// iOS does not repeat a table's headings. So rows go into tables that each fit a page, and are kept whole.

// The room for rows on iOS, which sets the page a little larger than Android does.
const ROOM_MM = 224;
const LINE_MM = 4.05;
const PADDING_MM = 2.2;
// Generous, since words wrap early. Too low a guess lets a table spill on to a page with no headings.
const CHARACTER_MM = 1.6;

interface Cell {
  widthMm: number;
  paragraphs: readonly string[];
}

function linesIn({ widthMm, paragraphs }: Cell): number {
  return paragraphs
    .flatMap((paragraph) => (paragraph === '' ? [] : paragraph.split('\n')))
    .reduce((lines, line) => lines + Math.max(1, Math.ceil((line.length * CHARACTER_MM) / widthMm)), 0);
}

export function heightOf(cells: readonly Cell[]): number {
  return Math.max(...cells.map(linesIn)) * LINE_MM + PADDING_MM;
}

export function tallerThanAPage(heightMm: number): boolean {
  return heightMm > ROOM_MM;
}

/** Lays out the rows only as each page is asked for, so that the caller can pause between pages. */
export function* pageLoads<Row, Line extends { heightMm: number }>(
  rows: readonly Row[],
  layOut: (row: Row) => Line,
): Generator<Line[]> {
  let page: Line[] = [];
  let filled = 0;
  for (const row of rows) {
    const line = layOut(row);
    if (page.length > 0 && tallerThanAPage(filled + line.heightMm)) {
      yield page;
      page = [];
      filled = 0;
    }
    page.push(line);
    filled += line.heightMm;
  }
  if (page.length > 0) yield page;
}
