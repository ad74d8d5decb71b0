import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';
import { AppState, Platform } from 'react-native';

export interface CameraAccess {
  /** Only the system's settings can allow it now. */
  refused: boolean;
  /** Asks the user if need be. True when the camera may be used. */
  request: () => Promise<boolean>;
}

export function useCameraAccess(): CameraAccess {
  const [permission, request, refresh] = useCameraPermissions();
  useEffect(() => {
    // The user may come back from the system's settings with another answer.
    const listener = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refresh();
    });
    return () => listener.remove();
  }, [refresh]);
  return {
    // Android asks again after a first refusal. A browser does not, though expo-camera says that it can.
    refused:
      permission?.status === 'denied' &&
      (!permission.canAskAgain || Platform.OS === 'web'),
    request: async () => (await request()).granted,
  };
}
