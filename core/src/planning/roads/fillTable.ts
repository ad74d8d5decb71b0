import { greatCircleKm } from '../geography';
import { runTasks } from './link';
import { fetchNearPairs } from './nearPairs';
import { type Block, fetchBlock, type Survey } from './requests';
import type { RoadTable } from './table';

/** Short enough for smooth progress, and for the 15 s timeout if the server turns 8 times slower. */
const CALL_TARGET_MS = 1200;
/** In a city, 44 points fit in the first call. */
const FIRST_CALL_PAIRS = 2000;
const MAX_GROWTH = 3;
/** Within this of the start every pair is routed, however long that takes. */
const LOCAL_KM = 150;
/** Beyond it too, while the server's pace says that the rest takes no longer than this. */
const AFFORDABLE_MS = 15_000;
/** Not counted in that pace: the connection, and finding every point on the map. */
const SET_UP_MS = 1000;

/** The missing cells, as blocks of rows that lack the same columns. */
function missingBlocks({ points, minutes }: RoadTable): Block[] {
  const blocks = new Map<string, Block>();
  const size = points.length;
  for (let from = 0; from < size; from++) {
    const targets: number[] = [];
    for (let to = 0; to < size; to++)
      if (Number.isNaN(minutes[from * size + to])) targets.push(to);
    if (targets.length === 0) continue;
    const key = targets.length === size ? 'all' : targets.join();
    const block = blocks.get(key);
    if (block) block.sources.push(from);
    else blocks.set(key, { sources: [from], targets });
  }
  return Array.from(blocks.values());
}

/**
 * Routes the missing pairs, sizing each call by how long the last one took, and gives the share
 * done. It stops short when the route is not local and the rest would take too long.
 */
async function fetchAllPairs(
  survey: Survey,
  isLocal: boolean
): Promise<number> {
  const { link } = survey;
  const blocks = missingBlocks(survey.table);
  const total = blocks.reduce(
    (sum, { sources, targets }) => sum + sources.length * targets.length,
    0
  );
  const began = link.ports.now();
  let [asked, done] = [0, 0];
  let callPairs = isLocal ? FIRST_CALL_PAIRS : 1;

  async function fetchNext(): Promise<void> {
    const { sources, targets } = blocks[0];
    const rows = sources.splice(
      0,
      Math.max(1, Math.floor(callPairs / targets.length))
    );
    if (sources.length === 0) blocks.shift();
    const pairs = rows.length * targets.length;
    const calledAt = link.ports.now();
    asked += pairs;
    await fetchBlock(survey, { sources: rows, targets });
    callPairs =
      pairs *
      Math.min(
        MAX_GROWTH,
        CALL_TARGET_MS / Math.max(1, link.ports.now() - calledAt)
      );
    done += pairs;
    link.report('roads', done / total);
  }

  function isAffordable(): boolean {
    const msPerPair = Math.max(0, link.ports.now() - began - SET_UP_MS) / asked;
    return (
      isLocal || asked === 0 || msPerPair * (total - asked) <= AFFORDABLE_MS
    );
  }

  await runTasks(() =>
    blocks.length > 0 && isAffordable() ? fetchNext() : null
  );
  return done === total ? 1 : done / total;
}

/**
 * Fetches every missing pair where that is affordable, and makes the table wide where it is not.
 * `check` may refuse on what is known so far, before the longer work of a wide table.
 */
export async function fillTable(
  survey: Survey,
  check: () => void
): Promise<void> {
  const { table, link } = survey;
  const isLocal = table.points.every(
    (point) => greatCircleKm(table.points[0], point) <= LOCAL_KM
  );
  const done =
    table.wide && !isLocal ? 0 : await fetchAllPairs(survey, isLocal);
  table.wide = done < 1;
  check();
  if (!table.wide) return;
  await fetchNearPairs(survey, (fraction) =>
    link.report('roads', done + (1 - done) * fraction)
  );
  check();
}
