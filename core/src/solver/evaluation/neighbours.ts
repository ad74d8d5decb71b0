import { NO_ROAD } from '../problem/types';
import type { Steps } from '../steps';
import { TUNING } from '../tuning';
import type { Arc, Gap, Site } from './site';
import type { Tour } from './tour';

/** Gives every site its best successors and predecessors. The routes' own ends count only if there is one trip. */
export function* connect(tour: Tour): Steps {
  const [{ start, end }] = tour.routes;
  const sites = tour.hasTrips ? tour.visits : [...tour.visits, start, end];
  const tables = Array.from(
    new Set(tour.routes.map(({ roads }) => roads.rows))
  );
  const drives: Int32Array[] = [];
  const remoteness: Int32Array[] = [];
  for (const site of sites) {
    const place = site.place & ~1;
    const rows =
      tables.find(
        ([outset]) => Math.min(outset[place], outset[place + 1]) < NO_ROAD
      ) ?? tables[0];
    drives.push(
      leastDrives(rows[place], tour.isTwoWay ? rows[place + 1] : null, sites)
    );
    remoteness.push(
      measureRemoteness(tour, site, sites, drives[drives.length - 1])
    );
    yield;
  }
  const column = new Int32Array(sites.length);
  for (const [index, site] of sites.entries()) {
    copyColumn(remoteness, index, column);
    const successors = leastOf(remoteness[index], TUNING.neighbours).map((to) =>
      arcTo(sites[to], drives[index][to])
    );
    const predecessors = leastOf(column, TUNING.neighbours).map((from) =>
      arcTo(sites[from], drives[from][index])
    );
    site.nearby = Array.from(
      new Set(successors.concat(predecessors).map((arc) => arc.site))
    ).filter((other) => other.size > 0);
    site.successors = linkArcs(successors);
    site.predecessors = linkArcs(predecessors);
    site.nearGaps = linkGaps(predecessors, successors);
    yield;
  }
  tour.work += 300 * sites.length ** 2;
}

function copyColumn(
  rows: Int32Array[],
  index: number,
  column: Int32Array
): void {
  for (let from = rows.length - 1; from >= 0; from--)
    column[from] = rows[from][index];
}

function leastDrives(
  row: Int32Array,
  otherRow: Int32Array | null,
  sites: Site[]
): Int32Array {
  const drives = new Int32Array(sites.length);
  for (let at = sites.length - 1; at >= 0; at--) {
    const to = sites[at].place & ~1;
    let least = row[to];
    if (otherRow !== null) {
      if (row[to + 1] < least) least = row[to + 1];
      if (otherRow[to] < least) least = otherRow[to];
      if (otherRow[to + 1] < least) least = otherRow[to + 1];
    }
    drives[at] = least;
  }
  return drives;
}

/** How badly each site follows `from`: the drive, and the wait or lateness that the windows force. */
function measureRemoteness(
  tour: Tour,
  from: Site,
  sites: Site[],
  drives: Int32Array
): Int32Array {
  const remoteness = drives.slice();
  const { open, close } = from.span;
  const isBound = from.isTimed && from.spans === null;
  if (isBound || tour.isOrdered) {
    for (let at = sites.length - 1; at >= 0; at--) {
      const to = sites[at];
      if (to.rank < from.rank) remoteness[at] = NO_ROAD;
      else if (isBound && to.isTimed && to.spans === null) {
        const step = drives[at] + to.service;
        const { span } = to;
        if (open + step > span.close)
          remoteness[at] += open + step - span.close;
        else if (close + step < span.open)
          remoteness[at] +=
            TUNING.forcedWaitWeight * (span.open - close - step);
      }
    }
  }
  remoteness[sites.indexOf(from)] = NO_ROAD;
  return remoteness;
}

interface Candidate {
  index: number;
  measure: number;
  better: Candidate;
}

/** The indexes of the `count` least measures below NO_ROAD, least first. */
export function leastOf(measures: ArrayLike<number>, count: number): number[] {
  // A list from the worst kept to the best, which a sentinel ends.
  const sentinel = { index: -1, measure: -1 } as Candidate;
  let worst = sentinel;
  let limit = NO_ROAD;
  for (let slot = 0; slot < count; slot++)
    worst = { index: -1, measure: limit, better: worst };
  for (let index = measures.length - 1; index >= 0; index--) {
    const measure = measures[index];
    if (measure < limit) {
      let above = worst;
      while (above.better.measure > measure) above = above.better;
      above.better = { index, measure, better: above.better };
      worst = worst.better;
      limit = worst.measure;
    }
  }
  const least: number[] = [];
  for (let slot = 0; worst !== sentinel; worst = worst.better)
    if (worst.index >= 0) least[slot++] = worst.index;
  return least.reverse();
}

function arcTo(site: Site, drive: number): Arc {
  return { site, drive, further: null };
}

function linkArcs(arcs: Arc[]): Arc | null {
  const head: Pick<Arc, 'further'> = { further: null };
  for (let at = arcs.length - 1; at >= 0; at--) {
    const arc = arcs[at];
    let nearer = head;
    while (nearer.further !== null && nearer.further.drive < arc.drive)
      nearer = nearer.further;
    arc.further = nearer.further;
    nearer.further = arc;
  }
  return head.further;
}

/** Best first, so that few of the later ones need pricing. */
function linkGaps(predecessors: Arc[], successors: Arc[]): Gap | null {
  let further: Gap | null = null;
  for (let at = Math.ceil(TUNING.neighbours) - 1; at >= 0; at--) {
    if (successors[at])
      further = { site: successors[at].site, isBehind: false, further };
    if (predecessors[at])
      further = { site: predecessors[at].site, isBehind: true, further };
  }
  return further;
}
