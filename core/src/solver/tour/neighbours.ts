import type { Steps } from '../context';
import { TUNING } from '../tuning';
import type { Arc, Site } from './site';

/** Gives every site its best successors and predecessors. */
export function* connect(sites: Site[]): Steps {
  const remoteness: Float64Array[] = [];
  for (const site of sites) {
    remoteness.push(measureRemoteness(site, sites));
    yield;
  }
  for (const site of sites) {
    findNeighbours(site, sites, remoteness);
    yield;
  }
}

/** How badly each site follows `from`: the drive, and the wait or lateness that the windows force. */
function measureRemoteness(from: Site, sites: Site[]): Float64Array {
  const { forcedWaitWeight, forcedLateWeight } = TUNING;
  const { row, open, close, rank } = from;
  const remoteness = new Float64Array(sites.length);
  for (let id = sites.length - 1; id > 0; id--) {
    const to = sites[id];
    let measure = row[id];
    const step = measure + to.service;
    if (open + step > to.close)
      measure += forcedLateWeight * (open + step - to.close);
    else if (close + step < to.open)
      measure += forcedWaitWeight * (to.open - close - step);
    remoteness[id] = to.rank < rank ? Infinity : measure;
  }
  remoteness[0] = remoteness[from.id] = Infinity;
  return remoteness;
}

function findNeighbours(
  site: Site,
  sites: Site[],
  remoteness: Float64Array[]
): void {
  const column = new Float64Array(sites.length);
  const id = site.id;
  for (let from = sites.length - 1; from >= 0; from--)
    column[from] = remoteness[from][id];
  const successors = leastRemote(remoteness[id], sites, TUNING.neighbours);
  const predecessors = leastRemote(column, sites, TUNING.neighbours);
  site.successors = linkArcs(successors, (to) => site.row[to.id]);
  site.predecessors = linkArcs(predecessors, (from) => from.row[id]);
  site.nearby = [...new Set([...successors, ...predecessors])].filter(
    (other) => other.id > 0 && other.id < sites.length - 1
  );
}

interface Candidate {
  id: number;
  measure: number;
  better: Candidate;
}

/** The `count` sites of least measure, least first. */
export function leastRemote<Item>(
  measures: Float64Array,
  sites: Item[],
  count: number
): Item[] {
  // A list from the worst kept to the best, which a sentinel ends.
  const sentinel = { id: -1, measure: -Infinity } as Candidate;
  let worst = sentinel;
  for (let slot = 0; slot < count; slot++)
    worst = { id: -1, measure: Infinity, better: worst };
  let limit = Infinity;
  for (let id = measures.length - 1; id >= 0; id--) {
    const measure = measures[id];
    if (measure < limit) {
      let above = worst;
      while (above.better.measure > measure) above = above.better;
      above.better = { id, measure, better: above.better };
      worst = worst.better;
      limit = worst.measure;
    }
  }
  while (worst.measure === Infinity) worst = worst.better;
  const least: Item[] = [];
  for (let slot = 0; worst !== sentinel; worst = worst.better)
    least[slot++] = sites[worst.id];
  return least.reverse();
}

export function linkArcs(
  sites: Site[],
  driveOf: (site: Site) => number
): Arc | null {
  const arcs = sites.map((site): Arc => ({
    site,
    drive: driveOf(site),
    further: null,
  }));
  arcs.sort((a, b) => a.drive - b.drive || a.site.id - b.site.id);
  for (let index = 1; index < arcs.length; index++)
    arcs[index - 1].further = arcs[index];
  return arcs[0] ?? null;
}
