import type { Site } from '../../evaluation/site';
import type { Tour } from '../../evaluation/tour';
import { STEP_WORK, type Steps } from '../../steps';
import { TUNING } from '../../tuning';
import type { Context } from '../context';
import { createCalls, drivesFrom, type Call } from './calls';
import { creditOf, markServed, type Credits } from './credit';
import { extend } from './extend';
import { trim, type Layer } from './layer';
import { orderOfPath, type Path } from './path';

const LEAST_WIDTH = 10;
const MOST_WIDTH = 1500;

export interface Beam {
  start: Site;
  calls: Call[];
  /** How long a typical call goes unserved once it is open. */
  horizon: number;
}

/** `start` is a site of the loaded tour, and `pace` the typical time from stop to stop. Null if no later site has a deadline. */
export function* prepareBeam(
  tour: Tour,
  start: Site,
  pace: number
): Steps<Beam | null> {
  const sites = tour.visits.filter(
    (site) => site.deadlines > 0 && site.rank === 0
  );
  if (sites.length === 0) return null;
  const horizon = TUNING.beamHorizon * pace;
  const calls = yield* createCalls(tour, sites, horizon);
  return { start, calls, horizon };
}

/**
 * Orders the calls from the start of the day on, keeping as many promising paths as fit until
 * `until` of the budget is spent. On a day that cannot be served on time, any change shifts all
 * later stops, and this finds the laps of town that moves on a whole tour do not.
 */
export function* searchBeam(
  context: Context,
  { start, calls, horizon }: Beam,
  until: number
): Steps<Site[]> {
  const { tour } = context;
  const { lateWeight } = context.problem;
  const patience = TUNING.beamWaitShare * horizon;

  // Rows of credits are reused by every other layer, since Hermes is slow to allocate them.
  const rows: Credits[][] = [[], []];
  let paths: Path | null = firstPath(start, calls);
  let width = LEAST_WIDTH;
  let extended = 0;
  const began = context.spent;
  for (let left = calls.length; left > 0; left--) {
    const share = (left / calls.length) ** TUNING.beamPriceGrowth;
    const time = lateWeight * TUNING.beamTimePrice * left * share;
    const prices = { lateWeight, time, patience };
    const layer: Layer = { calls, paths: null, count: 0, width };
    const spare = rows[left % 2];
    let pauseAt = tour.work + STEP_WORK;
    let count = 0;
    for (const call of calls) call.cutoff = Infinity;
    while (paths !== null) {
      const path: Path = paths;
      paths = path.next;
      // Otherwise every path that ever was kept would stay in memory.
      path.next = null;
      if (path.parent)
        takeRow(path, (spare[count] ??= new Float64Array(calls.length)));
      tour.work += extend(layer, path, prices);
      count++;
      if (layer.count > 2 * width) trim(layer);
      if (tour.work < pauseAt) continue;
      yield;
      pauseAt = tour.work + STEP_WORK;
    }
    trim(layer);
    yield;
    paths = layer.paths;
    extended += count;
    const { spent } = context;
    const affordable = (extended * (until - spent)) / (spent - began) / left;
    width = Math.min(
      MOST_WIDTH,
      2 * width,
      Math.max(LEAST_WIDTH, Math.round(affordable) || 0)
    );
  }
  return paths ? orderOfPath(paths) : calls.map(({ site }) => site);
}

function firstPath(start: Site, calls: Call[]): Path {
  const noneServed = new Float64Array(calls.length);
  return {
    parent: null,
    call: { ...calls[0], site: start, drives: drivesFrom(start, calls) },
    leave: start.leave,
    cost: 0,
    credit: 0,
    score: 0,
    key: 0,
    credits: noneServed.map((_, index) => creditOf(calls[index], noneServed)),
    firstUnserved: calls[0],
    next: null,
  };
}

/** Gives a kept path credits of its own. */
function takeRow(path: Path, row: Credits): void {
  row.set(path.credits);
  path.credits = row;
  path.credit -= markServed(path.call, row);
  let first = path.firstUnserved;
  while (first !== null && row[first.index] < 0) first = first.later;
  path.firstUnserved = first;
}
