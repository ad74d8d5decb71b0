import { type EditContext, movedVisits } from '../editing';
import { type Failure, failureOf, Refusal } from '../failure';
import { exceedsRouteLimit } from '../limits';
import type { Plan } from '../model';
import { optimizeBlocker } from '../readiness';
import { emptyTable } from '../roads/table';
import { MINUTE_MS } from '../zones';
import { type RoadData, schedule } from './schedule';
import { type Origin, tripOf } from './trip';

/** After minus before, so a positive figure is worse. */
export interface PlanChange {
  km: number;
  driveMin: number;
  finishMin: number;
  lateStops: number;
}

export function comparePlans(before: Plan, after: Plan): PlanChange {
  const finish = ({ route }: Plan): number =>
    Date.parse(route.finishAt ?? route.departAt);
  const lateStops = ({ visits }: Plan): number =>
    visits.filter((stop) => stop.late).length;
  return {
    km: after.route.totalKm - before.route.totalKm,
    driveMin: after.route.driveMin - before.route.driveMin,
    finishMin: (finish(after) - finish(before)) / MINUTE_MS,
    lateStops: lateStops(after) - lateStops(before),
  };
}

export function refuseIfBlocked(plan: Plan): void {
  // A stop that was skipped unlocated holds nothing up.
  const visits = plan.visits.filter(
    (stop) => stop.status !== 'skipped' || stop.geocodeStatus === 'ok'
  );
  const blocker = optimizeBlocker({ ...plan, visits });
  if (blocker) throw new Refusal({ kind: 'blocked', blocker });
}

export function refuseIfTooLong({ route }: Plan): void {
  if (exceedsRouteLimit(route.totalKm))
    throw new Refusal({ kind: 'too-long', km: route.totalKm, atLeast: false });
}

/**
 * A drag on a timed route: moves one visit and times all again, offline. The status is kept, and
 * undoing it is saving the old plan. A running route passes its `origin`.
 */
export function reorderPlan(
  plan: Plan,
  move: { stopId: string; toIndex: number; origin?: Origin },
  { vehicle, table, now }: RoadData & Pick<EditContext, 'now'>
): { kind: 'planned'; plan: Plan; change: PlanChange } | Failure {
  try {
    refuseIfBlocked(plan);
    const moved = {
      ...plan,
      route: { ...plan.route, updatedAt: now },
      visits: movedVisits(plan.visits, move.stopId, move.toIndex),
    };
    const roads = table ?? emptyTable(vehicle, plan.route.departAt, 0);
    const timed = schedule(
      moved,
      tripOf(moved, vehicle.hours, move.origin),
      roads,
      { entered: plan.route.report?.entered }
    );
    refuseIfTooLong(timed);
    return { kind: 'planned', plan: timed, change: comparePlans(plan, timed) };
  } catch (error) {
    return failureOf(error);
  }
}
