import type { Steps } from '../../steps';
import { leastOf } from '../../evaluation/neighbours';
import type { Site } from '../../evaluation/site';
import type { Tour } from '../../evaluation/tour';
import { NODE_KEYS } from '../../random';
import { TUNING } from '../../tuning';

const NEIGHBOURS = 8;

/** A list of calls, nearest first. */
export interface Link {
  call: Call;
  /** That of `call`. */
  index: number;
  remoteness: number;
  further: Link | null;
}

/** A site with a deadline, as the beam sees it. Calls are numbered and linked by opening time. */
export interface Call {
  site: Site;
  index: number;
  key: number;
  /** To each call, by index. */
  drives: Float64Array;
  later: Call | null;
  /** The next that the path in hand may go on to. */
  nextChoice: Call | null;
  open: number;
  close: number;
  service: number;
  /** How long it may still go unserved once it is open, at most. Remote sites are passed less often. */
  horizon: number;
  /** Until this time, neither it nor any later call risks being late. */
  safeUntil: number;
  /** The part of its credit that no path changes. */
  fixedCredit: number;
  neighbours: Link | null;
  /** The remoteness of the last neighbour, which stands in when too few are unserved. */
  farthest: number;
  /** The calls that have this one as a neighbour. */
  dependants: Link | null;
  /** The score that a path to it must beat, and how many paths to it are kept. */
  cutoff: number;
  kept: number;
}

/** `horizon` is that of a typical call. */
export function* createCalls(
  tour: Tour,
  sites: Site[],
  horizon: number
): Steps<Call[]> {
  const calls = [...sites]
    .sort((a, b) => a.span.open - b.span.open)
    .map(createCall);
  for (const call of calls) {
    call.drives = drivesFrom(call.site, calls);
    yield;
  }
  const distances: number[] = [];
  for (const call of calls) {
    linkNeighbours(call, calls, horizon);
    distances.push(meanOf(Array.from(call.drives)) + 1);
    tour.work += 400 * calls.length;
    yield;
  }
  const typical = meanOf(distances);
  let later: Call | null = null;
  for (const call of [...calls].reverse()) {
    call.horizon =
      horizon * (distances[call.index] / typical) ** TUNING.beamHorizonGrowth;
    call.safeUntil = Math.max(
      call.open - horizon,
      Math.min(call.close - call.horizon, later?.safeUntil ?? Infinity)
    );
    call.later = later;
    later = call;
  }
  return calls;
}

function createCall(site: Site, index: number): Call {
  const { service } = site;
  const { open, close } = site.span;
  return {
    site,
    index,
    key: NODE_KEYS[site.members[0]],
    drives: new Float64Array(0),
    later: null,
    nextChoice: null,
    open,
    close,
    service,
    horizon: 0,
    safeUntil: 0,
    fixedCredit: service,
    neighbours: null,
    farthest: 0,
    dependants: null,
    cutoff: Infinity,
    kept: 0,
  };
}

/** The beam has no approaches. A drive takes the better one at its goal, and the mean of those at its origin. */
export function drivesFrom(
  { row, twinRow }: Site,
  calls: Call[]
): Float64Array {
  const drives = new Float64Array(calls.length);
  for (let index = 0; index < calls.length; index++) {
    const { place, twin } = calls[index].site;
    drives[index] =
      (Math.min(row[place], row[twin]) +
        Math.min(twinRow[place], twinRow[twin])) /
      2;
  }
  return drives;
}

function meanOf(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

function linkNeighbours(call: Call, calls: Call[], horizon: number): void {
  const measures = measureRemoteness(call, calls, horizon);
  const nearest = leastOf(measures, NEIGHBOURS).map((index) => calls[index]);
  for (const other of nearest.reverse()) {
    const { index } = other;
    const remoteness = measures[index];
    call.farthest = Math.max(call.farthest, remoteness);
    call.neighbours = {
      call: other,
      index,
      remoteness,
      further: call.neighbours,
    };
    other.dependants = {
      call,
      index: call.index,
      remoteness,
      further: other.dependants,
    };
  }
  const second = call.neighbours?.further;
  call.fixedCredit += TUNING.creditFixedShare * (second?.remoteness ?? 0);
}

/** The drive, and a little of the time between windows that do not meet. */
function measureRemoteness(
  { drives, open, close, index: own }: Call,
  calls: Call[],
  horizon: number
): Float64Array {
  const { creditOverlapShare, creditMismatchWeight } = TUNING;
  const overlap = creditOverlapShare * horizon;
  const measures = new Float64Array(calls.length);
  for (let index = 0; index < calls.length; index++) {
    const other = calls[index];
    const mismatch = Math.max(
      0,
      other.open - close + overlap,
      open - other.close - overlap
    );
    measures[index] =
      (drives[index] + other.drives[own]) / 2 + creditMismatchWeight * mismatch;
  }
  measures[own] = Infinity;
  return measures;
}
