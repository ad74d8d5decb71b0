import { createTour, createVisit } from '../evaluation/build';
import { connect } from '../evaluation/neighbours';
import { NEVER, type Site } from '../evaluation/site';
import type { Tour } from '../evaluation/tour';
import type { Random } from '../random';
import type { Steps } from '../steps';
import { TUNING } from '../tuning';
import { alignOpenings } from './clock';
import type { Context } from './context';

const LEAST_SITES = 30;
/** With more than this share of the sites left, a coarse problem is not worth its set-up. */
const MOST_SHARE = 0.75;
/** The nearest sites that each may be merged into. */
const CHOICES = 4;
const NOISE = 0.15;

interface Cluster {
  members: number[];
  slope: number;
  /** The driving among its members. */
  drive: number;
}

interface Merger {
  host: Site;
  guest: Site;
  roundTrip: number;
  rank: number;
}

/**
 * A smaller problem in which neighbours with compatible windows are one site. The shape of the day
 * is far quicker to find there. Null when too few sites can be merged.
 */
export function* coarsen(
  context: Context,
  priorityBoost: number
): Steps<Tour | null> {
  const { tour, random, rules } = context;
  const most = MOST_SHARE * tour.visits.length;
  if (most < LEAST_SITES) return null;
  const mergers = possibleMergers(tour, random);
  yield;
  mergers.sort((a, b) => a.rank - b.rank);
  yield;
  const clusters = merge(tour, mergers);
  tour.work += 2500 * mergers.length;
  if (clusters.length > most) return null;

  const sites: Site[] = [];
  for (const { members, drive } of clusters) {
    const site = createVisit(
      rules,
      members,
      Math.round(drive / Math.max(1, members.length - 1))
    );
    site.slope *= priorityBoost;
    sites.push(site);
    yield;
  }
  const coarse = createTour(
    rules,
    tour.routes.map((route) => route.roads),
    sites
  );
  coarse.work = tour.work + 5000 * sites.length;
  coarse.loadWeight = tour.loadWeight;
  yield* alignOpenings(context, coarse, context.best.routes);
  yield* connect(coarse);
  return coarse;
}

/** Their ranks have some noise, so that each round merges differently. */
function possibleMergers({ visits, routes }: Tour, random: Random): Merger[] {
  const { rows, twins } = routes[0].roads;
  const mergers: Merger[] = [];
  for (const guest of visits) {
    if (guest.partner) continue;
    for (
      let arc = guest.successors, left = CHOICES;
      arc !== null && left > 0;
      arc = arc.further
    ) {
      const host = arc.site;
      if (
        host.partner ||
        host.rank !== guest.rank ||
        host.stage !== guest.stage
      )
        continue;
      const row = rows[host.place];
      const twinRow = rows[twins[host.place]];
      const to = guest.place;
      const roundTrip =
        arc.drive +
        Math.min(row[to], row[twins[to]], twinRow[to], twinRow[twins[to]]);
      const width = host.span.close - Math.max(0, host.span.open);
      if (
        roundTrip + guest.service > TUNING.mergedWindowShare * width ||
        !isOpenWith(guest, host)
      )
        continue;
      mergers.push({
        host,
        guest,
        roundTrip,
        rank: roundTrip * (1 + NOISE * random()),
      });
      left--;
    }
  }
  return mergers;
}

function merge({ visits }: Tour, mergers: Merger[]): Cluster[] {
  const clusters = new Map(
    visits.map((site) => [
      site,
      { members: site.members, slope: site.slope, drive: 0 },
    ])
  );
  const goal = Math.max(LEAST_SITES, TUNING.coarseShare * visits.length);
  for (const { host, guest, roundTrip } of mergers) {
    if (clusters.size <= goal) break;
    const into = clusters.get(host);
    const from = clusters.get(guest);
    if (!into || !from || into.slope * from.slope < 0) continue;
    if (from.members.length > into.members.length && isOpenWith(host, guest))
      continue;
    into.members = into.members.concat(from.members);
    into.slope += from.slope;
    into.drive += from.drive + TUNING.mergedDriveShare * roundTrip;
    clusters.delete(guest);
  }
  return Array.from(clusters.values());
}

/** Whether `guest` is open whenever `host` is. */
function isOpenWith(guest: Site, host: Site): boolean {
  if (!guest.isTimed || !host.isTimed) return !guest.isTimed;
  return (host.spans ?? [host.span]).every((own) =>
    (guest.spans ?? [guest.span]).some(
      ({ open, close }) =>
        open - guest.service <= Math.max(0, own.open - host.service) &&
        (close === NEVER || close - guest.service >= own.close - host.service)
    )
  );
}
