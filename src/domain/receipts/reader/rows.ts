import type { RecognisedLine } from '@/domain/receipts/types';

import { boxesOf, type Box } from './boxes';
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

function sideBySide(a: Box, b: Box): boolean {
  const overlap = (a.width + b.width) / 2 - Math.abs(a.x - b.x);
  return overlap < Math.min(a.width, b.width) / 2;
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

/** Rebuilds the printed rows, since a label and its price often arrive as separate lines. */
export function rowsOf(lines: readonly RecognisedLine[]): Row[] {
  const boxes = boxesOf(lines);
  const slope = slopeOf(boxes);
  return grouped(boxes.map((box) => straightened(box, slope)).sort((a, b) => a.y - b.y)).map((group) => {
    group.sort((a, b) => a.x - b.x);
    const text = group.map((box) => box.text).join(BETWEEN_BOXES);
    return { boxes: group, text, plain: capitals(text) };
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
