import type { BuildStep } from '../common';
import type { Bounds } from '../generated';
import { buildIndex } from './build/buildIndex';
import { openEmbeddedGeocoder } from './embeddedGeocoder';
import {
  createGeocodingService,
  type GeocodingService,
} from './geocodingService';
import { INDEX_VERSION } from './indexFormat';
import { createPhotonGeocoder } from './photonGeocoder';

export type { GeocodingService };

export const geocodingBuildStep: BuildStep = {
  version: INDEX_VERSION,
  build: buildIndex,
};

/** Opens the folder that `geocodingBuildStep` filled, and throws if it is damaged. */
export function openGeocoding(dir: string): GeocodingService {
  return createGeocodingService(openEmbeddedGeocoder(dir));
}

/** `bounds` keeps the answers inside the area that the server can route in. */
export function openPhotonGeocoding(
  url: string,
  bounds?: Bounds
): GeocodingService {
  return createGeocodingService(createPhotonGeocoder(url, bounds));
}
