import { setImmediate } from 'node:timers/promises';

import type { Geocoder } from './ports';
import { AddressIndex } from './search/AddressIndex';
import { search } from './search/search';
import { countriesNamed } from './text/countries';

/** Throws if the folder holds no finished index. */
export function openEmbeddedGeocoder(dir: string): Geocoder {
  const index = new AddressIndex(dir);
  // Reads the word lists now, so that the first request does not wait for them.
  countriesNamed('');
  return {
    source: 'embedded',
    concurrency: 1,
    async search(request, signal) {
      // A search blocks, so other requests get their turn between those of a batch.
      await setImmediate(undefined, { signal });
      return search(index, request);
    },
    close: () => index.close(),
  };
}
