import type { Context, Steps } from '../context';
import type { Site } from '../tour/site';
import { TUNING } from '../tuning';

/** The beginning of a day. Indexes point into the list of sites by opening time. */
interface Path {
  parent: Path | null;
  site: Site;
  index: number;
  leave: number;
  cost: number;
  /** The time that its sites would take on a typical route. */
  credit: number;
  /** Its cost, and a guess at what it leaves to pay. */
  score: number;
  key: number;
  served: Uint8Array;
  firstUnserved: number;
}

interface Beam {
  sites: Site[];
  credits: number[];
  /** How long each site may still go unserved once it is open, at most. Remote sites are passed less often. */
  horizons: number[];
  lateWeight: number;
  /** That of a typical site. */
  horizon: number;
  /** What a unit of time costs the stops beyond the horizon, and what a unit of credit earns. */
  timePrice: number;
  creditPrice: number;
  width: number;
  children: Path[];
  /** By index: the score that a path to that site must beat. */
  cutoffs: Float64Array;
  work: number;
}

/**
 * Orders the sites that have deadlines from the start of the day on, keeping the most promising
 * paths. On a day that cannot be served on time, any change shifts all later stops, and this finds
 * the laps of town that moves on a whole tour do not. It goes on from `start`, a site of the loaded
 * tour. `pace` is the typical time from stop to stop.
 */
export function* searchBeam(
  { tour, problem, random }: Context,
  start: Site,
  pace: number,
  work: number
): Steps<Site[]> {
  const vary = (value: number): number =>
    value * (1 + TUNING.beamNoise * (random() - 0.5));
  const sites = tour.visits
    .filter((site) => site.deadlines > 0 && site.rank === 0)
    .sort((a, b) => a.open - b.open);
  const horizon = vary(TUNING.beamHorizon) * pace;
  const credits: number[] = [];
  const distances: number[] = [];
  const driveShare = vary(TUNING.beamCreditDriveShare);
  for (const site of sites) {
    credits.push(site.service + driveShare * nearDriveOf(site, sites, horizon));
    distances.push(meanOf(sites.map((other) => site.row[other.id])) + 1);
    tour.work += 200 * sites.length;
    yield;
  }
  const typical = meanOf(distances);
  const growth = vary(TUNING.beamHorizonGrowth);
  const horizons = distances.map(
    (distance) => horizon * (distance / typical) ** growth
  );
  const { lateWeight } = problem;
  const timeShare = vary(TUNING.beamTimePrice);
  const beam: Beam = {
    sites,
    credits,
    horizons,
    lateWeight,
    horizon,
    timePrice: 0,
    creditPrice: 0,
    width: TUNING.leastBeamWidth,
    children: [],
    cutoffs: new Float64Array(sites.length).fill(Infinity),
    work: 0,
  };
  let paths: Path[] = [
    {
      parent: null,
      site: start,
      index: -1,
      leave: start.leave,
      cost: 0,
      credit: 0,
      score: 0,
      key: 0,
      served: new Uint8Array(sites.length),
      firstUnserved: 0,
    },
  ];
  const workLimit = tour.work + work;
  for (let left = sites.length; left > 0; left--) {
    beam.timePrice =
      lateWeight *
      timeShare *
      left *
      (left / sites.length) ** TUNING.beamPriceGrowth;
    beam.creditPrice = beam.timePrice * TUNING.beamCreditPrice;
    const began = tour.work;
    for (const path of paths) {
      extend(beam, path);
      if (beam.children.length > 2 * beam.width) trim(beam);
      tour.work += beam.work;
      beam.work = 0;
      yield;
    }
    trim(beam);
    const affordable =
      (workLimit - tour.work) /
      left /
      ((tour.work + beam.work - began) / paths.length);
    paths = beam.children;
    paths.forEach(markServed);
    beam.width = Math.round(
      Math.max(
        TUNING.leastBeamWidth,
        Math.min(TUNING.mostBeamWidth, affordable)
      )
    );
    beam.children = [];
    beam.cutoffs.fill(Infinity);
  }
  const order: Site[] = [];
  for (let path = paths[0]; path.parent; path = path.parent)
    order.push(path.site);
  return order.reverse();
}

