import AsyncStorage from '@react-native-async-storage/async-storage';
import type { InitialState, NavigationState } from '@react-navigation/native';

const STORAGE_KEY = 'resume';
const DRIVING_SCREENS = ['RouteRun', 'ProofCapture'];

/** The system often ends the app while another one navigates, so a drive's screens are remembered. */
export function rememberDrive(state: NavigationState | undefined): void {
  const driving = (state?.routes ?? [])
    .filter(({ name }) => DRIVING_SCREENS.includes(name))
    .map(({ name, params }) => ({ name, params }));
  // Failing here costs one tap after a restart, and no data.
  AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(driving)).catch(
    () => undefined
  );
}

export async function driveToResume(): Promise<InitialState | undefined> {
  const driving: InitialState['routes'] = JSON.parse(
    (await AsyncStorage.getItem(STORAGE_KEY)) ?? '[]'
  );
  return driving.length > 0
    ? { routes: [{ name: 'Tabs' }, ...driving] }
    : undefined;
}
