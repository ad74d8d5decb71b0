import { TUNING } from '../tuning';
import { endNode, openingsOf } from '../problem/nodes';
import { longestDayWeight } from '../problem/price';
import type { Rules } from '../problem/rules';
import type { Problem, Vehicle } from '../problem/types';
import type { Roads } from './roads';
import { createSite, NEVER, type Route, type Site, type Span } from './site';
import { keep, link, seat, type Tour } from './tour';

/** A tour of empty routes, for these sites. */
export function createTour(rules: Rules, roads: Roads[], visits: Site[]): Tour {
  const { problem, dimensions, partners } = rules;
  const siteOf = new Array<Site>(endNode(problem));
  for (const site of visits)
    for (const node of site.members) siteOf[node] = site;
  for (const site of visits)
    site.partner = siteOf[partners[site.members[0]] ?? 0] ?? null;
  const routes = problem.vehicles.map((vehicle, at) =>
    createRoute(rules, vehicle, roads[at])
  );
  const canReload =
    problem.vehicles.some((vehicle) => vehicle.reload !== undefined) &&
    (dimensions.length > 0 || visits.some((site) => site.stage > 0));
  const tour: Tour = {
    rules,
    routes,
    visits,
    siteOf,
    reloads: [],
    unplaced: visits,
    keptUnplaced: visits,
    isTimed: routes[0].end.isTimed || visits.some((site) => site.isTimed),
    isPrioritised: visits.some((site) => site.slope !== 0),
    isRanked: visits.some((site) => site.rank || site.stage),
    isOrdered: visits.some((site) => site.rank || site.stage || site.partner),
    isTwoWay: problem.vehicles.some((vehicle) => vehicle.approaches),
    canReload,
    hasTrips: canReload || routes.length > 1,
    loadScales: dimensions.map((_, at) => loadScale(visits, at)),
    collects:
      problem.vehicles.some((vehicle) => vehicle.carried) ||
      visits.some((site) => site.holds.some((hold) => hold.collect !== 0)),
    cost: 0,
    late: 0,
    excess: 0,
    mostWork: 0,
    lastFinish: 0,
    weighted: 0,
    lateWeight: problem.lateWeight,
    loadWeight: Infinity,
    waitWeight: problem.waitWeight,
    longestDayWeight: longestDayWeight(problem),
    harmlessDelay: TUNING.harmlessDelayShare * narrowWidth(visits),
    touched: null,
    queue: null,
    work: 0,
  };
  for (const route of routes) {
    seat(tour, route.start, route, 0);
    seat(tour, route.end, route, route.end.place);
    route.end.position = 1;
    link(tour, route.start, route.end);
  }
  keep(tour);
  return tour;
}

function createRoute(
  { problem, dimensions }: Rules,
  vehicle: Vehicle,
  roads: Roads
): Route {
  const start = createSite([0], dimensions.length);
  const end = createSite([endNode(problem)], dimensions.length);
  const capacity = dimensions.map((at) => vehicle.capacity?.[at] ?? Infinity);
  dimensions.forEach(
    (dimension, at) =>
      (start.holds[at].collect = vehicle.carried?.[dimension] ?? 0)
  );
  start.rank = -2;
  end.rank = 2;
  setHours(problem, end);
  return {
    vehicle,
    roads,
    capacity,
    start,
    end,
    service: 0,
    reloadCost: 0,
    wait: 0,
    late: 0,
    excess: 0,
    priorityUnit: 0,
    cost: 0,
    staleFrom: start,
    staleTo: end,
    isStale: true,
    isMeasured: false,
    delay: 0,
  };
}

/** The site that serves these nodes, in this order, at the place of the first. */
export function createVisit(
  { problem, cargo, dimensions, pickups }: Rules,
  members: number[],
  hop = 0
): Site {
  const site = createSite(members, dimensions.length);
  for (const node of members) {
    const { priority = 0, placement = 0, goods } = problem.visits[node - 1];
    site.size++;
    site.slope += priority;
    site.rank = placement;
    site.isPickup = pickups.has(node);
    if (goods) site.stage = goods === 'aboard' ? -1 : 1;
    dimensions.forEach((dimension, at) => {
      site.holds[at].drop += cargo[node].drop[dimension];
      site.holds[at].collect += cargo[node].collect[dimension];
    });
  }
  setHours(problem, site, hop);
  return site;
}

/** Sets the service, and the openings in which all members can be served one after another. */
function setHours(problem: Problem, site: Site, hop = 0): void {
  let spans = site.trueSpans;
  for (const node of site.members) {
    const own = openingsOf(problem, node);
    const service =
      Math.round(problem.visits[node - 1]?.service ?? 0) +
      (node === site.members[0] ? 0 : hop);
    const joined: Span[] = [];
    const join = (span: Span, { open, close }: (typeof own)[number]): void => {
      joined.push({
        open: whole(Math.max(span.open, open) + service),
        close: whole(Math.min(span.close, close) + service),
        until: NEVER,
        pause: 0,
      });
    };
    for (const span of spans) {
      for (const opening of own)
        if (
          opening.open <= span.close &&
          opening.close >= span.open - site.service
        )
          join(span, opening);
    }
    if (joined.length === 0) join(spans[0], own[0]);
    spans = joined;
    site.service += service;
    if (own[0].close < Infinity) site.deadlines++;
  }
  site.trueSpans = spans;
  site.span = spans[0];
  site.isTimed = site.deadlines > 0 || site.span.open > site.service;
}

function whole(time: number): number {
  return Math.round(Math.max(-NEVER, Math.min(NEVER, time))) | 0;
}

function loadScale(visits: Site[], dimension: number): number {
  const loads = visits
    .map(({ holds }) =>
      Math.max(holds[dimension].drop, holds[dimension].collect)
    )
    .filter((amount) => amount > 0);
  return loads.length / loads.reduce((sum, amount) => sum + amount, 0) || 1;
}

/** The lower quartile of the windows' widths. */
function narrowWidth(sites: Site[]): number {
  const widths = sites
    .filter(({ span }) => span.close < NEVER)
    .map(({ span }) => Math.max(0, span.close - Math.max(0, span.open)))
    .sort((a, b) => a - b);
  return widths[widths.length >> 2] ?? NEVER;
}
