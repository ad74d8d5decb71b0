import type { Vehicle } from '../problem/types';
import type { Roads } from './roads';

/** Stands for no limit on a time. Unlike Infinity, it keeps V8's arithmetic in integers. */
export const NEVER = 1e9;

/** A place in a route: the one just behind `site`, or else the one just before it. */
export interface Gap {
  site: Site;
  isBehind: boolean;
  further: Gap | null;
}

/** One of a site's neighbours, nearest first. `drive` is the least of any approaches. */
export interface Arc {
  site: Site;
  drive: number;
  further: Arc | null;
}

/** An opening, in times of leaving the site. A site that is ready after `until` takes the next. */
export interface Span {
  open: number;
  close: number;
  until: number;
  /** From its close to the next opening, or 0 if it is the last. */
  pause: number;
}

/** A site's load in one dimension, with that of its trip up to it and from it on. */
export interface Hold {
  drop: number;
  collect: number;
  /** Of the trip if it ended here: what is aboard at last, and at most. */
  collected: number;
  peakBefore: number;
  /** Of the trip if it began here: what is aboard at first, and at most. */
  toDrop: number;
  peakAfter: number;
}

/**
 * A route's start or end, a reload, or the stops served in one call at a door. Sites are linked objects
 * because Hermes reads a property in half the time of an array element. Their times are those of leaving.
 */
export interface Site {
  next: Site;
  prev: Site;
  route: Route;
  isRemoved: boolean;
  /** Its node and approach, and the drive times from there. */
  place: number;
  row: Int32Array;
  /** The drive to `next`. */
  drive: number;
  service: number;
  /** Rises along the route. */
  position: number;
  /** Driving and service from the start. */
  busy: number;

  /** The place and row if driven backwards, what that adds to the drive to `next`, and the sum of that up to here. */
  twin: number;
  twinRow: Int32Array;
  skew: number;
  skewSum: number;

  /** False if it can neither wait nor be late. */
  isTimed: boolean;
  leave: number;
  /** The opening in use. */
  span: Span;
  /** All of them, if there are several. */
  spans: Span[] | null;
  /** The same on the true clock. */
  trueSpans: Span[];
  /** Time past the close, once for each of its `deadlines`. */
  late: number;
  deadlines: number;
  /** The latest time to leave that makes no further stop late. */
  latest: number;
  /** How many late stops a delay here reaches at once. */
  pressure: number;
  /** The nearest timed sites, or else the route's ends. */
  nextTimed: Site;
  prevTimed: Site;

  /** Its high stops less its low ones, and its stops. */
  slope: number;
  size: number;
  /** Their sums from the start, and that of slope × the stops before. */
  slopeSum: number;
  served: number;
  prioritySum: number;

  holds: Hold[];
  /** The start or reload with which its trip begins. */
  trip: Site;
  /** Of a trip's first site: its load over capacity, and whether its sites' holds are out of date. */
  excess: number;
  isUnweighed: boolean;

  /** Placement: a route's ranks never fall. */
  rank: number;
  /** −1 if served on the first trip only, 1 if on a later one only. */
  stage: number;
  /** The other half of its pair. */
  partner: Site | null;
  isPickup: boolean;
  /** The pairs that are aboard on leaving. */
  openPairs: number;
  isReload: boolean;

  /** The problem's nodes, in serving order. */
  members: number[];
  successors: Arc | null;
  predecessors: Arc | null;
  nearby: Site[];
  nearGaps: Gap | null;
  /** The gap behind it, which leads on along its route. */
  gap: Gap;

  /** As in the last accepted tour. The route is null if the site was removed. */
  keptNext: Site;
  keptPlace: number;
  keptRoute: Route | null;
  isTouched: boolean;
  nextTouched: Site | null;
  isQueued: boolean;
  nextQueued: Site | null;
}

/** One vehicle's sites and their totals. */
export interface Route {
  vehicle: Vehicle;
  roads: Roads;
  /** By the tour's dimensions. */
  capacity: number[];
  start: Site;
  end: Site;
  service: number;
  reloadCost: number;
  wait: number;
  late: number;
  excess: number;
  /** What a high stop pays for each stop before it. */
  priorityUnit: number;
  /** Driving, waiting, reloads and priority. Infinity if a hard rule other than capacity is broken. */
  cost: number;
  /** The sites between these two have changed since the last refresh. */
  staleFrom: Site;
  staleTo: Site;
  isStale: boolean;
  /** Whether the totals are up to date. */
  isMeasured: boolean;
  /** What insertions have added since the times were brought up to date. */
  delay: number;
}

const NO_ROW = new Int32Array(0);

/** A removed site with no rules. */
export function createSite(members: number[], dimensions: number): Site {
  const unlinked = null as never;
  const span = { open: -NEVER, close: NEVER, until: NEVER, pause: 0 };
  const site: Site = {
    next: unlinked,
    prev: unlinked,
    route: unlinked,
    isRemoved: true,
    place: 2 * members[0],
    row: NO_ROW,
    drive: 0,
    service: 0,
    position: 0,
    busy: 0,
    twin: 0,
    twinRow: NO_ROW,
    skew: 0,
    skewSum: 0,
    isTimed: false,
    leave: 0,
    span,
    spans: null,
    trueSpans: [span],
    late: 0,
    deadlines: 0,
    latest: NEVER,
    pressure: 0,
    nextTimed: unlinked,
    prevTimed: unlinked,
    slope: 0,
    size: 0,
    slopeSum: 0,
    served: 0,
    prioritySum: 0,
    holds: Array.from({ length: dimensions }, () => ({
      drop: 0,
      collect: 0,
      collected: 0,
      peakBefore: 0,
      toDrop: 0,
      peakAfter: 0,
    })),
    trip: unlinked,
    excess: 0,
    isUnweighed: false,
    rank: 0,
    stage: 0,
    partner: null,
    isPickup: false,
    openPairs: 0,
    isReload: false,
    members,
    successors: null,
    predecessors: null,
    nearby: [],
    nearGaps: null,
    gap: unlinked,
    keptNext: unlinked,
    keptPlace: 0,
    keptRoute: null,
    isTouched: false,
    nextTouched: null,
    isQueued: false,
    nextQueued: null,
  };
  site.next = site.prev = site.keptNext = site.trip = site;
  site.nextTimed = site.prevTimed = site;
  site.gap = { site, isBehind: true, further: null };
  return site;
}
