import { SetupError, type Logger } from '../common';
import type { Bounds, Status, Vehicle } from '../generated';
import { createWeatherService, NO_WEATHER, openMeteo } from '../weather';
import { openGraphEngine } from './graph/graphEngine';
import { createOsrmEngine } from './osrm/osrmEngine';
import type { RoadEngine, RoadReport } from './roadEngine';
import { FULL_CAPABILITIES } from './capabilities';
import { oneApproach } from './oneApproach';
import { createRoadsService, type RoadsService } from './roadsService';
import {
  ESTIMATED_PROFILE,
  readTrafficProfile,
} from './traffic/typicalTraffic';
import { remoteValhalla } from './valhalla/transports';
import { createValhallaEngine } from './valhalla/valhallaEngine';
import { SpeedFeed } from './traffic/SpeedFeed';
import { vehicleKey } from './vehicles';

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
  capabilities: Status['capabilities'];
  close: () => Promise<void>;
}

const NO_REPORTS: readonly RoadReport[] = [];

async function openEngine(
  dir: string,
  { valhallaUrl, speedFeed }: RoadsOptions
): Promise<RoadEngine> {
  if (!valhallaUrl) return openGraphEngine(dir);
  if (speedFeed)
    throw new SetupError(
      'A speed feed applies to the region’s own roads, so it cannot be used with a remote Valhalla.'
    );
  return oneApproach(createValhallaEngine(remoteValhalla(valhallaUrl)));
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
  const engine = await openEngine(dir, options);
  const osrmEngine = osrm && oneApproach(createOsrmEngine(osrm.url));
  const feed = speedFeed
    ? new SpeedFeed(speedFeed, bounds, profile, logger)
    : null;
  await feed?.poll();

  function engineFor(
    vehicle: Vehicle,
    reports: readonly RoadReport[]
  ): RoadEngine {
    // OSRM knows neither another vehicle's limits nor the feed's closures.
    const suitsOsrm =
      osrmEngine &&
      vehicleKey(vehicle) === vehicleKey(osrm.vehicle) &&
      reports.length === 0;
    return suitsOsrm ? osrmEngine : engine;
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
    capabilities: FULL_CAPABILITIES,
    async close() {
      feed?.close();
      await Promise.all([engine.close(), osrmEngine?.close()]);
    },
  };
}
