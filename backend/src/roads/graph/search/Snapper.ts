import { min } from 'd3-array';
import type { Door, Point } from '../../../generated';
import { MAX_WALK_METRES, type Kerb } from '../../roadEngine';
import {
  CENTRE_METRES,
  LEEWAY_METRES,
  mayStop,
  needsDoorSide,
} from '../../rules';
import type { Access } from '../costing/Access';
import { BARRED, PRIVATE, TIGHT_TURN } from '../costing/grades';
import { NONE, type Network } from '../format';
import { wayOf } from '../topology';
import { AddressStreets } from './AddressStreets';
import type { Flood, Flooded } from './Flood';
import {
  edgesAt,
  type Position,
  type Projection,
  type RoadShapes,
} from './RoadShapes';

const RADII_METRES = [LEEWAY_METRES + 50, 400, MAX_WALK_METRES];
/** A road that leads to fewer edges than this, or from fewer, is isolated. */
const REACH = 300;
/** A road has no side in a junction or at its very end, so the kerb begins this far from there. */
const CORNER_METRES = 5;

/** Where a vehicle stands to serve a door. */
export interface Stop extends Position, Kerb, Point {
  /** The edges that it may stand on. None when it may not use the door's road. */
  edges: number[];
  /** Names the door's own streets when a gap in the map cuts them off, and is otherwise NONE. */
  island: number;
}

/** Who asks, and whom to compare with when that vehicle cannot reach a road. */
export interface Travellers {
  vehicle: Access;
  car: Access;
  /** Obeys no sign, so only a gap in the map stops it. */
  unhindered: Access;
}

function hasReach(_: number, count: number): boolean {
  return count >= REACH;
}

function stopAt(
  { lat, lon }: Door,
  road: Omit<Projection, 'metresRight'>,
  edges: number[],
  isolated: boolean,
  island = NONE
): Stop {
  return {
    lat,
    lon,
    segment: road.segment,
    along: road.along,
    metres: road.metres,
    edges,
    isolated,
    island,
  };
}

/** Chooses the road that serves a door, and the directions in which a vehicle may stand there. */
export class Snapper {
  private readonly streets: AddressStreets;

  constructor(
    private readonly network: Network,
    private readonly shapes: RoadShapes,
    private readonly flood: Flood
  ) {
    this.streets = new AddressStreets(network);
  }

  /**
   * Maps have gaps, so a scrap of road that not even a car can reach is passed over for a real road
   * within walking distance. A real road that only this vehicle cannot reach is not.
   */
  snap(door: Door, { vehicle, car, unhindered }: Travellers): Stop {
    const tried = new Map<number, Projection>();
    let limit = MAX_WALK_METRES;
    for (const radius of RADII_METRES) {
      for (const road of this.candidates(door, radius)) {
        if (road.metres > limit || tried.has(road.segment)) continue;
        const [own] = tried.set(road.segment, road).values();
        const edges = this.joinedEdges(road, vehicle);
        if (edges.length > 0) {
          const island = own === road ? NONE : this.islandOf(own, unhindered);
          const stop = stopAt(door, road, edges, false, island);
          return island === NONE
            ? this.onDoorSide(door, stop, road, vehicle)
            : stop;
        }
        if (this.joinedEdges(road, car).length > 0)
          limit = Math.min(limit, road.metres + LEEWAY_METRES);
      }
      if (radius >= limit) break;
    }
    const [own] = tried.values();
    if (!own)
      return stopAt(
        door,
        { segment: NONE, along: 0, metres: Infinity },
        [],
        true
      );
    const edges = edgesAt(own).filter((edge) => vehicle.gradeOf(edge) < BARRED);
    return this.onDoorSide(door, stopAt(door, own, edges, true), own, vehicle);
  }

  /** The roads where one can stop: the street of the address first, and then the nearest. */
  private candidates(door: Door, radius: number): Projection[] {
    const roads = this.shapes
      .near(door, radius)
      .filter(({ segment }) => mayStop(wayOf(this.network, 2 * segment)));
    const leeway = Math.min(
      MAX_WALK_METRES,
      (roads.at(0)?.metres ?? Infinity) + LEEWAY_METRES
    );
    if (leeway > radius) return [];
    return [
      ...this.streets.among(
        roads.filter(({ metres }) => metres <= leeway),
        door
      ),
      ...roads,
    ];
  }

  /** The smaller of what leads from the edges and what leads to them, if that is little. */
  private confinement(
    access: Access,
    starts: number[],
    worstGrade: number
  ): Flooded | null {
    for (const isForward of [true, false]) {
      const flooded = this.flood.run({
        access,
        starts,
        isForward,
        worstGrade,
        isGoal: hasReach,
      });
      if (!flooded.hasGoal) return flooded;
    }
    return null;
  }

  /**
   * The directions that can be both reached and left. The caller chooses between them by time alone,
   * so one that needs a tight turn or a last resort is left out where the other does not.
   */
  private joinedEdges(road: Position, access: Access): number[] {
    const edges = edgesAt(road).filter((edge) => access.gradeOf(edge) < BARRED);
    const ownGrade = Math.min(...edges.map((edge) => access.gradeOf(edge)));
    for (const grade of new Set([
      ownGrade,
      Math.max(ownGrade, TIGHT_TURN),
      PRIVATE,
    ])) {
      const joined = edges.filter(
        (edge) => !this.confinement(access, [edge], grade)
      );
      if (joined.length > 0) return joined;
    }
    return [];
  }

  private islandOf(road: Position, unhindered: Access): number {
    return (
      min(this.confinement(unhindered, edgesAt(road), PRIVATE)?.edges ?? []) ??
      NONE
    );
  }

  /** A house has a side even where the map draws its street almost through it. */
  private isBeside(road: Projection, door: Door): boolean {
    const aside = Math.abs(road.metresRight);
    return (
      aside >= CENTRE_METRES ||
      (aside >= CENTRE_METRES / 10 &&
        this.streets.among([road], door).length > 0)
    );
  }

  private onDoorSide(
    door: Door,
    stop: Stop,
    road: Projection,
    access: Access
  ): Stop {
    const { network } = this;
    const [forward, backward] = stop.edges;
    if (
      stop.edges.length < 2 ||
      !this.isBeside(road, door) ||
      !needsDoorSide(wayOf(network, forward), access.conditions.vehicle)
    )
      return stop;
    const drivesOnRight =
      network.junctions.drivesOnRight[network.edges.tail[forward]] === 1;
    const corner = Math.min(
      0.5,
      CORNER_METRES / network.segments.metres[stop.segment]
    );
    return {
      ...stop,
      along: Math.max(corner, Math.min(1 - corner, stop.along)),
      edges: [road.metresRight > 0 === drivesOnRight ? forward : backward],
    };
  }
}
