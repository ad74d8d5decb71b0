import { isSamePoint } from '../geo';
import {
  departureOf,
  type Failure,
  failureOf,
  optimizeBlocker,
  type Plan,
  pointOf,
  Refusal,
  statusOf,
  type Stop,
  type StopProblem,
  stopsOf,
  zoneOf,
} from '../model';
import {
  createLegTimer,
  nodesToEnd,
  type Origin,
  type RoadData,
  type TimedLeg,
  type Trip,
  tripOf,
} from '../schedule';
import { instantIn, type IsoInstant, type Seconds, timeOf } from '../time';
import {
  type Client,
  createClient,
  type Door,
  doorOf,
  type Hop,
  type JobControls,
  type PlanningPorts,
  RoadTable,
} from '../travel';

export interface Job extends RoadData, JobControls {
  plan: Plan;
  /** For a running route: only its pending stops are planned, from here. */
  origin?: Origin;
  /** A search that ignores the clock and always gives the same order, in the solver's units. */
  searchWork?: number;
}

/** `table` is the one to store, also after a failure, so that what was fetched is kept. */
export type Outcome<Success> = (Success | Failure) & {
  table: RoadTable | null;
};

/** A route to store. */
export type PlanWithRoads = Pick<Job, 'plan' | 'table'>;

/** A job's own copy of its table, and the way to fill it. */
export interface JobRoads {
  client: Client;
  table: RoadTable;
}

export function nowOf({ ports }: Client): IsoInstant {
  return new Date(ports.now()).toISOString();
}

function doorsOf({ plan, origin }: Job): Door[] {
  const doors = [
    doorOf(plan.start),
    origin?.point,
    origin?.drivenFrom,
    ...stopsOf(plan).map(doorOf),
  ];
  return doors.flatMap((door) => door ?? []);
}

function freshTable(job: Job, now: Seconds): RoadTable {
  const { plan, origin } = job;
  const departAt = origin
    ? instantIn(origin.at, zoneOf(plan))
    : departureOf(plan);
  return RoadTable.empty(job.vehicle, departAt, now).copyFor(doorsOf(job));
}

export function tableFor(job: Job, now: Seconds): RoadTable {
  const { plan, origin, table } = job;
  const holds =
    table?.holdsFor(job.vehicle, now) &&
    // Hourly factors carry a running route's table to any time.
    (origin !== undefined ||
      timeOf(table.facts.departAt) === timeOf(departureOf(plan)));
  return table && holds ? table.copyFor(doorsOf(job)) : freshTable(job, now);
}

export function refuseIfBlocked(plan: Plan): void {
  const blocker = optimizeBlocker(plan);
  if (blocker) throw new Refusal({ kind: 'blocked', blocker });
}

/** Runs the steps of a job, and returns a refusal as a value. */
export async function runJob<Success>(
  job: Job,
  ports: PlanningPorts,
  steps: (trip: Trip, roads: JobRoads) => Promise<Success>
): Promise<Outcome<Success>> {
  let roads: JobRoads | undefined;
  try {
    refuseIfBlocked(job.plan);
    const client = createClient(ports, job);
    roads = { client, table: tableFor(job, timeOf(nowOf(client))) };
    return {
      ...(await steps(tripOf(job.plan, job.vehicle, job.origin), roads)),
      table: roads.table,
    };
  } catch (error) {
    // A timed route goes on needing its whole table offline.
    const { table } = roads && statusOf(job.plan) === 'draft' ? roads : job;
    return { ...failureOf(error), table };
  }
}

/** Refuses a trip with a stop that, by what the table knows so far, no road serves or leads to. */
export function refuseUnreachable(trip: Trip, table: RoadTable): void {
  const { origin, visits, destination, depot } = trip;
  const leavesDepot = isSamePoint(origin.point, pointOf(depot));
  const stops = Array.from(
    new Set([
      leavesDepot ? depot : null,
      ...visits,
      ...(destination ? [destination] : []),
    ])
  );
  const indexOf = (stop: Stop | null): number =>
    table.indexOf(stop ? pointOf(stop) : origin.point);
  const problems = stops.flatMap((stop): StopProblem[] => {
    const problem = table.problems.get(indexOf(stop));
    return problem ? [{ stopId: stop?.id ?? null, problem }] : [];
  });
  if (problems.length > 0)
    throw new Refusal({ kind: 'road-problems', problems });
  const stopIds = stops.flatMap((stop) =>
    stop &&
    table.cells.has(indexOf(null), indexOf(stop)) &&
    table.cells.quickest(indexOf(null), indexOf(stop))?.seconds === Infinity
      ? [stop.id]
      : []
  );
  if (stopIds.length > 0) throw new Refusal({ kind: 'no-road', stopIds });
}

/** Fetches what the table lacks, and refuses a trip with stops that no road reaches. */
export async function completeTable(
  job: Job,
  trip: Trip,
  roads: JobRoads
): Promise<void> {
  const { client } = roads;
  const now = timeOf(nowOf(client));
  client.report('roads', 0);
  await client.yieldToScreen();
  if (!(await roads.table.checkConditions(client, now)))
    roads.table = freshTable(job, now);
  await roads.table.fill(client, () => refuseUnreachable(trip, roads.table));
  client.report('roads', 1);
}

/** Routes the trip's estimated legs until none is left, and gives all its legs. */
export async function routeEstimates(
  trip: Trip,
  { client, table }: JobRoads
): Promise<Hop[]> {
  const timeLegs = createLegTimer(trip, table);
  const hopsOf = (legs: TimedLeg[]): Hop[] =>
    legs.flatMap(({ hop }) => hop ?? []);
  for (;;) {
    // Corrected legs move later ones, perhaps into the hours of another ban.
    const legs = timeLegs(nodesToEnd(trip));
    const estimated = legs.filter((leg) => leg.estimated);
    if (estimated.length === 0) return hopsOf(legs);
    await table.routeHops(client, hopsOf(estimated));
  }
}
