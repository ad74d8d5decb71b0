import type { Problem } from '../../solver';
import { exceedsRouteLimit } from '../limits';
import type { Plan, Stop } from '../model';
import type { Link } from '../roads/link';
import type { PlanningPorts } from '../roads/ports';
import type { Survey } from '../roads/requests';
import { indexerOf, type RoadTable } from '../roads/table';
import { refuseIfBlocked, refuseIfTooLong } from '../schedule/reorder';
import { schedule } from '../schedule/schedule';
import { inOrder, placesOf, type Trip, tripOf } from '../schedule/trip';
import { hasWindow } from '../schedule/windows';
import { type Job, type Outcome, runJob, surveyRoads } from './job';
import { refuseHopeless } from './lowerBound';
import { routeEstimates } from './routeLegs';
import { fullBudget, insertNodes, partOf, searchOrder } from './search';
import { problemWithEstimates, searchWide } from './wideSearch';

export interface Planned {
  kind: 'planned';
  plan: Plan;
}

/** More new stops than this are no small edit, so the search starts afresh. */
const WARM_START_ADDITIONS = 10;
/** Searches for an order that fits the limit, each caring less about waiting. */
const RETRIES = [
  { waitShare: 0.3, timeShare: 0.4 },
  { waitShare: 0, timeShare: 0.6 },
];

function nodesWhere({ visits }: Trip, test: (stop: Stop) => boolean): number[] {
  return visits.flatMap((stop, index) => (test(stop) ? [index + 1] : []));
}

function checkedTrip({ plan, vehicle, origin }: Job): Trip {
  refuseIfBlocked(plan);
  return tripOf(plan, vehicle.hours, origin);
}

/** The order of the last Optimize, with the stops added since at their best places. */
async function warmOrder(
  plan: Plan,
  trip: Trip,
  problem: Problem,
  link: Link
): Promise<number[] | undefined> {
  const added = nodesWhere(trip, (stop) => stop.eta === null);
  const kept = nodesWhere(trip, (stop) => stop.eta !== null);
  if (
    plan.route.optimizedAt === null ||
    added.length > Math.min(kept.length, WARM_START_ADDITIONS)
  )
    return undefined;
  return insertNodes(problem, kept, added, link);
}

async function searchTrip(
  job: Job,
  trip: Trip,
  survey: Survey,
  timeShare = 1
): Promise<Trip> {
  const { link } = survey;
  const budget = partOf(fullBudget(job.searchWork), timeShare);
  link.report('ordering', 0);
  await link.breathe();
  const problem = await problemWithEstimates(trip, survey);
  const starts = {
    entered: nodesWhere(trip, () => true),
    current: await warmOrder(job.plan, trip, problem, link),
  };
  const { order } = survey.table.wide
    ? await searchWide(trip, problem, starts, budget, survey)
    : await searchOrder(problem, starts, budget, link, (fraction) =>
        link.report('ordering', fraction)
      );
  const ordered = inOrder(trip, order);
  await routeEstimates(ordered, survey);
  link.report('ordering', 1);
  await link.breathe();
  return ordered;
}

function kmOf(trip: Trip, table: RoadTable): number {
  const indexes = placesOf(trip).map(indexerOf(table));
  return indexes.reduce((km, to, place) => {
    const from = indexes[Math.max(0, place - 1)];
    return from === to ? km : km + table.km[from * table.points.length + to];
  }, 0);
}

/**
 * The trip in its best order, with every leg routed. The limit outranks the goal, so an order that
 * goes over it to save waiting gives way to one that waits and fits.
 */
