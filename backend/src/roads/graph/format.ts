import {
  closeSync,
  openSync,
  readFileSync,
  readSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';

export const CAR = 1;
export const TRUCK = 2;
export const TOLL = 4;
/** Only limits tell a van from a car. */
export const VAN = 8;

export const UNITS_PER_DEGREE = 1e6;

const EDGES = {
  /** CAR and TRUCK where they may drive, and TOLL. */
  flags: Uint8Array,
  metres: Uint32Array,
  carKmh: Uint8Array,
  truckKmh: Uint8Array,
  /** What a second on the edge costs when roads are chosen. */
  carBias: Float32Array,
  truckBias: Float32Array,
  /** Positions in `points`. The first is the greater where the edge runs against its way. */
  firstPoint: Int32Array,
  lastPoint: Int32Array,
  /** Latitude, longitude, latitude… */
  points: Int32Array,
  /** A Flatbush index of the edges. */
  boxes: Uint8Array,
  /** Records of LIMIT_FIELDS numbers. */
  limits: Int32Array,
  /** Records of HOURS_FIELDS numbers. */
  hours: Int32Array,
};

/**
 * Searches run over states. State n is edge n, and further states repeat edges that are driven
 * part of the way through a restriction of several turns.
 */
const TURNS = {
  edgeOf: Int32Array,
  firstOut: Int32Array,
  from: Int32Array,
  to: Int32Array,
  firstIn: Int32Array,
  incoming: Int32Array,
  seconds: Float32Array,
  /** Infinity where the turn is forbidden. */
  carCost: Float32Array,
  truckCost: Float32Array,
};

const ORDER = {
  rankOf: Int32Array,
  stateOf: Int32Array,
  /** Start and end of each range of ranks that depends on no other. */
  cells: Int32Array,
};

/** The arcs between each rank and higher ones: leaving it on the upward side, arriving on the downward. */
const SIDE = {
  first: Int32Array,
  higher: Int32Array,
  /** The same arcs, listed under their higher end. */
  firstBelow: Int32Array,
  belowArc: Int32Array,
  belowRank: Int32Array,
};

const GRAPH = {
  edges: EDGES,
  turns: TURNS,
  order: ORDER,
  up: SIDE,
  down: SIDE,
};

type ArrayType = (typeof GRAPH.edges)[keyof typeof GRAPH.edges];
type Arrays<Schema extends Record<string, ArrayType>> = {
  [Name in keyof Schema]: Schema[Name]['prototype'];
};

export type Edges = Arrays<typeof EDGES>;
export type Turns = Arrays<typeof TURNS>;
export type Order = Arrays<typeof ORDER>;
export type Side = Arrays<typeof SIDE>;

/** A customizable contraction hierarchy. It holds for every vehicle and all traffic. */
export interface Graph {
  edges: Edges;
  turns: Turns;
  order: Order;
  up: Side;
  down: Side;
}

/** What a limit is on, as Valhalla numbers it. */
export const MEASURE = {
  height: 1,
  width: 2,
  length: 3,
  weight: 4,
  axleLoad: 5,
  axles: 9,
};

/** Stands for a MEASURE where only some vehicles pay a toll. */
export const TOLL_CHARGED = 100;

/**
 * Edge, MEASURE, the vehicles that it applies to, value in hundredths, 1 if deliveries are exempt,
 * and the number of its record in `hours` or ALWAYS. A ban is a weight limit of 0.
 */
export const LIMIT_FIELDS = 6;
export const ALWAYS = -1;

/** A mask of weekdays from Sunday, the first and last minute of the day, and the first and last date as MMDD or YYYYMMDD. */
export const HOURS_FIELDS = 5;

/** More than any detour costs, so that such a road or turn is taken only where there is no other way. */
export const LAST_RESORT_COST = 100_000;

/** Byte lengths by file name, and null for a region too large to index. */
type Manifest = Record<string, number> | null;

const MANIFEST = 'graph.json';

export function writeGraph(dir: string, graph: Graph | null): void {
  const manifest: Manifest = graph && {};
  for (const [group, arrays] of Object.entries(graph ?? {})) {
    for (const [name, array] of Object.entries<Uint8Array>(arrays)) {
      writeFileSync(join(dir, `${group}.${name}`), array);
      manifest![`${group}.${name}`] = array.byteLength;
    }
  }
  writeFileSync(join(dir, MANIFEST), JSON.stringify(manifest));
}

function readShared(path: string, length: number): SharedArrayBuffer {
  const buffer = new SharedArrayBuffer(length);
  const file = openSync(path, 'r');
  try {
    if (readSync(file, new Uint8Array(buffer)) !== length)
      throw new Error(`${path} is cut short`);
    return buffer;
  } finally {
    closeSync(file);
  }
}

/** Into shared memory, so that threads need no copy. */
export function readGraph(dir: string): Graph | null {
  const manifest: Manifest = JSON.parse(
    readFileSync(join(dir, MANIFEST), 'utf8')
  );
  if (!manifest) return null;
  const groups = Object.entries(GRAPH).map(([group, schema]) => {
    const arrays = Object.entries<new (buffer: SharedArrayBuffer) => unknown>(
      schema
    ).map(([name, Type]) => {
      const file = `${group}.${name}`;
      return [name, new Type(readShared(join(dir, file), manifest[file]))];
    });
    return [group, Object.fromEntries(arrays)];
  });
  return Object.fromEntries(groups);
}
