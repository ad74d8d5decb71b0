import { runTasks } from './link';
import { type Block, fetchBlock, type Survey } from './requests';
import type { RoadTable } from './table';

/** Short enough for smooth progress, and for the 15 s timeout if the server turns 8 times slower. */
const CALL_TARGET_MS = 1200;
/** 27 points fit in the first call. */
export const FIRST_CALL_PAIRS = 2000;
const MAX_GROWTH = 3;

/** The missing cells, as blocks of rows that lack the same columns. */
export function missingBlocks({ points, minutes }: RoadTable): Block[] {
  const blocks = new Map<string, Block>();
  const size = points.length;
  for (let from = 0; from < size; from++) {
    const targets: number[] = [];
    for (let to = 0, cell = from * size; to < size; to++, cell++)
      if (minutes[cell] !== minutes[cell]) targets.push(to);
    if (targets.length === 0) continue;
    const key = targets.length === size ? 'all' : targets.join();
    const block = blocks.get(key);
    if (block) block.sources.push(from);
    else blocks.set(key, { sources: [from], targets });
  }
  return Array.from(blocks.values());
}

export function countPairs(blocks: readonly Block[]): number {
  return blocks.reduce(
    (sum, { sources, targets }) => sum + sources.length * targets.length,
    0
  );
}

/** Routes every missing pair, sizing each call by how long the last one took. */
export async function fetchAllPairs(
  survey: Survey,
  firstCallPairs: number
): Promise<void> {
  const { link } = survey;
  const blocks = missingBlocks(survey.table);
  const total = countPairs(blocks);
  let done = 0;
  let callPairs = firstCallPairs;

  async function fetchNext(): Promise<void> {
    const { sources, targets } = blocks[0];
    const rows = sources.splice(
      0,
      Math.max(1, Math.floor(callPairs / targets.length))
    );
    if (sources.length === 0) blocks.shift();
    const began = link.ports.now();
    await fetchBlock(survey, { sources: rows, targets });
    const pairs = rows.length * targets.length;
    callPairs =
      pairs *
      Math.min(
        MAX_GROWTH,
        CALL_TARGET_MS / Math.max(1, link.ports.now() - began)
      );
    done += pairs;
    link.report('roads', done / total);
  }

  await runTasks(() => (blocks.length > 0 ? fetchNext() : null));
}
