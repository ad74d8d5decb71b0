import { NEVER, type Route, type Site, type Span } from './site';
import type { Tour } from './tour';

/** What `serve` found besides the time. One shared record spares the hot loops an allocation. */
export const outcome = {
  span: { open: 0, close: 0, until: 0, pause: 0 } as Span,
  late: 0,
};

/** The rule of windows. Gives the time of leaving a site that, if open, could be left at `ready`. */
export function serve(site: Site, ready: number): number {
  const { spans } = site;
  let { span } = site;
  if (spans !== null && (ready > span.until || ready < span.open))
    for (let at = 0; (span = spans[at]).until < ready && ++at < spans.length;);
  const leave = ready < span.open ? span.open : ready;
  outcome.span = span;
  outcome.late = leave > span.close ? (leave - span.close) * site.deadlines : 0;
  return leave;
}

/** Recomputes the times of leaving from the stale sites on, until they rejoin the old ones. */
export function timeForwards(tour: Tour, route: Route): void {
  const { end, staleFrom, staleTo } = route;
  const last = staleTo.position;
  let site = staleFrom;
  let wait = site.leave - site.busy;
  let prevTimed = site.isTimed ? site : site.prevTimed;
  while (site !== end) {
    site = site.next;
    site.prevTimed = prevTimed;
    if (!site.isTimed) {
      site.leave = site.busy + wait;
      continue;
    }
    const leave = serve(site, site.busy + wait);
    if (outcome.late !== site.late || outcome.span !== site.span) {
      route.late += outcome.late - site.late;
      site.late = outcome.late;
      site.span = outcome.span;
      if (site.position > last) route.staleTo = site;
    } else if (leave === site.leave && site.position >= last) break;
    site.leave = leave;
    wait = leave - site.busy;
    prevTimed = site;
    tour.work += 90;
  }
  route.wait = end.leave - end.busy;
  tour.work += 35 * (site.position - staleFrom.position) + 100;
}

/** Recomputes what a delay at each site would cost, from the stale sites back until it rejoins the old values. */
export function timeBackwards(
  tour: Tour,
  { start, end, staleFrom, staleTo }: Route
): void {
  const first = staleFrom.position;
  let site = staleTo;
  const { next } = site;
  // The latest time is carried less the site's `busy`, which makes it the same between two timed sites.
  let slack = site === end ? NEVER : next.latest - next.busy;
  let pressure = site === end ? 0 : next.pressure;
  let nextTimed = next.isTimed ? next : next.nextTimed;
  for (; site !== start; site = site.prev) {
    site.nextTimed = nextTimed;
    if (site.isTimed) {
      const { span, busy } = site;
      if (site.late > 0) pressure += site.deadlines;
      else if (span.close - busy < slack) slack = span.close - busy;
      if (pressure > 0 && site.leave === span.open) {
        // The wait here shields the late stops behind it.
        pressure = 0;
        slack = span.open - busy;
      }
      if (
        site.position <= first &&
        site.latest === slack + busy &&
        site.pressure === pressure
      )
        break;
      nextTimed = site;
      tour.work += 55;
    }
    site.latest = slack + site.busy;
    site.pressure = pressure;
  }
  tour.work += 45 * (staleTo.position - site.position) + 100;
}

export function waitAhead(site: Site): number {
  return site.route.wait - site.leave + site.busy;
}

/** The waiting and lateness that a removed site adds behind `before`, between these two drives. */
export function priceDelay(
  tour: Tour,
  site: Site,
  before: Site,
  driveIn: number,
  driveOut: number
): number {
  const after = before.next;
  const ready = before.leave + driveIn + site.service;
  let leave = ready;
  let late = 0;
  if (site.isTimed) {
    leave = serve(site, ready);
    late = outcome.late;
  }
  const delay = leave + driveOut - before.leave - before.drive;
  const overdue = leave + driveOut + after.service - after.latest;
  late += after.pressure * delay;
  if (overdue > 0) late += overdue < delay ? overdue : delay;
  const wait = waitAhead(before);
  return (
    tour.lateWeight * late +
    tour.waitWeight * (leave - ready - (delay < wait ? delay : wait))
  );
}

/** Gives a site that was just inserted times that will do until its route is retimed. */
export function timeRoughly(site: Site): void {
  const { prev, next, route } = site;
  const step = site.drive + next.service;
  site.leave = serve(site, prev.leave + prev.drive + site.service);
  site.busy = site.leave - prev.leave + prev.busy;
  site.latest =
    next.latest - step < outcome.span.close || outcome.late > 0
      ? next.latest - step
      : outcome.span.close;
  site.pressure = next.pressure + (outcome.late > 0 ? site.deadlines : 0);
  if (site.leave + step > next.leave)
    route.delay += site.leave + step - next.leave;
}
