import { canOpenURL } from 'expo-linking';
import { Platform } from 'react-native';
import { installedApps } from './installedApps';

jest.mock('expo-linking', () => ({ canOpenURL: jest.fn() }));

test('lists only the apps that open, even when the system rejects a scheme', async () => {
  canOpenURL.mockImplementation(async (url) => {
    if (url.startsWith('com.sygic'))
      throw new Error('Add com.sygic.aura to LSApplicationQueriesSchemes');
    return !url.includes('google') && !url.includes('osmand');
  });
  const apps = await installedApps({ lat: 52.5, lon: 13.4 });
  expect(apps.map(({ url }) => url)).toEqual([
    Platform.OS === 'ios'
      ? 'maps://?daddr=52.5,13.4&dirflg=d'
      : 'geo:52.5,13.4?q=52.5,13.4',
    'waze://?ll=52.5%2C13.4&navigate=yes',
  ]);
});
