const STEP = 0.002;

/** From 0 to 1. */
export type Progress = (fraction: number) => void;

/** The progress of a step that takes the whole from one fraction to another. */
export function between(whole: Progress, from: number, to: number): Progress {
  return (fraction) => whole(from + fraction * (to - from));
}

/** Passes on only what a progress bar can show. */
export function inSteps(whole: Progress): Progress {
  let next = 0;
  return (fraction) => {
    if (fraction < next) return;
    next = fraction + STEP;
    whole(fraction);
  };
}
