export const TASKS = ['issue', 'pay', 'correct', 'restore'] as const;
export type Task = (typeof TASKS)[number];

export type Confirmed =
  | { kind: 'working' }
  | { kind: 'paid'; id: string }
  /** An invoice issued after a backup goes when that backup is restored, but its number stays used. */
  | { kind: 'issued'; id: string; number: string; afterBackup: boolean };
