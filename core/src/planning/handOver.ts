import { isSamePoint } from '../geo';
import {
  type EditContext,
  type Failure,
  MAX_VISITS,
  patched,
  type Plan,
  pointOf,
  returnToDraft,
  type Stop,
  stopsOfShipment,
  wholeName,
} from '../model';
import type { PlanningPorts } from '../travel';
import type { Job, PlanWithRoads } from './job';
import { insertStops, retimePlan } from './optimize';

/** A pair stays in one vehicle, and so do the other parcels for one door. */
export function stopsMovingWith({ visits }: Plan, stop: Stop): Stop[] {
  if (stop.shipment) return stopsOfShipment(visits, stop.shipment);
  const door = pointOf(stop);
  return visits.filter(
    (other) =>
      other.id === stop.id ||
      (door && !other.shipment && isSamePoint(pointOf(other), door))
  );
}

function withStops(plan: Plan, stops: readonly Stop[]): Plan {
  const own = stops.map((stop) => patched(stop, { routeId: plan.route.id }));
  return { ...plan, visits: [...plan.visits, ...own] };
}

/** Moves stops to their best places in another route that has not started. Both routes keep their order. */
export async function handOver(
  stops: readonly Stop[],
  from: Job,
  to: Job,
  ports: PlanningPorts
): Promise<{ kind: 'moved'; routes: PlanWithRoads[] } | Failure> {
  const stopIds = stops.map(({ id }) => id);
  const grown = withStops(to.plan, stops);
  if (grown.visits.length > MAX_VISITS) return { kind: 'no-room', stopIds };
  const taker = await insertStops({ ...to, plan: grown, stopIds }, ports);
  if (taker.kind !== 'planned') return taker;

  const visits = from.plan.visits.filter(({ id }) => !stopIds.includes(id));
  const rest = { ...from.plan, visits };
  if (!rest.schedule || visits.length === 0) {
    const draft = returnToDraft(rest, { now: taker.plan.route.updatedAt });
    return { kind: 'moved', routes: [{ ...from, plan: draft }, taker] };
  }
  const giver = await retimePlan({ ...from, plan: rest }, ports);
  return giver.kind === 'planned'
    ? { kind: 'moved', routes: [giver, taker] }
    : giver;
}

/** Undoes a sharing: the first route becomes a draft with every stop, and the others are left empty. */
export function mergeFleet(
  [first, ...others]: readonly Plan[],
  context: Pick<EditContext, 'now'>
): Plan[] {
  const { fleetId: _ended, ...route } = first.route;
  const whole = withStops(
    { ...first, route: { ...route, name: wholeName(route), enteredIds: [] } },
    others.flatMap(({ visits }) => visits)
  );
  return [whole, ...others.map((plan) => ({ ...plan, visits: [] }))].map(
    (plan) => returnToDraft(plan, context)
  );
}
