import { unstable_LowPriority, unstable_scheduleCallback } from 'scheduler';

/** Long enough for a tap to be released, saved and drawn. */
const CALM_AFTER_MS = 600;

let touchedAt = -Infinity;

export function delay(ms: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, ms));
}

/** Lets touches and React go first, and waits no longer. A timer would wait a whole frame on a phone. */
export function nextTurn(): Promise<void> {
  return new Promise((resolve) =>
    unstable_scheduleCallback(unstable_LowPriority, () => resolve())
  );
}

export function noteTouch(): void {
  touchedAt = performance.now();
}

/** For work that nobody waits for, so that it does not slow the answer to a touch. */
export async function whenCalm(): Promise<void> {
  await nextTurn();
  while (performance.now() < touchedAt + CALM_AFTER_MS)
    await delay(touchedAt + CALM_AFTER_MS - performance.now());
}
