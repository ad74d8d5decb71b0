import { afterAll, beforeAll, expect, it } from 'vitest';
import { drawDemoTown } from '../../demo';
import type { Vehicle } from '../../generated';
import { mockServer } from '../testing/mockServer';
import { osrmServer } from '../testing/osrmServer';
import { TestEngines } from '../testing/testEngines';
import { CAR, NIGHT, STAYING } from '../testing/testRoads';
import { valhallaServer } from '../testing/valhallaServer';
import type { Roads } from '..';
import { Routes } from './osrmReplies';
import { drivesOf } from './upstream';

const { map, landmarks, houses } = drawDemoTown();
const engines = new TestEngines(map);
const TRUCK: Vehicle = { type: 'truck' };
let plain: string;
let normalized: string;

beforeAll(async () => {
  plain = await engines.tiles('plain');
  normalized = await engines.tiles('normalized');
});
afterAll(() => engines.close());

function ask(
  roads: Roads,
  vehicle: Vehicle,
  coordinates = [landmarks.depot, landmarks.lodge]
) {
  return roads.matrix({ coordinates, vehicle, departAt: NIGHT }, STAYING);
}

async function valhallaUrl(...settings: Parameters<typeof valhallaServer>) {
  return (await engines.serve(valhallaServer(...settings))).url;
}

function refusal(cause: string) {
  return {
    code: 'unsupported_vehicle',
    status: 422,
    message: expect.stringContaining(cause),
  };
}

it('routes only ordinary cars with a Valhalla that lacks our rules, and says so', async () => {
  const warnings: string[] = [];
  const roads = await engines.open({
    valhallaUrl: await valhallaUrl(plain),
    logger: { info() {}, warn: (line) => warnings.push(line) },
  });
  expect(roads.capabilities().vehicleRules).not.toContain('heightM');
  expect((await ask(roads, CAR)).problems).toEqual([]);
  for (const vehicle of [
    TRUCK,
    { ...CAR, heightM: 2.4 },
    { ...CAR, hazmat: true },
  ])
    await expect(ask(roads, vehicle)).rejects.toMatchObject(
      refusal('route-optimizer normalize')
    );
  expect(warnings).toEqual([expect.stringContaining('only cars')]);
});

it('takes every field with a Valhalla that has our rules, but dangerous goods only in a truck', async () => {
  const roads = await engines.open({
    valhallaUrl: await valhallaUrl(normalized),
  });
  expect(roads.capabilities()).toMatchObject({
    fullMatrixKm: 150,
    vehicleRules: expect.arrayContaining(['heightM', 'tunnelCode']),
  });
  expect((await ask(roads, { ...TRUCK, tunnelCode: 'D' })).problems).toEqual(
    []
  );
  await expect(ask(roads, { type: 'van', hazmat: true })).rejects.toMatchObject(
    refusal('only for trucks')
  );
});

it('refuses to route through tolls when Valhalla would not exclude them', async () => {
  const roads = await engines.open({
    valhallaUrl: await valhallaUrl(normalized, { allowsExclusions: false }),
  });
  const vehicle = { ...CAR, avoidTolls: true };
  expect((await ask(roads, CAR)).problems).toEqual([]);
  await expect(ask(roads, vehicle)).rejects.toMatchObject(
    refusal('allow_hard_exclusions')
  );
  await expect(
    roads.legs(
      { vehicle, legs: [{ ...landmarks.tollRoad, departAt: NIGHT }] },
      STAYING
    )
  ).rejects.toMatchObject(refusal('allow_hard_exclusions'));
});

it('shrinks its blocks to the pairs that Valhalla allows', async () => {
  const [whole, inBlocks] = await Promise.all(
    [2500, 7].map(async (maxPairs) => {
      const roads = await engines.open({
        valhallaUrl: await valhallaUrl(normalized, { maxPairs }),
      });
      return (
        await ask(
          roads,
          CAR,
          [0, 300, 600, 900, 1200].map((at) => houses[at])
        )
      ).km;
    })
  );
  expect(inBlocks).toEqual(whole);
});

it('asks OSRM only for the vehicle whose rules its data has', async () => {
  const fallback = await valhallaUrl(normalized);
  const forTrucks = await engines.tiles(TRUCK);
  async function isAsked(tiles: string, declared: Vehicle, vehicle = declared) {
    const { url, calls } = await engines.serve(osrmServer(tiles));
    await ask(
      await engines.open({
        valhallaUrl: fallback,
        osrm: { url, vehicle: declared },
      }),
      vehicle
    );
    return calls.some((path) => path.startsWith('/table'));
  }
  expect(
    await isAsked(forTrucks, TRUCK, {
      ...TRUCK,
      heightM: null,
      avoidTolls: false,
    })
  ).toBe(true);
  expect(await isAsked(forTrucks, TRUCK, { ...TRUCK, heightM: 4.2 })).toBe(
    false
  );
  expect(await isAsked(forTrucks, CAR)).toBe(false);
  expect(await isAsked(plain, TRUCK)).toBe(false);
  expect(await isAsked(plain, CAR)).toBe(true);
});

it('takes OSRM’s negative distance for none', () => {
  expect(
    drivesOf(
      'OSRM',
      { durations: [[-0.1]], distances: [[-0.9]] },
      [[1], [2]],
      1
    )
  ).toEqual([[{ seconds: 0, metres: 0 }]]);
});

it('reads OSRM’s roundabouts, ferries and turns', () => {
  const steps = [
    [{ type: 'depart', modifier: 'left' }, 'residential: Mill Lane'],
    [{ type: 'rotary', modifier: 'right', exit: 2 }, 'primary: Quay Road'],
    [{ type: 'notification', modifier: 'straight' }, 'through: ', 'ferry'],
    [{ type: 'continue', modifier: 'uturn' }, 'Pier: East'],
  ].map(([maneuver, name, mode = 'driving']) => ({
    distance: 10,
    name,
    mode,
    maneuver: { ...(maneuver as object), location: [9, 47] },
  }));
  const { routes } = Routes.parse({
    waypoints: [],
    routes: [{ duration: 1, distance: 40, geometry: '', legs: [{ steps }] }],
  });
  expect(routes[0].steps).toMatchObject([
    { turn: 'depart', street: 'Mill Lane', lat: 47, lon: 9 },
    { turn: 'roundabout', street: 'Quay Road', exit: 2 },
    { turn: 'ferry', street: '' },
    { turn: 'u-turn', street: 'Pier: East' },
  ]);
});

it.each([
  [500, {}, 'status 500'],
  [200, '<html>', 'could not be read'],
])(
  'reports a reply of %i %j as the upstream being down',
  async (status, body, message) => {
    const { url } = await engines.serve(mockServer(() => [status, body]));
    for (const osrm of [undefined, { url, vehicle: CAR }])
      await expect(
        ask(await engines.open({ valhallaUrl: url, osrm }), CAR)
      ).rejects.toMatchObject({
        code: 'upstream_down',
        message: expect.stringContaining(message),
      });
  }
);

it('refuses a speed feed that a remote Valhalla would ignore', async () => {
  await expect(
    engines.open({
      valhallaUrl: await valhallaUrl(plain),
      speedFeed: 'speeds.csv',
    })
  ).rejects.toThrow('remote Valhalla');
});
