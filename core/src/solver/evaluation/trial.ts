import type { Site } from './site';
import { outcome, serve, waitAhead } from './timing';
import type { Tour } from './tour';

/** A move's new order, timed run by run without changing the route. There is one trial at a time. */
const trial = {
  /** The drive times from the last site so far, and when it is left. */
  row: new Int32Array(0) as Int32Array,
  leave: 0,
  /** The lateness added so far, and how much of it no gain can repay. */
  late: 0,
  hopeless: 0,
};

/** Begins a new order between two sites. `change` is what it changes in all but lateness and waiting. */
export function beginTrial(
  tour: Tour,
  before: Site,
  after: Site,
  driveChange: number,
  change: number
): void {
  trial.row = before.row;
  trial.leave = before.leave;
  trial.late = 0;
  trial.hopeless =
    (driveChange < 0 ? -driveChange * after.pressure : 0) -
    change / tour.lateWeight;
}

/** Drives on to `first` and along the route to `last`, backwards if so told. False once the move is hopeless. */
export function driveRun(
  tour: Tour,
  first: Site,
  last: Site,
  isBackwards: boolean
): boolean {
  let site = first;
  let time =
    trial.leave +
    trial.row[isBackwards ? first.twin : first.place] +
    first.service;
  for (;;) {
    tour.work += 150;
    if (site.isTimed) {
      time = serve(site, time);
      if (
        (trial.late += outcome.late - site.late) > trial.hopeless &&
        time > site.leave
      )
        return false;
    }
    if (site === last) break;
    const from = site;
    if (isBackwards) {
      site = from.prevTimed.position > last.position ? from.prevTimed : last;
      time +=
        from.busy -
        from.service +
        from.skewSum -
        (site.busy - site.service + site.skewSum);
    } else {
      site = from.nextTimed.position < last.position ? from.nextTimed : last;
      time += site.busy - from.busy;
    }
  }
  trial.row = isBackwards ? last.twinRow : last.row;
  trial.leave = time;
  return true;
}

/** The same as driving a run forwards, without a walk. It may miss lateness and waiting. */
export function boundRun(tour: Tour, first: Site, last: Site): boolean {
  const { next } = last;
  const leave = serve(
    first,
    trial.leave + trial.row[first.place] + first.service
  );
  const delay = leave - first.leave;
  const wait = last.leave - last.busy - first.leave + first.busy;
  trial.late +=
    delay * (wait > 0 ? first.pressure : first.pressure - next.pressure);
  // Only a deadline within the run counts.
  if (
    leave > first.latest &&
    first.latest - first.busy < next.latest - next.busy
  )
    trial.late += leave - first.latest;
  trial.row = last.row;
  trial.leave = serve(last, last.leave + delayAfter(delay, wait));
  tour.work += 300;
  return trial.late <= trial.hopeless;
}

/** Driven backwards, a run's first window is met last, and mostly too late. This sees that without a walk. */
export function mayReverseInTime(
  first: Site,
  last: Site,
  driveChange: number
): boolean {
  const due = first.isTimed ? first : first.nextTimed;
  if (due.position >= last.position || due.spans !== null) return true;
  const time =
    trial.leave +
    trial.row[last.twin] +
    last.leave -
    due.leave +
    last.skewSum -
    due.skewSum +
    due.service;
  return (
    time - due.span.close - due.late <=
    trial.hopeless - driveChange * first.pressure
  );
}

/** At least what waiting and lateness change by, if the trial rejoins a route at `after` with this change in driving. */
export function priceRejoining(
  tour: Tour,
  after: Site,
  driveChange: number
): number {
  const leave = serve(
    after,
    trial.leave + trial.row[after.place] + after.service
  );
  const delay = leave - after.leave;
  const late =
    trial.late +
    after.pressure * delay +
    (leave > after.latest ? leave - after.latest : 0);
  return (
    tour.lateWeight * late +
    tour.waitWeight * (delayAfter(delay, waitAhead(after)) - driveChange)
  );
}

/** What a wait leaves of a delay, or of a head start. */
function delayAfter(delay: number, wait: number): number {
  return wait <= 0 ? delay : delay > wait ? delay - wait : 0;
}
