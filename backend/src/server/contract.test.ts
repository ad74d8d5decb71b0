import polyline from '@mapbox/polyline';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { validatorFor } from '../app';
import { drawDemoTown } from '../demo';
import document from '../generated/openapi.json';
import { MAX_IMAGE_BYTES } from '../recognition';
import { startTestServer } from '../testing';

const { houses } = drawDemoTown();
const [a, b, c] = [10, 900, 2500].map((index) => ({
  lat: houses[index].lat,
  lon: houses[index].lon,
}));
const TRIP = {
  vehicle: { type: 'car' },
  departAt: '2027-03-02T08:00:00-06:00',
};
const MATRIX = { ...TRIP, coordinates: [a, b, c] };

function upload(field, bytes) {
  const form = new FormData();
  form.append(field, new Blob([bytes]), 'photo.jpg');
  return form;
}

describe.each([
  ['the demo town', {}],
  ['the stand-in', { standIn: true }],
])('%s', (_, options) => {
  let server;
  beforeAll(async () => void (server = await startTestServer(options)));
  afterAll(() => server.close());

  /** Also checks the answer against the OpenAPI file. */
  async function call(path, body, type = 'application/json') {
    const init =
      body instanceof FormData
        ? { body }
        : {
            body: typeof body === 'string' ? body : JSON.stringify(body),
            headers: { 'content-type': type },
          };
    const response = await fetch(
      server.url + path,
      body === undefined ? {} : { method: 'POST', ...init }
    );
    const answer = await response.json();
    const { schema } = response.ok
      ? Object.values(document.paths[path])[0].responses[200].content[
          'application/json'
        ]
      : document.components.responses.Failure.content['application/json'];
    expect(validatorFor(schema)(answer)).toBeUndefined();
    // A slow machine may still be weighing the roads.
    if (answer.code === 'busy') return call(path, body, type);
    return response.ok ? answer : { status: response.status, ...answer };
  }

  test('says what it is', async () => {
    const { region, sources } = await call('/status');
    expect([region.demo, sources.roads]).toEqual(
      options.standIn ? [false, ['stand-in']] : [true, ['embedded']]
    );
  });

  test('geocodes the same alone and in a batch', async () => {
    const queries = [
      houses[10].address,
      'nowhere at all',
      '42.32, -93.31',
      ' ',
    ];
    const batch = await call('/geocode/batch', { queries });
    expect(batch).toMatchObject([
      [{ exact: true }],
      [],
      [{ lat: 42.32, lon: -93.31, exact: true }],
      [],
    ]);
    expect(await call('/geocode', { query: queries[0] })).toEqual(batch[0]);
  });

  test('a block of the matrix equals that part of the whole', async () => {
    const { minutes, km, weatherFactor, hourlyFactors, problems } = await call(
      '/matrix',
      MATRIX
    );
    expect([
      minutes[1][1],
      km[1][1],
      weatherFactor,
      hourlyFactors[0],
      problems,
    ]).toEqual([0, 0, 1, 1, []]);
    expect(km[0][1]).toBeGreaterThan(0.1);
    const block = await call('/matrix', {
      ...MATRIX,
      sources: [2, 0],
      targets: [1],
    });
    expect(block.minutes).toEqual([
      [expect.closeTo(minutes[2][1])],
      [expect.closeTo(minutes[0][1])],
    ]);
  });

  test('a leg agrees with the matrix and runs between its ends', async () => {
    const [leg] = await call('/legs', {
      vehicle: TRIP.vehicle,
      legs: [{ from: a, to: b, departAt: TRIP.departAt }],
    });
    expect(leg.km).toBeCloseTo((await call('/matrix', MATRIX)).km[0][1], 1);
    const line = polyline.decode(leg.line, 6);
    expect([line[0], line.at(-1)]).toEqual(
      [a, b].map(({ lat, lon }) => [
        expect.closeTo(lat, 3),
        expect.closeTo(lon, 3),
      ])
    );
  });

  test.each([
    [
      'the ends of the earth',
      { coordinates: [{ lat: 90, lon: 180 }, { lat: -90, lon: -180 }, a] },
    ],
    ['one point twice', { coordinates: [a, a], sources: [0, 0] }],
    ['the year 1', { departAt: '0001-01-01T00:00:00Z' }],
    ['the year 9999', { departAt: '9999-12-31T23:59:59-23:59' }],
    [
      'the largest vehicle',
      {
        vehicle: { type: 'truck', heightM: 10, weightT: 100, maxSpeedKmh: 10 },
      },
    ],
    [
      'the smallest vehicle',
      {
        vehicle: { type: 'van', heightM: 0.5, weightT: 0.1, maxSpeedKmh: 250 },
      },
    ],
  ])('answers for %s', async (_, change) => {
    const request = { ...MATRIX, ...change };
    const { vehicle, departAt, coordinates } = request;
    expect((await call('/matrix', request)).minutes).toHaveLength(
      coordinates.length
    );
    expect(
      await call('/legs', {
        vehicle,
        legs: [{ from: coordinates[0], to: coordinates[1], departAt }],
      })
    ).toHaveLength(1);
  });

  test.each([
    [
      '/geocode',
      { query: 'x'.repeat(501) },
      400,
      'query must have at most 500 characters',
    ],
    ['/geocode', { query: 12 }, 400, 'query must be string'],
    ['/geocode', {}, 400, "required property 'query'"],
    ['/geocode', 'null', 400, 'The body must be object'],
    ['/geocode', '{"query":', 400, 'not valid JSON'],
    ['/geocode', { query: 'x'.repeat(2 ** 20) }, 413, 'at most 1 MB'],
    [
      '/geocode/batch',
      { queries: Array(501).fill('a') },
      400,
      'queries must have at most 500 items',
    ],
    [
      '/matrix',
      { ...MATRIX, coordinates: [{ lat: null, lon: 0 }] },
      400,
      'coordinates.0.lat must be number',
    ],
    [
      '/matrix',
      { ...MATRIX, coordinates: [a, { lat: 91, lon: 0 }] },
      400,
      'coordinates.1.lat must be <= 90',
    ],
    [
      '/matrix',
      { ...MATRIX, coordinates: Array(501).fill(a) },
      400,
      'at most 500 items',
    ],
    [
      '/matrix',
      { ...MATRIX, coordinates: Array(203).fill(a) },
      413,
      '202 × 202 pairs',
    ],
    [
      '/matrix',
      { ...MATRIX, targets: [3] },
      400,
      'targets must be positions in coordinates',
    ],
    [
      '/matrix',
      { ...MATRIX, vehicle: { type: 'bike' } },
      400,
      'one of car, van, truck',
    ],
    [
      '/matrix',
      { ...MATRIX, vehicle: { type: 'truck', height: 4 } },
      400,
      'vehicle has no field called height',
    ],
    [
      '/matrix',
      { ...MATRIX, departAt: '2027-03-02T08:00:00' },
      400,
      'with Z or an offset',
    ],
    [
      '/matrix',
      { ...MATRIX, departAt: '2027-02-30T08:00:00Z' },
      400,
      'departAt must be an instant',
    ],
    ['/matrix', upload('image', 'x'), 400, 'The body must be object'],
    ['/recognize', {}, 400, 'multipart/form-data'],
    ['/recognize', upload('picture', 'x'), 400, 'named "image"'],
    ['/recognize', upload('image', 'not a picture'), 422, ''],
    [
      '/recognize',
      upload('image', Buffer.alloc(MAX_IMAGE_BYTES + 1)),
      413,
      'at most 20 MB',
    ],
    ['/tiles/16/0/0', undefined, 400, 'z must be <= 15'],
    ['/tiles/2/4/0', undefined, 400, 'below 4 at zoom 2'],
    ['/elsewhere', undefined, 404, 'no such call'],
  ])(
    'refuses bad call %# to %s, naming the cause',
    async (path, body, status, cause) => {
      expect(await call(path, body)).toMatchObject({
        status,
        message: expect.stringContaining(cause),
      });
    }
  );

  test('refuses a body that is not sent as JSON', async () => {
    expect(await call('/geocode', { query: 'a' }, 'text/plain')).toMatchObject({
      status: 400,
      message: 'Send the body as application/json.',
    });
  });
});
