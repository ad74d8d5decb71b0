import { isRunningInExpoGo } from 'expo';
import { getInitialURL } from 'expo-linking';
import type { Launch } from './launchDetails';

export async function readLaunch(): Promise<Launch> {
  const url = (await getInitialURL()) ?? '';
  return {
    deepLinked: /^routeoptimizer:\/\/./.test(url),
    // `npm start -- --lan` puts it in the link that Expo Go opens. No link changes an installed app's server.
    token: isRunningInExpoGo()
      ? new URLSearchParams(url.split('?')[1]).get('token')
      : null,
    obstacle: null,
  };
}
