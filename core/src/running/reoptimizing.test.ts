import { expect, it } from 'vitest';
import { between, findStop, routeTotalsOf } from '../model';
import { fakePorts, north, optimized } from '../planningFixtures';
import { runOf } from '../runningFixtures';
import { originOf } from './progress';
import { weighReordering } from './reoptimizing';
import { withRetriesHeldBack } from './retry';

async function weigh(run, position, ports) {
  const { now, ...roads } = run.at('09:00');
  const origin = originOf(run.plan, now, position);
  const { plan, table } = await optimized(
    withRetriesHeldBack(run.plan),
    ports,
    {
      ...roads,
      origin,
    }
  );
  return weighReordering(run.plan, plan, origin.at, { ...roads, table });
}

async function farthestFirst(stops) {
  const run = (await runOf({}, stops)).act('start', '09:00');
  return run.act('do-next', '09:00', { stopId: run.idOf(stops.length) });
}

it('offers an order that saves a real drive', async () => {
  expect(await weigh(await farthestFirst([{}, {}, {}]))).toMatchObject({
    isWorthIt: true,
    moved: 1,
    change: { drive: -900 },
  });
});

it('keeps the order for a gain of a minute, unless that saves a window', async () => {
  const stops = [north(5), north(6)];
  const run = await farthestFirst(stops);
  expect(await weigh(run)).toMatchObject({
    isWorthIt: false,
    kept: { visits: run.plan.visits },
  });
  stops[0].hours = between(null, '09:16');
  expect((await weigh(await farthestFirst(stops))).isWorthIt).toBe(true);
});

it('between two stops, keeps the distance driven and takes it for no gain', async () => {
  const run = (await runOf()).act('start', '08:50').act('deliver', '08:56');
  const { kept, change } = await weigh(run, north(9));
  expect(change.drive).toBe(0);
  expect(routeTotalsOf(kept).km).toBeCloseTo(15);
  run.plan = kept;
  expect(run.etas()[1]).toBe('09:01');
});

it('plans from the last stop when the position is off the map', async () => {
  const run = (await runOf()).act('start', '08:50').act('deliver', '08:56');
  const ports = fakePorts({
    problemAt: ({ lat }) => (lat > north(50).lat ? 'off_map' : null),
  });
  run.plan = (await weigh(run, north(99), ports)).kept;
  expect(run.etas()[1]).toBe('09:05');
});

it('does not go straight back to a door that has just failed, unless it would close', async () => {
  async function orderAfterRetry(first) {
    const run = await runOf({}, [first, north(10), north(15), north(20)]);
    run.act('start', '08:50').act('fail', '09:00', { reason: 'Nobody there' });
    run.act('retry', '09:00', { stopId: run.idOf(1) });
    run.act('do-next', '09:00', { stopId: run.idOf(3) });
    const { hours } = findStop(run.plan, run.idOf(1));
    run.plan = (await weigh(run)).offered;
    expect(findStop(run.plan, run.idOf(1)).hours).toEqual(hours);
    return run.order();
  }
  expect(await orderAfterRetry(north(5))).toBe('2p 3p 4p 1p');
  expect(
    await orderAfterRetry({ ...north(5), hours: between(null, '09:30') })
  ).toBe('1p 2p 3p 4p');
});

it('holds a shop back for an hour, and leaves it its later hours', async () => {
  const hoursFrom = (start) => ({
    kind: 'once',
    date: '2027-03-02',
    windows: [
      { start, end: '10:30', endsAfterDays: 0 },
      { start: '13:00', end: '18:00', endsAfterDays: 0 },
    ],
  });
  const run = await runOf({}, [{ hours: hoursFrom('08:00') }, {}]);
  run.act('start', '08:50').act('fail', '09:00', { reason: 'Closed' });
  run.act('retry', '09:00', { stopId: run.idOf(1) });
  expect(withRetriesHeldBack(run.plan).visits[1].hours).toEqual(
    hoursFrom('10:00')
  );
});
