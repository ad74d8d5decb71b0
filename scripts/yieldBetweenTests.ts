// A worker that computes for a minute without a pause misses Vitest's replies, which fails the run.
import { setImmediate } from 'node:timers';
import { afterEach } from 'vitest';

// Taken now, since a test may fake the timers.
const nextTurn = setImmediate;

// Messages are read between two turns.
afterEach(
  () => new Promise<void>((resolve) => nextTurn(() => nextTurn(resolve)))
);
