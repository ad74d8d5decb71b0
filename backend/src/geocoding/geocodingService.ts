import {
  formatCoordinates,
  parseCoordinates,
  pinsInLink,
} from '@route-optimizer/core/geo';

import type {
  GeocodeBatchRequest,
  GeocodeRequest,
  Suggestion,
} from '../generated';
import type { Geocoder } from './ports';
import { locateShortPlusCode } from './shortPlusCodes';

export interface GeocodingService {
  readonly source: Geocoder['source'];
  geocode(request: GeocodeRequest, signal?: AbortSignal): Promise<Suggestion[]>;
  geocodeBatch(
    request: GeocodeBatchRequest,
    signal?: AbortSignal
  ): Promise<Suggestion[][]>;
  close(): void;
}

export function createGeocodingService(geocoder: Geocoder): GeocodingService {
  async function geocode(
    request: GeocodeRequest,
    signal?: AbortSignal
  ): Promise<Suggestion[]> {
    const point = parseCoordinates(request.query);
    if (point)
      return [{ address: formatCoordinates(point), ...point, exact: true }];
    // A link without a position may name its place in words.
    const asked = {
      ...request,
      query: pinsInLink(request.query)?.at(-1) ?? request.query,
    };
    return (
      (await locateShortPlusCode(geocoder, asked, signal)) ??
      geocoder.search(asked, signal)
    );
  }

  async function geocodeBatch(
    { queries, near }: GeocodeBatchRequest,
    signal?: AbortSignal
  ): Promise<Suggestion[][]> {
    const answers = new Map<string, Suggestion[]>();
    const waiting = [...new Set(queries)];
    async function work(): Promise<void> {
      try {
        for (
          let query = waiting.pop();
          query !== undefined;
          query = waiting.pop()
        )
          answers.set(query, await geocode({ query, near }, signal));
      } finally {
        // After a failure the others stop too.
        waiting.length = 0;
      }
    }
    await Promise.all(Array.from({ length: geocoder.concurrency }, work));
    return queries.map((query) => answers.get(query) ?? []);
  }

  return {
    source: geocoder.source,
    geocode,
    geocodeBatch,
    close: () => geocoder.close(),
  };
}
