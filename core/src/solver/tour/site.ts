import { placementOf } from '../doors';
import { countVisits, PRIORITY_COST, type Problem } from '../problem';
import type { Random } from '../random';

/** One entry of a site's neighbours, nearest first. */
export interface Arc {
  site: Site;
  drive: number;
  further: Arc | null;
}

/**
 * The start, the end, or the stops served in one call at a door. Sites are linked objects because
 * Hermes reads a property in half the time of an array element. Their times are those of leaving.
 */
export interface Site {
  next: Site;
  prev: Site;
  id: number;
  /** Drive times to every site, by id. */
  row: Float64Array;
  /** The drive to `next`. */
  drive: number;
  service: number;
  open: number;
  close: number;
  leave: number;
  /** Time past `close`, once for each stop with a deadline. */
  late: number;
  deadlines: number;
  /** The latest time to leave that makes no further stop late. */
  latest: number;
  /** How many late stops a delay here reaches at once. */
  pressure: number;
  /** Driving and service from here to the end. */
  remaining: number;
  /** False if it can neither wait nor be late. */
  windowed: boolean;
  /** The next site with a window, or the end, and the driving and service up to it. */
  nextWindowed: Site;
  toWindowed: number;
  /** Placement: a tour's ranks never fall. */
  rank: number;
  size: number;
  /** Stops up to and including this site. */
  place: number;
  /** What each place further back costs in priority. */
  slope: number;
  /** Running sums from the start, which price a moved or reversed run without walking it. */
  slopeSum: number;
  prioritySum: number;
  skewSum: number;
  /** The same for lateness and late stops, kept only in a `Chain`. */
  lateSum: number;
  lateCount: number;
  successors: Arc | null;
  predecessors: Arc | null;
  nearby: Site[];
  /** `next` in the last accepted tour. */
  keptNext: Site;
  /** A random number: two sets of sites with the same sum of keys are the same set. */
  key: number;
  removed: boolean;
  queued: boolean;
  nextQueued: Site | null;
  /** The problem's nodes, in serving order. */
  members: number[];
}

export function createSite(
  problem: Problem,
  members: number[],
  id: number,
  siteCount: number,
  random: Random
): Site {
  const visits = countVisits(problem);
  const isVisit = id > 0 && id < siteCount - 1;
  let service = 0;
  let open = -Infinity;
  let close = Infinity;
  let deadlines = 0;
  let priority = 0;
  members.forEach((node, index) => {
    const drive = index > 0 ? problem.drive[members[index - 1]][node] : 0;
    const own = id < siteCount - 1 ? problem.service[node] : 0;
    const openings = problem.openings?.[node];
    const deadline = openings
      ? openings[openings.length - 1].close
      : problem.close[node];
    service += drive + own;
    open = Math.max(open + drive, problem.open[node]) + own;
    close = Math.min(close + drive, deadline ?? Infinity) + own;
    if (deadline !== null) deadlines++;
    priority += problem.priority[node];
  });
  const unlinked = null as unknown as Site;
  return {
    next: unlinked,
    prev: unlinked,
    id,
    row: new Float64Array(siteCount),
    drive: 0,
    service,
    open,
    close: id === 0 ? Infinity : close,
    leave: service,
    late: 0,
    deadlines,
    latest: Infinity,
    pressure: 0,
    remaining: 0,
    windowed: false,
    nextWindowed: unlinked,
    toWindowed: 0,
    rank: isVisit ? placementOf(problem, members[0]) : id === 0 ? -2 : 2,
    size: members.length,
    place: 0,
    slope:
      isVisit && visits > 1 ? (priority * PRIORITY_COST) / (visits - 1) : 0,
    slopeSum: 0,
    prioritySum: 0,
    skewSum: 0,
    lateSum: 0,
    lateCount: 0,
    successors: null,
    predecessors: null,
    nearby: [],
    keptNext: unlinked,
    key:
      Math.floor(random() * 2 ** 22) * 2 ** 22 + Math.floor(random() * 2 ** 22),
    removed: isVisit,
    queued: false,
    nextQueued: null,
    members,
  };
}

export function fillRow(problem: Problem, site: Site, sites: Site[]): void {
  const source = problem.drive[site.members[site.size - 1]];
  const row = site.row;
  for (let id = sites.length - 1; id > 0; id--)
    row[id] = source[sites[id].members[0]];
  row[site.id] = 0;
}
