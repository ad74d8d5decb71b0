import { pointOf, sumOf } from '../model';
import { createLegTimer, rulesOf, spanAround } from '../schedule';
import { DAY, type Seconds } from '../time';
import { type Client, indexAt } from '../travel';
import type { Job } from './job';
import { fits } from './loading';
import { problemOf, type TripDrives } from './problem';
import { budgetOf, searchRoutes } from './search';
import { NO_ROAD, type Problem, type Solution } from '../solver';

/** Of one Optimize's time, so that sharing ends within 10 s. */
const SHARE_TIME = 3.3;

/** By visit, how long timed bans keep a vehicle from it in the first day. Infinity where it can never serve it. */
function timesShutOut({ trip, table }: TripDrives): Seconds[] {
  const { closed } = rulesOf(trip, table);
  return trip.visits.map((stop, index) =>
    fits(stop.load, trip.vehicle) &&
    table.quickest(trip.origin.point, pointOf(stop))
      ? sumOf(closed[index + 1], ([from, until]) =>
          Math.max(0, Math.min(until, DAY) - Math.max(from, 0))
        )
      : Infinity
  );
}

function keptFrom(drives: TripDrives, isKept: readonly boolean[]): TripDrives {
  if (!isKept.includes(true)) return drives;
  const rows = drives.rows.map((row) =>
    row.map((seconds, to) => (isKept[indexAt(to) - 1] ? NO_ROAD : seconds))
  );
  return { ...drives, rows };
}

/**
 * The solver's moves know one set of openings for a stop, but a timed ban may hold for only some of
 * the vehicles. Then there are two problems: one keeps those vehicles from the stop, and one lets
 * any of them serve it, in the hours of the strictest.
 */
function problemsOf(fleet: readonly TripDrives[]): Problem[] {
  const shutOut = fleet.map(timesShutOut);
  const mildest: number[] = [];
  const strictest: number[] = [];
  fleet[0].trip.visits.forEach((_, visit) => {
    const times = shutOut.map((own) => own[visit]);
    const longest = Math.max(...times.filter(Number.isFinite));
    mildest.push(times.indexOf(Math.min(...times)));
    strictest.push(Math.max(0, times.indexOf(longest)));
  });
  const apart = fleet.map((drives, vehicle) =>
    keptFrom(
      drives,
      shutOut[vehicle].map(
        (time, visit) =>
          time < Infinity && time > shutOut[mildest[visit]][visit]
      )
    )
  );
  return apart.every((drives, vehicle) => drives === fleet[vehicle])
    ? [problemOf(fleet, strictest)]
    : [problemOf(apart, mildest), problemOf(fleet, strictest)];
}

/** A stop whose hours lie within a ban costs nothing on the clock, so such stops are counted. */
function countShutIn(
  fleet: readonly TripDrives[],
  { routes }: Solution
): number {
  return fleet.flatMap(({ trip, table }, vehicle) => {
    const rules = rulesOf(trip, table);
    const timeLegs = createLegTimer(trip, table, rules);
    return timeLegs(routes[vehicle]).filter(({ node, eta }) =>
      spanAround(rules.closed[node], eta)
    );
  }).length;
}

/** The routes of a fleet that serve the most stops, then the most by open roads, at the least cost. */
export async function searchFleet(
  job: Pick<Job, 'searchWork'> & Pick<Problem, 'goal'>,
  fleet: readonly TripDrives[],
  client: Client
): Promise<Solution> {
  const problems = problemsOf(fleet);
  const found: Solution[] = [];
  for (const problem of problems)
    found.push(
      await searchRoutes(
        { ...problem, goal: job.goal },
        {},
        budgetOf(job, SHARE_TIME / problems.length),
        client,
        (fraction) =>
          client.report('ordering', (found.length + fraction) / problems.length)
      )
    );
  return found.sort(
    (a, b) =>
      a.unplaced.length - b.unplaced.length ||
      countShutIn(fleet, a) - countShutIn(fleet, b) ||
      a.cost - b.cost
  )[0];
}