export async function findOrder(
  job: Job,
  trip: Trip,
  survey: Survey
): Promise<Trip> {
  await survey.link.breathe();
  await surveyRoads(job, trip, survey);
  const best = await searchTrip(job, trip, survey);
  const savesWaiting =
    trip.waitWeight > 0 &&
    (trip.hours.kind !== 'none' || trip.visits.some(hasWindow));
  const fits = (ordered: Trip): boolean =>
    !exceedsRouteLimit(kmOf(ordered, survey.table));
  if (!savesWaiting || fits(best)) return best;
  const route = { ...job.plan.route, optimizedAt: null };
  const { waitWeight } = trip;
  for (const { waitShare, timeShare } of RETRIES) {
    const shorter = await searchTrip(
      { ...job, plan: { ...job.plan, route } },
      { ...best, waitWeight: waitShare * waitWeight },
      survey,
      timeShare
    );
    if (fits(shorter)) return { ...shorter, waitWeight };
  }
  return best;
}

/** The plan with the trip's order and times, refused if it is over the limit. */
export function settle(
  plan: Plan,
  trip: Trip,
  { link, table }: Survey
): Planned {
  const { route } = plan;
  const now = new Date(link.ports.now()).toISOString();
  const entered = new Set(route.enteredIds);
  const present = new Set(plan.visits.map((stop) => stop.id));
  const stamped: Plan = {
    ...plan,
    route: {
      ...route,
      status: route.status === 'draft' ? 'optimized' : route.status,
      enteredIds: [
        ...route.enteredIds.filter((id) => present.has(id)),
        ...plan.visits.map((stop) => stop.id).filter((id) => !entered.has(id)),
      ],
      optimizedAt: now,
      updatedAt: now,
    },
  };
  const timed = schedule(stamped, trip, table);
  refuseIfTooLong(timed);
  return { kind: 'planned', plan: timed };
}

/** Fetches in the background what Optimize will need, for the stops that are located so far. */
export function fetchRoads(
  job: Job,
  ports: PlanningPorts
): Promise<Outcome<{ kind: 'ready' }>> {
  return runJob(job, ports, async function (survey) {
    const { visits, end } = job.plan;
    const isLocated = (stop: Stop): boolean => stop.geocodeStatus === 'ok';
    const plan = {
      ...job.plan,
      visits: visits.filter(isLocated),
      end: end && isLocated(end) ? end : null,
    };
    const trip = checkedTrip({ ...job, plan });
    refuseHopeless(trip);
    await surveyRoads(job, trip, survey);
    return { kind: 'ready' as const };
  });
}

/** Orders and times a route, or with `origin` the rest of a running one, whose numbers are kept. */
export function optimizePlan(
  job: Job,
  ports: PlanningPorts
): Promise<Outcome<Planned>> {
  return runJob(job, ports, async function (survey) {
    const trip = checkedTrip(job);
    refuseHopeless(trip);
    return settle(job.plan, await findOrder(job, trip, survey), survey);
  });
}

/** Moves the visits named, already added to the plan, to their best places and times the route. */
export function insertStops(
  job: Job & { stopIds: readonly string[] },
  ports: PlanningPorts
): Promise<Outcome<Planned>> {
  return runJob(job, ports, async function (survey) {
    const trip = checkedTrip(job);
    refuseHopeless(trip);
    await surveyRoads(job, trip, survey);
    const kept = nodesWhere(trip, (stop) => !job.stopIds.includes(stop.id));
    const added = nodesWhere(trip, (stop) => job.stopIds.includes(stop.id));
    const ordered = inOrder(
      trip,
      await insertNodes(
        await problemWithEstimates(trip, survey),
        kept,
        added,
        survey.link
      )
    );
    await routeEstimates(ordered, survey);
    return settle(job.plan, ordered, survey);
  });
}

/** Times a route in its present order on real roads: after a drag that left legs at "about". */
export function retimePlan(
  job: Job,
  ports: PlanningPorts
): Promise<Outcome<Planned>> {
  return runJob(job, ports, async function (survey) {
    const trip = checkedTrip(job);
    await surveyRoads(job, trip, survey);
    await routeEstimates(trip, survey);
    return settle(job.plan, trip, survey);
  });
}

export function hasEstimatedLegs({ route, visits }: Plan): boolean {
  return (
    visits.some((stop) => stop.status === 'pending' && stop.leg?.estimated) ||
    route.finalLeg?.estimated === true
  );
}
