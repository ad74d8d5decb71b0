import { Refusal } from '../failure';
import { greatCircleKm } from '../geography';
import { exceedsRouteLimit } from '../limits';
import type { Point } from '../model';
import { sumOf } from '../schedule/legs';
import { locate, type Trip } from '../schedule/trip';

/** The earth is no sphere, and roads end a little short of their stops. */
const SURE_SHARE = 0.99;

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

/** Refuses a trip that straight lines prove too long in any order. */
export function refuseHopeless(trip: Trip): void {
  const visits = trip.visits.map(locate);
  const destination = trip.destination && locate(trip.destination);
  const outward = visits.map((visit) => greatCircleKm(trip.origin, visit));
  const homeward = visits.map((visit) =>
    destination ? greatCircleKm(visit, destination) : 0
  );
  // Going back to the origin after each visit is one order, so most routes need no tree.
  if (
    !exceedsRouteLimit(
      2 * sumOf(outward, (km) => km) + Math.max(0, ...homeward)
    )
  )
    return;
  const km =
    SURE_SHARE *
    Math.max(
      ...outward.map((out, index) => out + homeward[index]),
      Math.min(...outward) + treeKm(visits) + Math.min(...homeward)
    );
  if (exceedsRouteLimit(km))
    throw new Refusal({ kind: 'too-long', km, atLeast: true });
}
