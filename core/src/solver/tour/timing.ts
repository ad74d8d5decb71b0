import type { Site } from './site';
import type { Tour } from './tour';

/**
 * Recomputes the times after the sites between `from` and `to` changed. Each pass stops as soon as
 * it rejoins the old values.
 */
export function retime(tour: Tour, from: Site, to: Site): void {
  timeBackwards(tour, from, timeForwards(tour, from, to));
}

/** Gives the last site whose surroundings or lateness changed. */
function timeForwards(tour: Tour, from: Site, to: Site): Site {
  const { end } = tour;
  let site = from;
  let time = from.leave;
  let lastAffected = to;
  let inside = true;
  while (site !== end) {
    time += site.drive;
    site = site.next;
    time += site.service;
    if (site.windowed) {
      if (time < site.open) time = site.open;
      if (!inside && time === site.leave) break;
      if (time > site.close || site.late > 0) {
        tour.late -= site.late;
        site.late =
          time > site.close ? (time - site.close) * site.deadlines : 0;
        tour.late += site.late;
        if (!inside) lastAffected = site;
      }
    }
    site.leave = time;
    if (site === to) inside = false;
  }
  tour.work += 42 * (site.place - from.place) + 100;
  return lastAffected;
}

function timeBackwards(tour: Tour, from: Site, lastAffected: Site): void {
  const { start, end } = tour;
  if (lastAffected === end) {
    end.pressure = end.late > 0 ? end.deadlines : 0;
    end.latest = end.late > 0 ? Infinity : end.close;
  }
  let site = lastAffected.next;
  let { latest, pressure, remaining, nextWindowed, toWindowed } = site;
  let inside = true;
  while (site !== start) {
    const next = site;
    site = next.prev;
    const step = site.drive + next.service;
    latest -= step;
    toWindowed += step;
    remaining += step;
    if (next.windowed) {
      nextWindowed = next;
      toWindowed = step;
      if (pressure > 0 && next.leave === next.open) {
        // The wait at `next` shields the late stops behind it.
        pressure = 0;
        if (next.open - step < latest) latest = next.open - step;
      }
    }
    site.nextWindowed = nextWindowed;
    site.toWindowed = toWindowed;
    if (site.windowed) {
      if (site.late > 0) pressure += site.deadlines;
      else if (site.close < latest) latest = site.close;
      if (!inside && latest === site.latest && pressure === site.pressure)
        break;
    }
    site.latest = latest;
    site.pressure = pressure;
    site.remaining = remaining;
    if (site === from) inside = false;
  }
  tour.work += 75 * (lastAffected.place - site.place) + 150;

  const shift = remaining - site.remaining;
  if (shift === 0 || tour.waitWeight === 0) return;
  tour.work += 18 * site.place;
  for (; site !== start; site = site.prev) site.remaining += shift;
  start.remaining += shift;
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
