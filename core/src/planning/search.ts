import { chunksOf } from '../model';
import type { Trip } from '../schedule';
import { type Client, SLICE_MS } from '../travel';
import type { Job, JobRoads } from './job';
import { driveRowsOf, type TripDrives } from './problem';
import {
  bestInsertion,
  checkSolution,
  createSearch,
  type Problem,
  type SearchOptions,
  type Solution,
} from '../solver';

/** With set-up and timing, a route is on screen within the 3 s of the search's allowance. */
const SEARCH_MS = 2850;
const SEED = 1;

export interface SearchBudget {
  /** On the wall clock, pauses included. */
  ms: number;
  /** Replaces the clock, for a result that can be repeated. */
  work?: number;
}

/** `share` is of what one Optimize may take. */
export function budgetOf(
  { searchWork }: Pick<Job, 'searchWork'>,
  share: number
): SearchBudget {
  return { ms: SEARCH_MS * share, work: searchWork && searchWork * share };
}

/** The share of the wall clock that the search gets, by how long a pause takes here. */
async function measureShare(client: Client): Promise<number> {
  let shortest = Infinity;
  for (let sample = 0; sample < 3; sample++) {
    const began = client.ports.now();
    await client.yieldToScreen();
    shortest = Math.min(shortest, client.ports.now() - began);
  }
  return SLICE_MS / (SLICE_MS + Math.max(0, shortest));
}

export async function drivesOf(
  trip: Trip,
  { table, client }: JobRoads
): Promise<TripDrives> {
  const rows: Float64Array[] = [];
  for (const some of chunksOf(driveRowsOf(trip, table), 8)) {
    rows.push(...some.map((rowOf) => rowOf()));
    await client.yieldIfDue();
  }
  await client.yieldToScreen();
  return { trip, table, rows };
}

/** Searches in slices, and has the result checked independently. */
export async function searchRoutes(
  problem: Problem,
  starts: Pick<SearchOptions, 'current' | 'entered'>,
  budget: SearchBudget,
  client: Client,
  onProgress: (fraction: number) => void
): Promise<Solution> {
  const now = (): number => client.ports.now();
  const began = now();
  const limit =
    budget.work === undefined
      ? { budgetMs: budget.ms * (await measureShare(client)) }
      : { budgetWork: budget.work };
  const search = createSearch(problem, {
    seed: SEED,
    now,
    ...limit,
    ...starts,
  });
  while (!search.runSlice(SLICE_MS)) {
    const elapsed = budget.work === undefined ? (now() - began) / budget.ms : 0;
    if (elapsed >= 1) break;
    onProgress(Math.max(elapsed, search.progress()));
    await client.yieldToScreen();
  }
  const solution = search.best();
  checkSolution(problem, solution);
  return solution;
}

/** Puts each of `nodes` that fits at its best place in `order`, and moves nothing else. */
export async function insertNodes(
  problem: Problem,
  order: readonly number[],
  nodes: readonly number[],
  client: Client
): Promise<number[]> {
  let grown = [...order];
  for (const node of nodes) {
    await client.yieldToScreen();
    // The other half of a pair has brought it along.
    if (!grown.includes(node))
      [grown] = bestInsertion(problem, [grown], node).routes;
  }
  return grown;
}
