import type { Point } from '../geo';
import {
  type Approach,
  type Departure,
  departureOf,
  destinationOf,
  pendingVisits,
  type Plan,
  pointOf,
  type RouteGoal,
  type Stint,
  type Stop,
  type VehicleProfile,
} from '../model';
import { type Seconds, timeOf } from '../time';
import { type Cargo, cargoOf } from './cargo';

const WAIT_WEIGHTS: Record<RouteGoal, number> = {
  'finish-sooner': 0.5,
  'drive-less': 0,
};

/** Where and when the driver sets off for the stops that are left. */
export interface Origin {
  /** Null while the start is not located. */
  point: Point | null;
  /** How the vehicle stands there, where it has arrived along a planned leg. */
  approach?: Approach;
  at: Seconds;
  /** For the driver's position on the road: the last place on record, from which it was driven to. */
  drivenFrom?: Point;
}

/**
 * What is to be timed or ordered: a whole route, or the rest of one. Node 0 is the origin, then come
 * the visits, the end and the depot.
 */
export interface Trip {
  origin: Omit<Origin, 'at'>;
  startAt: Seconds;
  visits: Stop[];
  destination: Stop | null;
  depot: Stop;
  /** The visits before which the vehicle reloads. */
  reloadsBefore: Stop[];
  /** How many reloads are over. */
  reloadsDone: number;
  cargo: Cargo;
  /** The route's own, which windows without a date go by. */
  departure: Departure;
  /** What a second of waiting costs, in seconds of driving. */
  waitWeight: number;
  vehicle: VehicleProfile;
  /** The driver's work so far, counted from `startAt`. */
  stints: Stint[];
}

/** The drives on record, after those of a split route's earlier parts. */
export function stintsDriven(plan: Plan): Stint[] {
  let leftAt = timeOf(plan.record?.startedAt ?? departureOf(plan));
  // A sequel that was moved to an earlier day has only what was driven by then behind it.
  const stints = (plan.route.follows?.drives ?? []).filter(
    ({ doneAt }) => doneAt <= leftAt
  );
  for (const event of plan.record?.events ?? []) {
    const arrival = event.kind === 'attempt' ? event.arrival : event;
    if (!arrival?.leg) continue;
    const endedAt =
      event.kind === 'attempt'
        ? event.status !== 'arrived' && event.completedAt
        : event.at;
    const doneAt = endedAt ? timeOf(endedAt) : Infinity;
    stints.push({
      leftAt,
      drive: arrival.leg.drive,
      arrivedAt: Math.max(leftAt, timeOf(arrival.at)),
      doneAt,
    });
    leftAt = doneAt;
  }
  return stints;
}

/** The pending visits, from `origin` or else from the start at the planned departure. */
export function tripOf(
  plan: Plan,
  vehicle: VehicleProfile,
  origin?: Origin
): Trip {
  const startAt = origin?.at ?? timeOf(departureOf(plan));
  const since = (time: Seconds): Seconds => Math.min(0, time - startAt);
  const visits = pendingVisits(plan);
  const canReload = vehicle.reloadMin !== null;
  const reloadsDone =
    plan.record?.events.filter(({ kind }) => kind === 'reload').length ?? 0;
  let current = reloadsDone + 1;
  function beginsTrip({ id }: Stop, index: number): boolean {
    const before = current;
    current = Math.max(current, plan.schedule?.calls[id]?.trip ?? current);
    // A first trip that has lost all its stops needs no reload after it.
    return current > before && (index > 0 || origin !== undefined);
  }
  return {
    origin: origin ?? { point: pointOf(plan.start) },
    startAt,
    visits,
    destination: destinationOf(plan),
    depot: plan.start,
    reloadsBefore: canReload ? visits.filter(beginsTrip) : [],
    reloadsDone,
    cargo: cargoOf(plan, canReload),
    departure: plan.route,
    waitWeight: WAIT_WEIGHTS[plan.route.goal],
    vehicle,
    stints: stintsDriven(plan).map(({ leftAt, drive, arrivedAt, doneAt }) => ({
      leftAt: since(leftAt),
      drive,
      arrivedAt: since(arrivedAt),
      doneAt: since(doneAt),
    })),
  };
}

/** An open route's end has none. */
export function nodePointsOf({
  origin,
  visits,
  destination,
  depot,
}: Trip): (Point | null)[] {
  return [
    origin.point,
    ...visits.map(pointOf),
    destination && pointOf(destination),
    pointOf(depot),
  ];
}

/** The visits and reloads of a trip in its own order. */
export function nodesInOrder({ visits, reloadsBefore }: Trip): number[] {
  const nodes: number[] = [];
  visits.forEach((stop, index) => {
    if (reloadsBefore.includes(stop)) nodes.push(visits.length + 2);
    nodes.push(index + 1);
  });
  return nodes;
}

/** The trip with the visits and reloads of these nodes, in their order. */
export function inOrder(trip: Trip, nodes: readonly number[]): Trip {
  const stopsAt = (some: readonly number[]): Stop[] =>
    some.flatMap((node) => trip.visits[node - 1] ?? []);
  return {
    ...trip,
    visits: stopsAt(nodes),
    reloadsBefore: stopsAt(
      nodes.filter((_, index) => nodes[index - 1] > trip.visits.length)
    ),
  };
}
