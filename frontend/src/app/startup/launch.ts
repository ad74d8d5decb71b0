import { getInitialURL } from 'expo-linking';
import type { Launch } from './launchDetails';

export async function readLaunch(): Promise<Launch> {
  const url = await getInitialURL();
  return {
    deepLinked: /^routeoptimizer:\/\/./.test(url ?? ''),
    token: null,
    obstacle: null,
  };
}
