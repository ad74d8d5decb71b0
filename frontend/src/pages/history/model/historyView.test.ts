import { tallyOf } from '@route-optimizer/core/history';
import { draftPlan } from '@route-optimizer/core/planningFixtures';
import { historyViewOf } from './historyView';

function completedOn(day, km) {
  const plan = draftPlan();
  return {
    route: plan.route,
    tally: {
      ...tallyOf(plan),
      status: 'completed',
      km,
      completedAt: `${day}T12:00:00+01:00`,
    },
  };
}

const rows = [
  completedOn('2027-03-01', 8),
  completedOn('2027-03-09', 16),
  completedOn('2027-03-11', 32),
];
const viewOf = (period) =>
  historyViewOf(rows, { period, tag: null }, '2027-03-10', 'km');

test('a week has a bar for each day, and for a day that is ahead of the phone’s', () => {
  expect(
    viewOf({ kind: 'week' }).bars.find(({ key }) => key === 'km')
  ).toMatchObject({ text: '48.0 km', days: [0, 0, 0, 0, 0, 16, 0, 32] });
});

test('a half-typed year does not draw two thousand of them', () => {
  expect(
    viewOf({ kind: 'dates', from: '0002-01-01', to: '2027-03-10' })
  ).toMatchObject({ firstDay: '2027-03-01', lastDay: '2027-03-09' });
});

test('days without routes give no view', () => {
  expect(
    viewOf({ kind: 'dates', from: '2027-03-02', to: '2027-03-08' })
  ).toBeNull();
});
