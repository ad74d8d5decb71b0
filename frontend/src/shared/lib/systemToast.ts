import { isRunningInExpoGo } from 'expo';
import { Platform } from 'react-native';
import type SimpleToast from 'react-native-simple-toast';

/** False where the platform has no toast of its own. */
export function showSystemToast(message: string): boolean {
  if (Platform.OS === 'ios' && isRunningInExpoGo()) return false;
  const system: typeof SimpleToast =
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- importing it throws in Expo Go on iOS
    require('react-native-simple-toast').default;
  system.show(message, system.SHORT);
  return true;
}
