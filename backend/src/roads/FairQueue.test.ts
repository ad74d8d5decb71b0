import { setImmediate } from 'node:timers/promises';
import { expect, it } from 'vitest';
import { FairQueue } from './FairQueue';

function caller(client: string, signal = new AbortController().signal) {
  return { client, signal };
}

it('serves clients in turn, however much one of them asks for', async () => {
  const queue = new FairQueue(['only']);
  const served: string[] = [];
  await Promise.all(
    [...'aaaabbc'].map((client) =>
      queue.run(caller(client), async () => served.push(client))
    )
  );
  expect(served.join('')).toBe('abcabaa');
});

it('starts nothing more for a caller that left', async () => {
  const leaving = new AbortController();
  const started: number[] = [];
  const all = new FairQueue([1, 2]).map(
    caller('a', leaving.signal),
    [0, 1, 2, 3, 4],
    async (item) => {
      started.push(item);
      await setImmediate();
      leaving.abort();
    }
  );
  await expect(all).rejects.toMatchObject({ name: 'AbortError' });
  expect(started).toEqual([0, 1]);
});

it('lets running work end before it reports a failure, and keeps its workers', async () => {
  const queue = new FairQueue([1, 2]);
  let ended = false;
  const all = queue.map(caller('a'), ['slow', 'bad'], async (item) => {
    if (item === 'bad') throw new Error('bad');
    await setImmediate();
    ended = true;
  });
  await expect(all).rejects.toThrow('bad');
  expect(ended).toBe(true);
  expect(
    await queue.map(caller('a'), [1, 2, 3], async (item) => item * 2)
  ).toEqual([2, 4, 6]);
});
