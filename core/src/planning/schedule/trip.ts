import { departureOf } from '../editing';
import { pointOf } from '../geography';
import type {
  DriverHours,
  IsoDate,
  IsoInstant,
  Plan,
  Point,
  RouteGoal,
  Stop,
  StopLocation,
} from '../model';
import { destinationOf } from '../stops';
import type { Stint } from './drivingLimits';

const WAIT_WEIGHTS: Record<RouteGoal, number> = {
  'finish-sooner': 0.5,
  'drive-less': 0,
};

/** Where and when the driver sets off for the stops that are left. */
export interface Origin {
  /** A stop, or the driver's position. */
  from: Pick<StopLocation, 'lat' | 'lon'>;
  at: IsoInstant;
}

/** What is to be timed or ordered: a whole route, or the rest of one. Its nodes are the origin, the visits and the end. */
export interface Trip {
  origin: Point;
  /** Whole seconds, in milliseconds since 1970. */
  startMs: number;
  visits: Stop[];
  destination: Stop | null;
  routeDate: IsoDate;
  /** What a second of waiting costs, in seconds of driving. */
  waitWeight: number;
  hours: DriverHours;
  stints: Stint[];
}

export function locate(place: Pick<StopLocation, 'lat' | 'lon'>): Point {
  const point = pointOf(place);
  if (!point) throw new Error('A stop must be located before it is planned');
  return point;
}

function stintsBefore({ route, visits }: Plan, startMs: number): Stint[] {
  const secondsAt = (instant: IsoInstant): number =>
    Math.min(0, Math.round((Date.parse(instant) - startMs) / 1000));
  let leftAt = secondsAt(route.startedAt ?? route.departAt);
  const origin = startMs / 1000;
  const stints = (route.follows?.drives ?? [])
    .map((earlier) => ({
      leftAt: earlier.leftAt - origin,
      drive: earlier.drive,
      arrivedAt: earlier.arrivedAt - origin,
      doneAt: earlier.doneAt - origin,
    }))
    // A sequel that was moved to an earlier day has only what was driven by then behind it.
    .filter(({ doneAt }) => doneAt <= leftAt);
  for (const { status, leg, arrivedAt, completedAt } of visits) {
    if (status === 'pending' || !leg || !arrivedAt) continue;
    const doneAt = completedAt ? secondsAt(completedAt) : 0;
    stints.push({
      leftAt,
      drive: Math.round(leg.driveMin * 60),
      arrivedAt: secondsAt(arrivedAt),
      doneAt,
    });
    leftAt = doneAt;
  }
  return stints;
}

/** The pending visits, from `origin` or else from the start at the planned departure. */
export function tripOf(plan: Plan, hours: DriverHours, origin?: Origin): Trip {
  // Not the stored instant, which may be from before a zone's border or rules were updated.
  const at = origin?.at ?? departureOf(plan.route, plan.start);
  const startMs = Math.floor(Date.parse(at) / 1000) * 1000;
  return {
    origin: locate(origin?.from ?? plan.start),
    startMs,
    visits: plan.visits.filter((stop) => stop.status === 'pending'),
    destination: destinationOf(plan),
    routeDate: plan.route.date,
    waitWeight: WAIT_WEIGHTS[plan.route.goal],
    hours,
    stints: stintsBefore(plan, startMs),
  };
}

/** Each node's place. An open route's end has none. */
export function placesOf({ origin, visits, destination }: Trip): Point[] {
  return [
    origin,
    ...visits.map(locate),
    ...(destination ? [locate(destination)] : []),
  ];
}

/** The trip with its visits in the order of these nodes. */
export function inOrder(trip: Trip, order: readonly number[]): Trip {
  return { ...trip, visits: order.map((node) => trip.visits[node - 1]) };
}
