import { createEstimator, type Figures } from '../roads/estimates';
import { indexerOf, type RoadTable } from '../roads/table';
import { createTimetable, type LegLog, type Rules } from './timetable';
import { placesOf, type Trip } from './trip';
import { HOUR } from './windows';

/** Today's jams say nothing of a leg that begins later than this after the table's departure. */
const LIVE_TRAFFIC_HOLDS = 12 * HOUR;

/** Minutes and km are NaN for a pair that the table lacks, and Infinity where no road leads. */
export interface TimedLeg extends LegLog, Figures {
  /** The node reached. */
  node: number;
  /** The pair's cell in the table, or −1 for no move. */
  cell: number;
  /** An estimate, or live traffic on a later day: the leg is still to be routed. */
  estimated: boolean;
  /** It begins too late for today's traffic to count. */
  withoutLiveTraffic: boolean;
}

const NO_MOVE = { minutes: 0, km: 0, cell: -1, estimated: false };

/** Times the drive from the origin through some nodes. */
export type LegTimer = (nodes: readonly number[]) => TimedLeg[];

export function createLegTimer(
  trip: Trip,
  table: RoadTable,
  rules: Rules
): LegTimer {
  const indexes = placesOf(trip).map(indexerOf(table));
  const liveUntil =
    table.conditions.traffic === 'live'
      ? (Date.parse(table.departAt) - trip.startMs) / 1000 + LIVE_TRAFFIC_HOLDS
      : Infinity;

  let estimate: ReturnType<typeof createEstimator> | undefined;

  function roadBetween(fromNode: number, toNode: number): typeof NO_MOVE {
    const [from, to] = [indexes[fromNode], indexes[toNode]];
    if (toNode === indexes.length || (from === to && from >= 0)) return NO_MOVE;
    if (from < 0 || to < 0) return { ...NO_MOVE, minutes: NaN, km: NaN };
    const cell = from * table.points.length + to;
    const [minutes, km] = [table.minutes[cell], table.km[cell]];
    if (!table.wide || !Number.isNaN(minutes))
      return { minutes, km, cell, estimated: false };
    estimate ??= createEstimator(table);
    return { ...estimate(from, to), cell, estimated: true };
  }

  // One leg is timed at a time, so every node can share one row.
  const row = new Float64Array(indexes.length + 1);
  const drive = Array<Float64Array>(row.length).fill(row);

  return (nodes) => {
    const logs: LegLog[] = [];
    const timetable = createTimetable(rules, drive, (log) => logs.push(log));
    const state = new Float64Array(timetable.stateSize);
    timetable.start(state);
    return nodes.map((node, place) => {
      const from = place === 0 ? 0 : nodes[place - 1];
      const road = roadBetween(from, node);
      row[node] = Number.isFinite(road.minutes)
        ? Math.round(road.minutes * 60)
        : 0;
      timetable.advance(state, from, node);
      const withoutLiveTraffic =
        road.cell >= 0 && logs[place].leftAt > liveUntil;
      const estimated =
        road.estimated ||
        (withoutLiveTraffic && !table.typicalCells.includes(road.cell));
      return Object.assign(logs[place], road, {
        node,
        estimated,
        withoutLiveTraffic,
      });
    });
  };
}

/** The nodes of a trip in its own order, the end included. */
export function nodesInOrder({ visits }: Trip): number[] {
  return Array.from({ length: visits.length + 1 }, (_, index) => index + 1);
}

export function sumOf<Item>(
  items: readonly Item[],
  value: (item: Item) => number
): number {
  return items.reduce((sum, item) => sum + value(item), 0);
}
