import Flatbush from 'flatbush';
import { CAR, TOLL, TRUCK, type Edges, type Graph } from '../format';
import { addShortcuts } from './addShortcuts';
import { edgeBias } from './costs';
import { listTurns } from './listTurns';
import { orderStates } from './orderStates';
import { readNetwork, type Network } from './readNetwork';
import type { Sign } from './readSigns';

function indexBoxes({ firstPoint, lastPoint, points }: Network): Uint8Array {
  const index = new Flatbush(firstPoint.length, 16, Int32Array);
  firstPoint.forEach((first, edge) => {
    let [south, west, north, east] = [Infinity, Infinity, -Infinity, -Infinity];
    for (
      let point = Math.min(first, lastPoint[edge]);
      point <= Math.max(first, lastPoint[edge]);
      point++
    ) {
      south = Math.min(south, points[2 * point]);
      north = Math.max(north, points[2 * point]);
      west = Math.min(west, points[2 * point + 1]);
      east = Math.max(east, points[2 * point + 1]);
    }
    index.add(west, south, east, north);
  });
  index.finish();
  return new Uint8Array(index.data);
}

function describeEdges(network: Network): Edges {
  const { edges, firstPoint, lastPoint, points, limits, hours } = network;
  return {
    flags: new Uint8Array(
      edges.map((edge) => edge.access | (edge.isToll ? TOLL : 0))
    ),
    metres: new Uint32Array(edges.map((edge) => edge.metres)),
    carKmh: new Uint8Array(edges.map((edge) => edge.kmh)),
    truckKmh: new Uint8Array(
      edges.map((edge) => Math.min(edge.kmh, edge.truckKmh || Infinity))
    ),
    carBias: new Float32Array(edges.map((edge) => edgeBias(edge, CAR))),
    truckBias: new Float32Array(edges.map((edge) => edgeBias(edge, TRUCK))),
    firstPoint,
    lastPoint,
    points,
    boxes: indexBoxes(network),
    limits,
    hours,
  };
}

/** Null when the tiles hold no road to drive on. */
export function buildGraph(
  tileDir: string,
  signs: Map<number, Sign[]>,
  onProgress: (fraction: number) => void
): Graph | null {
  const network = readNetwork(tileDir, signs);
  if (network.edges.length === 0) return null;
  const edges = describeEdges(network);
  const turns = listTurns(network);
  onProgress(0.2);
  const order = orderStates(network, turns.edgeOf, (fraction) =>
    onProgress(0.2 + 0.6 * fraction)
  );
  return { edges, turns, order, ...addShortcuts(turns, order) };
}
