/**
 * Long work awaits this between its steps, with the share that is done, from 0 to 1. It lets the screen draw,
 * and throws `Cancelled` once the builder has cancelled.
 */
export type Progress = (share: number) => Promise<void>;

export class Cancelled extends Error {}

/** The progress of one stage, which takes the work from one share to another. */
export function stage(progress: Progress, from: number, to: number): Progress {
  return (share) => progress(from + share * (to - from));
}
