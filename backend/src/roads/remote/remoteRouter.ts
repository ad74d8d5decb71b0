import type { Door, Point } from '../../generated';
import { chunks } from '../blocks';
import type { Job, Kerb, RoadPath } from '../roadEngine';
import { LEEWAY_METRES, namedIn, type RoadClass } from '../rules';

/** A place and a direction on a road, in the router's own terms. */
export interface Stand extends Point {
  heading?: number;
}

export interface RemoteKerb extends Kerb {
  /** By approach. The first has the door on the driving side. None without a road. */
  stands: Stand[];
  roadClass?: RoadClass;
}

export type Drive = Pick<RoadPath, 'seconds' | 'metres'>;

/** Another router's server, which knows roads and nothing of doors. */
export interface RemoteRouter {
  /** The name of the road nearest to a point, or empty. */
  nameAt: (point: Point) => Promise<string>;
  locate: (doors: Door[], job: Job) => Promise<RemoteKerb[]>;
  /** By source and target, and null where no road leads. */
  table: (
    sources: Stand[],
    targets: Stand[],
    job: Job
  ) => Promise<(Drive | null)[][]>;
  paths: (
    hops: [Stand, Stand][],
    job: Job
  ) => Promise<(Omit<RoadPath, 'urban'> | null)[]>;
}

export const NO_KERB: RemoteKerb = {
  metres: Infinity,
  isolated: false,
  stands: [],
};
export const CALLS_AT_ONCE = 8;

/** The street of the door's address if it is near, and otherwise the nearest road. */
export function chooseRoad<Road extends { metres: number; names: string[] }>(
  roads: Road[],
  { street = '' }: Door
): Road | undefined {
  const sorted = roads.toSorted((a, b) => a.metres - b.metres);
  const near = sorted.filter(
    ({ metres }) => metres <= sorted[0].metres + LEEWAY_METRES
  );
  return namedIn(street, near, ({ names }) => names)[0] ?? near[0];
}

/** Joins the rows of blocks, which come row by row with `across` of them side by side. */
function joinRows<Cell>(blocks: Cell[][][], across: number): Cell[][] {
  return chunks(blocks, across).flatMap((band) =>
    band[0].map((_, row) => band.flatMap((block) => block[row]))
  );
}

/** Asks for a table in blocks of at most `rows` × `columns`. */
export async function inBlocks<Cell>(
  [sources, targets]: Stand[][],
  [rows, columns]: number[],
  ask: (blocks: [Stand[], Stand[]][]) => Promise<Cell[][][]>
): Promise<Cell[][]> {
  const bands = chunks(targets, columns);
  const blocks = chunks(sources, rows).flatMap((from) =>
    bands.map((to): [Stand[], Stand[]] => [from, to])
  );
  return joinRows(await ask(blocks), bands.length);
}
