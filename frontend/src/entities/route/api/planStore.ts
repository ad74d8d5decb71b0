import type { TalliedRoute } from '@route-optimizer/core/history';
import type { EditContext, Plan, Stop } from '@route-optimizer/core/model';
import { lastPlaceOf, rejoin } from '@route-optimizer/core/planning';
import {
  notifyManager,
  queryOptions,
  type UseQueryOptions,
} from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { queryClient } from '@/shared/lib/queryClient';
import { routeFiles, userDatabase, type Connection } from '@/shared/storage';
import {
  selectPlan,
  selectRoutes,
  selectSequelIds,
  storePlan,
} from './planRows';

export const routesQuery = queryOptions({
  queryKey: ['routes'],
  queryFn: () => userDatabase.read(selectRoutes),
  gcTime: Infinity,
});

function planKey(routeId: string): string[] {
  return ['plan', routeId];
}

async function currentPlan(
  connection: Connection,
  routeId: string
): Promise<Plan | null> {
  return (
    queryClient.getQueryData<Plan | null>(planKey(routeId)) ??
    selectPlan(connection, routeId)
  );
}

/** The plan once every earlier save has finished, or null if it was deleted. */
export function loadPlan(routeId: string): Promise<Plan | null> {
  return userDatabase.read((connection) => currentPlan(connection, routeId));
}

export function planQuery(routeId: string): UseQueryOptions<Plan | null> {
  return {
    queryKey: planKey(routeId),
    queryFn: () => loadPlan(routeId),
    gcTime: Infinity,
  };
}

export function editContext(): EditContext {
  return { now: new Date().toISOString(), newId: randomUUID };
}

export interface PlanWriter {
  /** For other statements that must land with the plans. */
  connection: Connection;
  context: EditContext;
  load(routeId: string): Promise<Plan | null>;
  /** Adds or replaces a plan. */
  put(plan: Plan): Promise<void>;
  /** Runs as the plans are shown, so that screens redraw once for both. */
  onCommit(show: () => void): void;
}

interface Saved {
  plan: Plan;
  listed: TalliedRoute;
}

function publish(routeId: string, saved: Saved | null): void {
  queryClient.setQueryData(planKey(routeId), saved?.plan ?? null);
  queryClient.setQueryData(
    routesQuery.queryKey,
    (routes): TalliedRoute[] | undefined => {
      const others = routes?.filter(({ route }) => route.id !== routeId);
      return others && saved ? [...others, saved.listed] : others;
    }
  );
}

/** One transaction over any number of plans. Screens see them only after it commits. */
export function savePlans<Result>(
  task: (writer: PlanWriter) => Promise<Result>
): Promise<Result> {
  const shows: (() => void)[] = [];
  return userDatabase.write(
    (connection) => {
      const context = editContext();
      const loaded = new Map<string, Plan | null>();
      async function load(routeId: string): Promise<Plan | null> {
        if (!loaded.has(routeId))
          loaded.set(routeId, await currentPlan(connection, routeId));
        return loaded.get(routeId) ?? null;
      }
      async function put(plan: Plan): Promise<void> {
        const before = await load(plan.route.id);
        if (plan === before) return;
        const listed = await storePlan(connection, before, plan);
        loaded.set(plan.route.id, plan);
        shows.push(() => publish(plan.route.id, { plan, listed }));
        if (before) await rejoinSequels(lastPlaceOf(before), lastPlaceOf(plan));
      }
      async function rejoinSequels(oldEnd: Stop, newEnd: Stop): Promise<void> {
        if (oldEnd === newEnd) return;
        for (const id of await selectSequelIds(connection, newEnd.routeId)) {
          const sequel = await load(id);
          if (sequel) await put(rejoin(sequel, oldEnd, newEnd, context));
        }
      }
      return task({
        connection,
        context,
        load,
        put,
        onCommit: (show) => void shows.push(show),
      });
    },
    () => notifyManager.batch(() => shows.forEach((show) => show()))
  );
}

/**
 * Applies a rule to the newest plan and saves the result. Null if the route was deleted.
 * `alsoWrite` runs after the rule, in the same transaction.
 */
export function changePlan(
  routeId: string,
  change: (plan: Plan, context: EditContext) => Plan,
  alsoWrite?: (writer: PlanWriter) => Promise<unknown>
): Promise<Plan | null> {
  return savePlans(async (writer) => {
    const before = await writer.load(routeId);
    if (!before) return null;
    const plan = change(before, writer.context);
    await writer.put(plan);
    await alsoWrite?.(writer);
    return plan;
  });
}

export async function deleteRoute(routeId: string): Promise<void> {
  await userDatabase.write(
    async (connection) => {
      await connection.runAsync('DELETE FROM routes WHERE id = ?', [routeId]);
      await connection.runAsync(
        'INSERT OR IGNORE INTO pending_deletions VALUES (?)',
        [routeId]
      );
    },
    () => publish(routeId, null)
  );
  await finishDeletions();
}

/** Removes the photos of deleted routes. It runs at start-up too, for a deletion that was cut short. */
export async function finishDeletions(): Promise<void> {
  const pending = await userDatabase.read((connection) =>
    connection.getAllAsync<{ route_id: string }>(
      'SELECT route_id FROM pending_deletions'
    )
  );
  for (const { route_id: routeId } of pending) {
    await routeFiles.removeFolder(routeId);
    await userDatabase.write((connection) =>
      connection.runAsync('DELETE FROM pending_deletions WHERE route_id = ?', [
        routeId,
      ])
    );
  }
}
