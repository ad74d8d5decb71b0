import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** A screen's main actions, under the thumb. It goes last, after the content that scrolls. */
export function ActionBar({ children }: { children: ReactNode }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      className="gap-2 border-t border-hairline bg-surface px-4 pt-3"
      style={{ paddingBottom: Math.max(16, bottom) }}
    >
      {children}
    </View>
  );
}
