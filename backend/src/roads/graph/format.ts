import type { Point } from '../../generated';
import type { NodeRules, TurnRules, WayRules } from '../rules';

/**
 * A segment is the road between two junctions. Segment s has the edges 2s, along its way, and
 * 2s + 1, against it. A `first…` array marks ranges: item i has first[i] up to first[i + 1].
 */
export const SCHEMA = {
  segments: {
    rule: Int32Array,
    name: Int32Array,
    metres: Float32Array,
    /** From 0 to MOST_URBAN. */
    urban: Uint8Array,
    firstPoint: Int32Array,
    /** Longitude, latitude, longitude… in UNITS_PER_DEGREE. */
    points: Int32Array,
    /** A Flatbush index of the segments. */
    boxes: Uint8Array,
  },
  edges: {
    /** The junction that the edge leaves. */
    tail: Int32Array,
    /** On leaving the tail, in 256ths of a circle. */
    bearing: Uint8Array,
    /** 1 if some vehicle may drive it at some hour. */
    isDrivable: Uint8Array,
  },
  junctions: {
    firstExit: Int32Array,
    exits: Int32Array,
    /** NONE for a plain junction. */
    rule: Int32Array,
    drivesOnRight: Uint8Array,
  },
  names: {
    firstByte: Int32Array,
    /** UTF-8. The names of one street are parted by line breaks. */
    bytes: Uint8Array,
  },
  addresses: {
    /** A KDBush index of the mapped addresses. */
    points: Uint8Array,
    street: Int32Array,
  },
  /**
   * Searches run over states. State e is edge e, and further states repeat the edges that are
   * driven part of the way through a restriction with via ways.
   */
  restrictions: {
    /** The edge of each further state, ascending. */
    viaEdge: Int32Array,
    /** By state, 1 if it has records. */
    isRestricted: Uint8Array,
    /** Records, by ascending `from`: the turn from a state onto an edge. */
    from: Int32Array,
    onto: Int32Array,
    /** The state that the turn leads to. */
    to: Int32Array,
    /** The sign that may forbid the turn, or NONE. */
    sign: Int32Array,
  },
  /** Nested dissection of the junctions. Only the build needs it. */
  dissection: {
    /** By junction. Every part is a range of positions. */
    position: Int32Array,
    /** Where each part is halved, in preorder. */
    middle: Int32Array,
  },
  /** Numbered level by level, from the leaves to the root. */
  cells: {
    firstOfLevel: Int32Array,
    /** By junction. */
    leafOf: Int32Array,
    parent: Int32Array,
    firstChild: Int32Array,
    firstVertex: Int32Array,
    innerCount: Int32Array,
    entryCount: Int32Array,
    /** A cell's clique has a weight from each entry to each exit, row by row. */
    firstClique: Int32Array,
    /** The distinct rules that apply in each leaf. */
    firstRule: Int32Array,
    rules: Int32Array,
  },
  /**
   * Each cell is a small contraction hierarchy. Its vertices, by rank, are the states that lie in
   * it but in none of its children, then those that enter it, then those that leave it.
   */
  vertices: {
    /** For the vertices of leaves. */
    state: Int32Array,
    /** By state, its rank in the leaf that holds its tail. */
    leafRank: Uint16Array,
    /** For entries and exits. */
    parentRank: Uint16Array,
  },
  /** Arcs from a vertex to higher ranks. */
  up: { first: Int32Array, rank: Uint16Array },
  /** Arcs into a vertex from higher ranks. */
  down: { first: Int32Array, rank: Uint16Array },
};

type Schema = typeof SCHEMA;
type ArrayOf<Type> = Type extends { prototype: infer Array } ? Array : never;

export type Tables = {
  [Table in keyof Schema]: {
    [Column in keyof Schema[Table]]: ArrayOf<Schema[Table][Column]>;
  };
};

/**
 * What the map says of some ways, nodes or turns. A rule with hours has a copy for each place,
 * with the number of its `original`, since clocks and holidays differ.
 */
export type Rule = { place?: Point; original?: number } & (
  | { kind: 'way'; rules: WayRules }
  | { kind: 'node'; rules: NodeRules }
  | { kind: 'turn'; rules: TurnRules }
);

export const NETWORK_TABLES = [
  'segments',
  'edges',
  'junctions',
  'names',
  'addresses',
  'restrictions',
] as const;
export const HIERARCHY_TABLES = ['cells', 'vertices', 'up', 'down'] as const;

export type Network = Pick<Tables, (typeof NETWORK_TABLES)[number]> & {
  rules: Rule[];
};
export type Hierarchy = Pick<Tables, (typeof HIERARCHY_TABLES)[number]>;
export type Arcs = Tables['up'];

/** It holds for every vehicle, every hour and all traffic. */
export type Graph = Network & Hierarchy;

export const NONE = -1;
export const MOST_URBAN = 15;

/**
 * A rule has two signs. On ways and nodes they face along the way (0) and against it (1).
 * A turn restriction has one for the turn that it names (0) and one for the others (1).
 */
export function signOf(rule: number, side: number): number {
  return 2 * rule + side;
}
