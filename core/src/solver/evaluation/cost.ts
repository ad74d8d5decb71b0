import { NO_ROAD } from '../problem/types';
import { weigh } from './loads';
import { isInOrder } from './order';
import { sumPriorities } from './priority';
import type { Route } from './site';
import { timeBackwards, timeForwards } from './timing';
import type { Tour } from './tour';

/** Gains below this are rounding. */
export const EPSILON = 0.01;
const UNPLACED_COST = 1e11;
const OVERLOAD_COST = 1e14;

/** What the search minimizes: the cost at its own prices of lateness and excess, less a constant. */
export function costOf(tour: Tour): number {
  const { routes } = tour;
  let cost = 0;
  let late = 0;
  let excess = 0;
  let mostWork = 0;
  let lastFinish = 0;
  for (let at = routes.length - 1; at >= 0; at--) {
    const route = routes[at];
    if (!route.isMeasured) measure(tour, route);
    const { end } = route;
    if (end.position === 1) continue;
    cost += route.cost;
    late += route.late;
    excess += route.excess;
    if (end.busy > mostWork) mostWork = end.busy;
    if (end.busy + route.wait > lastFinish) lastFinish = end.busy + route.wait;
  }
  tour.cost = cost += tour.longestDayWeight * (mostWork + lastFinish);
  tour.late = late;
  tour.excess = excess;
  tour.mostWork = mostWork;
  tour.lastFinish = lastFinish;
  tour.work += 70 * routes.length + 100;
  return (tour.weighted =
    cost +
    tour.lateWeight * late +
    (excess > 0 ? tour.loadWeight * excess : 0));
}

export function unplacedCost({ unplaced }: Tour): number {
  return unplaced.length === 0
    ? 0
    : UNPLACED_COST * unplaced.reduce((sum, site) => sum + site.size, 0);
}

/**
 * Ranks tours as results, lowest first: within capacity, then by the stops left out, then by the cost
 * at the problem's own late weight. A figure of `toBeat` or more may be too low.
 */
export function meritOf(tour: Tour, toBeat = Infinity): number {
  costOf(tour);
  const merit =
    tour.cost +
    tour.rules.problem.lateWeight * tour.late +
    unplacedCost(tour) +
    (tour.excess > 0 ? OVERLOAD_COST : 0);
  if (merit >= toBeat || tour.late === 0) return merit;
  tour.work += 40 * tour.visits.length;
  // A site that overstays an opening would in truth wait for the next.
  return tour.visits.reduce(
    (sum, { late, span }) => (late > 0 ? sum + span.pause : sum),
    merit
  );
}

/** Brings all that the moves read up to date, and gives the cost. */
export function refresh(tour: Tour): number {
  const cost = costOf(tour);
  const { routes } = tour;
  for (let at = routes.length - 1; at >= 0; at--) {
    const route = routes[at];
    if (!route.isStale) continue;
    if (tour.isTimed) timeBackwards(tour, route);
    route.isStale = false;
    route.delay = 0;
  }
  return cost;
}

/** Brings only a route's times up to date. */
export function retime(tour: Tour, route: Route): void {
  sumDrives(tour, route);
  timeForwards(tour, route);
  timeBackwards(tour, route);
  route.delay = 0;
}

function measure(tour: Tour, route: Route): void {
  sumDrives(tour, route);
  if (tour.isTimed) timeForwards(tour, route);
  if (tour.loadScales.length > 0) weigh(tour, route);
  const drive = route.end.busy - route.service;
  const priority = tour.isPrioritised ? sumPriorities(tour, route) : 0;
  const isSound =
    (!tour.isOrdered || isInOrder(tour, route)) && drive < NO_ROAD;
  route.cost = isSound
    ? drive + tour.waitWeight * route.wait + route.reloadCost + priority
    : Infinity;
  route.isMeasured = true;
}

function sumDrives(tour: Tour, { end, staleFrom }: Route): void {
  let { position, busy, skewSum } = staleFrom;
  for (let site = staleFrom; site !== end;) {
    busy += site.drive;
    skewSum += site.skew;
    site = site.next;
    site.position = ++position;
    site.busy = busy += site.service;
    site.skewSum = skewSum;
  }
  tour.work += 50 * (position - staleFrom.position) + 150;
}
