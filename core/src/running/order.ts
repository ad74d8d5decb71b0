import {
  type Failure,
  type Plan,
  stateOf,
  statusOf,
  type Stop,
} from '../model';
import { reorderPlan } from '../planning';
import { doorsAhead } from './door';
import { originOf, type RunContext } from './progress';

/**
 * Moves a stop, with the others of its door, to the head of the pending ones: an arrived stop is
 * finished first. Its load can forbid that.
 */
export function doNext(
  plan: Plan,
  stopId: string,
  context: RunContext
): { kind: 'planned'; plan: Plan } | Failure {
  if (!canDoNext(plan, stopId)) return { kind: 'planned', plan };
  const doors = movableDoors(plan);
  const door = doors.find((stops) => stops.some(({ id }) => id === stopId))!;
  const toIndex = plan.visits.indexOf(doors[0][0]);
  const visits = plan.visits.filter((stop) => !door.includes(stop));
  visits.splice(toIndex, 0, ...door);
  // Without their calls they join the trip that they are put in.
  const calls = { ...plan.schedule?.calls };
  for (const { id } of door) delete calls[id];
  return reorderPlan(
    { ...plan, visits, schedule: plan.schedule && { ...plan.schedule, calls } },
    { stopId: door[0].id, toIndex, origin: originOf(plan, context.now) },
    context
  );
}

function movableDoors(plan: Plan): Stop[][] {
  return doorsAhead(plan).filter(
    ([{ id }]) => stateOf(plan, id).status === 'pending'
  );
}

export function canDoNext(plan: Plan, stopId: string): boolean {
  const index = movableDoors(plan).findIndex((door) =>
    door.some(({ id }) => id === stopId)
  );
  return statusOf(plan) === 'active' && index > 0;
}
