import type { Problem } from '../problem';
import { TUNING } from '../tuning';
import type { Site } from './site';
import { renumber } from './sums';
import { retime } from './timing';

export interface Tour {
  start: Site;
  end: Site;
  sites: Site[];
  visits: Site[];
  /** False when no window can make a stop wait or be late, which spares all timing. */
  timed: boolean;
  prioritised: boolean;
  /** Above 0 if moves that add driving are worth pricing: for priority, unless windows make that dear. */
  leeway: number;
  /** Some site must go first or last. */
  ranked: boolean;
  drive: number;
  late: number;
  waitWeight: number;
  /** The search's own weight, which is at most the problem's. */
  lateWeight: number;
  /** Gains below this are rounding. */
  epsilon: number;
  /** Everything that differs from the kept tour lies between these two. */
  changedFrom: Site;
  changedTo: Site;
  /** The first of the sites whose surroundings changed. It is linked because `push` and `pop` are slow in Hermes. */
  queue: Site | null;
  /** Roughly the nanoseconds that Hermes has spent, counted without a clock. */
  work: number;
  /** How much delay insertions may add before the times must be brought up to date. */
  harmlessDelay: number;
}

export function createTour(problem: Problem, sites: Site[]): Tour {
  const start = sites[0];
  const end = sites[sites.length - 1];
  for (const site of sites)
    site.windowed = site.open > site.service || site.close < Infinity;
  const timed = sites.some((site) => site.id > 0 && site.windowed);
  const prioritised = sites.some((site) => site.slope !== 0);
  const tour: Tour = {
    start,
    end,
    sites,
    visits: sites.slice(1, -1),
    timed,
    prioritised,
    leeway: prioritised && !timed ? TUNING.priorityLeeway : 0,
    ranked: sites.some((site) => Math.abs(site.rank) === 1),
    drive: 0,
    late: 0,
    waitWeight: timed ? problem.waitWeight : 0,
    lateWeight: problem.lateWeight,
    epsilon:
      TUNING.relativeRounding *
      sites.reduce((sum, site) => sum + start.row[site.id] + site.service, 1),
    changedFrom: start,
    changedTo: end,
    queue: null,
    work: 300 * sites.length ** 2,
    harmlessDelay: TUNING.harmlessDelayShare * narrowWidth(sites),
  };
  start.prev = start;
  end.next = end.nextWindowed = end;
  return tour;
}

/** The cost less a constant. Waiting is the finish time less the driving and the service. */
export function costOf(tour: Tour, lateWeight: number): number {
  const { waitWeight, end } = tour;
  return (
    (1 - waitWeight) * tour.drive +
    waitWeight * end.leave +
    end.prioritySum +
    lateWeight * tour.late
  );
}

export function link(tour: Tour, from: Site, to: Site): void {
  const drive = from.row[to.id];
  tour.drive += drive - from.drive;
  from.drive = drive;
  from.next = to;
  to.prev = from;
}

/** Brings the tour up to date after the sites between `from` and `to` were rearranged. */
export function refresh(tour: Tour, from: Site, to: Site): void {
  noteChange(tour, from, to);
  renumber(tour, from, to);
  if (tour.timed) retime(tour, from, to);
}

export function noteChange(tour: Tour, from: Site, to: Site): void {
  if (from.place < tour.changedFrom.place) tour.changedFrom = from;
  if (to.place > tour.changedTo.place) tour.changedTo = to;
}

export function enqueue(tour: Tour, site: Site): void {
  if (site.queued) return;
  site.queued = true;
  site.nextQueued = tour.queue;
  tour.queue = site;
}

/** Makes the tour visit these sites and no others, and keeps it. */
export function load(tour: Tour, order: readonly Site[]): void {
  for (const site of tour.visits) {
    site.removed = true;
    site.drive = site.late = 0;
  }
  tour.drive = tour.late = tour.start.drive = tour.end.late = 0;
  let last = tour.start;
  for (let index = 0; index < order.length; index++) {
    const site = order[index];
    site.removed = false;
    link(tour, last, site);
    last = site;
  }
  link(tour, last, tour.end);
  tour.changedFrom = tour.start;
  tour.changedTo = tour.end;
  refresh(tour, tour.start, tour.end);
  keep(tour);
  tour.work += 150 * order.length;
}

export function orderOf(tour: Tour): Site[] {
  const order = new Array<Site>(tour.visits.length);
  let site = tour.start;
  for (let index = 0, count = order.length; index < count; index++)
    order[index] = site = site.next;
  tour.work += 50 * order.length;
  return order;
}

/** Accepts the changes since the last `keep`. */
export function keep(tour: Tour): void {
  const { changedFrom, changedTo } = tour;
  if (changedFrom.place < changedTo.place) {
    for (let site = changedFrom; site !== changedTo; site = site.next)
      site.keptNext = site.next;
    tour.work += 18 * (changedTo.place - changedFrom.place);
  }
  tour.changedFrom = tour.end;
  tour.changedTo = tour.start;
}

/** Undoes the changes since the last `keep`. */
export function revert(tour: Tour): void {
  const { changedFrom, changedTo } = tour;
  if (changedFrom.place >= changedTo.place) return;
  for (let site = changedFrom; site !== changedTo; site = site.keptNext) {
    if (site.next !== site.keptNext) link(tour, site, site.keptNext);
  }
  tour.work += 20 * (changedTo.place - changedFrom.place) + 400;
  refresh(tour, changedFrom, changedTo);
  tour.changedFrom = tour.end;
  tour.changedTo = tour.start;
}

/** The lower quartile of the windows' widths. */
function narrowWidth(sites: Site[]): number {
  const widths = sites
    .map((site) => site.close - site.open)
    .filter(Number.isFinite)
    .sort((a, b) => a - b);
  return widths[widths.length >> 2] ?? Number.MAX_SAFE_INTEGER;
}
