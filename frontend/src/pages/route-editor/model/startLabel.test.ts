import { locatedAt } from '@route-optimizer/core/model';
import { draftPlan } from '@route-optimizer/core/planningFixtures';
import { startLabel } from './startLabel';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['New York', 40.7, -74, 'Start address'],
  ['Chicago', 41.9, -87.7, 'Start address · 1 h behind your clock'],
  ['Delhi', 28.6, 77.2, 'Start address · 10 h 30 min ahead of your clock'],
  ['no known place', null, null, 'Start address'],
])('seen from New York in winter, a start in %s', (_, lat, lon, label) => {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(300);
  const plan = draftPlan({ date: '2027-01-05' });
  const location = lat ? locatedAt({ lat, lon }) : { status: 'pending' };
  expect(startLabel({ ...plan, start: { ...plan.start, location } })).toBe(
    label
  );
});
