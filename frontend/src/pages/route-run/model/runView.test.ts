import {
  between,
  BUILT_IN_VEHICLES,
  departureOf,
} from '@route-optimizer/core/model';
import { advance } from '@route-optimizer/core/running';
import { METRIC } from '@route-optimizer/core/wording';
import {
  draftPlan,
  fakePorts,
  north,
  optimized,
} from '@route-optimizer/core/planningFixtures';
import { runOf } from '@route-optimizer/core/runningFixtures';
import { runViewOf } from './runView';

test('the drive home keeps its rests after the last stop, unless the route is cut short', async () => {
  const vehicle = { ...BUILT_IN_VEHICLES.truck, hours: { kind: 'eu' } };
  const { plan, table } = await optimized(
    draftPlan({ visits: [north(200)], returnToStart: true }),
    fakePorts(),
    { vehicle }
  );
  const at = (now) => ({ vehicle, table, now });
  const stopId = plan.visits[0].id;
  const { eta } = plan.schedule.calls[stopId];
  const started = advance(plan, { kind: 'start' }, at(departureOf(plan)));
  const restsAfter = (action) =>
    runViewOf(advance(started, action, at(eta)), METRIC).destination.interludes;

  const oneBreak = [
    { kind: 'break', text: expect.stringMatching(/^Break .* 45 min$/) },
  ];
  expect(runViewOf(started, METRIC).destination.interludes).toEqual(oneBreak);
  expect(restsAfter({ kind: 'deliver', stopId })).toEqual(oneBreak);
  expect(restsAfter({ kind: 'finish-early' })).toEqual([]);
});

test('a delay that misses a shop’s morning tells of the wait and the lateness ahead', async () => {
  const windows = [
    { start: '08:00', end: '08:20', endsAfterDays: 0 },
    { start: '13:00', end: '18:00', endsAfterDays: 0 },
  ];
  const { plan, table } = await optimized(
    draftPlan({
      visits: [
        { ...north(10), hours: { ...between('08:00', null), windows } },
        { ...north(20), hours: between(null, '12:00') },
      ],
    })
  );
  const warningAt = (clock) => {
    const now = `2027-03-02T${clock}:00+01:00`;
    const context = { vehicle: BUILT_IN_VEHICLES.car, table, now };
    return runViewOf(advance(plan, { kind: 'start' }, context), METRIC).warning;
  };
  expect(warningAt('08:00')).toBe('');
  expect(warningAt('08:20')).toBe(
    '1 stop will be late · 4 h 30 min wait at stop 1'
  );
});

test('a failed stop is listed apart from the deliveries made since', async () => {
  const run = (await runOf()).act('start', '09:00');
  run.act('fail', '09:05', { reason: 'Closed' }).act('deliver', '09:20');
  expect(runViewOf(run.plan, METRIC)).toMatchObject({
    missed: [{ number: 1 }],
    delivered: [{ number: 2 }],
    done: 2,
  });
});
