import { stopMatcher } from '@route-optimizer/core/model';
import type { StopRow } from '@route-optimizer/core/wording';
import { useState, type ReactElement } from 'react';
import { FlatList, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen } from '@/shared/ui/Screen';
import { StopSearchField } from '@/shared/ui/StopSearchField';
import { useBackKey } from '@/shared/ui/useBackKey';
import { TimelineRow } from './TimelineRow';

interface FindStopProps {
  rows: StopRow[];
  onPressStop: (stopId: string) => void;
  onClose: () => void;
}

/** Covers the run view, where a keyboard would hide the matches. */
export function FindStop({
  rows,
  onPressStop,
  onClose,
}: FindStopProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const [query, setQuery] = useState('');
  const matches = stopMatcher(query);
  const found = rows.filter(({ stop }) => matches(stop));
  useBackKey(onClose);

  function pick(stopId: string): void {
    Keyboard.dismiss();
    onPressStop(stopId);
  }

  return (
    <View
      role="dialog"
      aria-modal
      aria-label="Find a stop"
      className="absolute inset-0"
    >
      <Screen
        title="Find a stop"
        onPressBack={onClose}
        testID="route-run-finder"
      >
        <StopSearchField
          autoFocus
          query={query}
          onChange={setQuery}
          matches={found.length}
          className="px-4 pb-2"
          testID="route-run-search"
        />
        <FlatList
          data={found}
          renderItem={({ item }) => <TimelineRow row={item} onPress={pick} />}
          initialNumToRender={6}
          windowSize={3}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{
            paddingHorizontal: 16,
            paddingBottom: 16 + bottom,
          }}
        />
      </Screen>
    </View>
  );
}
