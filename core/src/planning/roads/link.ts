import { Refusal } from '../failure';
import type { PlanningPorts } from './ports';

export interface Progress {
  /** `waiting` is for a busy server. */
  step: 'roads' | 'waiting' | 'ordering';
  /** Of the step, from 0 to 1. */
  fraction: number;
}

export interface Watch {
  signal?: AbortSignal;
  onProgress?: (progress: Progress) => void;
}

/** One job's way to the server and the clock. Whatever it waits on throws a Refusal once cancelled. */
export interface Link {
  ports: PlanningPorts;
  /** Retries while the server is busy. */
  call<Answer>(
    request: (signal?: AbortSignal) => Promise<Answer>
  ): Promise<Answer>;
  /** Lets the screen draw. */
  breathe(): Promise<void>;
  report(step: 'roads' | 'ordering', fraction: number): void;
}

const PATIENCE_MS = 120_000;
const SHORTEST_WAIT_MS = 200;
const CANCEL_CHECK_MS = 100;

export function createLink(
  ports: PlanningPorts,
  { signal, onProgress }: Watch
): Link {
  let fraction = 0;

  function stopIfCancelled(): void {
    if (signal?.aborted) throw new Refusal({ kind: 'cancelled' });
  }

  async function wait(ms: number): Promise<void> {
    onProgress?.({ step: 'waiting', fraction });
    for (let left = ms; left > 0 && !signal?.aborted; left -= CANCEL_CHECK_MS)
      await ports.pause(Math.min(left, CANCEL_CHECK_MS));
  }

  return {
    ports,
    async call(request) {
      for (let waited = 0; ;) {
        stopIfCancelled();
        try {
          return await request(signal);
        } catch (error) {
          stopIfCancelled();
          const asked = ports.retryAfterMs(error);
          const delay = Math.max(asked ?? 0, SHORTEST_WAIT_MS);
          waited += delay;
          if (asked === null || waited > PATIENCE_MS) {
            const cause =
              error instanceof Error ? error.message : String(error);
            throw new Refusal({ kind: 'no-connection', cause });
          }
          await wait(delay);
        }
      }
    },
    async breathe() {
      await ports.pause(0);
      stopIfCancelled();
    },
    report(step, done) {
      fraction = Math.min(1, done);
      onProgress?.({ step, fraction });
    },
  };
}

/** Keeps the server busy while an answer travels, without crowding out other drivers. */
const CALLS_IN_FLIGHT = 2;

/** Runs tasks until `next` has none. After a failure it lets the running ones end, then throws. */
export async function runTasks(
  next: () => Promise<void> | null
): Promise<void> {
  const errors: unknown[] = [];
  async function work(): Promise<void> {
    try {
      while (errors.length === 0) {
        const task = next();
        if (!task) return;
        await task;
      }
    } catch (error) {
      errors.push(error);
    }
  }
  await Promise.all(Array.from({ length: CALLS_IN_FLIGHT }, work));
  if (errors.length > 0) throw errors[0];
}
