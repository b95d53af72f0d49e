/** One reason to believe, or with a negative weight to doubt, that a field holds this value. */
export interface Clue<T> {
  value: T;
  /** Clues with the same reason are not independent, so all but the strongest count for little. */
  reason: string;
  weight: number;
}

const REPEAT_SHARE = 0.25;

function weighed<T>(clues: readonly Clue<T>[]): [T, number][] {
  const scores = new Map<T, { score: number; reasons: Map<string, number> }>();
  for (const { value } of clues) scores.set(value, { score: 0, reasons: new Map() });
  for (const { value, reason, weight } of [...clues].sort(
    (a, b) => Math.abs(b.weight) - Math.abs(a.weight),
  )) {
    const entry = scores.get(value);
    if (!entry) continue;
    const share = entry.reasons.get(reason) ?? 1;
    entry.score += weight * share;
    entry.reasons.set(reason, share * REPEAT_SHARE);
  }
  return [...scores].map(([value, { score }]): [T, number] => [value, score]).sort((a, b) => b[1] - a[1]);
}

/**
 * The best-supported value, or null unless it scores `least` and leads the next by `lead`.
 * Where no lead is asked for, the first named wins a tie.
 */
export function verdict<T>(
  clues: readonly Clue<T>[],
  { least, lead }: { least: number; lead: number },
): T | null {
  const [best, next] = weighed(clues);
  return best && best[1] >= least && best[1] - (next?.[1] ?? 0) >= lead ? best[0] : null;
}
