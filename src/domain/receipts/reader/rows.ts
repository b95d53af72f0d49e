import type { RecognisedLine } from '@/domain/receipts/types';

import { boxesOf, sideBySide, type Box } from './boxes';
import { capitals } from './misread';
import { letterHeight, slopeOf } from './tilt';

/** One printed row, with its boxes from left to right as they would lie on a straight photo. */
export interface Row {
  boxes: Box[];
  /** As recognised, with two spaces between boxes. */
  text: string;
  /** The same, letter for letter, in plain capitals. */
  plain: string;
}

const BETWEEN_BOXES = '  ';

const NEIGHBOURS = 24;

function straightened(box: Box, slope: number): Box {
  return { ...box, x: box.x + slope * box.y, y: box.y - slope * box.x, height: letterHeight(box, slope) };
}

/** The gap between two boxes' centre lines, in letter heights. */
const stagger = (a: Box, b: Box): number => (2 * Math.abs(a.y - b.y)) / (a.height + b.height);

/** The best-aligned boxes join first, so that a price goes to the nearer of two labels. */
function grouped(boxes: readonly Box[]): Box[][] {
  const pairs = boxes.flatMap((a, index) =>
    boxes
      .slice(index + 1, index + 1 + NEIGHBOURS)
      .filter((b) => stagger(a, b) < 0.65)
      .map((b) => ({ a, b, gap: stagger(a, b) })),
  );
  const groups = new Map(boxes.map((box) => [box, [box]]));
  for (const { a, b } of pairs.sort((p, q) => p.gap - q.gap)) {
    const [ours = [], theirs = []] = [groups.get(a), groups.get(b)];
    if (ours === theirs || ours.length + theirs.length > NEIGHBOURS) continue;
    if (!ours.every((c) => theirs.every((d) => sideBySide(c, d) && stagger(c, d) < 1))) continue;
    ours.push(...theirs);
    for (const box of theirs) groups.set(box, ours);
  }
  return [...new Set(groups.values())];
}

/** Joins a row's words, and parts them only at a wide gap, so that every recogniser gives the same boxes. */
function inColumns(boxes: readonly Box[]): Box[] {
  const columns: Box[] = [];
  for (const box of boxes) {
    const last = columns[columns.length - 1];
    const [left, right] = [last ? last.x - last.width / 2 : 0, box.x + box.width / 2];
    if (last && right - left - last.width - box.width < Math.max(last.height, box.height)) {
      const text = `${last.text} ${box.text}`;
      columns[columns.length - 1] = { ...last, text, x: (left + right) / 2, width: right - left };
    } else columns.push(box);
  }
  return columns;
}

/** Rebuilds the printed rows, since a label and its price often arrive as separate lines. */
export function rowsOf(lines: readonly RecognisedLine[]): Row[] {
  const boxes = boxesOf(lines);
  const slope = slopeOf(boxes);
  return grouped(boxes.map((box) => straightened(box, slope)).sort((a, b) => a.y - b.y)).map((group) => {
    const columns = inColumns(group.sort((a, b) => a.x - b.x));
    const text = columns.map((box) => box.text).join(BETWEEN_BOXES);
    return { boxes: columns, text, plain: capitals(text) };
  });
}

/** How far across the page a place in the row's text lies. */
export function xAt(row: Row, index: number): number {
  let start = 0;
  for (const { text, x, width } of row.boxes) {
    if (index <= start + text.length) return x + width * ((index - start) / text.length - 0.5);
    start += text.length + BETWEEN_BOXES.length;
  }
  return Infinity;
}

export function nearest<T extends { x: number }>(things: readonly T[], x: number): T | undefined {
  return [...things].sort((a, b) => Math.abs(a.x - x) - Math.abs(b.x - x))[0];
}

/** The text in the row above that stands nearest to a place across the page. */
export function textAbove(above: Row | undefined, x: number): string {
  return (above && nearest(above.boxes, x)?.text) ?? '';
}
