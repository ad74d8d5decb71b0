import type { Context, Steps } from '../context';
import { pick, type Random } from '../random';
import { leastRemote, linkArcs } from '../tour/neighbours';
import type { Arc, Site } from '../tour/site';
import { load, type Tour } from '../tour/tour';
import { HEAT, TUNING } from '../tuning';
import { costOfChain, orderOfChain, retimeChain, type Chain } from './chain';
import { moveRun } from './moveRun';

interface Neighbourhood {
  /** By site id. */
  arcs: (Arc | null)[];
  /** The mean remoteness of a site's nearest neighbours. */
  pace: number;
}

/**
 * Anneals the order of `sites`, which follow `opening`, until `until` of the budget is spent. Where
 * a delay reaches dozens of late stops, many small moves gain more than a few kicks.
 */
export function* annealChain(
  context: Context,
  opening: Site[],
  sites: Site[],
  until: number
): Steps<Site[]> {
  const { tour, random, problem } = context;
  if (sites.length < 2) return sites;
  const { arcs, pace } = yield* findNeighbourhood(context, sites);
  load(tour, [...opening, ...sites]);
  const head = sites[0].prev;
  const chain: Chain = {
    tour,
    head,
    driveWeight: 1 / problem.lateWeight,
    drive: tour.drive,
  };
  retimeChain(chain, head);
  let best = { order: sites, cost: costOfChain(chain) };
  const { hot, cold } = HEAT.chain;
  const began = context.spent;
  while (context.spent < until) {
    const progress = (context.spent - began) / (until - began);
    const temperature = pace * sites.length * hot * (cold / hot) ** progress;
    for (const pauseAt = tour.work + TUNING.stepWork; tour.work < pauseAt;) {
      const site = pick(sites, random);
      const allowed = -temperature * Math.log(1 - random());
      if (
        tryMove(chain, site, arcs[site.id], allowed, random) &&
        costOfChain(chain) < best.cost
      )
        best = { order: orderOfChain(chain), cost: costOfChain(chain) };
    }
    yield;
  }
  return best.order;
}

function tryMove(
  chain: Chain,
  site: Site,
  arcs: Arc | null,
  allowed: number,
  random: Random
): boolean {
  const { tour, head } = chain;
  const { chainLongerShare } = TUNING;
  const isAhead = random() < 0.5;
  tour.work += 700;
  let heel = site;
  for (
    let chance = 1 - random();
    chance < chainLongerShare;
    chance /= chainLongerShare
  ) {
    const further = isAhead ? heel.next : heel.prev;
    if (further === tour.end || further === head) break;
    heel = further;
  }
  return moveRun(chain, site, heel, arcs, allowed);
}

/** Neighbours come in random order, because a move takes the first place that will do. */
function* findNeighbourhood(
  { tour, random }: Context,
  sites: Site[]
): Steps<Neighbourhood> {
  const arcs: (Arc | null)[] = [];
  let pace = 0;
  for (const site of sites) {
    const remoteness = measureRemoteness(tour, site, sites);
    const near = leastRemote(remoteness, tour.sites, TUNING.chainNeighbours);
    const nearest = near.slice(0, 3);
    for (const { id } of nearest)
      pace += remoteness[id] / nearest.length / sites.length;
    arcs[site.id] = linkArcs(near, random);
    tour.work += 200 * sites.length;
    yield;
  }
  return { arcs, pace };
}

function measureRemoteness(
  tour: Tour,
  site: Site,
  others: Site[]
): Float64Array {
  const remoteness = new Float64Array(tour.sites.length).fill(Infinity);
  for (const other of others) {
    const apart = Math.abs(site.close - other.close);
    remoteness[other.id] =
      (site.row[other.id] + other.row[site.id]) / 2 +
      TUNING.chainDeadlineWeight * (apart < Infinity ? apart : 0);
  }
  remoteness[site.id] = Infinity;
  return remoteness;
}
