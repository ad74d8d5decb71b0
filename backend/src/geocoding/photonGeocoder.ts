import axios from 'axios';
import { z } from 'zod';

import { ApiError } from '../common';
import type { Bounds, GeocodeRequest, Suggestion } from '../generated';
import { isStreet } from './build/mapTags';
import { prominenceOf } from './build/placeTags';
import { formatAddress } from './formatAddress';
import {
  type Locality,
  type NameRow,
  postcodeKey,
  SOURCE,
  type Spot,
} from './indexFormat';
import type { Geocoder } from './ports';
import type { Gazetteer } from './search/gazetteer';
import { search } from './search/search';
import { bareAddress } from './text/bareAddress';
import { countryOf } from './text/countries';
import { mappedKeys } from './text/houseNumbers';
import type { NameKind } from './text/names';

const TIMEOUT_MS = 10_000;
const RESULTS = 20;
const GUESSES = 5;
const CONCURRENCY = 8;

const text = z.string().default('');
const reply = z.object({
  features: z.array(
    z.object({
      geometry: z.object({ coordinates: z.tuple([z.number(), z.number()]) }),
      properties: z.object({
        type: text,
        osm_key: text,
        osm_value: text,
        name: text,
        housenumber: text,
        street: text,
        postcode: text,
        locality: text,
        district: text,
        city: text,
        county: text,
        state: text,
        countrycode: z
          .string()
          .regex(/^[a-z]{2}$/i)
          .catch(''),
      }),
    })
  ),
});

type Feature = z.infer<typeof reply>['features'][number];

/** Photon always answers with its nearest guesses, so they are matched as the region's own index is. */
function gazetteerOf(features: Feature[]): Gazetteer {
  const names: NameRow[] = [];
  const spots: (Spot & { name: number })[] = [];
  const localities: Locality[] = [];
  for (const { geometry, properties: found } of features) {
    const [lon, lat] = geometry.coordinates;
    const { name, street, housenumber, postcode, city } = found;
    const country = found.countrycode.toUpperCase();
    const local = [city, found.district, found.locality].filter(Boolean);
    const wider = [found.county, found.state].filter(Boolean);
    const locality =
      localities.push({
        country,
        town: city,
        townIsOwn: city !== '',
        state: found.state,
        local,
        wider,
      }) - 1;
    const add = (
      kind: NameKind,
      title: string,
      details: Partial<Spot> = {}
    ): void => {
      const id =
        names.find((row) => row.kind === kind && row.text === title)?.id ??
        names.push({ id: names.length, kind, text: title }) - 1;
      spots.push({
        name: id,
        key: '',
        locality,
        lat,
        lon,
        source: SOURCE.mapped,
        number: '',
        street: '',
        postcode,
        postcodeIsOwn: Number(postcode !== ''),
        radiusM: 0,
        ...details,
      });
    };
    const road = street || found.locality || found.district;
    if (road && housenumber) {
      const { own, covered } = mappedKeys(housenumber, countryOf(country));
      add('street', road);
      for (const key of [...own, ...covered])
        add('street', road, { key, number: housenumber });
    }
    if (!name) continue;
    const tags = { name, [found.osm_key]: found.osm_value };
    if (isStreet(tags)) add('street', name);
    else if (
      ['place', 'boundary'].includes(found.osm_key) &&
      found.type !== 'house'
    )
      add('area', name);
    else
      add('place', name, {
        street,
        number: housenumber,
        source: prominenceOf(tags),
      });
  }
  return {
    namesIn: () => names,
    namesStarting: () => [],
    streetsWithPostcode: (code) =>
      names.filter(
        ({ id, kind }) =>
          kind === 'street' &&
          spots.some(
            (spot) =>
              spot.name === id &&
              postcodeKey(spot.postcode) === code &&
              countryOf(localities[spot.locality].country).hasStreetPostcodes
          )
      ),
    spots: ({ id }, key = '') =>
      spots.filter((spot) => spot.name === id && spot.key === key),
    housesNearNumber: ({ id }, within, _, limit) =>
      spots
        .filter(
          (spot) =>
            spot.name === id &&
            spot.key !== '' &&
            within.includes(spot.locality)
        )
        .slice(0, limit),
    locality: (id) => localities[id],
    postcodeUses: () => [],
  };
}

function guessOf({ geometry, properties: found }: Feature): Suggestion {
  const [lon, lat] = geometry.coordinates;
  const parts = { ...found, number: found.housenumber, town: found.city };
  return {
    address: formatAddress(parts, countryOf(found.countrycode.toUpperCase())),
    lat,
    lon,
    exact: false,
  };
}

export function createPhotonGeocoder(url: string, bounds?: Bounds): Geocoder {
  const client = axios.create({
    baseURL: url,
    timeout: TIMEOUT_MS,
    maxRedirects: 0,
  });
  const bbox =
    bounds && [bounds.west, bounds.south, bounds.east, bounds.north].join(',');

  async function ask(
    { query, near }: GeocodeRequest,
    signal?: AbortSignal
  ): Promise<Feature[]> {
    try {
      const { data } = await client.get<unknown>('api', {
        params: { q: bareAddress(query), limit: RESULTS, bbox, ...near },
        signal,
      });
      return reply.parse(data).features;
    } catch (error) {
      // The cause is left out, since it holds the address and would reach the log.
      const status = axios.isAxiosError(error) ? error.response?.status : 200;
      throw new ApiError(
        'upstream_down',
        status === undefined
          ? 'The Photon server did not answer.'
          : status === 200
            ? 'The geocoding server did not answer as Photon does.'
            : `The Photon server answered ${status}.`
      );
    }
  }

  return {
    source: 'photon',
    concurrency: CONCURRENCY,
    async search(request, signal): Promise<Suggestion[]> {
      const features = await ask(request, signal);
      const matched = search(gazetteerOf(features), request);
      return matched.length > 0
        ? matched
        : features.slice(0, GUESSES).map(guessOf);
    },
    close: () => undefined,
  };
}
