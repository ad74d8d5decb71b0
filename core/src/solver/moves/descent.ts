import { EPSILON, refresh } from '../evaluation/cost';
import { joinsPair } from '../evaluation/order';
import { priorityOfReversal, priorityOfSwap } from '../evaluation/priority';
import type { Site } from '../evaluation/site';
import { driveRun, priceRejoining, type Trial } from '../evaluation/timing';
import type { Tour } from '../evaluation/tour';
import { STEP_WORK } from '../steps';
import { T } from '../tuning';
import { reverseRun, swapRuns } from './runs';

export function enqueue(tour: Tour, site: Site): void {
  if (site.isQueued) return;
  site.isQueued = true;
  site.nextQueued = tour.queue;
  tour.queue = site;
}

/** Queues the ends of every drive that the last accepted tour does not have. */
export function enqueueChanges(tour: Tour): void {
  for (let site = tour.touched; site !== null; site = site.nextTouched) {
    tour.work += 60;
    if (site.isRemoved || site.next === site.keptNext || site.next.keptNext === site) continue;
    enqueue(tour, site);
    enqueue(tour, site.next);
  }
}

/** Improves the tour around the queued sites for one step of work. Returns false if there is more to do. */
export function descend(tour: Tour, isThorough: boolean): boolean {
  const pauseAt = tour.work + STEP_WORK;
  // Windows leave many long drives, which are dear to search again and seldom give way.
  const triesAll = isThorough || !tour.isTimed;
  refresh(tour);
  for (let site = tour.queue; site !== null; site = tour.queue) {
    if (tour.work > pauseAt) return false;
    tour.queue = site.nextQueued;
    site.isQueued = false;
    tour.work += 120;
    if (site.twin !== site.place && tryReversal(tour, site.prev, site)) continue;
    if ((triesAll || site.next !== site.keptNext) && (trySwaps(tour, site) || tryReversalsAhead(tour, site))) continue;
    if (triesAll || site.prev.keptNext !== site) tryReversalsBehind(tour, site);
  }
  return true;
}

/**
 * Or-3opt: swaps two adjacent runs, which includes moving one stop or a few. Three sites get new
 * successors, and each step follows only arcs that leave some gain.
 */
function trySwaps(tour: Tour, a: Site): boolean {
  let tries = 1;
  const { isTwoWay } = tour;
  const { position, route } = a;
  const leeway = tour.isPrioritised && !tour.isTimed ? T.leeway : 0;
  const drive = a.drive + leeway;
  const closing = a.next.place;
  for (let first = a.successors; first !== null && first.drive < drive; first = first.further) {
    const b = first.site.prev;
    if (b === a || b.route !== route) continue;
    const gain = drive - (isTwoWay ? a.row[first.site.place] : first.drive);
    if (gain <= 0) continue;
    const opened = gain + b.drive;
    const bPosition = b.position;
    tries++;
    for (let second = b.successors; second !== null && second.drive < opened; second = second.further) {
      const c = second.site.prev;
      const cPosition = c.position;
      tries++;
      // The three must lie in the order a, b, c around the route.
      if (cPosition > bPosition) {
        if (position > bPosition && cPosition >= position) continue;
      } else if (position > bPosition || cPosition >= position) continue;
      if (c.route !== route) continue;
      const driveChange = b.row[second.site.place] + c.row[closing] - c.drive - opened + leeway;
      if (driveChange >= 0 && leeway === 0) continue;
      if (
        position > bPosition
          ? trySwap(tour, b, c, a, driveChange)
          : cPosition > bPosition
            ? trySwap(tour, a, b, c, driveChange)
            : trySwap(tour, c, a, b, driveChange)
      ) {
        tour.work += 55 * tries;
        return true;
      }
    }
  }
  tour.work += 55 * tries;
  return false;
}

const trial: Trial = { row: new Int32Array(0), leave: 0, late: 0, hopeless: 0 };

function beginTrial(tour: Tour, before: Site, after: Site, driveChange: number, change: number): void {
  const saved = driveChange < 0 ? -driveChange : 0;
  trial.row = before.row;
  trial.leave = before.leave;
  trial.late = 0;
  trial.hopeless = saved * after.pressure - change / tour.lateWeight;
}

