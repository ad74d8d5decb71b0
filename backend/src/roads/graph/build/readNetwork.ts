import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { MEASURE } from '../format';
import { LimitList } from './LimitList';
import { IntList } from './lists';
import type { Sign } from './readSigns';
import {
  BitRecord,
  EDGE_BYTES,
  HEADER_BYTES,
  ID_BYTES,
  LIMIT_BYTES,
  NODE_BYTES,
  RESTRICTION_BYTES,
  TileEdge,
  TileNode,
  TRANSITION_BYTES,
} from './tileRecords';

const IMPASSABLE = 7;

export interface Restriction {
  /** Edges that may not be driven in this order. */
  edges: number[];
  modes: number;
  /** It holds at certain hours only. */
  isTimed: boolean;
}

/** The edges that a car or a truck may drive, with Valhalla's three levels joined into one. */
export interface Network {
  nodeCount: number;
  edges: TileEdge[];
  /** The junction where each edge starts. */
  junctions: TileNode[];
  tails: Int32Array;
  heads: Int32Array;
  firstPoint: Int32Array;
  lastPoint: Int32Array;
  points: Int32Array;
  limits: Int32Array;
  hours: Int32Array;
  restrictions: Restriction[];
}

class Tile extends BitRecord {
  readonly id = this.bits(0, 25);
  readonly nodeCount = this.bits(320, 21);
  readonly edgeCount = this.bits(341, 21);
  readonly limitCount = this.bits(576, 24);
  readonly transitionsAt = HEADER_BYTES + this.nodeCount * NODE_BYTES;
  readonly edgesAt = this.transitionsAt + this.bits(384, 22) * TRANSITION_BYTES;
  readonly limitsAt = this.edgesAt + this.edgeCount * EDGE_BYTES;
  readonly restrictionsAt = this.view.getUint32(96, true);
  readonly restrictionsEnd = this.view.getUint32(100, true);
  readonly infoAt = this.view.getUint32(104, true);
  /** The network's number for each edge and node of the tile, or -1. */
  readonly edgeNumbers = new Int32Array(this.edgeCount).fill(-1);
  readonly nodeNumbers = new Int32Array(this.nodeCount).fill(-1);

  node(index: number): TileNode {
    return new TileNode(this.view, HEADER_BYTES + index * NODE_BYTES);
  }

  record(at: number): BitRecord {
    return new BitRecord(this.view, at);
  }
}

