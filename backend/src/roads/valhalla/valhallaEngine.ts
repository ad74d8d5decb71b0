import { greatCircleKm } from '@route-optimizer/core/geo';
import { z } from 'zod';
import type { Point, Vehicle } from '../../generated';
import { blocksOf, chunks, joinBlocks } from '../blocks';
import { FairQueue } from '../FairQueue';
import { PointMemory } from '../PointMemory';
import {
  emptyTable,
  MAX_WALK_METRES,
  type Hop,
  type Job,
  type Kerb,
  type RoadEngine,
  type RoadPath,
  type RoadTable,
} from '../ports';
import { readReply, upstreamDown } from '../upstream';
import { sizeOf, vehicleKey } from '../vehicles';
import type { Action, ValhallaTransport } from './transports';

const NAME = 'Valhalla';
/** Valhalla's default. A server with a lower limit names it in its refusal. */
const DEFAULT_MAX_PAIRS = 2500;
const LOCATE_BATCH = 20;
const TOO_MANY_PAIRS = 150;
const UNCONNECTED_REGIONS = 170;
const NO_ROAD = [UNCONNECTED_REGIONS, 171, 442];
/** The warning of a server that ignored exclude_tolls. */
const EXCLUSIONS_IGNORED = 208;

const Outcome = z.object({
  error_code: z.number().optional(),
  error: z.string().optional(),
  warnings: z.array(z.object({ code: z.number() })).optional(),
  trip: z
    .object({ warnings: z.array(z.object({ code: z.number() })).optional() })
    .optional(),
});
const Located = z.array(
  z.object({
    edges: z
      .array(
        z.object({ correlated_lat: z.number(), correlated_lon: z.number() })
      )
      .nullable(),
  })
);
const Rows = z.array(z.array(z.number().nullable()));
const Tables = z.object({
  sources_to_targets: z.object({ durations: Rows, distances: Rows }),
});
const Trip = z.object({
  trip: z.object({
    legs: z.tuple([
      z.object({
        shape: z.string(),
        summary: z.object({ time: z.number(), length: z.number() }),
      }),
    ]),
  }),
});

function costingOf(vehicle: Vehicle): object {
  const costing = vehicle.type === 'truck' ? 'truck' : 'auto';
  const { heightM, weightT, widthM, lengthM } = sizeOf(vehicle);
  const options = {
    height: heightM,
    weight: weightT,
    width: widthM,
    length: lengthM,
    top_speed: vehicle.maxSpeedKmh ?? undefined,
    exclude_tolls: vehicle.avoidTolls || undefined,
  };
  return { costing, costing_options: { [costing]: options } };
}

function locationOf({ lat, lon }: Point): object {
  return {
    lat,
    lon,
    search_cutoff: MAX_WALK_METRES,
    minimum_reachability: 100,
  };
}

/** Valhalla lists the scraps of road that it passed over too, so the road in use is the farthest. */
function metresToKerb(
  point: Point,
  edges: NonNullable<z.infer<typeof Located>[number]['edges']>
): number {
  const km = edges.map((edge) =>
    greatCircleKm(point, { lat: edge.correlated_lat, lon: edge.correlated_lon })
  );
  return km.length > 0 ? 1000 * Math.max(...km) : Infinity;
}

class Refusal extends Error {
  constructor(
    readonly code: number,
    message: string
  ) {
    super(message);
  }
}

