import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

function subscribe(onChange: () => void): () => void {
  const listeners = [
    Keyboard.addListener('keyboardDidShow', onChange),
    Keyboard.addListener('keyboardDidHide', onChange),
  ];
  return () => listeners.forEach((listener) => listener.remove());
}

/** Where the keyboard begins, while it is open. A KeyboardAvoidingView misses one that opened before it was mounted. */
export function useKeyboardTop(): number | undefined {
  return useSyncExternalStore(subscribe, () =>
    Keyboard.isVisible() ? Keyboard.metrics()?.screenY : undefined
  );
}
