import {
  markRoadProblems,
  type Plan,
  statusOf,
} from '@route-optimizer/core/model';
import {
  fetchRoads,
  insertStops,
  type Job,
  optimizePlan,
  type Outcome,
  type Planned,
  type PlanWithRoads,
  retimePlan,
  sharePlan,
  splitPlan,
} from '@route-optimizer/core/planning';
import { randomUUID } from 'expo-crypto';
import { changePlan, loadPlan, writeRoadTable } from '@/entities/route';
import { getVehicle } from '@/entities/vehicle';
import { planningPorts } from '../api/planningPorts';
import { isSameBasis } from './basis';
import { loadJob } from './loadJob';
import {
  reportProgress,
  type PlanRequest,
  type Setback,
} from './optimizerState';
import { inTurn } from './routeQueue';

type PlanResult =
  | { kind: 'planned'; routeCount: number }
  | { kind: 'cancelled' }
  | { kind: 'failed'; setback: Setback; basis: Plan };

type Success =
  | Planned
  | { kind: 'split'; plans: Plan[] }
  | { kind: 'shared'; routes: (PlanWithRoads | null)[] };

/** The background fetches under way, by route. */
const prefetches = new Map<string, Promise<Outcome<{ kind: 'ready' }>>>();

function perform(request: PlanRequest, job: Job): Promise<Outcome<Success>> {
  switch (request.kind) {
    case 'optimize':
      return optimizePlan(job, planningPorts);
    case 'insert':
      return insertStops({ ...job, stopIds: request.stopIds }, planningPorts);
    case 'retime':
      return retimePlan(job, planningPorts);
    case 'share': {
      const { vehicles, goal } = request;
      return sharePlan(
        { ...job, vehicles, goal, newId: randomUUID },
        planningPorts
      );
    }
    case 'split':
      return splitPlan({ ...job, newId: randomUUID }, planningPorts);
  }
}

function routesOf(outcome: Success & Pick<Job, 'table'>): PlanWithRoads[] {
  if (outcome.kind === 'shared')
    return outcome.routes.flatMap((route) => route ?? []);
  const plans = outcome.kind === 'split' ? outcome.plans : [outcome.plan];
  return plans.map((plan) => ({ plan, table: outcome.table }));
}

/** Keeps the road data that a draft has fetched, and marks the stops that no road serves. Nothing else changes. */
async function keepFindings(
  { plan }: Job,
  outcome: Outcome<{ kind: 'ready' }>
): Promise<void> {
  const problems =
    outcome.kind === 'road-problems'
      ? outcome.problems
      : outcome.kind === 'ready'
        ? []
        : null;
  await changePlan(
    plan.route.id,
    (current) =>
      problems && isSameBasis(plan, current)
        ? markRoadProblems(current, problems)
        : current,
    async (writer) => {
      if (statusOf(plan) === 'draft')
        await writeRoadTable(writer, plan.route.id, outcome.table);
    }
  );
}

/** False, with nothing stored, when the route or its vehicle has changed since the job began. */
async function keepResult(
  job: Job,
  routes: PlanWithRoads[],
  onStored: () => void
): Promise<boolean> {
  const { id, name } = job.plan.route;
  const [{ plan: first }, ...others] = routes;
  let holds =
    JSON.stringify(getVehicle(job.vehicle.id)) === JSON.stringify(job.vehicle);
  await changePlan(
    id,
    (current) => {
      holds &&= isSameBasis(job.plan, current);
      if (!holds) return current;
      const renamed =
        current.route.name === name
          ? first
          : { ...first, route: { ...first.route, name: current.route.name } };
      return renamed;
    },
    async (writer) => {
      if (!holds) return;
      for (const { plan } of others) await writer.put(plan);
      // The first comes last, as it is the one about to be shown.
      for (const { plan, table } of [...others, routes[0]])
        await writeRoadTable(writer, plan.route.id, table);
      writer.onCommit(onStored);
    }
  );
  return holds;
}

/** Plans a stored route. A failed, cancelled or outdated attempt leaves its order as it was. */
export function planRoute(
  routeId: string,
  request: PlanRequest,
  signal: AbortSignal,
  /** Runs as the result is shown, so that a screen which it leaves does not draw it first. */
  onStored: () => void
): Promise<PlanResult> {
  const fetching = prefetches.get(routeId);
  return inTurn(routeId, async (): Promise<PlanResult> => {
    const job = await loadJob(routeId, signal);
    if (!job) return { kind: 'cancelled' };
    // The user has already waited out that fetch, so a silent server is not waited for twice.
    const fetched = await fetching?.catch(() => null);
    if (fetched?.kind === 'no-connection')
      return { kind: 'failed', setback: fetched, basis: job.plan };
    reportProgress(routeId, { step: 'roads', fraction: 0 });
    const outcome = await perform(request, {
      ...job,
      plan: request.edit?.(job.plan) ?? job.plan,
      origin: request.origin?.(job.plan),
      onProgress: (progress) => reportProgress(routeId, progress),
    });
    if (
      outcome.kind !== 'planned' &&
      outcome.kind !== 'split' &&
      outcome.kind !== 'shared'
    ) {
      await keepFindings(job, outcome);
      return outcome.kind === 'cancelled'
        ? outcome
        : { kind: 'failed', setback: outcome, basis: job.plan };
    }
    if (signal.aborted) return { kind: 'cancelled' };
    const routes = routesOf(outcome);
    if (request.choose)
      routes[0].plan = await request.choose(job.plan, routes[0].plan, {
        vehicle: job.vehicle,
        table: outcome.table,
      });
    if (await keepResult(job, routes, onStored))
      return { kind: 'planned', routeCount: routes.length };
    // The screen that asked for new times asks again for the changed route.
    if (request.kind === 'retime') return { kind: 'cancelled' };
    return {
      kind: 'failed',
      setback: { kind: 'outdated' },
      basis: (await loadPlan(routeId)) ?? job.plan,
    };
  });
}

/** Fetches a draft's road data ahead of Optimize. A failure is left for Optimize to report. */
export function prefetchRoads(
  routeId: string,
  signal: AbortSignal
): Promise<void> {
  return inTurn(routeId, async () => {
    const job = await loadJob(routeId, signal);
    if (!job || statusOf(job.plan) !== 'draft') return;
    const fetching = fetchRoads(job, planningPorts).finally(() =>
      prefetches.delete(routeId)
    );
    prefetches.set(routeId, fetching);
    await keepFindings(job, await fetching);
  });
}
