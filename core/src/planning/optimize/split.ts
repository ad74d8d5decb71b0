import {
  addStops,
  createPlan,
  type EditContext,
  editRoute,
  setEnd,
  setStart,
} from '../editing';
import { Refusal } from '../failure';
import { withDatedWindow } from '../itinerary';
import { exceedsRouteLimit, MAX_LENGTH, MAX_ROUTE_KM } from '../limits';
import type { Plan, Route, Stop } from '../model';
import type { PlanningPorts } from '../roads/ports';
import { refuseIfBlocked } from '../schedule/reorder';
import { schedule } from '../schedule/schedule';
import { tripOf } from '../schedule/trip';
import { followOn } from '../sequel';
import { defaultStopDetails, destinationOf, type NewStop } from '../stops';
import { type Job, type Outcome, runJob } from './job';
import { findOrder, settle } from './optimize';
import { routeEstimates } from './routeLegs';

function placeOf({
  address,
  label,
  lat,
  lon,
  geocodeStatus,
  suggestions,
}: Stop): NewStop {
  return {
    ...defaultStopDetails(),
    address,
    label,
    lat,
    lon,
    geocodeStatus,
    suggestions,
  };
}

function numberedName(route: Route, suffix: string): string {
  return route.name.slice(0, MAX_LENGTH.name - suffix.length) + suffix;
}

/** New drafts, with the plan's start, end and settings, for stops that did not fit in it. */
export function overflowPlans(
  plan: Plan,
  dropped: readonly NewStop[],
  context: EditContext
): Plan[] {
  const plans: Plan[] = [];
  for (let left = dropped; left.length > 0;) {
    const name = numberedName(plan.route, ` (${plans.length + 2})`);
    const started = setStart(
      createPlan({ ...plan.route, name }, context),
      placeOf(plan.start),
      context
    );
    const filled = addStops(
      setEnd(started, plan.end && placeOf(plan.end), context),
      left,
      context
    );
    plans.push(filled.plan);
    left = filled.dropped;
  }
  return plans;
}

/** How many legs go in each part, when a part is filled up to `capKm`. */
function fill(legsKm: readonly number[], capKm: number): number[] {
  const counts = [0];
  let km = 0;
  for (const legKm of legsKm) {
    if (km > 0 && exceedsRouteLimit(km + legKm + MAX_ROUTE_KM - capKm)) {
      counts.push(0);
      km = 0;
    }
    km += legKm;
    counts[counts.length - 1]++;
  }
  return counts;
}

/** The fewest parts, as even as can be, so that each has room for later changes. */
function partSizes(legsKm: readonly number[]): number[] {
  const fewest = fill(legsKm, MAX_ROUTE_KM).length;
  let [tooSmall, enough] = [0, MAX_ROUTE_KM];
  while (enough - tooSmall > 1) {
    const cap = (tooSmall + enough) / 2;
    if (fill(legsKm, cap).length <= fewest) enough = cap;
    else tooSmall = cap;
  }
  return fill(legsKm, enough);
}

/** An empty route that leaves from the end of `previous` when that is done. */
function sequelOf(previous: Plan, context: EditContext): Plan {
  const place = placeOf(previous.end ?? previous.start);
  const started = setStart(createPlan(previous.route, context), place, context);
  return followOn(started, previous, context);
}

/**
 * Orders a draft that is over the limit, and cuts it into optimized routes that each fit and each
 * start where and when the last one ends. The first keeps the draft's id, and the rest have new
 * ids for their stops too. Every part uses the outcome's table.
 */
export function splitPlan(
  job: Job & Pick<EditContext, 'newId'>,
  ports: PlanningPorts
): Promise<Outcome<{ kind: 'split'; plans: Plan[] }>> {
  return runJob(job, ports, async function (survey) {
    const { plan, vehicle } = job;
    refuseIfBlocked(plan);
    const ordered = await findOrder(job, tripOf(plan, vehicle.hours), survey);
    const whole = schedule(plan, ordered, survey.table);
    const destination = destinationOf(plan);
    const arrivals = [
      ...whole.visits,
      ...(destination ? [{ ...destination, leg: whole.route.finalLeg }] : []),
    ];
    const legsKm = arrivals.map((stop) => stop.leg?.km ?? 0);
    const longest = legsKm.findIndex(exceedsRouteLimit);
    if (longest >= 0)
      throw new Refusal({
        kind: 'leg-too-long',
        km: legsKm[longest],
        stopId: arrivals[longest].id,
      });

    const context = {
      now: new Date(ports.now()).toISOString(),
      newId: job.newId,
    };
    const sizes = partSizes(legsKm);
    // Near the limit, this search may have found an order that fits.
    if (sizes.length === 1)
      return {
        kind: 'split' as const,
        plans: [settle(plan, ordered, survey).plan],
      };
    const entered = [
      ...plan.route.enteredIds,
      ...plan.visits.map(({ id }) => id),
    ];
    const plans: Plan[] = [];
    let first = 0;
    for (const size of sizes) {
      const visits = whole.visits.slice(first, first + size);
      const isLast = plans.length === sizes.length - 1;
      let part: Plan = { ...plan, visits };
      if (first > 0) {
        const sequel = sequelOf(plans[plans.length - 1], context);
        const moved = visits.map((stop) =>
          sequel.route.date === plan.route.date
            ? stop
            : withDatedWindow(stop, plan.route.date)
        );
        // A part that only drives home has home as its one stop.
        part = addStops(
          sequel,
          moved.length > 0 ? moved : [placeOf(arrivals[first])],
          context
        ).plan;
      }
      const enteredIds = visits
        .map((stop, index) => ({
          id: part.visits[index].id,
          rank: entered.indexOf(stop.id),
        }))
        .sort((a, b) => a.rank - b.rank)
        .map(({ id }) => id);
      part = { ...part, route: { ...part.route, enteredIds } };
      const end = isLast
        ? destination &&
          (destination.kind === 'end' ? destination : placeOf(destination))
        : placeOf(visits[size - 1]);
      part = setEnd({ ...part, end: null }, end, context);
      part = editRoute(
        part,
        {
          name: numberedName(
            plan.route,
            ` (${plans.length + 1} of ${sizes.length})`
          ),
        },
        context
      );
      const trip = tripOf(part, vehicle.hours);
      await routeEstimates(trip, survey);
      plans.push(settle(part, trip, survey).plan);
      first += size;
    }
    return { kind: 'split' as const, plans };
  });
}
