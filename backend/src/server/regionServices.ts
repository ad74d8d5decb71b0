import type { Services } from '../app';
import { SetupError } from '../common';
import { DEMO_SOURCE } from '../demo';
import { openGeocoding, openPhotonGeocoding } from '../geocoding';
import { createRecognitionService } from '../recognition';
import {
  prepareRegion,
  removeFolder,
  sourceOf,
  watchCache,
  type PrepareOptions,
} from '../region';
import { openRoads, type RoadsOptions } from '../roads';
import { openTiles } from '../tiles';
import { stepInProcess } from './stepInProcess';

export interface RegionOptions
  extends PrepareOptions, Omit<RoadsOptions, 'bounds' | 'logger'> {
  /** A .osm.pbf file or its URL. Without one, the demo town. */
  region?: string;
  photonUrl?: string;
}

/** Prepares the region and opens each module on it, or on the outside source that replaces it. */
export async function openRegionServices(
  options: RegionOptions
): Promise<Services> {
  const { photonUrl, valhallaUrl, log } = options;
  const source =
    options.region === undefined ? DEMO_SOURCE : await sourceOf(options.region);
  const steps = {
    roads: valhallaUrl ? undefined : stepInProcess('roads'),
    addresses: photonUrl ? undefined : stepInProcess('addresses'),
    tiles: stepInProcess('tiles'),
  };
  const { id, name, bounds, dirs } = await prepareRegion(
    source,
    steps,
    options
  );

  // The cache notices changed files. A module may notice more, and then gets one new build.
  async function openPart<Module>(
    part: keyof typeof steps,
    open: (dir: string) => Module | Promise<Module>
  ): Promise<Module> {
    const dir = dirs[part] ?? '';
    try {
      return await open(dir);
    } catch (error) {
      if (error instanceof SetupError || !dir) throw error;
      log.warn(`The cache does not open (${part}). Building that part again.`);
      await removeFolder(dir);
      await prepareRegion(source, steps, { ...options, refresh: false });
      return open(dir);
    }
  }

  const tiles = await openPart('tiles', openTiles);
  const geocoding = photonUrl
    ? openPhotonGeocoding(photonUrl, bounds)
    : await openPart('addresses', openGeocoding);
  const roads = await openPart('roads', (dir) =>
    openRoads(dir, { ...options, bounds, logger: log })
  );
  const recognition = createRecognitionService();
  const health = watchCache(dirs, log);
  return {
    checkHealth: health.check,
    status: () => ({
      region: { id, name, bounds, demo: source === DEMO_SOURCE },
      sources: { geocoding: geocoding.source, ...roads.sources() },
      capabilities: roads.capabilities(),
    }),
    tile: (...call) => health.reading('tiles', () => tiles.tile(...call)),
    geocode: (...call) =>
      health.reading('addresses', () => geocoding.geocode(...call)),
    geocodeBatch: (...call) =>
      health.reading('addresses', () => geocoding.geocodeBatch(...call)),
    matrix: (...call) => health.reading('roads', () => roads.matrix(...call)),
    legs: (...call) => health.reading('roads', () => roads.legs(...call)),
    recognize: recognition.recognize,
    async close() {
      await Promise.all(
        [tiles, geocoding, roads, recognition].map((each) => each.close())
      );
    },
  };
}
