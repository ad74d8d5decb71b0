import type { Site } from './site';
import { boundDelay } from './timing';
import type { Tour } from './tour';

/**
 * Whether it pays to drive `before`, the run `first` to `turn`, the run `resume` to `last`, then
 * `after`. Without a second run, the first is driven backwards. The move's
 * change in driving and priority is known, so this walks the new times only as far as it must.
 */
export function paysInTime(
  tour: Tour,
  before: Site,
  first: Site,
  turn: Site,
  resume: Site | null,
  last: Site,
  after: Site,
  driveChange: number,
  priorityChange: number
): boolean {
  const { lateWeight, waitWeight } = tour;
  let change = (1 - waitWeight) * driveChange + priorityChange + tour.epsilon;
  // Beyond this, no time saved for the rest of the route can pay for the lateness met so far.
  const hopeless =
    driveChange < 0
      ? -driveChange * (waitWeight + lateWeight * after.pressure)
      : 0;
  let site = first;
  let time = before.leave + before.row[site.id] + site.service;
  let stop = turn;
  const backwards = resume === null;
  let steps = 2;
  for (;;) {
    if (time < site.open) time = site.open;
    if (time > site.close) {
      change += lateWeight * ((time - site.close) * site.deadlines - site.late);
      if (change > hopeless && time > site.leave) {
        tour.work += 75 * steps;
        return false;
      }
    } else if (site.late > 0) change -= lateWeight * site.late;
    steps++;
    if (site === stop) {
      if (resume === null || stop === last) break;
      time += site.row[resume.id] + resume.service;
      site = resume;
      stop = last;
    } else if (backwards) {
      time += site.row[site.prev.id];
      site = site.prev;
      time += site.service;
    } else if (site.nextWindowed.place <= stop.place) {
      time += site.toWindowed;
      site = site.nextWindowed;
    } else {
      time += site.toWindowed - stop.toWindowed;
      site = stop;
    }
  }
  tour.work += 75 * steps + 100;

  time += last.row[after.id] + after.service;
  if (change + boundDelay(tour, after, time) >= 0) return false;
  if (time <= after.leave && change < 0) return true;
  if (time > after.leave && time <= after.latest) return true;
  return change + priceRest(tour, after, time) < 0;
}

/** What lateness and waiting from `site` on change by, if it is ready to be left at `time`. */
function priceRest(tour: Tour, site: Site, time: number): number {
  const { end, epsilon } = tour;
  let late = 0;
  for (; ; time += site.toWindowed, site = site.nextWindowed) {
    if (time < site.open) time = site.open;
    if (time - site.leave < epsilon && site.leave - time < epsilon)
      return tour.lateWeight * late;
    if (time > site.close) late += (time - site.close) * site.deadlines;
    late -= site.late;
    tour.work += 75;
    if (site === end)
      return tour.lateWeight * late + tour.waitWeight * (time - site.leave);
  }
}
