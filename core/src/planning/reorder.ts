import {
  departureOf,
  destinationOf,
  doubted,
  type Drive,
  type EditContext,
  type Failure,
  failureOf,
  lateVisits,
  movedVisits,
  pendingVisits,
  type Plan,
  pointOf,
  routeTotalsOf,
  type Stop,
  type TimedPlan,
} from '../model';
import {
  type Origin,
  type RoadData,
  type Trip,
  tripOf,
  withSchedule,
} from '../schedule';
import { type Seconds, timeOf } from '../time';
import { RoadTable } from '../travel';
import { refuseIfBlocked } from './job';
import { fitLoads, withRoomForLoads } from './loading';
import { type Planned, refuseIfTooLong } from './optimize';

/** After minus before, so a positive figure is worse. */
export interface PlanChange extends Drive {
  finish: Seconds;
  lateStops: number;
}

export function comparePlans(before: Plan, after: Plan): PlanChange {
  const [old, now] = [before, after].map((plan) => {
    const { km, drive, finishAt } = routeTotalsOf(plan);
    return {
      km,
      drive,
      finish: timeOf(finishAt ?? departureOf(plan)),
      lateStops: lateVisits(plan).length,
    };
  });
  return {
    km: now.km - old.km,
    drive: now.drive - old.drive,
    finish: now.finish - old.finish,
    lateStops: now.lateStops - old.lateStops,
  };
}

/** The rest of a running route, less the places that the table has no road to, such as one just added. */
function knownPartOf(trip: Trip, table: RoadTable): Trip {
  let at = trip.origin.point;
  function reaches(stop: Stop): boolean {
    const point = pointOf(stop);
    const isKnown = table.quickest(at, point) !== null;
    if (isKnown) at = point;
    return isKnown;
  }
  const visits = trip.visits.filter(reaches);
  return {
    ...trip,
    visits,
    destination:
      trip.destination && reaches(trip.destination) ? trip.destination : null,
  };
}

/** Times what is known of the rest of a running route, and keeps its whole order. */
function withRestTimed(plan: Plan, known: Trip, table: RoadTable): TimedPlan {
  const { schedule } = withSchedule(plan, known, table);
  const lacksEnd = known.destination !== destinationOf(plan);
  return {
    ...plan,
    schedule: lacksEnd
      ? { ...schedule, finish: doubted(schedule.finish) }
      : schedule,
  };
}

/**
 * Times the pending stops of a running route in their order, offline. A stop that the table has no
 * road to is left without an ETA. Without the origin's roads, the old times stand as estimates.
 */
export function rescheduleRest(
  plan: Plan,
  origin: Origin,
  { vehicle, table }: RoadData
): Plan {
  if (table && table.indexOf(origin.point) >= 0) {
    const known = knownPartOf(tripOf(plan, vehicle, origin), table);
    return withRestTimed(plan, withRoomForLoads(known, table).trip, table);
  }
  if (!plan.schedule) return plan;
  const { calls, finish } = plan.schedule;
  const left = pendingVisits(plan).map(({ id }) => [
    id,
    calls[id] && doubted(calls[id]),
  ]);
  return {
    ...plan,
    schedule: {
      ...plan.schedule,
      calls: Object.fromEntries(left),
      finish: doubted(finish),
    },
  };
}

/**
 * A drag on a timed route, or with `origin` on a running one: moves one visit and times all again,
 * offline. Undoing it is saving the old plan.
 */
export function reorderPlan(
  plan: Plan,
  {
    stopId,
    toIndex,
    origin,
  }: { stopId: string; toIndex: number; origin?: Origin },
  { vehicle, table, now }: RoadData & Pick<EditContext, 'now'>
): (Planned & { change: PlanChange }) | Failure {
  try {
    if (!origin) refuseIfBlocked(plan);
    const moved = {
      ...plan,
      route: { ...plan.route, updatedAt: now },
      visits: movedVisits(plan.visits, stopId, toIndex),
      // The stop joins the trip that it is dropped in.
      schedule: plan.schedule && {
        ...plan.schedule,
        calls: { ...plan.schedule.calls, [stopId]: undefined },
      },
    };
    const roads = table ?? RoadTable.empty(vehicle, departureOf(plan), 0);
    const trip = tripOf(moved, vehicle, origin);
    const timed = origin
      ? withRestTimed(moved, fitLoads(knownPartOf(trip, roads), roads), roads)
      : withSchedule(
          moved,
          fitLoads(trip, roads),
          roads,
          plan.schedule?.entered
        );
    refuseIfTooLong(timed);
    return { kind: 'planned', plan: timed, change: comparePlans(plan, timed) };
  } catch (error) {
    return failureOf(error);
  }
}
