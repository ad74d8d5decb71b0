import { greatCircleKm, type Point } from '../geo';
import { type Block, Cells, type Hop, placeOf } from './Cells';

/** Along a motorway, a good order passes over nearer stops. With 12, some routes came out 1% worse. */
const NEIGHBOURS = 16;
/** A matrix search covers a disc, so past this a single leg is cheaper. */
const MATRIX_REACH_KM = 300;
/** Neighbours share a call, and so most of their targets. */
const SOURCES_PER_CALL = 16;

interface Layout {
  km: number[][];
  /** The other points, nearest first. */
  ranked: number[][];
}

export function layoutOf(points: readonly Point[]): Layout {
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

/** Every point is paired with itself too, which tells its approaches. */
export function nearBlocks(cells: Cells, { km, ranked }: Layout): Block[] {
  const wanted = ranked.map((others, from) =>
    [from, ...others.slice(0, NEIGHBOURS)].filter(
      (to) => km[from][to] <= MATRIX_REACH_KM && !cells.has(from, to)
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
      sources,
      targets: Array.from(new Set(sources.flatMap((source) => wanted[source]))),
    });
    for (const source of sources) wanted[source] = [];
  });
  return blocks;
}

/** One of the places in which the vehicle may stand at a point. */
export function allowedPlaceOf(cells: Cells, point: number): number {
  return placeOf(point, cells.allows(placeOf(point, 0)) ? 0 : 1);
}

/**
 * The legs, routed in neither direction, of pairs with no third point in the circle between them
 * (the Gabriel graph). They join all the points, with no long way round.
 */
export function joiningHops(cells: Cells, { km, ranked }: Layout): Hop[] {
  function areAdjacent(from: number, to: number): boolean {
    const between = ranked[from].find(
      (other) =>
        other === to ||
        km[from][other] ** 2 + km[other][to] ** 2 < km[from][to] ** 2
    );
    return between === to;
  }
  const hops: Hop[] = [];
  for (let from = 0; from < cells.pointCount; from++)
    for (let to = from + 1; to < cells.pointCount; to++)
      if (
        areAdjacent(from, to) &&
        !cells.quickest(from, to) &&
        !cells.quickest(to, from)
      )
        hops.push({
          from: allowedPlaceOf(cells, from),
          to: allowedPlaceOf(cells, to),
        });
  return hops;
}
