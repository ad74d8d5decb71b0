const lastTasks = new Map<string, Promise<unknown>>();

/** One task at a time for each route, so that Optimize begins with all that a background fetch has brought. */
export function inTurn<Result>(
  routeId: string,
  task: () => Promise<Result>
): Promise<Result> {
  const result = (lastTasks.get(routeId) ?? Promise.resolve()).then(task);
  lastTasks.set(
    routeId,
    result.catch(() => undefined)
  );
  return result;
}
