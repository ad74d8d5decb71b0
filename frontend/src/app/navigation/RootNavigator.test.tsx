import { NavigationContainer } from '@react-navigation/native';
import { render, screen } from '@testing-library/react-native';
import { RootNavigator } from './RootNavigator';

jest.mock('@/pages/routes-list', () => ({ RoutesListPage: () => null }));
jest.mock('../preview/PreviewPage', () => ({}));
jest.mock('./pages', () => ({
  pages: new Proxy({}, { get: () => () => () => null }),
}));

// RNSScreen.mm takes anything but an explicit "false" as yes from iOS 26.
test('no screen lets a swipe across its middle go back', () => {
  const names = ['OptimizedRoute', 'PinEditor', 'RouteRun', 'ProofCapture'];
  render(
    <NavigationContainer
      initialState={{ routes: names.map((name) => ({ name })) }}
    >
      <RootNavigator />
    </NavigationContainer>
  );
  expect(
    screen
      .UNSAFE_getAllByType('RNSScreen')
      .map(({ props }) => String(props.fullScreenSwipeEnabled))
  ).toEqual(names.map(() => 'false'));
});
