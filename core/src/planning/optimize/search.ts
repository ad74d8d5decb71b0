import {
  bestInsertion,
  checkSolution,
  createSearch,
  type Problem,
  type SearchOptions,
  type Solution,
} from '../../solver';
import type { Link } from '../roads/link';

/** With set-up and timing, a route is on screen within the 3 s of the search's allowance. */
const SEARCH_MS = 2850;
/** Leaves room in a 16 ms frame for the screen. */
const SLICE_MS = 12;
const SEED = 1;

export interface SearchBudget {
  /** On the wall clock, pauses included. */
  ms: number;
  /** Replaces the clock, for a result that can be repeated. */
  work?: number;
}

export function fullBudget(work: number | undefined): SearchBudget {
  return { ms: SEARCH_MS, work };
}

export function partOf(
  { ms, work }: SearchBudget,
  share: number
): SearchBudget {
  return { ms: ms * share, work: work && work * share };
}

/** The share of the wall clock that the search gets, by how long a pause takes here. */
async function measureShare(link: Link): Promise<number> {
  let shortest = Infinity;
  for (let sample = 0; sample < 3; sample++) {
    const began = link.ports.now();
    await link.breathe();
    shortest = Math.min(shortest, link.ports.now() - began);
  }
  return SLICE_MS / (SLICE_MS + Math.max(0, shortest));
}

/** Searches in slices, and has the result checked independently. */
export async function searchOrder(
  problem: Problem,
  starts: Pick<SearchOptions, 'current' | 'entered'>,
  budget: SearchBudget,
  link: Link,
  onProgress: (fraction: number) => void
): Promise<Solution> {
  const now = (): number => link.ports.now();
  const began = now();
  const limit =
    budget.work === undefined
      ? { budgetMs: budget.ms * (await measureShare(link)) }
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
    await link.breathe();
  }
  const solution = search.best();
  checkSolution(problem, solution);
  return solution;
}

/** Puts each of `nodes` at its best place in `order`, and moves nothing else. */
export async function insertNodes(
  problem: Problem,
  order: readonly number[],
  nodes: readonly number[],
  link: Link
): Promise<number[]> {
  let grown = [...order];
  for (const node of nodes) {
    await link.breathe();
    grown = bestInsertion(problem, grown, node).order;
  }
  return grown;
}
