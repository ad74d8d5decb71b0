import { access } from 'node:fs/promises';
import type { Logger } from '../common';
import type { Bounds, Status, Vehicle } from '../generated';
import { createWeatherService, NO_WEATHER, openMeteo } from '../weather';
import { createOsrmEngine } from './osrm/osrmEngine';
import type { RoadReport } from './ports';
import { createRoadsService, type RoadsService } from './roadsService';
import {
  ESTIMATED_PROFILE,
  readTrafficProfile,
} from './traffic/typicalTraffic';
import { tileDirOf } from './valhalla/config';
import { embeddedValhalla, remoteValhalla } from './valhalla/transports';
import { createValhallaEngine } from './valhalla/valhallaEngine';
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
  close: () => Promise<void>;
}

const NO_REPORTS: readonly RoadReport[] = [];

export async function openRoads(
  dir: string,
  options: RoadsOptions
): Promise<Roads> {
  const { bounds, logger, valhallaUrl, osrm, trafficProfile, weatherUrl } =
    options;
  const profile = trafficProfile
    ? await readTrafficProfile(trafficProfile)
    : ESTIMATED_PROFILE;
  if (!valhallaUrl) await access(tileDirOf(dir));
  const engine = createValhallaEngine(
    valhallaUrl ? remoteValhalla(valhallaUrl) : await embeddedValhalla(dir)
  );
  const osrmEngine = osrm && createOsrmEngine(osrm.url);
  const { matrix, legs, traffic } = createRoadsService({
    bounds,
    profile,
    engineFor: (vehicle) =>
      osrmEngine && vehicleKey(vehicle) === vehicleKey(osrm.vehicle)
        ? osrmEngine
        : engine,
    reportsAt: () => NO_REPORTS,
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
    async close() {
      await Promise.all([engine.close(), osrmEngine?.close()]);
    },
  };
}
