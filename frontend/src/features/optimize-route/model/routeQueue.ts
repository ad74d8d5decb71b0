import PQueue from 'p-queue';

const queues = new Map<string, PQueue>();

/** One task at a time for each route, so that Optimize begins with all that a background fetch has brought. */
export function inTurn<Result>(
  routeId: string,
  task: () => Promise<Result>
): Promise<Result> {
  const queue = queues.get(routeId) ?? new PQueue({ concurrency: 1 });
  queues.set(routeId, queue);
  return queue.add(task, { throwOnTimeout: true });
}
