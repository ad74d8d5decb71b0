import PQueue from 'p-queue';
import pRetry from 'p-retry';
import { Refusal } from '../model';
import type { PlanningPorts } from './ports';

export interface Progress {
  /** `waiting` is for a busy server. */
  step: 'roads' | 'waiting' | 'ordering';
  /** Of the step, from 0 to 1. */
  fraction: number;
}

export interface JobControls {
  signal?: AbortSignal;
  onProgress?: (progress: Progress) => void;
}

/** One job's way to the server and the clock. Whatever it waits on throws a Refusal once cancelled. */
export interface Client {
  ports: PlanningPorts;
  /** Retries while the server is busy. */
  call<Answer>(
    request: (ports: PlanningPorts, signal?: AbortSignal) => Promise<Answer>
  ): Promise<Answer>;
  yieldToScreen(): Promise<void>;
  /** Yields only once the work since the last time has used up a slice. */
  yieldIfDue(): Promise<void>;
  report(step: 'roads' | 'ordering', fraction: number): void;
}

/** Leaves room in a 16 ms frame for the screen. */
export const SLICE_MS = 12;
const PATIENCE_MS = 120_000;
const SHORTEST_WAIT_MS = 200;
const CANCEL_CHECK_MS = 100;
/** Keeps the server busy while an answer travels, without crowding out other drivers. */
const CALLS_IN_FLIGHT = 2;

export function createClient(
  ports: PlanningPorts,
  { signal, onProgress }: JobControls
): Client {
  let fraction = 0;
  let yieldedAt = ports.now();

  function stopIfCancelled(): void {
    if (signal?.aborted) throw new Refusal({ kind: 'cancelled' });
  }

  async function waitIfBusy(error: Error, giveUpAt: number): Promise<void> {
    stopIfCancelled();
    const fault = ports.faultOf(error);
    if (fault.kind !== 'busy')
      throw new Refusal({ kind: fault.kind, cause: error.message });
    const ms = Math.max(fault.retryAfterMs, SHORTEST_WAIT_MS);
    if (ports.now() + ms > giveUpAt)
      throw new Refusal({ kind: 'no-connection', cause: error.message });
    onProgress?.({ step: 'waiting', fraction });
    for (let left = ms; left > 0; left -= CANCEL_CHECK_MS) {
      await ports.pause(Math.min(left, CANCEL_CHECK_MS));
      stopIfCancelled();
    }
  }

  async function yieldToScreen(): Promise<void> {
    await ports.pause(0);
    yieldedAt = ports.now();
    stopIfCancelled();
  }

  return {
    ports,
    async call(request) {
      stopIfCancelled();
      const giveUpAt = ports.now() + PATIENCE_MS;
      return pRetry(() => request(ports, signal), {
        // The server says how long to wait.
        forever: true,
        minTimeout: 0,
        onFailedAttempt: (error) => waitIfBusy(error, giveUpAt),
      });
    },
    yieldToScreen,
    async yieldIfDue() {
      if (ports.now() - yieldedAt >= SLICE_MS / 2) await yieldToScreen();
    },
    report(step, done) {
      fraction = Math.min(1, done);
      onProgress?.({ step, fraction });
    },
  };
}

/** Makes a call for each item, a few at a time. After a failure it lets the running ones end, then throws. */
export async function callForEach<Item>(
  items: readonly Item[],
  call: (item: Item) => Promise<void>,
  onProgress?: (fraction: number) => void
): Promise<void> {
  const queue = new PQueue({ concurrency: CALLS_IN_FLIGHT });
  let done = 0;
  queue.on('error', () => queue.clear());
  queue.on('completed', () => onProgress?.(++done / items.length));
  await queue
    .addAll(items.map((item) => () => call(item)))
    .finally(() => queue.onIdle());
}

export function checkAnswer(fits: boolean): asserts fits {
  if (!fits)
    throw new Refusal({
      kind: 'server-error',
      cause:
        'The server’s answer does not fit the question. It may be an older release.',
    });
}
