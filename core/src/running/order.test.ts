import { describe, expect, it } from 'vitest';
import { attemptsAt, NO_LOAD, routeTotalsOf, statusOf } from '../model';
import { runOf } from '../runningFixtures';
import { firstWithoutRoom, loadingList, unloadingList } from './loading';
import { doNext } from './order';
import { canRetry } from './retry';

const CLOSED = { reason: 'Closed' };
const kg = (weightKg, more = {}) => ({
  load: { ...NO_LOAD, weightKg },
  ...more,
});
const capacity = { weightKg: 100, volumeM3: null, parcels: null };

describe('trying again', () => {
  it('puts the stop last, and keeps its first attempt and both drives', async () => {
    const run = (await runOf())
      .act('start', '09:00')
      .act('fail', '09:05', CLOSED);
    const stopId = run.idOf(1);
    expect(run.act('retry', '09:05', { stopId }).order()).toBe('2p 3p 1p');
    expect(run.etas()).toEqual(['09:10', '09:25', '09:45']);
    run.act('deliver', '09:20').act('deliver', '09:30').act('deliver', '09:50');
    expect(attemptsAt(run.plan, stopId)).toMatchObject([
      CLOSED,
      { status: 'delivered' },
    ]);
    expect(routeTotalsOf(run.plan).km).toBeCloseTo(25);
  });

  it('reopens a route that has just completed, but not the next day', async () => {
    const run = await runOf({}, [{}, {}]);
    run.act('start', '09:00').act('skip', '09:00').act('deliver', '09:20');
    const stopId = run.idOf(1);
    expect(canRetry(run.plan, stopId, '2027-03-03T08:00:00Z')).toBe(false);
    expect(canRetry(run.plan, run.idOf(2), run.at('09:21').now)).toBe(false);
    run.act('retry', '09:21', { stopId });
    expect([statusOf(run.plan), run.etas()[1]]).toEqual(['active', '09:26']);
  });
});

describe('a pair', () => {
  const stops = [
    kg(40, { task: 'collection', shipment: 'A' }),
    {},
    { shipment: 'A' },
  ];

  it('is not delivered before it is collected', async () => {
    const run = (await runOf({}, stops)).act('start', '09:00');
    expect(doNext(run.plan, run.idOf(3), run.at('09:00')).kind).toBe(
      'not-collected'
    );
    run
      .act('deliver', '09:10')
      .act('do-next', '09:10', { stopId: run.idOf(3) });
    expect(run.order()).toBe('1d 3p 2p');
  });

  it.each(['fail', 'skip'])(
    'loses its delivery on a %s of its collection, until that is tried again',
    async (kind) => {
      const run = (await runOf({}, stops))
        .act('start', '09:00')
        .act(kind, '09:05', CLOSED);
      expect(run.act('retry', '09:06', { stopId: run.idOf(3) }).order()).toBe(
        `1${kind[0]} 3s 2p`
      );
      expect(run.act('retry', '09:06', { stopId: run.idOf(1) }).order()).toBe(
        '2p 1p 3p'
      );
      expect(run.plan.schedule.peakLoad.weightKg).toBe(40);
    }
  );
});

describe('what is aboard', () => {
  const stops = [kg(80), kg(60, { task: 'collection' })];

  it('forbids a collection that has no room yet', async () => {
    const run = (await runOf({}, stops, { capacity })).act('start', '09:00');
    expect(doNext(run.plan, run.idOf(2), run.at('09:00')).kind).toBe(
      'overload'
    );
    expect(firstWithoutRoom(run.plan, capacity)).toBeUndefined();
    run.act('fail', '09:05', CLOSED);
    expect(firstWithoutRoom(run.plan, capacity).id).toBe(run.idOf(2));
  });

  it('is loaded a trip at a time, the last stop first', async () => {
    const run = await runOf({}, [kg(50), kg(50), kg(50), kg(50)], {
      capacity,
      reloadMin: 20,
    });
    const loading = () => loadingList(run.plan).map(({ id }) => id);
    expect(loading()).toEqual([2, 1].map(run.idOf));
    const { km } = routeTotalsOf(run.plan);
    run.act('start', '09:00').act('deliver', '09:20').act('deliver', '09:40');
    expect(run.plan.schedule.calls[run.idOf(3)].reload).toBeDefined();
    expect(loading()).toEqual([4, 3].map(run.idOf));
    run.act('reload', '10:20');
    expect(run.plan.schedule.calls[run.idOf(3)].reload).toBeUndefined();
    expect(routeTotalsOf(run.plan).km).toBeCloseTo(km);
  });

  it('comes off at a reload, and is fetched for a later attempt', async () => {
    const run = await runOf({}, [kg(90), kg(90)], { capacity, reloadMin: 20 });
    const stopId = run.idOf(1);
    run.act('start', '09:00').act('fail', '09:20', CLOSED);
    expect(unloadingList(run.plan)).toMatchObject([{ id: stopId }]);
    run.act('reload', '10:00').act('retry', '10:01', { stopId });
    expect(run.plan.schedule.calls[stopId].reload).toBeDefined();
    expect(run.plan.schedule.peakLoad.weightKg).toBe(90);
  });

  it('needs no reload once the collection that filled it is skipped', async () => {
    const full = kg(90, { task: 'collection' });
    const run = await runOf({}, [full, full], { capacity, reloadMin: 20 });
    run.act('start', '09:00').act('skip', '09:00');
    expect(run.etas()).toEqual([null, '09:10']);
  });

  it('is tried again before the reload', async () => {
    const run = await runOf({}, [kg(50), kg(50), kg(50), kg(50)], {
      capacity,
      reloadMin: 20,
    });
    run
      .act('start', '09:00')
      .act('fail', '09:20', CLOSED)
      .act('retry', '09:20', { stopId: run.idOf(1) });
    expect(run.order()).toBe('2p 1p 3p 4p');
    expect(loadingList(run.plan).map(({ id }) => id)).toEqual(
      [1, 2].map(run.idOf)
    );
  });
});
