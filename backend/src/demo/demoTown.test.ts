import { afterAll, beforeAll, expect, test } from 'vitest';
import { drawDemoTown } from '.';
import { startTestServer } from '../testing';

const { houses, landmarks } = drawDemoTown();
const { depot, oneWay, lowBridge, weakBridge, tollRoad, lodge, island } =
  landmarks;

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

async function post(path, body) {
  const headers = { 'content-type': 'application/json' };
  return (
    await fetch(server.url + path, {
      method: 'POST',
      headers,
      body: JSON.stringify(body),
    })
  ).json();
}

function matrix(coordinates, vehicle, block = {}) {
  return post('/matrix', {
    coordinates,
    vehicle: { type: 'van', ...vehicle },
    departAt: '2027-03-02T09:00:00Z',
    ...block,
  });
}

async function drive({ from, to }, vehicle) {
  const { km, minutes } = await matrix([from, to], vehicle);
  return { km: km[0][1], minutes: minutes[0][1] };
}

const spread = houses.filter((_, index) => index % 12 === 0);

test('has a few thousand distinct addresses, found where they stand', async () => {
  expect(houses.length).toBeGreaterThan(3000);
  expect(new Set(houses.map(({ address }) => address)).size).toBe(
    houses.length
  );
  const wanted = [...spread, depot, lodge, island];
  expect(
    await post('/geocode/batch', {
      queries: wanted.map(({ address }) => address),
    })
  ).toMatchObject(
    wanted.map(({ lat, lon }) => [
      { lat: expect.closeTo(lat, 4), lon: expect.closeTo(lon, 4), exact: true },
    ])
  );
});

test('a truck that avoids tolls gets to the houses and back', async () => {
  for (const block of [{ sources: [0] }, { targets: [0] }]) {
    const { km, problems } = await matrix(
      [depot, ...spread],
      { type: 'truck', avoidTolls: true },
      block
    );
    expect(problems).toEqual([]);
    expect(km.flat()).not.toContain(null);
  }
});

test('a one-way street is driven round the block', async () => {
  expect((await drive(oneWay)).km).toBeCloseTo(0.09, 1);
  expect(
    (await drive({ from: oneWay.to, to: oneWay.from })).km
  ).toBeGreaterThan(0.4);
});

test.each([
  [
    'low',
    lowBridge,
    { heightM: lowBridge.limitM - 0.2 },
    { heightM: lowBridge.limitM + 0.2 },
  ],
  [
    'weak',
    weakBridge,
    { weightT: weakBridge.limitT - 1 },
    { weightT: weakBridge.limitT + 1 },
  ],
])('the %s bridge turns a large van away', async (_, trip, small, large) => {
  expect((await drive(trip, small)).km).toBeLessThan(0.4);
  expect((await drive(trip, large)).km).toBeGreaterThan(1);
});

test('the toll road saves time, and is the only way to the lodge', async () => {
  expect((await drive(tollRoad, { avoidTolls: true })).minutes).toBeGreaterThan(
    (await drive(tollRoad)).minutes + 2
  );
  expect((await matrix([depot, houses[0], lodge])).problems).toEqual([]);
  expect(
    (await matrix([depot, houses[0], lodge], { avoidTolls: true })).problems
  ).toEqual([{ index: 2, reason: 'toll_only' }]);
});

test('no road leads to the island', async () => {
  for (const vehicle of [
    { type: 'car' },
    { type: 'truck', avoidTolls: true },
  ]) {
    expect(
      (await matrix([depot, houses[0], island], vehicle)).problems
    ).toEqual([{ index: 2, reason: 'no_road' }]);
    expect((await matrix([island, depot], vehicle)).problems).toEqual([
      { index: 0, reason: 'no_road' },
    ]);
  }
});

test('has street tiles', async () => {
  const tile = await fetch(`${server.url}/tiles/12/986/1515`);
  expect(await tile.text()).toContain('Main Street');
});
