import { BUILT_IN_VEHICLES } from '@route-optimizer/core/planning';
import {
  draftPlan,
  fakePorts,
  north,
  optimized,
} from '@route-optimizer/core/planningFixtures';
import { advance } from '@route-optimizer/core/running';
import { runViewOf } from './runView';

jest.mock('@/entities/proof', () =>
  jest.requireActual('@/entities/proof/model/outcome')
);

test('the drive home keeps its rests after the last stop, unless the route is cut short', async () => {
  const vehicle = { ...BUILT_IN_VEHICLES.truck, hours: { kind: 'eu' } };
  const { plan, table } = await optimized(
    draftPlan({ visits: [north(200)], returnToStart: true }),
    fakePorts(),
    { vehicle }
  );
  const at = (now) => ({ vehicle, table, now });
  const { id: stopId, eta } = plan.visits[0];
  const started = advance(plan, { kind: 'start' }, at(plan.route.departAt));
  const restsAfter = (action) =>
    runViewOf(advance(started, action, at(eta)), 'km').destination.rests;

  const oneBreak = [expect.stringMatching(/^Break .* 45 min$/)];
  expect(runViewOf(started, 'km').destination.rests).toEqual(oneBreak);
  expect(restsAfter({ kind: 'deliver', stopId })).toEqual(oneBreak);
  expect(restsAfter({ kind: 'finish-early' })).toEqual([]);
});
