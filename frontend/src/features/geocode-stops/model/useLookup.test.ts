import { configure } from '@react-native-community/netinfo';
import './useLookup';

it('watches the connection without asking an outside server', () => {
  const [[settings]] = jest.mocked(configure).mock.calls;
  expect(settings.reachabilityShouldRun?.()).toBe(false);
});
