import { greatCircleKm, type Point } from '../geo';
import {
  exceedsRouteLimit,
  failureOf,
  median,
  pointOf,
  Refusal,
  type Stop,
  sumOf,
} from '../model';
import type { Trip } from '../schedule';
import { type JobRoads, refuseUnreachable } from './job';

/** The earth is no sphere, and roads end a little short of their stops. */
const SURE_SHARE = 0.99;
// From the middle of the route.
const LOCAL_KM = 500;
const FAR_KM = 3000;

/** The shortest tree that joins the points, by Prim's method. */
function treeKm(points: readonly Point[]): number {
  const outside = points.slice(1).map((point) => ({ point, km: Infinity }));
  let total = 0;
  for (let joined = points[0]; outside.length > 0;) {
    let nearest = outside[0];
    for (const other of outside) {
      other.km = Math.min(other.km, greatCircleKm(joined, other.point));
      if (other.km < nearest.km) nearest = other;
    }
    outside.splice(outside.indexOf(nearest), 1);
    joined = nearest.point;
    total += nearest.km;
  }
  return total;
}

/** What straight lines prove of the length in any order, or 0 when they cannot put it over the limit. */
function leastKm(
  origin: Point,
  visits: Point[],
  destination: Point | null
): number {
  if (visits.length === 0) return 0;
  const outward = visits.map((visit) => greatCircleKm(origin, visit));
  const homeward = visits.map((visit) =>
    destination ? greatCircleKm(visit, destination) : 0
  );
  // Going back to the origin after each visit is one order, so most routes need no tree.
  if (
    !exceedsRouteLimit(
      2 * sumOf(outward, (km) => km) + Math.max(0, ...homeward)
    )
  )
    return 0;
  return (
    SURE_SHARE *
    Math.max(
      ...outward.map((out, index) => out + homeward[index]),
      Math.min(...outward) + treeKm(visits) + Math.min(...homeward)
    )
  );
}

/** The few stops that are a world away from the rest, as after a swap of latitude and longitude. */
function refuseFarStops(stops: readonly Stop[]): void {
  const points = stops.flatMap((stop) => pointOf(stop) ?? []);
  const middle = {
    lat: median(points.map(({ lat }) => lat)),
    lon: median(points.map(({ lon }) => lon)),
  };
  // Of two places, the start is the one to believe.
  const distances = points.map((point) =>
    greatCircleKm(points.length > 2 ? middle : points[0], point)
  );
  const far = stops.filter((_, index) => distances[index] > FAR_KM);
  const isRestLocal = distances.every((km) => km > FAR_KM || km < LOCAL_KM);
  if (
    far.length > 0 &&
    isRestLocal &&
    far.length <= Math.max(1, stops.length / 4)
  )
    throw new Refusal({
      kind: 'far-stops',
      stopIds: far.map(({ id }) => id),
      km: Math.min(...distances.filter((km) => km > FAR_KM)),
    });
}

/** Refuses a trip that straight lines prove too long in any order, naming the stops at fault where there are any. */
export async function refuseHopeless(
  trip: Trip,
  { table, client }: JobRoads
): Promise<void> {
  const { origin, visits, destination, depot } = trip;
  const km = origin.point
    ? leastKm(
        origin.point,
        visits.flatMap((stop) => pointOf(stop) ?? []),
        destination && pointOf(destination)
      )
    : 0;
  if (!exceedsRouteLimit(km)) return;
  // The refusal stands without the server, which can only give it a better reason.
  await table.locate(client).catch(failureOf);
  refuseUnreachable(trip, table);
  refuseFarStops([
    depot,
    ...visits,
    ...(destination?.kind === 'end' ? [destination] : []),
  ]);
  throw new Refusal({ kind: 'too-long', km, atLeast: true });
}
