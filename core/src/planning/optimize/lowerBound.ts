import { Refusal } from '../failure';
import { greatCircleKm } from '../geography';
import { exceedsRouteLimit } from '../limits';
import type { Point } from '../model';
import { sumOf } from '../schedule/legs';
import { locate, type Trip } from '../schedule/trip';

/** The earth is no sphere, and roads end a little short of their stops. */
const SURE_SHARE = 0.99;

/** The edges of the shortest tree that joins the points, by Prim's method. */
export function spanningTree(
  count: number,
  distance: (a: number, b: number) => number
): { from: number; to: number; km: number }[] {
  const outside = Array.from(
    { length: Math.max(0, count - 1) },
    (_, index) => ({ from: 0, to: index + 1, km: Infinity })
  );
  const tree: typeof outside = [];
  for (let joined = 0; outside.length > 0;) {
    let nearest = 0;
    for (let index = 0; index < outside.length; index++) {
      const edge = outside[index];
      const km = distance(joined, edge.to);
      if (km < edge.km) Object.assign(edge, { from: joined, km });
      if (edge.km < outside[nearest].km) nearest = index;
    }
    joined = outside[nearest].to;
    tree.push(...outside.splice(nearest, 1));
  }
  return tree;
}

function treeKm(points: readonly Point[]): number {
  return sumOf(
    spanningTree(points.length, (a, b) => greatCircleKm(points[a], points[b])),
    (edge) => edge.km
  );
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
