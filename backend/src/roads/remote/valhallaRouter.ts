import { ApiError } from '../../common';
import type { Door } from '../../generated';
import { chunks } from '../blocks';
import { FairQueue } from '../FairQueue';
import { lonLatOf, rulerFor } from '../graph/geometry';
import { MAX_WALK_METRES, type Job } from '../roadEngine';
import {
  drivesOnRight,
  isHgv,
  LEEWAY_METRES,
  toHundredths,
  type ResolvedVehicle,
} from '../rules';
import {
  CALLS_AT_ONCE,
  chooseRoad,
  inBlocks,
  NO_KERB,
  type Drive,
  type RemoteKerb,
  type RemoteRouter,
  type Stand,
} from './remoteRouter';
import { askUpstream, drivesOf, readReply, upstreamDown } from './upstream';
import { Located, Outcome, Tables, Trip, type Edge } from './valhallaReplies';

const NAME = 'Valhalla';
/** Valhalla's default. A server with a lower limit names it in its refusal. */
export const VALHALLA_MAX_PAIRS = 2500;
const LOCATE_BATCH = 20;
/** A road that leads to fewer edges is a scrap. */
const REACH = 100;
/** The most that Valhalla takes. */
const LAST_RESORT_PENALTY_SECONDS = 43_200;

const TOO_MANY_PAIRS = 150;
/** Unconnected regions, no road near a point, and no path. */
const NO_ROAD = [170, 171, 442];
const EXCLUSIONS_IGNORED = 208;

const WHERE_ONE_CAN_STOP = {
  node_snap_tolerance: 0,
  search_filter: {
    max_road_class: 'trunk',
    exclude_tunnel: true,
    exclude_bridge: true,
    exclude_ramp: true,
    exclude_ferry: true,
  },
};

function costingOf(vehicle: ResolvedVehicle, avoids: boolean): object {
  const costing = isHgv(vehicle) ? 'truck' : 'auto';
  const options = {
    height: toHundredths(vehicle.heightM),
    width: toHundredths(vehicle.widthM),
    length: toHundredths(vehicle.lengthM),
    weight: toHundredths(vehicle.weightT),
    axle_load: toHundredths(vehicle.axleLoadT),
    axle_count: vehicle.axles,
    hazmat: vehicle.hazmat,
    top_speed: vehicle.maxSpeedKmh,
    destination_only_penalty: LAST_RESORT_PENALTY_SECONDS,
    exclude_tolls: avoids && vehicle.avoidTolls,
    exclude_ferries: avoids && vehicle.avoidFerries,
    exclude_highways: avoids && vehicle.avoidMotorways,
  };
  return { costing, costing_options: { [costing]: options } };
}

function locationOf(stand: Stand): object {
  return {
    ...stand,
    ...WHERE_ONE_CAN_STOP,
    minimum_reachability: 0,
    search_cutoff: MAX_WALK_METRES,
  };
}

function hasOnDrivingSide(door: Door, stand: Edge['stand']): boolean {
  const line = [stand, door].map(lonLatOf);
  const clockwise =
    (rulerFor(line).bearing(line[0], line[1]) - stand.heading + 720) % 360;
  return clockwise < 180 === drivesOnRight(door);
}

/** Valhalla lists the scraps of road that it passed over too. */
function kerbOf(door: Door, edges: Edge[]): RemoteKerb {
  const joined = edges.filter(({ reach }) => reach >= REACH);
  const usable = joined.length > 0 ? joined : edges;
  const road = chooseRoad(usable, door);
  if (!road) return NO_KERB;
  const opposite = usable.find(
    (edge) =>
      edge.shape === road.shape && edge.stand.heading !== road.stand.heading
  );
  const stands = opposite ? [road.stand, opposite.stand] : [road.stand];
  return {
    metres: road.metres,
    isolated: joined.length === 0,
    roadClass: road.roadClass,
    stands: hasOnDrivingSide(door, road.stand) ? stands : stands.reverse(),
  };
}

class Refusal extends Error {
  constructor(
    readonly code: number,
    message: string
  ) {
    super(message);
  }
}

