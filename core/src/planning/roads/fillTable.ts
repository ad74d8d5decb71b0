import { greatCircleKm } from '../geography';
import { runTasks } from './link';
import { fetchNearPairs } from './nearPairs';
import { type Block, fetchBlock, type Survey } from './requests';
import type { RoadTable } from './table';

/** Calls grow towards this, which keeps progress smooth. */
const CALL_TARGET_MS = 1200;
/** They shrink only past this, as much of a call's time may not depend on its size. */
const CALL_CEILING_MS = 5000;
const MAX_GROWTH = 3;
/** In a city, 44 points fit in the first call. */
const FIRST_CALL_PAIRS = 2000;
/** Within this of the start every pair is routed, however long that takes. */
const LOCAL_KM = 150;
/** Beyond it too, if there are only this many rows, or if the server's pace promises this time. */
const FEW_ROWS = 10;
const AFFORDABLE_MS = 15_000;
const PROBE_TARGETS = 16;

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
 * Routes the missing pairs, sizing each call by how long the last one took. Gives up, and says so,
 * when half of `patienceMs` has gone and its pace will not do.
 */
async function fetchAllPairs(
  survey: Survey,
  firstCallPairs: number,
  patienceMs: number
): Promise<boolean> {
  const { link } = survey;
  const began = link.ports.now();
  const blocks = missingBlocks(survey.table);
  const total = blocks.reduce(
    (sum, { sources, targets }) => sum + sources.length * targets.length,
    0
  );
  let done = 0;
  let callPairs = firstCallPairs;

  async function fetchNext(): Promise<void> {
    const { sources, targets } = blocks[0];
    const rows = sources.splice(
      0,
      Math.max(1, Math.floor(callPairs / targets.length))
    );
    if (sources.length === 0) blocks.shift();
    const pairs = rows.length * targets.length;
    const ms = await timeBlock(survey, { sources: rows, targets });
    if (ms > CALL_CEILING_MS) callPairs = pairs / 2;
    else
      callPairs = Math.max(
        callPairs,
        pairs * Math.min(MAX_GROWTH, CALL_TARGET_MS / ms)
      );
    done += pairs;
    link.report('roads', done / total);
  }

  function isHopeless(): boolean {
    const share = (link.ports.now() - began) / patienceMs;
    return share > 0.5 && share > done / total;
  }
  await runTasks(() =>
    blocks.length > 0 && !isHopeless() ? fetchNext() : null
  );
  return blocks.length === 0;
}

async function timeBlock(survey: Survey, block: Block): Promise<number> {
  const began = survey.link.ports.now();
  await fetchBlock(survey, block);
  return Math.max(1, survey.link.ports.now() - began);
}

/** What a search across the whole route costs the server, without the trip there and back. */
async function measureRowMs(
  survey: Survey,
  affordableMs: number
): Promise<number> {
  const { points } = survey.table;
  const km = points.map((point) => greatCircleKm(points[0], point));
  const farthestFirst = points
    .map((_, index) => index)
    .sort((a, b) => km[b] - km[a]);
  const stride = Math.ceil(points.length / PROBE_TARGETS);
  const targets = farthestFirst.filter((_, rank) => rank % stride === 0);
  const idleMs = await timeBlock(survey, { sources: [0], targets: [0] });
  let rowMs = Infinity;
  // One slow answer may be the network's fault, so it gets a second chance.
  for (const source of [0, farthestFirst[0]]) {
    if (rowMs > affordableMs)
      rowMs = Math.min(
        rowMs,
        (await timeBlock(survey, {
          sources: [source],
          targets,
          isSample: true,
        })) - idleMs
      );
  }
  return Math.max(1, rowMs);
}

/**
 * Fetches every missing pair where that is affordable, and makes the table wide where it is not.
 * `check` refuses on what is known so far, and is called before the longer work too.
 */
export async function fillTable(
  survey: Survey,
  check: () => void
): Promise<void> {
  const { table } = survey;
  const { points, minutes } = table;
  const isLocal = points.every(
    (point) => greatCircleKm(points[0], point) <= LOCAL_KM
  );
  const newRows = points.filter((_, index) =>
    Number.isNaN(minutes[index * points.length + index])
  ).length;
  let firstCallPairs = isLocal ? FIRST_CALL_PAIRS : points.length;
  if (isLocal) table.wide = false;
  else if (newRows > (table.wide ? 0 : FEW_ROWS)) {
    // Finds every point on the map, and lets the server prepare for the vehicle before it is timed.
    await fetchBlock(survey, {
      sources: [0],
      targets: [0],
      others: points.map((_, index) => index),
    });
    check();
    if (!table.wide) {
      const rowMs = await measureRowMs(survey, AFFORDABLE_MS / newRows);
      table.wide = rowMs > AFFORDABLE_MS / newRows;
      firstCallPairs = Math.min(
        FIRST_CALL_PAIRS,
        (points.length * CALL_TARGET_MS) / rowMs
      );
    }
  }
  // The sample can flatter a server whose time goes by the targets of a call and not by its rows.
  const patienceMs = isLocal || newRows <= FEW_ROWS ? Infinity : AFFORDABLE_MS;
  table.wide ||= !(await fetchAllPairs(survey, firstCallPairs, patienceMs));
  if (table.wide) await fetchNearPairs(survey);
  check();
}
