import { greatCircleKm, type Point } from '../geo';
import {
  addStops,
  BUILT_IN_VEHICLES,
  callsAhead,
  defaultStopDetails,
  hasEstimatedLegs,
  type Plan,
  pointOf,
  routeTotalsOf,
  stopsOf,
} from '../model';
import { RoadTable } from '../travel';
import { optimizePlan, retimePlan } from './optimize';
import { reorderPlan } from './reorder';
import { beforeAll, expect, test } from 'vitest';
import {
  draftPlan,
  type FakePorts,
  fakePorts,
  type FakeRoads,
  jobFor,
  NOW,
  optimized,
  testContext,
} from '../planningFixtures';

// Two shores of a gulf that can only be passed at its northern end.
const HEAD_OF_GULF = { lat: 53, lon: 15 };
const isEast = ({ lon }: Point) => lon > HEAD_OF_GULF.lon;

function road(from: Point, to: Point) {
  const km =
    1.2 *
    (isEast(from) === isEast(to)
      ? greatCircleKm(from, to)
      : greatCircleKm(from, HEAD_OF_GULF) + greatCircleKm(HEAD_OF_GULF, to));
  return { km, minutes: 8 + km * (from.lat < to.lat ? 0.7 : 0.72) };
}

const spread = (index: number, step: number) => (index * step) % 1;
const visits = Array.from({ length: 80 }, (_, index) => ({
  lat: 47 + 5.8 * spread(index, 0.7549),
  lon: 15 + (index % 2 ? 1 : -1) * (0.15 + 4 * spread(index, 0.5698)),
}));
const draft = draftPlan({ visits, returnToStart: true });

function slowPorts(roads: FakeRoads = {}): FakePorts {
  return fakePorts({ road, fullMatrixKm: 150, ...roads });
}

function pairsAsked({ matrixCalls, legsCalls }: FakePorts) {
  return [
    ...matrixCalls.map((call) => call.sources!.length * call.targets!.length),
    ...legsCalls.map((call) => call.legs.length),
  ].reduce((a, b) => a + b, 0);
}

function expectRoutedLegs(plan) {
  const legs = callsAhead(plan).map(({ call }) => call.leg);
  const points = [...stopsOf(plan), plan.start].map(pointOf);
  legs.forEach((leg, index) => {
    expect(leg?.estimated).toBe(false);
    expect(leg?.km).toBeCloseTo(road(points[index], points[index + 1]).km, 3);
  });
}

const ports = slowPorts();
let wide: { plan: Plan; table: RoadTable };
beforeAll(async () => {
  wide = await optimized(draft, ports, { searchWork: 300 });
});

test('a quick server is asked for every pair, however wide the route', async () => {
  expect(
    (await optimized(draft, fakePorts({ road }), { searchWork: 1 })).table.facts
      .isWide
  ).toBe(false);
});

test('a slow one is asked for under half, and the route is as good, on routed legs alone', async () => {
  const exact = await optimized(draft, fakePorts({ road }), {
    searchWork: 600,
  });
  expect(pairsAsked(ports)).toBeLessThan((81 * 81) / 2);
  expectRoutedLegs(wide.plan);
  expect(routeTotalsOf(wide.plan).drive).toBeLessThan(
    routeTotalsOf(exact.plan).drive * 1.01
  );
});

test('a slow server in a city is still asked for every pair', async () => {
  const city = draftPlan({
    visits: visits.map(({ lat, lon }) => ({
      lat: 52 + lat / 100,
      lon: 13 + lon / 100,
    })),
  });
  expect(
    (await optimized(city, slowPorts(), { searchWork: 1 })).table.facts.isWide
  ).toBe(false);
});

test('an offline drag onto an unrouted pair is "about" right until it is routed', async () => {
  const { plan, table } = wide;
  const moved = reorderPlan(
    plan,
    { stopId: plan.visits[10].id, toIndex: 55 },
    { vehicle: BUILT_IN_VEHICLES.car, table, now: NOW }
  );
  if (moved.kind !== 'planned') throw new Error(moved.kind);
  expect(hasEstimatedLegs(moved.plan)).toBe(true);
  const routed = await retimePlan(jobFor(moved.plan, { table }), slowPorts());
  if (routed.kind !== 'planned') throw new Error(routed.kind);
  expect(routed.plan.visits[55].id).toBe(plan.visits[10].id);
  expectRoutedLegs(routed.plan);
  expect(
    Math.abs(routeTotalsOf(moved.plan).km / routeTotalsOf(routed.plan).km - 1)
  ).toBeLessThan(0.05);
});

test('one more stop needs few pairs, and leaves the order alone', async () => {
  const later = slowPorts();
  const grown = addStops(
    wide.plan,
    [{ ...defaultStopDetails(), address: '50.1, 12.2' }],
    testContext('new')
  ).plan;
  const { plan } = await optimized(grown, later, { table: wide.table });
  expect(pairsAsked(later)).toBeLessThan(pairsAsked(ports) / 10);
  expect(
    plan.visits.map((stop) => stop.id).filter((id) => id !== 'new-1')
  ).toEqual(wide.plan.visits.map((stop) => stop.id));
  expectRoutedLegs(plan);
});

test('a stop overseas or off the map is named', async () => {
  const { id } = draft.visits[7];
  const { lat } = visits[7];
  const island = slowPorts({
    road: (from, to) =>
      from.lat === lat || to.lat === lat ? null : road(from, to),
  });
  expect(await optimizePlan(jobFor(draft), island)).toMatchObject({
    kind: 'no-road',
    stopIds: [id],
  });
  const offMap = slowPorts({
    problemAt: (point) => (point.lat === lat ? 'off_map' : null),
  });
  expect(await optimizePlan(jobFor(draft), offMap)).toMatchObject({
    kind: 'road-problems',
    problems: [{ stopId: id }],
  });
  expect(offMap.matrixCalls).toHaveLength(1);
});
