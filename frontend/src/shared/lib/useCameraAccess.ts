import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';
import { AppState } from 'react-native';

export interface CameraAccess {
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
    refused: permission?.status === 'denied',
    request: async () => (await request()).granted,
  };
}
