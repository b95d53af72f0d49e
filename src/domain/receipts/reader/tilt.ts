import { median, sideBySide, type Box } from './boxes';

const STEP = 0.005;
const STEPS_EACH_WAY = 50; // About 14 degrees.
const NEIGHBOURS = 30;
// A few boxes line up by chance at any slope, so a few votes must not settle it.
const CHANCE_VOTES = 5;
const SLOPES = Array.from({ length: 2 * STEPS_EACH_WAY + 1 }, (_, i) => (i - STEPS_EACH_WAY) * STEP);

/** The height of the letters themselves: a tilted line's upright box is taller than they are. */
export function letterHeight(box: Box, slope: number): number {
  return Math.max(box.height - Math.abs(slope) * box.width, box.height / 4);
}

/** Votes fall away evenly on each side of the slope that they name. */
function cast(votes: number[], slope: number, doubt: number, weight = 1): void {
  const [centre, spread] = [slope / STEP + STEPS_EACH_WAY, doubt / STEP];
  const last = Math.min(centre + spread, SLOPES.length - 1);
  for (let i = Math.max(Math.ceil(centre - spread), 0); i <= last; i++) {
    votes[i] = (votes[i] ?? 0) + weight * (1 - Math.abs(i - centre) / spread);
  }
}

/** Boxes side by side vote for the slope of the line through them. Boxes that would collide vote against. */
function rowVotes(boxes: readonly Box[]): number[] {
  const votes = SLOPES.map(() => 0);
  boxes.forEach((a, index) => {
    for (const b of boxes.slice(index + 1, index + 1 + NEIGHBOURS)) {
      const run = b.x - a.x;
      const height = Math.min(a.height, b.height);
      if (Math.abs(run) < 2 * height) continue;
      cast(votes, (b.y - a.y) / run, (0.4 * height) / Math.abs(run), sideBySide(a, b) ? 1 : -1);
    }
  });
  return votes;
}

/** The left margin leans as far as the rows do, which tells even where each row is one box. */
function marginVotes(boxes: readonly Box[]): number[] {
  const votes = SLOPES.map(() => 0);
  // Tilt swells a box's height and not its width, and a letter is about twice as tall as it is wide.
  const height = 2 * median(boxes.map(({ width, text }) => width / text.length));
  boxes.forEach((a, index) => {
    for (const b of boxes.slice(index + 1, index + 1 + NEIGHBOURS)) {
      const drop = b.y - a.y;
      if (drop < 3 * height) continue;
      const lean = a.x - a.width / 2 - (b.x - b.width / 2);
      // A box is placed by its centre, and its left end lies higher or lower by the slope itself.
      const leftDrop = drop - ((lean / drop) * (b.width - a.width)) / 2;
      if (leftDrop > height) cast(votes, lean / leftDrop, height / 4 / leftDrop);
    }
  });
  return votes;
}

/** From 0 to 1: how nearly this slope leaves long and short boxes with letters of one height. */
function evenness(boxes: readonly Box[], slope: number): number {
  const heights = boxes.map((box) => box.height - Math.abs(slope) * box.width);
  const usual = median(heights);
  if (usual <= 0) return 0;
  return heights.reduce((sum, h) => sum + Math.max(0, 1 - Math.abs(h / usual - 1)), 0) / boxes.length;
}

/**
 * How far the print drops for each pixel to the right. Evenly spaced rows also line up one row out,
 * so their votes are weighed by what the margin and the boxes' own heights say.
 */
export function slopeOf(boxes: readonly Box[]): number {
  const [rows, margin] = [rowVotes(boxes), marginVotes(boxes)];
  const bestMargin = Math.max(...margin, 1);
  let best = { slope: 0, score: 0 };
  SLOPES.forEach((slope, i) => {
    const support =
      ((rows[i] ?? 0) + CHANCE_VOTES) * (1 + (margin[i] ?? 0) / bestMargin / 2) * (1 - Math.abs(slope));
    const score = support > best.score ? support * evenness(boxes, slope) ** 2 : 0;
    if (score > best.score) best = { slope, score };
  });
  return best.slope;
}
