import type { Site } from './site';
import type { Tour } from './tour';

/**
 * Recomputes the times after the sites between `from` and `to` changed. Each pass stops as soon as
 * it rejoins the old values.
 */
export function retime(tour: Tour, from: Site, to: Site): void {
  const { start, end } = tour;
  let steps = 0;
  let lastAffected = to;
  let inside = true;
  let site = from;
  let time = from.leave;
  while (site !== end) {
    time += site.drive;
    site = site.next;
    time += site.service;
    if (time < site.open) time = site.open;
    if (inside) inside = site !== to;
    else if (time === site.leave) break;
    site.leave = time;
    if (time > site.close || site.late > 0) {
      const late = time > site.close ? (time - site.close) * site.deadlines : 0;
      tour.late += late - site.late;
      site.late = late;
      if (!inside) lastAffected = site;
    }
    steps++;
  }

  site = lastAffected;
  if (site === end) {
    end.pressure = end.late > 0 ? end.deadlines : 0;
    end.latest = end.late > 0 ? Infinity : end.close;
  } else site = site.next;
  let { latest, pressure, remaining } = site;
  const needsRemaining = tour.waitWeight > 0;
  inside = true;
  while (site !== start) {
    const next = site;
    site = next.prev;
    const step = site.drive + next.service;
    latest -= step;
    if (pressure > 0 && next.leave === next.open) {
      // The wait at `next` shields the late stops behind it.
      pressure = 0;
      if (next.open - step < latest) latest = next.open - step;
    }
    if (site.late > 0) pressure += site.deadlines;
    else if (site.close < latest) latest = site.close;
    if (needsRemaining) site.remaining = remaining += step;
    else if (inside) inside = site !== from;
    else if (latest === site.latest && pressure === site.pressure) break;
    site.latest = latest;
    site.pressure = pressure;
    steps++;
  }
  tour.work += 68 * steps + 150;
}

/** The least that waiting and lateness from `site` on can change by, if it is ready to be left at `time`. */
export function boundDelay(tour: Tour, site: Site, time: number): number {
  if (time < site.open) time = site.open;
  let late = site.pressure * (time - site.leave);
  if (time > site.latest) late += time - site.latest;
  const finish = tour.end.leave;
  const overrun = time + site.remaining - finish;
  const waitsAhead = site.leave + site.remaining < finish - tour.epsilon;
  return (
    tour.lateWeight * late +
    (overrun < 0 && waitsAhead ? 0 : tour.waitWeight * overrun)
  );
}