function trySwap(tour: Tour, before: Site, middle: Site, last: Site, driveChange: number): boolean {
  const early = before.next;
  const later = middle.next;
  const after = last.next;
  tour.work += 200;
  if (early.rank !== last.rank || (tour.canReload && before.trip !== last.trip)) return false;
  let change = tour.isPrioritised ? driveChange + priorityOfSwap(before, middle, last) : driveChange;
  if (change > -EPSILON && early.pressure === 0) return false;
  if (tour.isOrdered && joinsPair(tour, early, middle, later, last)) return false;
  if (tour.isTimed) {
    beginTrial(tour, before, after, driveChange, change);
    const due = early.isTimed ? early : early.nextTimed;
    if (due.position <= middle.position && due.spans === null) {
      // Most swaps fail at the first window of the run that they put off.
      const ready = before.leave + before.row[later.place] + last.busy - middle.busy - middle.drive;
      const time = (last.spans === null && ready < last.span.open ? last.span.open : ready) + last.row[early.place] + due.busy - before.busy - before.drive;
      if (time - due.span.close - due.late > trial.hopeless - driveChange * early.pressure) return false;
    }
    if (!driveRun(tour, trial, later, last, false) || !driveRun(tour, trial, early, middle, false)) return false;
    change += priceRejoining(tour, trial, after, driveChange);
  }
  if (change > -EPSILON) return false;
  const cost = refresh(tour);
  swapRuns(tour, before, middle, last);
  if (!(refresh(tour) < cost - EPSILON)) {
    swapRuns(tour, before, last, middle);
    refresh(tour);
    return false;
  }
  enqueue(tour, before);
  enqueue(tour, middle);
  enqueue(tour, last);
  enqueue(tour, early);
  enqueue(tour, later);
  enqueue(tour, after);
  return true;
}

/** 2-opt: reverses a run so that `site` comes next to a neighbour nearer than the one it has. */
function tryReversalsAhead(tour: Tour, site: Site): boolean {
  const { drive, route } = site;
  for (let arc = site.successors; arc !== null && arc.drive < drive; arc = arc.further) {
    const other = arc.site;
    if (other.route !== route || other.size === 0) continue;
    if (other.position > site.position ? tryReversal(tour, site, other) : tryReversal(tour, other, site)) return true;
  }
  return false;
}

/** The same for the drive that leads to `site`. */
function tryReversalsBehind(tour: Tour, site: Site): boolean {
  const { prev, route } = site;
  for (let arc = site.predecessors; arc !== null && arc.drive < prev.drive; arc = arc.further) {
    const other = arc.site;
    if (other.route !== route || other.size === 0) continue;
    if (other.position < site.position ? tryReversal(tour, other.prev, prev) : tryReversal(tour, prev, other.prev)) return true;
  }
  return false;
}

function tryReversal(tour: Tour, before: Site, last: Site): boolean {
  const first = before.next;
  const after = last.next;
  tour.work += 140;
  const driveChange =
    before.row[last.twin] + first.twinRow[after.place] - before.drive - last.drive + last.skewSum - first.skewSum;
  if (driveChange >= 0 && (tour.isTimed || !tour.isPrioritised)) return false;
  if (first.rank !== last.rank || (tour.canReload && before.trip !== last.trip)) return false;
  let change = tour.isPrioritised ? driveChange + priorityOfReversal(before, last) : driveChange;
  if (change > -EPSILON && first.pressure === 0) return false;
  if (tour.isOrdered && joinsPair(tour, first, last, first, last)) return false;
  if (tour.isTimed) {
    beginTrial(tour, before, after, driveChange, change);
    const due = first.isTimed ? first : first.nextTimed;
    if (due.position < last.position && due.spans === null) {
      // Driven backwards, the run's first window is met last, and mostly too late.
      const time = before.leave + before.row[last.twin] + last.leave - due.leave + last.skewSum - due.skewSum + due.service;
      if (time - due.span.close - due.late > trial.hopeless - driveChange * first.pressure) return false;
    }
    if (!driveRun(tour, trial, last, first, true)) return false;
    change += priceRejoining(tour, trial, after, driveChange);
  }
  if (change > -EPSILON) return false;
  const cost = refresh(tour);
  reverseRun(tour, before, last);
  if (!(refresh(tour) < cost - EPSILON)) {
    reverseRun(tour, before, first);
    refresh(tour);
    return false;
  }
  enqueue(tour, before);
  enqueue(tour, first);
  enqueue(tour, last);
  enqueue(tour, after);
  return true;
}
