import { afterEach, expect, test, vi } from 'vitest';
import { FairQueue } from '../../FairQueue';
import { waitAtMost } from './waitAtMost';

afterEach(() => vi.useRealTimers());

test('sends away a caller still in the queue, but none whose work has begun', async () => {
  vi.useFakeTimers();
  const queue = new FairQueue(['thread']);
  const caller = { client: '', signal: new AbortController().signal };
  const work = vi.fn(
    () => new Promise((resolve) => setTimeout(resolve, 4000, 'routed'))
  );
  const outcomes = [];
  for (const name of ['first', 'second', 'third'])
    waitAtMost(5000, (turn) => queue.run(caller, turn), work)
      .catch((error) => error.code)
      .then((outcome) => outcomes.push(`${name} ${outcome}`));
  await vi.runAllTimersAsync();
  expect(outcomes).toEqual(['first routed', 'third busy', 'second routed']);
  expect(work).toHaveBeenCalledTimes(2);
});
