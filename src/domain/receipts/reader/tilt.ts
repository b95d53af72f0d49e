import { median, type Box } from './boxes';

const STEP = 0.005;
const STEPS_EACH_WAY = 50; // About 14 degrees.
const NEIGHBOURS = 30;
const SLOPES = Array.from({ length: 2 * STEPS_EACH_WAY + 1 }, (_, i) => (i - STEPS_EACH_WAY) * STEP);

/** The height of the letters themselves: a tilted line's upright box is taller than they are. */
export function letterHeight(box: Box, slope: number): number {
  return Math.max(box.height - Math.abs(slope) * box.width, box.height / 4);
}

/** Each pair of boxes that stand side by side votes for the slope of the line through them. */
function alignmentVotes(boxes: readonly Box[]): number[] {
  const votes = SLOPES.map(() => 0);
  boxes.forEach((a, index) => {
    for (const b of boxes.slice(index + 1, index + 1 + NEIGHBOURS)) {
      const run = b.x - a.x;
      if (Math.abs(run) < (a.width + b.width) * 0.45) continue;
      const centre = (b.y - a.y) / run / STEP + STEPS_EACH_WAY;
      const spread = (0.4 * Math.min(a.height, b.height)) / Math.abs(run) / STEP;
      const last = Math.min(centre + spread, SLOPES.length - 1);
      for (let i = Math.max(Math.ceil(centre - spread), 0); i <= last; i++) {
        votes[i] = (votes[i] ?? 0) + 1 - Math.abs(i - centre) / spread;
      }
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
 * so the votes are weighed by what the boxes' own heights say.
 */
export function slopeOf(boxes: readonly Box[]): number {
  const votes = alignmentVotes(boxes);
  let best = { slope: 0, score: 0 };
  SLOPES.forEach((slope, i) => {
    const vote = votes[i] ?? 0;
    if (vote <= best.score || vote < (votes[i - 1] ?? 0) || vote < (votes[i + 1] ?? 0)) return;
    const score = vote * evenness(boxes, slope) ** 2 * (1 - 2 * Math.abs(slope));
    if (score > best.score) best = { slope, score };
  });
  return best.slope;
}
