import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';

import { type GeocodingService, openPhotonGeocoding } from './index';

function feature(lon: number, lat: number, properties: object) {
  const place = {
    city: 'Berlin',
    state: 'Berlin',
    country: 'Deutschland',
    countrycode: 'DE',
    osm_id: 1,
    osm_type: 'W',
  };
  return {
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [lon, lat] },
    properties: { ...place, ...properties },
  };
}

const FEATURES = [
  feature(13.24, 52.51, {
    type: 'house',
    osm_key: 'leisure',
    name: 'Olympiastadion',
    street: 'Olympischer Platz',
    housenumber: '3',
    postcode: '14053',
  }),
  feature(13.25, 52.52, {
    type: 'street',
    osm_key: 'highway',
    name: 'Olympischer Platz',
    postcode: '14053',
  }),
  feature(13.32, 52.5, {
    type: 'house',
    osm_key: 'building',
    street: 'Goethestraße',
    housenumber: '5',
    postcode: '10623',
  }),
  feature(13.52, 52.46, {
    type: 'house',
    osm_key: 'building',
    street: 'Goethestraße',
    housenumber: '5',
    postcode: '12459',
  }),
];

let reply: { status: number; body: object };
let requests: URL[];
let service: GeocodingService;
const server = createServer((request, response) => {
  requests.push(new URL(request.url ?? '', 'http://localhost'));
  if (reply.status === 0) return void request.destroy();
  response
    .writeHead(reply.status, { 'content-type': 'application/json' })
    .end(JSON.stringify(reply.body));
});

beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  service = openPhotonGeocoding(`http://127.0.0.1:${port}/photon`, {
    south: 52,
    west: 13,
    north: 53,
    east: 14,
  });
});
afterAll(() => {
  server.closeAllConnections();
  server.close();
});
beforeEach(() => {
  requests = [];
  reply = {
    status: 200,
    body: { type: 'FeatureCollection', features: FEATURES },
  };
});

it('asks as Photon documents, and reads longitude first', async () => {
  const query = 'A&B GmbH, Olympischer Pl. 3, Berlin';
  expect(
    await service.geocode({ query, near: { lat: 52.5, lon: 13.4 } })
  ).toEqual([
    {
      address: 'Olympischer Platz 3, 14053 Berlin',
      lat: 52.51,
      lon: 13.24,
      exact: true,
    },
  ]);
  expect(requests[0].pathname).toBe('/photon/api');
  expect(Object.fromEntries(requests[0].searchParams)).toEqual({
    q: 'Olympischer Pl. 3, Berlin',
    limit: '20',
    lat: '52.5',
    lon: '13.4',
    bbox: '13,52,14,53',
  });
});

it.each([
  [
    'Acme Tools Inc, 3 Elm Ct Apt 4B, Springfield, IL 62701',
    '3 Elm Ct, Springfield, IL 62701',
  ],
  ['Flat 2, 12 St Marys Rd, Bristol', '12 St Marys Rd, Bristol'],
  ['John Smith, 1600 Main St #12, 2nd Floor, Salem', '1600 Main St, Salem'],
  [
    'c/o Jan Novak, Goethestr. 5, 2. OG, 10623 Berlin',
    'Goethestr. 5, 10623 Berlin',
  ],
  ['4 rue Foch, CS 70012, 34000 Montpellier', '4 rue Foch, 34000 Montpellier'],
  ['Piotrkowska 104 m. 12, Łódź', 'Piotrkowska 104, Łódź'],
  ...[
    '210 W 5th St, Miami, FL 33101',
    'Via Giuseppe Verdi, 12, Milano',
    'Nordlicht GmbH, 10623 Berlin',
    'Am Hof 4, 1010 Wien',
    'Hof 4, 5310 Mondsee',
    '31 Avenue N, Brooklyn',
  ].map((query) => [query, query]),
])('asks for %s as %s', async (query, asked) => {
  await service.geocode({ query });
  expect(requests[0].searchParams.get('q')).toBe(asked);
});

it('takes a bus stop for no street, and prefers the sight', async () => {
  const name = 'Schloss Bellevue';
  reply.body.features = [
    feature(13.36, 52.52, {
      name,
      type: 'street',
      osm_key: 'highway',
      osm_value: 'bus_stop',
    }),
    feature(13.35, 52.52, {
      name,
      type: 'house',
      osm_key: 'historic',
      osm_value: 'castle',
    }),
  ];
  expect(await service.geocode({ query: name })).toMatchObject([
    { lon: 13.35, exact: true },
  ]);
});

it('accepts only what agrees with the whole query', async () => {
  const queries = [
    'Olympiastadion Berlin',
    'Goethestr. 5, 12459 Berlin',
    'Goethestraße 5, Berlin',
    'Olympischer Platz 4, Berlin',
    'Olympischer Platz 3, Hamburg',
    'Olympischer Platz',
  ];
  const lists = await service.geocodeBatch({ queries });
  expect(
    lists.map((list) =>
      list.length === 1 && list[0].exact ? list[0].lon : list.length > 0
    )
  ).toEqual([13.24, 13.52, true, true, true, true]);
});

it("offers Photon's own guesses when none can be checked", async () => {
  const suggestions = await service.geocode({ query: 'Hertha home ground' });
  expect(suggestions[0]).toEqual({
    address: 'Olympiastadion, Olympischer Platz 3, 14053 Berlin',
    lat: 52.51,
    lon: 13.24,
    exact: false,
  });
});

it.each([
  [400, { message: 'missing search term' }, 'The Photon server answered 400.'],
  [200, { results: [] }, 'The geocoding server did not answer as Photon does.'],
  [0, {}, 'The Photon server did not answer.'],
])(
  'fails, and does not answer "not found", on status %i',
  async (status, body, message) => {
    reply = { status, body };
    const queries = Array.from(
      { length: 100 },
      (_, at) => `Goethestraße ${at}`
    );
    await expect(service.geocodeBatch({ queries })).rejects.toMatchObject({
      code: 'upstream_down',
      message,
    });
    expect(requests.length).toBeLessThan(20);
  }
);
