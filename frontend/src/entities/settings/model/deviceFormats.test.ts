import { getCalendars, getLocales } from 'expo-localization';
import { getSettings, loadSettings, saveSettings } from './settings';

test('units and clock are the device’s until the user chooses', async () => {
  jest.mocked(getLocales).mockReturnValue([{ measurementSystem: 'us' }]);
  jest.mocked(getCalendars).mockReturnValue([{ uses24hourClock: false }]);
  await loadSettings();
  expect(getSettings()).toMatchObject({ units: 'mi', clock: '12h' });
  await saveSettings({ units: 'km' });
  await loadSettings();
  expect(getSettings()).toMatchObject({ units: 'km', clock: '12h' });
});
