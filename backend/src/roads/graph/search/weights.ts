import type { Vehicle } from '../../../generated';
import {
  ALWAYS,
  CAR,
  LAST_RESORT_COST,
  TOLL,
  TRUCK,
  type Graph,
  type Side,
} from '../format';
import { limitsOn } from './limits';

const CAR_TOP_KMH = 140;
const TRUCK_TOP_KMH = 120;
/** Added to the cost of a second for each km/h that the road is faster than the vehicle. */
const SLOW_VEHICLE_BIAS = 0.05;

/** What a drive costs, and what it takes. */
export interface Measures {
  cost: Float32Array;
  seconds: Float32Array;
  metres: Float32Array;
}

/** The graph's weights for one vehicle in one state of traffic. A cost of Infinity bars the way. */
export interface Weights {
  edges: Measures;
  turnCost: Float32Array;
  up: Measures;
  down: Measures;
}

/** By edge: the share of it that has a reported speed, and the seconds that share takes. */
export type Slowdowns = Map<number, { share: number; seconds: number }>;

/** All that a set of weights depends on. */
export interface Circumstances {
  vehicle: Vehicle;
  slowdowns: Slowdowns;
  /** Numbers of records in `hours`. */
  hoursInForce: number[];
}

function sharedFloats(length: number): Float32Array {
  return new Float32Array(new SharedArrayBuffer(4 * length));
}

function sharedMeasures(length: number): Measures {
  return {
    cost: sharedFloats(length),
    seconds: sharedFloats(length),
    metres: sharedFloats(length),
  };
}

export function allocateWeights({ edges, turns, up, down }: Graph): Weights {
  return {
    edges: sharedMeasures(edges.flags.length),
    turnCost: sharedFloats(turns.to.length),
    up: sharedMeasures(up.higher.length),
    down: sharedMeasures(down.higher.length),
  };
}

export function weightBytes({ edges, turns, up, down }: Graph): number {
  return (
    12 * (edges.flags.length + up.higher.length + down.higher.length) +
    4 * turns.to.length
  );
}

/** A stop behind a timed ban is still served, and its caller is told the hours. */
function applyLimits(
  graph: Graph,
  { cost }: Measures,
  vehicle: Vehicle,
  hoursInForce: Set<number>
): void {
  for (const { edge, exemptsDeliveries, hours } of limitsOn(graph, vehicle)) {
    if (hours !== ALWAYS && !hoursInForce.has(hours)) continue;
    if (hours === ALWAYS && !exemptsDeliveries) cost[edge] = Infinity;
    else if (cost[edge] < LAST_RESORT_COST) cost[edge] += LAST_RESORT_COST;
  }
}

function weighEdges(
  graph: Graph,
  measures: Measures,
  { vehicle, slowdowns, hoursInForce }: Circumstances
): void {
  const { edges } = graph;
  const { cost, seconds } = measures;
  const isTruck = vehicle.type === 'truck';
  const [mode, speeds, biases] = isTruck
    ? [TRUCK, edges.truckKmh, edges.truckBias]
    : [CAR, edges.carKmh, edges.carBias];
  const topKmh = vehicle.maxSpeedKmh ?? (isTruck ? TRUCK_TOP_KMH : CAR_TOP_KMH);
  const wanted = mode | (vehicle.avoidTolls ? TOLL : 0);
  measures.metres.set(edges.metres);
  for (let edge = 0; edge < cost.length; edge++) {
    seconds[edge] =
      (3.6 * Math.max(edges.metres[edge], 1)) /
      Math.max(1, Math.min(speeds[edge], topKmh));
    const bias =
      biases[edge] + SLOW_VEHICLE_BIAS * Math.max(0, speeds[edge] - topKmh);
    cost[edge] =
      (edges.flags[edge] & wanted) === mode ? seconds[edge] * bias : Infinity;
  }
  for (const [edge, reported] of slowdowns) {
    const delay =
      Math.max(0, reported.seconds - reported.share * seconds[edge]) /
      Math.max(1, reported.share);
    cost[edge] += delay;
    seconds[edge] += delay;
  }
  applyLimits(graph, measures, vehicle, new Set(hoursInForce));
}

function arcBetween(
  { first, higher }: Side,
  lower: number,
  upper: number
): number {
  let arc = first[lower];
  while (higher[arc] !== upper) arc++;
  return arc;
}

/** Weighs the edges, and the arcs that stand for one edge and the turn after it. */
export function weighRoads(
  graph: Graph,
  weights: Weights,
  circumstances: Circumstances
): void {
  const { turns, order } = graph;
  const { edges, turnCost } = weights;
  weighEdges(graph, edges, circumstances);
  turnCost.set(
    circumstances.vehicle.type === 'truck' ? turns.truckCost : turns.carCost
  );
  weights.up.cost.fill(Infinity);
  weights.down.cost.fill(Infinity);
  for (let turn = 0; turn < turnCost.length; turn++) {
    if (edges.cost[turns.edgeOf[turns.to[turn]]] === Infinity)
      turnCost[turn] = Infinity;
    const from = order.rankOf[turns.from[turn]];
    const to = order.rankOf[turns.to[turn]];
    if (from === to) continue;
    const edge = turns.edgeOf[turns.from[turn]];
    const side = from < to ? weights.up : weights.down;
    const arc =
      from < to
        ? arcBetween(graph.up, from, to)
        : arcBetween(graph.down, to, from);
    side.cost[arc] = edges.cost[edge] + turnCost[turn];
    side.seconds[arc] = edges.seconds[edge] + turns.seconds[turn];
    side.metres[arc] = edges.metres[edge];
  }
}

function weighRow(
  rank: number,
  side: Side,
  measures: Measures,
  opposite: Side,
  links: Measures,
  arcTo: Int32Array
): void {
  const { first, higher } = side;
  const { cost, seconds, metres } = measures;
  for (let arc = first[rank]; arc < first[rank + 1]; arc++)
    arcTo[higher[arc]] = arc;
  for (
    let at = opposite.firstBelow[rank + 1] - 1;
    at >= opposite.firstBelow[rank];
    at--
  ) {
    const link = opposite.belowArc[at];
    const linkCost = links.cost[link];
    if (linkCost === Infinity) continue;
    const via = opposite.belowRank[at];
    const start = first[via];
    for (let onward = first[via + 1] - 1; onward >= start; onward--) {
      const other = higher[onward];
      if (other <= rank) break;
      const arc = arcTo[other];
      const total = linkCost + cost[onward];
      if (total >= cost[arc]) continue;
      cost[arc] = total;
      seconds[arc] = links.seconds[link] + seconds[onward];
      metres[arc] = links.metres[link] + metres[onward];
    }
  }
}

/** Gives each arc of these ranks its cheapest way through lower ranks, which must be weighed already. */
export function weighShortcuts(
  { up, down }: Graph,
  weights: Weights,
  start: number,
  end: number,
  scratch: Int32Array
): void {
  for (let rank = start; rank < end; rank++) {
    weighRow(rank, up, weights.up, down, weights.down, scratch);
    weighRow(rank, down, weights.down, up, weights.up, scratch);
  }
}
