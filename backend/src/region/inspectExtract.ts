import {
  scanExtract,
  SetupError,
  UNITS_PER_DEGREE,
  type BuildInput,
  type Logger,
} from '../common';
import type { Bounds } from '../generated';
import { TruncationCheck } from './TruncationCheck';

/** Raise it with each new check, so that cached regions are inspected again. */
export const INSPECTION_VERSION = 3;

const KINDS = ['node', 'way', 'relation'] as const;

/** Reads an extract through, refuses one that no region can be built from, and gives its bounds. */
export async function inspectExtract(
  input: Pick<BuildInput, 'extractPath' | 'onProgress' | 'signal'>,
  label: string,
  log?: Logger
): Promise<Bounds> {
  let [south, west, north, east] = [Infinity, Infinity, -Infinity, -Infinity];
  let lastKind = 0;
  let lastId = -Infinity;
  let hasRoads = false;
  const truncation = new TruncationCheck();

  function checkOrder(kind: number, id: number): void {
    if (kind < lastKind || (kind === lastKind && id <= lastId)) {
      throw new SetupError(
        `${label} is not sorted: ${KINDS[kind]} ${id} follows ${KINDS[lastKind]} ${lastId}. ` +
          'Sort it first, with: osmium sort IN.osm.pbf -o OUT.osm.pbf'
      );
    }
    lastKind = kind;
    lastId = id;
  }

  try {
    await scanExtract(input, {
      position(id, lat, lon) {
        checkOrder(0, id);
        truncation.addNode(id);
        south = Math.min(south, lat);
        north = Math.max(north, lat);
        west = Math.min(west, lon);
        east = Math.max(east, lon);
      },
      node: ({ id }) => truncation.markTagged(id),
      way({ id, refs, tags }) {
        checkOrder(1, id);
        truncation.addWay(refs);
        hasRoads ||= tags.highway !== undefined;
      },
      relation({ id }) {
        checkOrder(2, id);
        truncation.addRelation();
      },
    });
  } catch (error) {
    if (error instanceof SetupError || input.signal.aborted) throw error;
    throw new SetupError(
      `${label} is damaged or not a .osm.pbf file: ${(error as Error).message}.`
    );
  }
  if (!hasRoads || south > north)
    throw new SetupError(`${label} holds no roads.`);
  // The builds would follow such a road until memory ran out.
  if (
    Math.max(-south, north) > 90 * UNITS_PER_DEGREE ||
    Math.max(-west, east) > 180 * UNITS_PER_DEGREE
  )
    throw new SetupError(`${label} is damaged: it has nodes off the globe.`);
  const evidence = truncation.evidence();
  if (evidence)
    throw new SetupError(
      `${label} is cut short: ${evidence}. Get a new copy of the extract.`
    );
  if (truncation.lacksRelations)
    log?.warn(
      `${label} has no relations, so no turn restrictions or boundaries. It may be cut short.`
    );
  return {
    south: south / UNITS_PER_DEGREE,
    west: west / UNITS_PER_DEGREE,
    north: north / UNITS_PER_DEGREE,
    east: east / UNITS_PER_DEGREE,
  };
}
