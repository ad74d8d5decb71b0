import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** Android's Back, or Escape in a browser, goes to the last caller that is still mounted. */
export function useBackKey(onBack: () => void): void {
  useEffect(() => {
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => listener.remove();
  }, [onBack]);
}
