/**
 * Awaited between small steps of a long read, with the share done from 0 to 1.
 * A screen draws in it, and cancels the read by throwing.
 */
export type Progress = (done: number) => void | Promise<void>;

export const ROWS_PER_STEP = 100;

export function ignoreProgress(): void {}

/** Reports one stage's own 0 to 1 as the stretch `from` to `to` of the whole. */
export function stage(progress: Progress, from: number, to: number): Progress {
  return (done) => progress(from + (to - from) * done);
}
