import type { Site } from '../tour/site';
import type { Tour } from '../tour/tour';

/**
 * The part of a tour that decides an overloaded day: its sites with deadlines, between `head` and
 * the end. It borrows the tour's sites and keeps only their links, times and sums of lateness, so
 * the tour must be loaded again afterwards.
 */
export interface Chain {
  tour: Tour;
  /** The start, or the last site that must go first. */
  head: Site;
  /** What a unit of driving costs, in units of lateness. */
  driveWeight: number;
  drive: number;
}

export function costOfChain({ tour, drive, driveWeight }: Chain): number {
  return tour.end.lateSum + driveWeight * drive;
}

export function orderOfChain({ tour, head }: Chain): Site[] {
  const order = new Array<Site>(tour.end.place - head.place - 1);
  let site = head;
  for (let index = 0, count = order.length; index < count; index++)
    order[index] = site = site.next;
  tour.work += 50 * order.length;
  return order;
}

/** Brings everything behind `from` up to date with the `next` links. */
export function retimeChain(chain: Chain, from: Site): void {
  const { tour } = chain;
  const { end } = tour;
  if (from === chain.head) from.lateSum = from.lateCount = 0;
  let { leave, place, lateSum, lateCount } = from;
  let drive = chain.drive;
  for (let site = from; site !== end;) {
    const next = site.next;
    if (next.prev !== site) {
      next.prev = site;
      drive -= site.drive;
      drive += site.drive = site.row[next.id];
    }
    leave += site.drive + next.service;
    if (leave < next.open) leave = next.open;
    if (leave > next.close) {
      lateSum += (leave - next.close) * next.deadlines;
      lateCount += next.deadlines;
    }
    next.leave = leave;
    next.place = ++place;
    next.lateSum = lateSum;
    next.lateCount = lateCount;
    site = next;
  }
  chain.drive = drive;
  tour.work += 75 * (place - from.place) + 300;
}

/**
 * Drives `before`, the run `first` to `turn`, the run `resume` to `last`, then `after`, if that adds
 * less lateness than `allowed`. A run whose ends are out of order is driven backwards.
 */
export function rearrangeIfWithin(
  chain: Chain,
  before: Site,
  first: Site,
  turn: Site,
  resume: Site,
  last: Site,
  after: Site,
  allowed: number
): boolean {
  const { tour } = chain;
  const { end } = tour;
  let room = allowed + after.prev.lateSum - before.lateSum;
  let time = before.leave;
  let from = before;
  let site = first;
  let stop = turn;
  let backwards = first.place > turn.place;
  for (;;) {
    time += from.row[site.id] + site.service;
    if (time < site.open) time = site.open;
    if (time > site.close) room -= (time - site.close) * site.deadlines;
    from = site;
    if (site !== stop) site = backwards ? site.prev : site.next;
    else if (stop === last) break;
    else {
      site = resume;
      stop = last;
      backwards = resume.place > last.place;
    }
  }
  tour.work += 60 * (after.place - before.place) + 300;

  // From here on the order is the old one. A shift is taken to reach every late stop that is left.
  const { lateCount } = end;
  time += from.row[after.id];
  for (site = after; ; time += site.drive, site = site.next) {
    time += site.service;
    if (time < site.open) time = site.open;
    const shift = time - site.leave;
    const { prev } = site;
    if (shift * (lateCount - prev.lateCount) >= room) {
      tour.work += 90 * (site.place - after.place);
      return false;
    }
    if (shift === 0 || site === end) break;
    room += site.lateSum - prev.lateSum;
    if (time > site.close) room -= (time - site.close) * site.deadlines;
  }
  tour.work += 90 * (site.place - after.place);

  linkRun(before, first, turn);
  linkRun(turn, resume, last);
  last.next = after;
  retimeChain(chain, before);
  return true;
}

function linkRun(before: Site, first: Site, last: Site): void {
  before.next = first;
  if (first.place > last.place)
    for (let site = first; site !== last; site = site.prev)
      site.next = site.prev;
}
