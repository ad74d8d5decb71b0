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
  retimePlan,
  splitPlan,
} from '@route-optimizer/core/planning';
import { RoadTable } from '@route-optimizer/core/travel';
import { randomUUID } from 'expo-crypto';
import {
  changePlan,
  loadPlan,
  loadRoadTable,
  writeRoadTable,
} from '@/entities/route';
import { getVehicle } from '@/entities/vehicle';
import { nextTurn } from '@/shared/lib/turns';
import { planningPorts } from '../api/planningPorts';
import { isSameBasis } from './basis';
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

/** The background fetches under way, by route. */
const prefetches = new Map<string, Promise<Outcome<{ kind: 'ready' }>>>();

function perform(
  request: PlanRequest,
  job: Job
): Promise<Outcome<Planned | { kind: 'split'; plans: Plan[] }>> {
  switch (request.kind) {
    case 'optimize':
      return optimizePlan(job, planningPorts);
    case 'insert':
      return insertStops({ ...job, stopIds: request.stopIds }, planningPorts);
    case 'retime':
      return retimePlan(job, planningPorts);
    case 'split':
      return splitPlan({ ...job, newId: randomUUID }, planningPorts);
  }
}

async function loadJob(
  routeId: string,
  signal: AbortSignal
): Promise<Job | null> {
  // What is in memory would load within the tap, and hold up its answer.
  await nextTurn();
  const plan = await loadPlan(routeId);
  if (!plan || signal.aborted) return null;
  const [vehicle, table] = await Promise.all([
    getVehicle(plan.route.vehicleProfileId),
    loadRoadTable(routeId),
  ]);
  return {
    plan,
    vehicle,
    table,
    signal,
    onProgress: (progress) => reportProgress(routeId, progress),
  };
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
  [first, ...sequels]: Plan[],
  table: RoadTable | null,
  onStored: () => void
): Promise<boolean> {
  const { id, name } = job.plan.route;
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
      for (const sequel of sequels) await writer.put(sequel);
      // The first comes last, as it is the one about to be shown.
      for (const { route } of [...sequels, first])
        await writeRoadTable(writer, route.id, table);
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
    });
    if (outcome.kind !== 'planned' && outcome.kind !== 'split') {
      await keepFindings(job, outcome);
      return outcome.kind === 'cancelled'
        ? outcome
        : { kind: 'failed', setback: outcome, basis: job.plan };
    }
    if (signal.aborted) return { kind: 'cancelled' };
    const plans = outcome.kind === 'split' ? outcome.plans : [outcome.plan];
    if (request.choose)
      plans[0] = await request.choose(job.plan, plans[0], {
        vehicle: job.vehicle,
        table: outcome.table,
      });
    if (await keepResult(job, plans, outcome.table, onStored))
      return { kind: 'planned', routeCount: plans.length };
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
