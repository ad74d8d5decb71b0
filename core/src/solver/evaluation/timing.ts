import { NEVER, type Route, type Site, type Span } from './site';
import type { Tour } from './tour';

/** What `serve` found besides the time. One shared record spares the hot loops an allocation. */
const call = { span: { open: 0, close: 0, until: 0 } as Span, late: 0 };

/** The rule of windows. Gives the time of leaving a site that, if open, could be left at `ready`. */
function serve(site: Site, ready: number): number {
  const { spans } = site;
  let { span } = site;
  if (spans !== null && (ready > span.until || ready < span.open))
    for (let at = 0; (span = spans[at]).until < ready && ++at < spans.length; );
  const leave = ready < span.open ? span.open : ready;
  call.span = span;
  call.late = leave > span.close ? (leave - span.close) * site.deadlines : 0;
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
    if (call.late !== site.late || call.span !== site.span) {
      route.late += call.late - site.late;
      site.late = call.late;
      site.span = call.span;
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
export function timeBackwards(tour: Tour, { start, end, staleFrom, staleTo }: Route): void {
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
      if (site.position <= first && site.latest === slack + busy && site.pressure === pressure) break;
      nextTimed = site;
      tour.work += 55;
    }
    site.latest = slack + site.busy;
    site.pressure = pressure;
  }
  tour.work += 45 * (staleTo.position - site.position) + 100;
}

/** The waiting and lateness that a removed site adds behind `before`, between these two drives. */
export function priceDelay(tour: Tour, site: Site, before: Site, driveIn: number, driveOut: number): number {
  const after = before.next;
  const ready = before.leave + driveIn + site.service;
  let leave = ready;
  let late = 0;
  if (site.isTimed) {
    leave = serve(site, ready);
    late = call.late;
  }
  const delay = leave + driveOut - before.leave - before.drive;
  const overdue = leave + driveOut + after.service - after.latest;
  late += after.pressure * delay;
  if (overdue > 0) late += overdue < delay ? overdue : delay;
  const waitAhead = before.route.wait - before.leave + before.busy;
  return tour.lateWeight * late + tour.waitWeight * (leave - ready - (delay < waitAhead ? delay : waitAhead));
}

/** Gives a site that was just inserted times that will do until its route is retimed. */
export function timeRoughly(site: Site): void {
  const { prev, next, route } = site;
  const step = site.drive + next.service;
  site.leave = serve(site, prev.leave + prev.drive + site.service);
  site.busy = site.leave - prev.leave + prev.busy;
  site.latest = next.latest - step < call.span.close || call.late > 0 ? next.latest - step : call.span.close;
  site.pressure = next.pressure + (call.late > 0 ? site.deadlines : 0);
  if (site.leave + step > next.leave) route.delay += site.leave + step - next.leave;
}

/** A move's new order of one route, timed run by run without changing the route. */
export interface Trial {
  /** The drive times from the last site so far, and when it is left. */
  row: Int32Array;
  leave: number;
  /** The lateness added so far, and how much of it no gain can repay. */
  late: number;
  hopeless: number;
}

/** Drives on to `first` and along the route to `last`, backwards if so told. False once the move is hopeless. */
export function driveRun(tour: Tour, trial: Trial, first: Site, last: Site, isBackwards: boolean): boolean {
  let site = first;
  let time = trial.leave + trial.row[isBackwards ? first.twin : first.place] + first.service;
  for (;;) {
    tour.work += 150;
    if (site.isTimed) {
      time = serve(site, time);
      if ((trial.late += call.late - site.late) > trial.hopeless && time > site.leave) return false;
    }
    if (site === last) break;
    const from = site;
    if (isBackwards) {
      site = from.prevTimed.position > last.position ? from.prevTimed : last;
      time += from.busy - from.service + from.skewSum - (site.busy - site.service + site.skewSum) ;
    } else {
      site = from.nextTimed.position < last.position ? from.nextTimed : last;
      time += site.busy - from.busy;
    }
  }
  trial.row = isBackwards ? last.twinRow : last.row;
  trial.leave = time;
  return true;
}

/** At least what waiting and lateness change by, if the trial rejoins its route at `after` with this change in driving. */
export function priceRejoining(tour: Tour, trial: Trial, after: Site, driveChange: number): number {
  const { route } = after;
  const leave = serve(after, trial.leave + trial.row[after.place] + after.service);
  const delay = leave - after.leave;
  const late = trial.late + after.pressure * delay + (leave > after.latest ? leave - after.latest : 0);
  const waitAhead = route.wait - after.leave + after.busy;
  const overrun = waitAhead === 0 || delay > waitAhead ? delay - waitAhead : 0;
  return tour.lateWeight * late + tour.waitWeight * (overrun - driveChange);
}
