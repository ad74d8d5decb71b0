import type { Leg } from '../model';
import type { Seconds } from '../time';
import {
  approachAt,
  APPROACHES,
  type Ban,
  type Hop,
  indexAt,
  placeOf,
  type Road,
  RoadTable,
} from '../travel';
import { chooseApproaches } from './approaches';
import { bansToWaitFor, spanAround } from './bans';
import { rulesOf } from './rules';
import {
  createTimetable,
  type DriveTimes,
  type LegLog,
  STATE_ETA,
} from './timetable';
import { nodePointsOf, nodesInOrder, type Trip } from './trip';

/** A trip's places in a table, and the whole seconds between two of them on empty roads. */
export interface TripRoads {
  /** −1 for a point that the table lacks, and for the end of an open route. */
  tablePlaces: number[];
  seconds: (from: number, to: number) => Seconds;
}

export function roadsOf(trip: Trip, table: RoadTable): TripRoads {
  const tablePlaces: number[] = [];
  for (const point of nodePointsOf(trip)) {
    const index = table.indexOf(point);
    for (const approach of APPROACHES)
      tablePlaces.push(index < 0 ? -1 : placeOf(index, approach));
  }
  const openEnd = trip.destination ? -1 : trip.visits.length + 1;
  const { approach } = trip.origin;
  // A vehicle leaves as it stands, unless other road data no longer lets it stand so.
  const wrongWay =
    approach !== undefined && table.cells.allows(tablePlaces[approach])
      ? 1 - approach
      : -1;
  return {
    tablePlaces,
    seconds(from, to) {
      if (from === wrongWay) return Infinity;
      if (to >> 1 === openEnd) return 0;
      if (tablePlaces[from] < 0 || tablePlaces[to] < 0) return NaN;
      return Math.round(
        table.secondsBetween(tablePlaces[from], tablePlaces[to])
      );
    },
  };
}

export interface TimedLeg extends LegLog, Pick<Leg, 'estimated' | 'routing'> {
  /** The node reached. */
  node: number;
  /** NaN for a pair that the table lacks, and Infinity where no road leads. */
  km: number;
  /** In the table's places. Null for no move. */
  hop: Hop | null;
}

/** Times the drive from the origin through some nodes, with every drive `stretch` times as long. */
export type LegTimer = (
  nodes: readonly number[],
  stretch?: number
) => TimedLeg[];

export function createLegTimer(
  trip: Trip,
  table: RoadTable,
  rules = rulesOf(trip, table)
): LegTimer {
  const { tablePlaces, seconds } = roadsOf(trip, table);
  const { fetchedAt, changesAt } = table.facts;
  return (nodes, stretch = 1) => {
    const places = chooseApproaches([0, ...nodes], seconds);
    let [base, urban] = [0, 0];
    let log: LegLog;
    const drives: DriveTimes = { seconds: () => base, urban: () => urban };
    const timetable = createTimetable(rules, drives, (leg) => (log = leg));
    const state = new Float64Array(timetable.stateSize);
    timetable.start(state);

    function driveLeg(
      index: number,
      road: Road | null,
      on: Float64Array,
      bans?: Ban[]
    ): LegLog {
      base =
        road && road.seconds < Infinity
          ? Math.round(road.seconds * stretch)
          : 0;
      urban = road?.urban ?? 0;
      drives.bans = bans;
      timetable.advance(on, places[index], places[index + 1]);
      return log;
    }

    function bansOn(
      index: number,
      road: (Road & { bans?: Ban[] }) | null
    ): Ban[] | undefined {
      if (!road?.bans) return undefined;
      // No wait gets a stop served whose hours lie within a ban. It is marked instead.
      const { eta } = driveLeg(index, road, state.slice());
      if (spanAround(rules.closed[nodes[index]], eta)) return undefined;
      return bansToWaitFor(
        { seconds: road.seconds, bans: road.bans },
        index > 0 || rules.isUnderWay,
        stretch,
        trip.startAt
      );
    }

    /** The road depends on when the leg ends, and that on the road: first the table's, then the one routed for it. */
    function withDuration(index: number, hop: Hop): Hop {
      if (changesAt.length === 0) return hop;
      function along(known: Hop): Hop {
        const road = table.road(known);
        const trial = driveLeg(index, road, state.slice(), bansOn(index, road));
        return { ...hop, takes: trial.arrival - trial.leftAt };
      }
      const first = along({ from: hop.from, to: hop.to });
      return table.road(first).takesSeconds ? along(first) : first;
    }

    return nodes.map((node, index) => {
      const from = tablePlaces[places[index]];
      const to = tablePlaces[places[index + 1]];
      const leftAt =
        trip.startAt + state[STATE_ETA] + rules.service[indexAt(places[index])];
      const hop =
        from !== to && from >= 0 && to >= 0
          ? withDuration(index, { from, to, leftAt })
          : null;
      const road = hop && table.road(hop);
      return Object.assign(driveLeg(index, road, state, bansOn(index, road)), {
        node,
        hop,
        km: road
          ? road.seconds < Infinity
            ? road.km
            : road.seconds
          : seconds(places[index], places[index + 1]) >= 0
            ? 0
            : NaN,
        estimated: road?.estimated ?? false,
        routing:
          road && fetchedAt > 0
            ? {
                fromApproach: approachAt(from),
                toApproach: approachAt(to),
                departAt: road.departAt,
                fetchedAt,
                ...(road.takesSeconds && { takesSeconds: road.takesSeconds }),
              }
            : undefined,
      });
    });
  };
}

/** The nodes of a whole trip, to its end. */
export function nodesToEnd(trip: Trip): number[] {
  return [...nodesInOrder(trip), trip.visits.length + 1];
}
