import { greatCircleKm } from '../geography';
import { createEstimator } from './estimates';
import { runTasks } from './link';
import { type Block, fetchBlock, routeCells, type Survey } from './requests';
import type { RoadTable } from './table';

/** Along a motorway, a good order passes over nearer stops. With 12, some routes came out 1% worse. */
const NEIGHBOURS = 16;
/** A matrix search covers a disc, so past this a single leg is cheaper. */
const MATRIX_REACH_KM = 300;
/** Neighbours share a call, and so most of their targets. */
const SOURCES_PER_CALL = 16;
/** Of the progress shown; links take the rest. */
const BLOCKS_SHARE = 0.8;

interface Layout {
  km: number[][];
  /** The other points, nearest first. */
  ranked: number[][];
}

function layoutOf({ points }: RoadTable): Layout {
  const km: number[][] = [];
  points.forEach((point, from) =>
    km.push(
      points.map((other, to) =>
        to < from ? km[to][from] : greatCircleKm(point, other)
      )
    )
  );
  const ranked = km.map((row, from) =>
    points
      .map((_, to) => to)
      .filter((to) => to !== from)
      .sort((a, b) => row[a] - row[b])
  );
  return { km, ranked };
}

/** Every point is paired with itself too, which marks it as surveyed. */
function nearBlocks(
  { points, minutes }: RoadTable,
  { km, ranked }: Layout
): Block[] {
  const wanted = ranked.map((others, from) =>
    [from, ...others.slice(0, NEIGHBOURS)].filter(
      (to) =>
        km[from][to] <= MATRIX_REACH_KM &&
        Number.isNaN(minutes[from * points.length + to])
    )
  );
  const blocks: Block[] = [];
  wanted.forEach((targets, from) => {
    if (targets.length === 0) return;
    const reach = km[from][targets[targets.length - 1]];
    const sources = [
      from,
      ...ranked[from].filter(
        (other) => km[from][other] <= reach && wanted[other].length > 0
      ),
    ].slice(0, SOURCES_PER_CALL);
    blocks.push({
      isSample: true,
      sources,
      targets: Array.from(new Set(sources.flatMap((source) => wanted[source]))),
    });
    for (const source of sources) wanted[source] = [];
  });
  return blocks;
}

/**
 * The cells, routed in neither direction, of pairs with no third point in the circle between them
 * (the Gabriel graph). They join all the points, with no long way round.
 */
function missingLinks(
  { table, problems }: Survey,
  { km, ranked }: Layout
): number[] {
  const size = table.points.length;
  function isLink(from: number, to: number): boolean {
    const span = km[from][to];
    for (const other of ranked[from]) {
      if (other === to) return true;
      if (
        km[from][other] ** 2 + km[other][to] ** 2 < span * span &&
        !problems.has(other)
      )
        return false;
    }
    return true;
  }
  const cells: number[] = [];
  for (let from = 0; from < size; from++) {
    for (let to = from + 1; to < size && !problems.has(from); to++) {
      const isUnknown =
        Number.isNaN(table.minutes[from * size + to]) &&
        Number.isNaN(table.minutes[to * size + from]);
      if (isUnknown && !problems.has(to) && isLink(from, to))
        cells.push(from * size + to);
    }
  }
  return cells;
}

async function fetchBlocks(
  survey: Survey,
  blocks: readonly Block[],
  onProgress?: (fraction: number) => void
): Promise<void> {
  let [taken, done] = [0, 0];
  await runTasks(() =>
    taken < blocks.length
      ? fetchBlock(survey, blocks[taken++]).then(() =>
          onProgress?.(++done / blocks.length)
        )
      : null
  );
}

/** Routes the pairs that a good order is likely to use, and enough others to estimate the rest. */
export async function fetchNearPairs(survey: Survey): Promise<void> {
  const { table, link } = survey;
  const layout = layoutOf(table);
  await link.breathe();
  await fetchBlocks(survey, nearBlocks(table, layout), (fraction) =>
    link.report('roads', BLOCKS_SHARE * fraction)
  );
  const links = missingLinks(survey, layout).map((cell) => ({
    cell,
    withoutLiveTraffic: false,
  }));
  await routeCells(survey, links, (fraction) =>
    link.report('roads', BLOCKS_SHARE + (1 - BLOCKS_SHARE) * fraction)
  );
  // A point that no chain reaches is put to the server beside the origin, to find a road or the reason.
  const estimate = createEstimator(table);
  const strays = layout.ranked[0].filter(
    (point) => estimate(0, point).minutes === Infinity
  );
  await fetchBlocks(
    survey,
    strays.map((point) => ({ sources: [0], targets: [point] }))
  );
}
