import {
  type DriveRecord,
  exceedsRouteLimit,
  hasLoad,
  markRoadProblems,
  type Plan,
  pointOf,
  Refusal,
  routeTotalsOf,
  stateOf,
  type Stop,
  type TimedPlan,
} from '../model';
import { inOrder, type Trip, withSchedule } from '../schedule';
import { instantIn, zoneAt } from '../time';
import { type PlanningPorts, RoadTable } from '../travel';
import { findOrder, orderWithNew } from './findOrder';
import {
  completeTable,
  type Job,
  type JobRoads,
  nowOf,
  type Outcome,
  routeEstimates,
  runJob,
} from './job';
import {
  fitLoads,
  refuseLeftOut,
  refuseOversized,
  withoutIdleReloads,
  withRoomForLoads,
} from './loading';
import { refuseHopeless } from './lowerBound';
import { problemOf } from './problem';
import { drivesOf } from './search';

export interface Planned {
  kind: 'planned';
  plan: TimedPlan;
}

/** What a place off the map or off the roads can cause. */
const PLACE_FAULTS: Outcome<Planned>['kind'][] = [
  'road-problems',
  'no-road',
  'far-stops',
  'too-long',
  'leg-too-long',
];

export function refuseIfTooLong(plan: Plan): void {
  const { km } = routeTotalsOf(plan);
  if (exceedsRouteLimit(km))
    throw new Refusal({ kind: 'too-long', km, atLeast: false });
}

/** Planning from the driver's position puts the drive to it on record, so that it stays in the totals. */
function recordedUpTo(
  { origin: { point, drivenFrom }, startAt }: Trip,
  record: DriveRecord | null,
  table: RoadTable
): DriveRecord | null {
  if (!record || !point || !drivenFrom) return record;
  const road = table.quickest(drivenFrom, point);
  const leg = road && {
    km: road.km,
    drive: Math.round(road.seconds),
    estimated: false,
    rests: [],
  };
  const at = instantIn(startAt, zoneAt(point));
  return {
    ...record,
    events: [...record.events, { kind: 'replanned', at, point, leg }],
  };
}

/** The plan with the trip's order and times on routed legs, refused if it is over the limit. */
export async function settle(
  plan: Plan,
  ordered: Trip,
  roads: JobRoads
): Promise<Planned> {
  const trip = withoutIdleReloads(ordered);
  await routeEstimates(trip, roads);
  await roads.client.yieldIfDue();
  const now = nowOf(roads.client);
  const present = new Set(plan.visits.map((stop) => stop.id));
  const enteredIds = Array.from(
    new Set([
      ...plan.route.enteredIds.filter((id) => present.has(id)),
      ...Array.from(present),
    ])
  );
  const timed = withSchedule(
    {
      ...plan,
      route: { ...plan.route, enteredIds, optimizedAt: now, updatedAt: now },
      record: recordedUpTo(trip, plan.record, roads.table),
    },
    trip,
    roads.table
  );
  refuseIfTooLong(timed);
  return { kind: 'planned', plan: markRoadProblems(timed, []) };
}

/** Fetches in the background what Optimize will need, for the stops that are located so far. */
export function fetchRoads(
  job: Job,
  ports: PlanningPorts
): Promise<Outcome<{ kind: 'ready' }>> {
  const { visits, end } = job.plan;
  const plan = {
    ...job.plan,
    visits: visits.filter(pointOf),
    end: end && pointOf(end) ? end : null,
  };
  return runJob({ ...job, plan }, ports, async function (trip, roads) {
    await refuseHopeless(trip, roads);
    await completeTable(job, trip, roads);
    return { kind: 'ready' as const };
  });
}

/** Orders and times a route, or with `origin` the rest of a running one, whose numbers are kept. */
export async function optimizePlan(
  job: Job,
  ports: PlanningPorts
): Promise<Outcome<Planned>> {
  const outcome = await runJob(job, ports, async function (trip, roads) {
    await refuseHopeless(trip, roads);
    return settle(job.plan, await findOrder(job, trip, roads), roads);
  });
  if (!job.origin?.drivenFrom || !PLACE_FAULTS.includes(outcome.kind))
    return outcome;
  // The driver cannot correct a position, so the last stop reached stands in for it.
  const origin = { point: job.origin.drivenFrom, at: job.origin.at };
  return optimizePlan({ ...job, origin }, ports);
}

/** On the road, a new delivery with a load is fetched from the start by a vehicle that reloads. */
function withNewGoodsAtDepot(
  { plan, vehicle }: Job,
  stopIds: readonly string[]
): Plan {
  const { record, visits } = plan;
  if (!record || vehicle.reloadMin === null) return plan;
  const fetched = visits.filter(
    ({ id, task, shipment, load }) =>
      stopIds.includes(id) &&
      !plan.route.enteredIds.includes(id) &&
      task === 'delivery' &&
      !shipment &&
      hasLoad(load)
  );
  return {
    ...plan,
    record: {
      ...record,
      leftAtDepotIds: [
        ...record.leftAtDepotIds,
        ...fetched.map(({ id }) => id),
      ],
    },
  };
}

/** Moves the visits named, already added to the plan, to their best places and times the route. */
export function insertStops(
  job: Job & { stopIds: readonly string[] },
  ports: PlanningPorts
): Promise<Outcome<Planned>> {
  const plan = withNewGoodsAtDepot(job, job.stopIds);
  const isNew = ({ id }: Stop): boolean => job.stopIds.includes(id);
  return runJob({ ...job, plan }, ports, async function (trip, roads) {
    refuseOversized(trip, [job.vehicle]);
    await refuseHopeless(trip, roads);
    await completeTable(job, trip, roads);
    const problem = problemOf([await drivesOf(trip, roads)]);
    // The stop being driven to stays next.
    const isOnTheWay =
      plan.record &&
      plan.visits.every(({ id }) => stateOf(plan, id).status !== 'arrived');
    const next = isOnTheWay
      ? trip.visits.findIndex((stop) => !isNew(stop))
      : -1;
    const visits = problem.visits.map((visit, index) =>
      next < 0
        ? visit
        : {
            ...visit,
            placement: index === next ? -1 : Math.max(0, visit.placement ?? 0),
          }
    );
    const nodes = await orderWithNew(
      trip,
      isNew,
      { ...problem, visits },
      roads
    );
    refuseLeftOut(trip, nodes);
    return settle(plan, inOrder(trip, nodes), roads);
  });
}

/** Times a route in its present order on real roads: a draft in the user's own order, or one with legs at "about". */
export function retimePlan(
  job: Job,
  ports: PlanningPorts
): Promise<Outcome<Planned>> {
  return runJob(job, ports, async function (trip, roads) {
    await completeTable(job, trip, roads);
    // What is aboard on the road is a fact, and no reason to withhold the times.
    const fitted = job.plan.record
      ? withRoomForLoads(trip, roads.table).trip
      : fitLoads(trip, roads.table);
    return settle(job.plan, fitted, roads);
  });
}
