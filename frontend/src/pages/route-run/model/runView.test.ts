import { BUILT_IN_VEHICLES, departureOf } from '@route-optimizer/core/model';
import { advance } from '@route-optimizer/core/running';
import { METRIC } from '@route-optimizer/core/wording';
import {
  draftPlan,
  fakePorts,
  north,
  optimized,
} from '@route-optimizer/core/planningFixtures';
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