function meanOf(values: number[]): number {
  return values.reduce((sum, value) => sum + value / values.length, 0);
}

/** The mean drive to the three nearest sites that are open at about a site's time. */
function nearDriveOf(site: Site, sites: Site[], horizon: number): number {
  const nearest: number[] = [];
  for (const other of sites) {
    if (
      other === site ||
      Math.max(other.open - site.close, site.open - other.close) > horizon / 2
    )
      continue;
    const drive = (other.row[site.id] + site.row[other.id]) / 2;
    if (nearest.length === 3 && drive >= nearest[2]) continue;
    nearest[Math.min(nearest.length, 2)] = drive;
    nearest.sort((a, b) => a - b);
  }
  return meanOf(nearest);
}

function extend(beam: Beam, path: Path): void {
  const { sites, credits, horizons, cutoffs, horizon } = beam;
  const { lateWeight, timePrice, creditPrice } = beam;
  const { served, leave, firstUnserved } = path;
  const row = path.site.row;

  // The lateness to expect of the waiting stops, if each is served at a random time within the horizon.
  let debt = 0;
  let debtRate = 0;
  let seen = 0;
  let last = firstUnserved;
  for (const count = sites.length; last < count; last++) {
    if (served[last] === 1) continue;
    const site = sites[last];
    if (++seen > 3 && site.open > leave + horizon) break;
    const own = horizons[last];
    const overdue = leave + own - site.close;
    if (overdue <= 0) continue;
    debt += overdue < own ? (overdue * overdue) / (2 * own) : overdue - own / 2;
    debtRate += overdue < own ? overdue / own : 1;
  }
  beam.work += 200 * (last - firstUnserved) + 1000;

  const opensTooLate = leave + TUNING.beamWaitShare * horizon;
  seen = 0;
  for (let index = firstUnserved; index < last; index++) {
    if (served[index] === 1) continue;
    const site = sites[index];
    if (++seen > 3 && site.open > opensTooLate) break;
    const drive = row[site.id];
    let time = leave + drive + site.service;
    if (time < site.open) time = site.open;
    const cost =
      path.cost +
      drive +
      (time > site.close
        ? lateWeight * (time - site.close) * site.deadlines
        : 0);
    const elapsed = time - leave;
    const own = horizons[index];
    const overdue = leave + own - site.close;
    let owed = debt + debtRate * elapsed;
    if (overdue >= own) owed -= overdue - own / 2 + elapsed;
    else if (overdue > 0) owed -= (overdue * (overdue / 2 + elapsed)) / own;
    const credit = path.credit + credits[index];
    const score =
      cost + lateWeight * owed + timePrice * time - creditPrice * credit;
    if (score < cutoffs[index]) {
      beam.children.push({
        parent: path,
        site,
        index,
        leave: time,
        cost,
        credit,
        score,
        key: path.key + site.key,
        served,
        firstUnserved,
      });
    }
  }
}

/**
 * Keeps the best children, and only one for each set of sites and last site. Few may end at one
 * site, or variants of a single lap would crowd out the other ways round town.
 */
function trim(beam: Beam): void {
  const { children, cutoffs, width } = beam;
  const most = Math.ceil(TUNING.beamSiteShare * width);
  const counts = new Uint16Array(cutoffs.length);
  const seen = new Set<number>();
  const kept: Path[] = [];
  beam.work += 800 * children.length + 30 * cutoffs.length;
  for (const child of children.sort((a, b) => a.score - b.score)) {
    const { key, index, score } = child;
    if (counts[index] === most || seen.has(key + index)) continue;
    seen.add(key + index);
    if (++counts[index] === most) cutoffs[index] = score;
    if (kept.push(child) < width) continue;
    for (let at = cutoffs.length - 1; at >= 0; at--)
      if (cutoffs[at] > score) cutoffs[at] = score;
    break;
  }
  beam.children = kept;
}

function markServed(path: Path): void {
  path.served = new Uint8Array(path.served);
  path.served[path.index] = 1;
  while (path.served[path.firstUnserved] === 1) path.firstUnserved++;
}
