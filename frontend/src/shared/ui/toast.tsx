import type { ReactElement } from 'react';
import { Portal, Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { sizes } from '../config';
import { showSystemToast } from '../lib/systemToast';

const SHOWN_MS = 2500;

const useToast = create<{ message: string | null }>(() => ({ message: null }));

/** A brief confirmation. Anything that needs action belongs in a Banner. */
export function toast(message: string): void {
  if (!showSystemToast(message)) useToast.setState({ message });
}

/** Draws toasts where the system's are not to be had. */
export function ToastHost(): ReactElement | null {
  const message = useToast((state) => state.message);
  const { top } = useSafeAreaInsets();
  if (message === null) return null;
  return (
    <Portal>
      <Snackbar
        visible
        key={message}
        testID="toast"
        pointerEvents="none"
        duration={SHOWN_MS}
        onDismiss={() => useToast.setState({ message: null })}
        wrapperStyle={{
          // Above the content, since the main buttons are at the bottom.
          top: top + sizes.touch,
          bottom: 'auto',
          pointerEvents: 'none',
          maxWidth: sizes.column,
          alignSelf: 'center',
        }}
      >
        {message}
      </Snackbar>
    </Portal>
  );
}
