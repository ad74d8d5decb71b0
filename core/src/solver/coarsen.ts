import type { Context, Steps } from './context';
import type { Random } from './random';
import { connect } from './tour/neighbours';
import { createSite, type Site } from './tour/site';
import { createTour, type Tour } from './tour/tour';
import { TUNING } from './tuning';

interface Cluster {
  /** The site that stands for the cluster on the road. */
  host: Site;
  members: number[];
  service: number;
  slope: number;
  close: number;
}

/**
 * A smaller problem in which neighbours with compatible windows are one site. The shape of the day
 * is far quicker to find there. Null when too few sites can be merged.
 */
export function* coarsen(
  { problem, tour, random }: Context,
  priorityBoost: number
): Steps<Tour | null> {
  if (tour.visits.length * TUNING.mostCoarseShare < TUNING.leastCoarseSites)
    return null;
  const clusters: (Cluster | null)[] = tour.sites.map((host) => ({
    host,
    members: host.members,
    service: host.service,
    slope: host.slope,
    close: host.close,
  }));
  yield;
  const pairs = mergeablePairs(tour, random);
  yield;
  let count = tour.visits.length;
  const goal = Math.max(TUNING.leastCoarseSites, count * TUNING.coarseShare);
  for (const { host, guest, detour } of pairs) {
    const [into, from] = [clusters[host.id], clusters[guest.id]];
    if (!into || !from || into.slope * from.slope < 0) continue;
    if (from.members.length > into.members.length && fitsWithin(guest, host))
      continue;
    const added = from.service + TUNING.mergedDetourShare * detour;
    into.members = [...into.members, ...from.members];
    into.service += added;
    into.slope += from.slope;
    into.close = Math.min(into.close + added, from.close);
    clusters[guest.id] = null;
    if (--count <= goal) break;
  }
  if (count > tour.visits.length * TUNING.mostCoarseShare) return null;
  yield;

  const kept = clusters.filter((cluster) => cluster !== null);
  const sites = kept.map(({ host, members, service, slope, close }, id) => {
    const site = createSite(problem, members, id, kept.length, random);
    Object.assign(site, {
      service,
      slope: slope * priorityBoost,
      close,
      open: host.open + service - host.service,
      deadlines: host.deadlines,
    });
    return site;
  });
  for (const site of sites) {
    const row = kept[site.id].host.row;
    for (let id = 0; id < kept.length; id++)
      site.row[id] = row[kept[id].host.id];
    yield;
  }
  yield* connect(sites);
  const coarse = createTour(problem, sites);
  coarse.work += tour.work + 1500 * pairs.length;
  return coarse;
}

function fitsWithin(host: Site, guest: Site): boolean {
  return (
    guest.open - guest.service <= host.open - host.service &&
    guest.close - guest.service >= host.close - host.service
  );
}

/** Nearest first, with some noise so that each round merges differently. */
function mergeablePairs(
  tour: Tour,
  random: Random
): { host: Site; guest: Site; detour: number; rank: number }[] {
  const pairs = [];
  for (const guest of tour.visits) {
    let choices = TUNING.mergeChoices;
    for (
      let arc = guest.successors;
      arc !== null && choices > 0;
      arc = arc.further
    ) {
      const host = arc.site;
      if (host.rank !== guest.rank || !fitsWithin(host, guest)) continue;
      const detour = arc.drive + host.row[guest.id];
      if (
        detour + guest.service >
        TUNING.mergedWindowShare * (host.close - host.open)
      )
        continue;
      choices--;
      pairs.push({
        host,
        guest,
        detour,
        rank: detour * (1 + TUNING.mergeNoise * random()),
      });
    }
  }
  return pairs.sort((a, b) => a.rank - b.rank);
}
