import { expect, test } from 'vitest';
import { draftPlan, optimized, testContext } from '../planningFixtures';
import { driven, parcelRound } from '../runningFixtures';
import { repeatPlan } from './repeat';
import { detailsOf, stopsOf } from './stops';

test('a driven route comes back as a fresh draft with the same places', async () => {
  const done = driven(await optimized(draftPlan(parcelRound(5))));
  const again = repeatPlan(done, { date: '2027-03-09' }, testContext('new'));

  expect(again.route).toMatchObject({
    status: 'draft',
    date: '2027-03-09',
    returnToStart: true,
    startedAt: null,
    totalKm: 0,
  });
  expect(stopsOf(again).map(detailsOf)).toEqual(stopsOf(done).map(detailsOf));
  stopsOf(again).forEach((stop, index) => {
    expect(stop.id).toMatch(/^new-/);
    expect(stop).toMatchObject({
      routeId: again.route.id,
      lat: stopsOf(done)[index].lat,
      geocodeStatus: 'ok',
      status: 'pending',
      failReason: null,
      sequence: null,
    });
  });
});

test('a dated window moves with the route', () => {
  const plan = draftPlan({
    date: '2027-03-02',
    visits: [{ windowEnd: '10:00', windowDate: '2027-03-04' }],
  });
  const again = repeatPlan(plan, { date: '2027-03-30' }, testContext());
  expect(again.visits[0].windowDate).toBe('2027-04-01');
});
