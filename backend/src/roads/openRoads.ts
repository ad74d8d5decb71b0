import { ApiError, SetupError, type Logger } from '../common';
import type { Bounds, Capabilities, Status, Vehicle } from '../generated';
import { createWeatherService, NO_WEATHER, openMeteo } from '../weather';
import { FULL_CAPABILITIES } from './capabilities';
import { openGraphEngine } from './graph/graphEngine';
import {
  openOsrm,
  openValhalla,
  type MainSource,
} from './remote/remoteSources';
import type { RoadEngine, RoadReport } from './roadEngine';
import { createRoadsService, type RoadsService } from './roadsService';
import type { ResolvedVehicle } from './rules';
import { SpeedFeed } from './traffic/SpeedFeed';
import {
  ESTIMATED_PROFILE,
  readTrafficProfile,
} from './traffic/typicalTraffic';
import { resolveVehicle } from './vehicles';

export interface RoadsOptions {
  bounds: Bounds;
  logger: Logger;
  /** Takes the place of the region's own roads, whose folder is then not read. */
  valhallaUrl?: string;
  /** Answers for exactly the vehicle that its data was prepared for. */
  osrm?: { url: string; vehicle: Vehicle };
  /** A JSON file of factors by day and hour. */
  trafficProfile?: string;
  /** A CSV file or URL of current speeds. */
  speedFeed?: string;
  /** An Open-Meteo server. */
  weatherUrl?: string;
}

export interface Roads extends Pick<RoadsService, 'matrix' | 'legs'> {
  sources: () => Omit<Status['sources'], 'geocoding'>;
  capabilities: () => Capabilities;
  close: () => Promise<void>;
}

const NO_REPORTS: readonly RoadReport[] = [];

async function openMainSource(
  dir: string,
  { valhallaUrl, speedFeed, logger }: RoadsOptions
): Promise<MainSource> {
  if (!valhallaUrl)
    return {
      engine: openGraphEngine(dir),
      capabilities: () => FULL_CAPABILITIES,
      refusal: async () => null,
    };
  if (speedFeed)
    throw new SetupError(
      'A speed feed applies to the region’s own roads, so it cannot be used with a remote Valhalla.'
    );
  return openValhalla(valhallaUrl, logger);
}

export async function openRoads(
  dir: string,
  options: RoadsOptions
): Promise<Roads> {
  const {
    bounds,
    logger,
    valhallaUrl,
    osrm,
    trafficProfile,
    speedFeed,
    weatherUrl,
  } = options;
  const profile = trafficProfile
    ? await readTrafficProfile(trafficProfile)
    : ESTIMATED_PROFILE;
  const main = await openMainSource(dir, options);
  const osrmSource =
    osrm && openOsrm(osrm.url, resolveVehicle(osrm.vehicle), logger);
  const feed = speedFeed
    ? new SpeedFeed(speedFeed, bounds, profile, logger)
    : null;
  await feed?.poll();

  async function engineFor(
    vehicle: ResolvedVehicle,
    reports: readonly RoadReport[]
  ): Promise<RoadEngine> {
    // OSRM does not know the feed's closures.
    if (
      osrmSource &&
      reports.length === 0 &&
      (await osrmSource.serves(vehicle))
    )
      return osrmSource.engine;
    const refusal = await main.refusal(vehicle);
    if (refusal) throw new ApiError('unsupported_vehicle', refusal);
    return main.engine;
  }

  const { matrix, legs, traffic } = createRoadsService({
    bounds,
    profile,
    engineFor,
    reportsAt: (departMs) => feed?.reportsAt(departMs) ?? NO_REPORTS,
    reportChanges: () => feed?.changes() ?? [],
    weather: weatherUrl
      ? createWeatherService(openMeteo(weatherUrl), logger)
      : async () => NO_WEATHER,
  });
  return {
    matrix,
    legs,
    sources: () => ({
      roads: [
        valhallaUrl ? 'valhalla' : 'embedded',
        ...(osrm ? (['osrm'] as const) : []),
      ],
      traffic: traffic(Date.now()),
      weather: Boolean(weatherUrl),
    }),
    capabilities: main.capabilities,
    async close() {
      feed?.close();
      await Promise.all([main.engine.close(), osrmSource?.engine.close()]);
    },
  };
}
