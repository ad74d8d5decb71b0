import type { Site } from './site';
import { boundDelay } from './timing';
import type { Tour } from './tour';

/**
 * Whether it pays to drive `before`, the run `first` to `turn`, the run `resume` to `last`, then
 * `after`. A run whose ends are out of order is driven backwards; `resume` may be null. The move's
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
  const { lateWeight, waitWeight, end } = tour;
  let change = (1 - waitWeight) * driveChange + priorityChange + tour.epsilon;
  // Beyond this, no time saved for the rest of the route can pay for the lateness met so far.
  const hopeless =
    driveChange < 0
      ? -driveChange * (waitWeight + lateWeight * after.pressure)
      : 0;
  let time = before.leave;
  let from = before;
  let site = first;
  let stop = turn;
  let backwards = first.place > turn.place;
  let steps = 2;
  for (;;) {
    time += from.row[site.id] + site.service;
    if (time < site.open) time = site.open;
    if (time > site.close) {
      change += lateWeight * ((time - site.close) * site.deadlines - site.late);
      if (change > hopeless && time > site.leave) {
        tour.work += 75 * steps;
        return false;
      }
    } else if (site.late > 0) change -= lateWeight * site.late;
    steps++;
    from = site;
    if (site !== stop) site = backwards ? site.prev : site.next;
    else if (resume === null || stop === last) break;
    else {
      site = resume;
      stop = last;
      backwards = resume.place > last.place;
    }
  }
  tour.work += 75 * steps + 100;

  time += from.row[after.id] + after.service;
  if (change + boundDelay(tour, after, time) >= 0) return false;
  if (time <= after.leave && change < 0) return true;
  if (time > after.leave && time <= after.latest) return true;
  for (
    site = after;
    ;
    time += site.drive, site = site.next, time += site.service
  ) {
    if (time < site.open) time = site.open;
    if (time === site.leave) return change < 0;
    change +=
      lateWeight *
      ((time > site.close ? (time - site.close) * site.deadlines : 0) -
        site.late);
    tour.work += 75;
    if (site === end) return change + waitWeight * (time - site.leave) < 0;
  }
}