function tilePaths(tileDir: string): string[] {
  return readdirSync(tileDir, { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith('.gph'))
    .sort()
    .map((name) => join(tileDir, name));
}

export function tileBytes(tileDir: string): number {
  return tilePaths(tileDir).reduce((sum, path) => sum + statSync(path).size, 0);
}

function readTile(path: string): Tile {
  const bytes = readFileSync(path);
  const tile = new Tile(
    new DataView(bytes.buffer, bytes.byteOffset, bytes.length),
    0
  );
  if (tile.view.getUint32(224, true) !== bytes.length || tile.flag(63)) {
    throw new Error('The graph tiles have an unknown layout');
  }
  return tile;
}

/** Shapes are zigzag varints, each the step from the point before. */
function appendShape(tile: Tile, edge: TileEdge, points: IntList): void {
  const info = tile.record(tile.infoAt + edge.infoOffset);
  let at = info.at + 12 + 4 * info.bits(64, 4);
  const end = at + info.bits(68, 16);
  const position = [0, 0];
  for (let axis = 0; at < end; axis ^= 1) {
    let step = 0;
    for (let shift = 0, byte = 128; byte >= 128; shift += 7) {
      byte = tile.view.getUint8(at++);
      step |= (byte & 127) << shift;
    }
    position[axis] += (step >>> 1) ^ -(step & 1);
    points.push(position[axis]);
  }
}

function wayIdOf(tile: Tile, edge: TileEdge): number {
  const info = tile.record(tile.infoAt + edge.infoOffset);
  return tile.view.getUint32(info.at, true) + 2 ** 32 * info.bits(56, 8);
}

function readLimits(tile: Tile, list: LimitList): void {
  for (let index = 0; index < tile.limitCount; index++) {
    const limit = tile.record(tile.limitsAt + index * LIMIT_BYTES);
    const edge = tile.edgeNumbers[limit.bits(0, 22)];
    const [measure, modes] = [limit.bits(22, 6), limit.modes(28)];
    if (edge >= 0 && modes !== 0 && Object.values(MEASURE).includes(measure))
      list.add(edge, {
        measure,
        modes,
        hundredths: limit.bits(64, 24),
        exemptsDeliveries: limit.flag(40),
      });
  }
}

function readRestrictions(tiles: Map<number, Tile>): Restriction[] {
  const restrictions: Restriction[] = [];
  for (const tile of tiles.values()) {
    for (let at = tile.restrictionsAt; at < tile.restrictionsEnd;) {
      const restriction = tile.record(at);
      // Stored as from, to, and then the edges between them, last first.
      const between = Array.from(
        { length: restriction.bits(144, 5) },
        (_, index) => at + RESTRICTION_BYTES + index * ID_BYTES
      );
      const edges = [at, ...between.reverse(), at + ID_BYTES].map((idAt) => {
        const id = tile.record(idAt);
        return tiles.get(id.bits(0, 25))?.edgeNumbers[id.bits(25, 21)] ?? -1;
      });
      if (!edges.includes(-1))
        restrictions.push({
          edges,
          modes: restriction.modes(132),
          isTimed: restriction.flag(46),
        });
      at += RESTRICTION_BYTES + between.length * ID_BYTES;
    }
  }
  return restrictions;
}

export function readNetwork(
  tileDir: string,
  signs: Map<number, Sign[]>
): Network {
  const tiles = new Map(
    tilePaths(tileDir)
      .map(readTile)
      .map((tile) => [tile.id, tile])
  );
  const edges: TileEdge[] = [];
  const junctions: TileNode[] = [];
  const [tails, heads, firstPoint, lastPoint, points] = Array.from(
    { length: 5 },
    () => new IntList()
  );
  const list = new LimitList();
  let nodeCount = 0;

  /** A junction has a node on each level that one of its roads is on. */
  function numberOf(tile: Tile, index: number): number {
    if (tile.nodeNumbers[index] < 0) {
      const { firstTransition, transitionCount } = tile.node(index);
      for (
        let transition = firstTransition;
        transition < firstTransition + transitionCount;
        transition++
      ) {
        const twin = tile.record(
          tile.transitionsAt + transition * TRANSITION_BYTES
        );
        tiles.get(twin.bits(0, 25))!.nodeNumbers[twin.bits(25, 21)] = nodeCount;
      }
      tile.nodeNumbers[index] = nodeCount++;
    }
    return tile.nodeNumbers[index];
  }

  for (const tile of tiles.values()) {
    const shapes = new Map<number, [number, number]>();
    for (let index = 0; index < tile.nodeCount; index++) {
      const node = tile.node(index);
      for (
        let position = node.firstEdge;
        position < node.firstEdge + node.edgeCount;
        position++
      ) {
        const edge = new TileEdge(
          tile.view,
          tile.edgesAt + position * EDGE_BYTES
        );
        if (edge.isShortcut || edge.access === 0 || edge.surface === IMPASSABLE)
          continue;
        tile.edgeNumbers[position] = edges.length;
        for (const sign of signs.get(wayIdOf(tile, edge)) ?? [])
          if (sign.followsWay !== !edge.followsWay)
            list.add(edges.length, sign);
        edges.push(edge);
        junctions.push(node);
        tails.push(numberOf(tile, index));
        heads.push(numberOf(tiles.get(edge.bits(0, 25))!, edge.bits(25, 21)));
        if (!shapes.has(edge.infoOffset)) {
          const start = points.length / 2;
          appendShape(tile, edge, points);
          shapes.set(edge.infoOffset, [start, points.length / 2 - 1]);
        }
        const [start, end] = shapes.get(edge.infoOffset)!;
        firstPoint.push(edge.followsWay ? start : end);
        lastPoint.push(edge.followsWay ? end : start);
      }
    }
    readLimits(tile, list);
  }
  return {
    nodeCount,
    edges,
    junctions,
    tails: tails.view(),
    heads: heads.view(),
    firstPoint: firstPoint.view(),
    lastPoint: lastPoint.view(),
    points: points.view(),
    limits: Int32Array.from(list.limits),
    hours: Int32Array.from(list.hours),
    restrictions: readRestrictions(tiles),
  };
}