export function createValhallaEngine(transport: ValhallaTransport): RoadEngine {
  const queue = new FairQueue(
    Array.from({ length: transport.lanes }, () => transport)
  );
  const kerbs = new PointMemory<Kerb>();
  let maxPairs = DEFAULT_MAX_PAIRS;

  /** Throws a Refusal for the codes that the caller expects. */
  async function ask(
    action: Action,
    request: object,
    job: Job,
    expected: number[]
  ): Promise<unknown> {
    const reply = await transport.ask(
      action,
      { ...request, ...costingOf(job.vehicle) },
      job.signal
    );
    if (Array.isArray(reply)) return reply;
    const {
      error_code: code,
      error = '',
      warnings,
      trip,
    } = readReply(NAME, Outcome, reply);
    if (code !== undefined) {
      throw expected.includes(code)
        ? new Refusal(code, error)
        : upstreamDown(NAME, `refused the request: ${error}`);
    }
    if (
      (warnings ?? trip?.warnings)?.some(
        (warning) => warning.code === EXCLUSIONS_IGNORED
      )
    ) {
      throw upstreamDown(
        NAME,
        'cannot avoid tolls until service_limits.allow_hard_exclusions is set'
      );
    }
    return reply;
  }

  async function locateBatch(points: Point[], job: Job): Promise<Kerb[]> {
    // A stop on a toll road must still be found, to be named as reachable by toll only.
    const anyRoad = { ...job, vehicle: { ...job.vehicle, avoidTolls: false } };
    const reply = await ask(
      'locate',
      { locations: points.map(locationOf) },
      anyRoad,
      []
    );
    return readReply(NAME, Located.length(points.length), reply).map(
      ({ edges }, index) => ({
        metres: metresToKerb(points[index], edges ?? []),
        isolated: false,
      })
    );
  }

  async function askTable(
    sources: Point[],
    targets: Point[],
    job: Job
  ): Promise<RoadTable> {
    const request = {
      sources: sources.map(locationOf),
      targets: targets.map(locationOf),
      verbose: false,
    };
    const reply = await ask('sources_to_targets', request, job, [
      TOO_MANY_PAIRS,
      ...NO_ROAD,
    ]);
    const { durations, distances } = readReply(
      NAME,
      Tables,
      reply
    ).sources_to_targets;
    const seconds = Float64Array.from(
      durations.flat(),
      (value) => value ?? Infinity
    );
    if (seconds.length !== sources.length * targets.length)
      throw upstreamDown(NAME, 'gave a table of the wrong size');
    // An unreachable pair may come with a distance of 0.
    const metres = Float64Array.from(distances.flat(), (km, cell) =>
      km === null || seconds[cell] === Infinity ? Infinity : km * 1000
    );
    return { seconds, metres };
  }

  /** One unconnected point fails a whole call, so a refused block is halved until it stands alone. */
  async function tableOfBlock(
    sources: Point[],
    targets: Point[],
    job: Job
  ): Promise<RoadTable> {
    const pairs = sources.length * targets.length;
    try {
      if (pairs <= maxPairs) return await askTable(sources, targets, job);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      if (error.code === TOO_MANY_PAIRS) {
        if (pairs === 1) throw upstreamDown(NAME, 'allows no matrix');
        maxPairs = Math.max(
          1,
          Math.min(
            pairs - 1,
            Number(/\d+/.exec(error.message)?.[0] ?? pairs >> 1)
          )
        );
      } else if (pairs === 1) return emptyTable(1, 1);
    }
    const halves =
      sources.length > targets.length
        ? blocksOf(
            sources,
            targets,
            Math.ceil(sources.length / 2),
            targets.length
          )
        : blocksOf(
            sources,
            targets,
            sources.length,
            Math.ceil(targets.length / 2)
          );
    const parts: RoadTable[] = [];
    for (const half of halves) {
      job.signal.throwIfAborted();
      parts.push(await tableOfBlock(half.sources, half.targets, job));
    }
    return joinBlocks(halves, parts, sources.length, targets.length);
  }

  async function pathOf(hop: Hop, job: Job): Promise<RoadPath | null> {
    try {
      const reply = await ask(
        'route',
        { locations: hop.map(locationOf), directions_type: 'none' },
        job,
        NO_ROAD
      );
      const [{ shape, summary }] = readReply(NAME, Trip, reply).trip.legs;
      return {
        seconds: summary.time,
        metres: summary.length * 1000,
        line: shape,
      };
    } catch (error) {
      if (error instanceof Refusal) return null;
      throw error;
    }
  }

  return {
    locate: (points, job) =>
      kerbs.recall(vehicleKey(job.vehicle), points, async (unknown) =>
        (
          await queue.map(job, chunks(unknown, LOCATE_BATCH), (batch) =>
            locateBatch(batch, job)
          )
        ).flat()
      ),
    async table(sources, targets, job) {
      // Valhalla searches from every point of a block, so square blocks repeat the least work.
      const side = Math.max(Math.sqrt(maxPairs), maxPairs / targets.length);
      const rows = Math.min(sources.length, Math.floor(side));
      const blocks = blocksOf(
        sources,
        targets,
        rows,
        Math.floor(maxPairs / rows)
      );
      const parts = await queue.map(job, blocks, (block) =>
        tableOfBlock(block.sources, block.targets, job)
      );
      return joinBlocks(blocks, parts, sources.length, targets.length);
    },
    paths: (hops, job) => queue.map(job, hops, (hop) => pathOf(hop, job)),
    close: async () => kerbs.clear(),
  };
}
