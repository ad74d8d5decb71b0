import { expect, test } from 'vitest';
import { draftPlan, optimized, testContext } from '../planningFixtures';
import { driven, parcelRound, runOf } from '../runningFixtures';
import { statusOf } from './plan';
import { leftoverVisits, repeatPlan } from './repeat';
import { stopsOf } from './route';
import { detailsOf } from './stops';

test('a driven route comes back as a fresh draft with the same places', async () => {
  const done = driven(await optimized(draftPlan(parcelRound(5))));
  const again = repeatPlan(done, { date: '2027-03-09' }, testContext('new'));

  expect(again.route).toMatchObject({
    date: '2027-03-09',
    returnToStart: true,
  });
  expect(statusOf(again)).toBe('draft');
  expect(stopsOf(again).map(detailsOf)).toEqual(stopsOf(done).map(detailsOf));
  stopsOf(again).forEach((stop, index) => {
    expect(stop.id).toMatch(/^new-/);
    expect(stop).toMatchObject({
      routeId: again.route.id,
      location: stopsOf(done)[index].location,
    });
  });
});

test('a dated window moves with the route', () => {
  const plan = draftPlan({
    date: '2027-03-02',
    visits: [
      {
        hours: {
          kind: 'once',
          date: '2027-03-04',
          windows: [{ start: null, end: '10:00', endsAfterDays: 0 }],
        },
      },
    ],
  });
  const again = repeatPlan(plan, { date: '2027-03-30' }, testContext());
  expect(again.visits[0].hours.date).toBe('2027-04-01');
});

test('collected goods that were not delivered need no second collection', async () => {
  const load = { weightKg: 40, volumeM3: 0, parcels: 0 };
  const run = await runOf({}, [
    { task: 'collection', shipment: 'A', load },
    { shipment: 'A' },
  ]);
  run.act('start', '09:00').act('deliver', '09:10').act('skip', '09:11');
  expect(leftoverVisits(run.plan)).toMatchObject([{ shipment: '', load }]);
});
