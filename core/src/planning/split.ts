import {
  callsAhead,
  createPlan,
  type Departure,
  type EditContext,
  editRoute,
  exceedsRouteLimit,
  MAX_ROUTE_KM,
  openingDateOf,
  partName,
  Refusal,
  setEnd,
  setStart,
  type Stop,
  sumOf,
  type TimedPlan,
} from '../model';
import { type Trip, withSchedule } from '../schedule';
import type { PlanningPorts } from '../travel';
import { findOrder } from './findOrder';
import { type Job, nowOf, type Outcome, runJob } from './job';
import { settle } from './optimize';
import { settlePart } from './parts';
import { followOn, lastPlaceOf, placeAt } from './sequel';

/** Legs that stay in one part, so that a pair's two stops do. The last may be only the drive home. */
interface Stretch {
  visits: Stop[];
  km: number;
  lastStopId: string;
}

function stretchesOf(whole: TimedPlan, { cargo }: Trip): Stretch[] {
  const stretches: Stretch[] = [];
  let pairsAboard = 0;
  for (const { stop, call } of callsAhead(whole)) {
    if (pairsAboard === 0)
      stretches.push({ visits: [], km: 0, lastStopId: stop.id });
    const stretch = stretches[stretches.length - 1];
    if (stop.kind === 'visit') stretch.visits.push(stop);
    stretch.km += call.leg.km;
    stretch.lastStopId = stop.id;
    pairsAboard += sumOf(
      cargo.pairs,
      (pair) =>
        Number(pair.collection === stop) - Number(pair.delivery === stop)
    );
  }
  return stretches;
}

/** The visits of each part, when a part is filled up to `capKm`. */
function fill(stretches: readonly Stretch[], capKm: number): Stop[][] {
  const parts: Stop[][] = [[]];
  let km = 0;
  for (const stretch of stretches) {
    if (km > 0 && exceedsRouteLimit(km + stretch.km + MAX_ROUTE_KM - capKm)) {
      parts.push([]);
      km = 0;
    }
    km += stretch.km;
    parts[parts.length - 1].push(...stretch.visits);
  }
  return parts;
}

/** The fewest parts, as even as can be, so that each has room for later changes. */
function evenParts(stretches: readonly Stretch[]): Stop[][] {
  const longest = stretches.find(({ km }) => exceedsRouteLimit(km));
  if (longest)
    throw new Refusal({
      kind: 'leg-too-long',
      km: longest.km,
      stopId: longest.lastStopId,
    });
  const fewest = fill(stretches, MAX_ROUTE_KM).length;
  let [tooSmall, enough] = [0, MAX_ROUTE_KM];
  while (enough - tooSmall > 1) {
    const cap = (tooSmall + enough) / 2;
    if (fill(stretches, cap).length <= fewest) enough = cap;
    else tooSmall = cap;
  }
  return fill(stretches, enough);
}

/** Pins undated windows to their date, so that they mean the same on a route that leaves at another time. */
function withDatedHours(stop: Stop, departure: Departure): Stop {
  const { hours } = stop;
  return hours.kind === 'once' && hours.date === null
    ? {
        ...stop,
        hours: { ...hours, date: openingDateOf(hours.windows[0], departure) },
      }
    : stop;
}

/**
 * Orders a draft that is over the limit, and cuts it into optimized routes that each fit and each
 * start where and when the last one ends. The first keeps the draft's id. Every part uses the
 * outcome's table.
 */
export function splitPlan(
  job: Job & Pick<EditContext, 'newId'>,
  ports: PlanningPorts
): Promise<Outcome<{ kind: 'split'; plans: TimedPlan[] }>> {
  const { plan } = job;
  // A later part does not start at the depot, so it could not reload there.
  const withoutReloads = {
    ...job,
    vehicle: { ...job.vehicle, reloadMin: null },
  };
  return runJob(withoutReloads, ports, async function (trip, roads) {
    const ordered = await findOrder(withoutReloads, trip, roads);
    const parts = evenParts(
      stretchesOf(withSchedule(plan, ordered, roads.table), ordered)
    );
    // Near the limit, this search may have found an order that fits.
    if (parts.length === 1)
      return {
        kind: 'split' as const,
        plans: [(await settle(plan, ordered, roads)).plan],
      };

    const context = { now: nowOf(roads.client), newId: job.newId };
    const plans: TimedPlan[] = [];
    for (const own of parts) {
      const previous = plans.length > 0 ? plans[plans.length - 1] : null;
      const fields = {
        name: partName(plan.route, `${plans.length + 1} of ${parts.length}`),
        returnToStart: false,
      };
      let shell = previous
        ? followOn(
            setStart(
              createPlan({ ...plan.route, ...fields }, context),
              placeAt(lastPlaceOf(previous)),
              context
            ),
            previous,
            context
          )
        : editRoute({ ...plan, end: null }, fields, context);
      const visits = own.map((stop) =>
        previous ? withDatedHours(stop, plan.route) : stop
      );
      if (plans.length === parts.length - 1)
        shell = setEnd(
          shell,
          plan.route.returnToStart ? placeAt(plan.start) : plan.end,
          context
        );
      // Optimized again, the part still ends where the next one starts.
      else visits.push({ ...(visits.pop() as Stop), placement: 'last' });
      plans.push(await settlePart(plan, shell, { ...ordered, visits }, roads));
    }
    return { kind: 'split' as const, plans };
  });
}
