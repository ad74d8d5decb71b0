import { draftPlan } from '@route-optimizer/core/planningFixtures';
import { renderInApp } from '@test/render';
import { screen } from '@testing-library/react-native';
import { useOptimizerStates } from '../model/optimizerState';
import { OptimizeStatus } from './OptimizeStatus';

test.each([
  ['optimize', 0],
  ['share', 1],
])('where stops are shared, a failed %s shows %i banners', (kind, count) => {
  const plan = draftPlan({ visits: [{}] });
  const setback = { kind: 'no-room', stopIds: [plan.visits[0].id] };
  useOptimizerStates.setState({
    [plan.route.id]: {
      kind: 'failed',
      setback,
      request: { kind },
      basis: plan,
    },
  });
  renderInApp(<OptimizeStatus plan={plan} optimizer={{}} only="share" />);
  expect(screen.queryAllByTestId('optimize-failure')).toHaveLength(count);
});