export function createValhallaRouter(url: string): RemoteRouter {
  const queue = new FairQueue(Array<string>(CALLS_AT_ONCE).fill(url));
  let maxPairs = VALHALLA_MAX_PAIRS;

  /** Gives a Refusal for the codes that the caller expects. */
  async function ask(
    action: string,
    data: object,
    signal?: AbortSignal,
    expected: number[] = []
  ): Promise<unknown> {
    const reply = await askUpstream(NAME, {
      method: 'post',
      baseURL: url,
      url: action,
      data,
      signal,
    });
    if (Array.isArray(reply)) return reply;
    const {
      error_code: code,
      error,
      warnings,
      trip,
    } = readReply(NAME, Outcome, reply);
    if (code !== undefined) {
      if (expected.includes(code)) return new Refusal(code, error);
      throw upstreamDown(NAME, `refused the request: ${error}`);
    }
    if (
      (warnings ?? trip?.warnings)?.some(
        (warning) => warning.code === EXCLUSIONS_IGNORED
      )
    )
      throw new ApiError(
        'unsupported_vehicle',
        'This server cannot avoid tolls, ferries or motorways until its Valhalla has service_limits.allow_hard_exclusions set.'
      );
    return reply;
  }

  async function locateBatch(
    doors: Door[],
    { vehicle, signal }: Job
  ): Promise<RemoteKerb[]> {
    const locations = doors.map(({ lat, lon, street }) => ({
      ...locationOf({ lat, lon }),
      minimum_reachability: REACH,
      radius: street ? LEEWAY_METRES : 0,
    }));
    // A stop on a toll road must still be found, to be named as reachable by toll only.
    const reply = await ask(
      'locate',
      { locations, verbose: true, ...costingOf(vehicle, false) },
      signal
    );
    return readReply(NAME, Located.length(doors.length), reply).map(
      ({ edges }, at) => kerbOf(doors[at], edges ?? [])
    );
  }

  /** One unconnected point fails a whole call, so a refused block is halved until it stands alone. */
  async function tableOfBlock(
    sides: Stand[][],
    job: Job
  ): Promise<(Drive | null)[][]> {
    const [rows, columns] = sides.map(({ length }) => length);
    const pairs = rows * columns;
    if (pairs <= maxPairs) {
      const [sources, targets] = sides.map((stands) => stands.map(locationOf));
      const request = {
        sources,
        targets,
        verbose: false,
        ...costingOf(job.vehicle, true),
      };
      const reply = await ask('sources_to_targets', request, job.signal, [
        TOO_MANY_PAIRS,
        ...NO_ROAD,
      ]);
      if (!(reply instanceof Refusal))
        return drivesOf(
          NAME,
          readReply(NAME, Tables, reply).sources_to_targets,
          sides,
          1000
        );
      if (reply.code === TOO_MANY_PAIRS) {
        if (pairs === 1) throw upstreamDown(NAME, 'allows no matrix');
        const named = Number(/\d+/.exec(reply.message)?.[0] ?? pairs >> 1);
        maxPairs = Math.max(1, Math.min(pairs - 1, named));
      } else if (pairs === 1) return [[null]];
    }
    const half =
      rows > columns
        ? [Math.ceil(rows / 2), columns]
        : [rows, Math.ceil(columns / 2)];
    return inBlocks(sides, half, async ([first, second]) => [
      await tableOfBlock(first, job),
      await tableOfBlock(second, job),
    ]);
  }

  return {
    async nameAt(point) {
      const reply = await ask('locate', {
        locations: [locationOf(point)],
        verbose: true,
        costing: 'auto',
      });
      return (
        readReply(NAME, Located.length(1), reply)[0].edges?.[0]?.names[0] ?? ''
      );
    },
    locate: async (doors, job) =>
      (
        await queue.map(job, chunks(doors, LOCATE_BATCH), (batch) =>
          locateBatch(batch, job)
        )
      ).flat(),
    table(sources, targets, job) {
      // Valhalla searches from every point of a block, so square blocks repeat the least work.
      const side = Math.max(Math.sqrt(maxPairs), maxPairs / targets.length);
      const rows = Math.min(sources.length, Math.floor(side));
      return inBlocks(
        [sources, targets],
        [rows, Math.floor(maxPairs / rows)],
        (blocks) => queue.map(job, blocks, (block) => tableOfBlock(block, job))
      );
    },
    paths: (hops, job) =>
      queue.map(job, hops, async (hop) => {
        const request = {
          locations: hop.map(locationOf),
          directions_type: 'maneuvers',
          ...costingOf(job.vehicle, true),
        };
        const reply = await ask('route', request, job.signal, NO_ROAD);
        return reply instanceof Refusal ? null : readReply(NAME, Trip, reply);
      }),
  };
}
