import { exceedsRouteLimit, hasLoad, type Stop, sumOf } from '../model';
import {
  createLegTimer,
  inOrder,
  nodesInOrder,
  nodesToEnd,
  roadsOf,
  type Trip,
} from '../schedule';
import type { Hop } from '../travel';
import { withClosedStopsLast } from './closedToday';
import { completeTable, type Job, type JobRoads, routeEstimates } from './job';
import { refuseLeftOut, refuseOversized, withRoomForLoads } from './loading';
import { problemOf } from './problem';
import { budgetOf, drivesOf, insertNodes, searchRoutes } from './search';
import { evaluateRoutes, type Problem, type Solution } from '../solver';

/** More new stops than this are no small edit, so the search starts afresh. */
const WARM_START_ADDITIONS = 10;
/**
 * Each round searches, then routes the estimated legs of its result. On a wide table the first two
 * believe the estimates, to find the long legs worth having, and the last marks them up, to settle
 * on routed legs. On a full one, further rounds follow only where a later hour's bans held a surprise.
 */
const ROUNDS = {
  wide: [
    { markUp: 1, share: 0.25 },
    { markUp: 1, share: 0.25 },
    { markUp: 1.05, share: 0.5 },
  ],
  full: [
    { markUp: 1, share: 1 },
    { markUp: 1, share: 0.2 },
    { markUp: 1, share: 0.2 },
  ],
};
const SURPRISE = 1.02;
/** Searches for an order that fits the limit, each caring less about waiting. */
const RETRIES = [
  { waitShare: 0.3, timeShare: 0.4 },
  { waitShare: 0, timeShare: 0.6 },
];

/** The trip's own order of the stops that are not new, with the new ones that fit at their best places. */
export async function orderWithNew(
  trip: Trip,
  isNew: (stop: Stop) => boolean,
  problem: Problem,
  { table, client }: JobRoads
): Promise<number[]> {
  const added = new Set(trip.visits.filter(isNew));
  for (const { collection, delivery } of trip.cargo.pairs)
    if (added.has(collection) || added.has(delivery))
      added.add(collection).add(delivery);
  const { trip: kept, failure } = withRoomForLoads(
    { ...trip, visits: trip.visits.filter((stop) => !added.has(stop)) },
    table
  );
  const { carried, handlings } = trip.cargo;
  const isLoaded =
    hasLoad(carried) ||
    Array.from(handlings.values()).some(({ goods }) => goods === 'aboard');
  // An order that failed goods have overloaded is no reason to refuse a stop. Only a search can mend it.
  const vehicles = problem.vehicles.map((vehicle) =>
    failure && isLoaded ? { ...vehicle, capacity: undefined } : vehicle
  );
  const nodeOf = (stop?: Stop): number =>
    stop ? trip.visits.indexOf(stop) + 1 : trip.visits.length + 2;
  return insertNodes(
    { ...problem, vehicles },
    nodesInOrder(kept).map((node) => nodeOf(kept.visits[node - 1])),
    Array.from(added, nodeOf),
    client
  );
}

/** With estimates marked up, and with the times that some legs took at their own hours. */
async function problemKnowing(
  trip: Trip,
  roads: JobRoads,
  markUp: number,
  driven: readonly Hop[]
): Promise<Problem> {
  const { table } = roads;
  const drives = await drivesOf(trip, roads);
  const { tablePlaces } = roadsOf(trip, table);
  const placesAt = (tablePlace: number): number[] =>
    Array.from(tablePlaces.keys()).filter(
      (place) => tablePlaces[place] === tablePlace
    );
  const { seconds, width } = table.cells;
  if (markUp !== 1)
    drives.rows.forEach((row, from) => {
      for (let to = 0; to < row.length; to++)
        if (Number.isNaN(seconds[tablePlaces[from] * width + tablePlaces[to]]))
          row[to] = Math.round(row[to] * markUp);
    });
  for (const hop of driven) {
    const taken = Math.round(table.road(hop).seconds);
    if (taken === Math.round(table.secondsBetween(hop.from, hop.to))) continue;
    for (const from of placesAt(hop.from))
      for (const to of placesAt(hop.to)) drives.rows[from][to] = taken;
  }
  return problemOf([drives]);
}

/** `optimizedIds` are the visits whose present order is that of an earlier search. */
async function searchTrip(
  job: Job,
  trip: Trip,
  roads: JobRoads,
  optimizedIds: readonly string[],
  timeShare = 1
): Promise<Trip> {
  const { client } = roads;
  const { isWide, changesAt } = roads.table.facts;
  client.report('ordering', 0);
  let problem = await problemKnowing(trip, roads, 1, []);
  const isNew = ({ id }: Stop): boolean => !optimizedIds.includes(id);
  const added = trip.visits.filter(isNew).length;
  const current =
    added <= Math.min(trip.visits.length - added, WARM_START_ADDITIONS)
      ? [await orderWithNew(trip, isNew, problem, roads)]
      : undefined;
  const driven: Hop[] = [];
  let best: Solution | undefined;
  let spent = 0;
  for (const { markUp, share } of isWide ? ROUNDS.wide : ROUNDS.full) {
    if (best) problem = await problemKnowing(trip, roads, markUp, driven);
    const found = await searchRoutes(
      problem,
      { entered: best?.routes ?? [nodesInOrder(trip)], current },
      budgetOf(job, timeShare * share),
      client,
      (fraction) => client.report('ordering', spent + fraction * share)
    );
    spent += share;
    refuseLeftOut(trip, found.routes[0]);
    let routed = found;
    if (isWide || changesAt.length > 0) {
      driven.push(
        ...(await routeEstimates(inOrder(trip, found.routes[0]), roads))
      );
      routed = evaluateRoutes(
        await problemKnowing(trip, roads, 1, driven),
        found.routes
      );
    }
    // The solver has weighed the current order against the best so far, and kept it.
    const isCurrent = isWide && found.routes.join() === current?.join();
    if (!best || isCurrent || routed.cost < best.cost) best = routed;
    if (!isWide && routed.cost <= SURPRISE * found.cost) break;
  }
  client.report('ordering', 1);
  await client.yieldToScreen();
  return withClosedStopsLast(
    inOrder(trip, (best as Solution).routes[0]),
    roads.table
  );
}

/**
 * The trip in its best order, with every leg routed. The limit outranks the goal, so an order that
 * goes over it to save waiting gives way to one that waits and fits.
 */
export async function findOrder(
  job: Job,
  trip: Trip,
  roads: JobRoads
): Promise<Trip> {
  refuseOversized(trip, [job.vehicle]);
  await completeTable(job, trip, roads);
  const best = await searchTrip(job, trip, roads, job.plan.route.enteredIds);
  const { waitWeight } = trip;
  const savesWaiting =
    waitWeight > 0 &&
    (job.vehicle.hours.kind !== 'none' ||
      trip.visits.some(({ hours }) => hours.kind !== 'any'));
  const fits = (ordered: Trip): boolean =>
    !exceedsRouteLimit(
      sumOf(
        createLegTimer(ordered, roads.table)(nodesToEnd(ordered)),
        ({ km }) => km
      )
    );
  if (!savesWaiting || fits(best)) return best;
  for (const { waitShare, timeShare } of RETRIES) {
    const shorter = await searchTrip(
      job,
      { ...best, waitWeight: waitShare * waitWeight },
      roads,
      [],
      timeShare
    );
    if (fits(shorter)) return { ...shorter, waitWeight };
  }
  return best;
}
