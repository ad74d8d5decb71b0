import { formatCount } from '@route-optimizer/core/model';
import type { ChecklistEntry } from '@route-optimizer/core/importing';
import type { ReactElement } from 'react';
import {
  FlatList,
  Platform,
  TextInput,
  View,
  type TextStyle,
} from 'react-native';
import { CheckMark } from '@/shared/ui/CheckRow';
import { useInputStyle } from '@/shared/ui/useInputStyle';
import { MAX_FONT_SCALE, Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';
import { ContinueBar } from './ContinueBar';

/** A phone's field grows by itself. */
const GROWS_WITH_TEXT = Platform.select({
  web: { fieldSizing: 'content' } as TextStyle,
});

interface ChecklistStepProps {
  entries: ChecklistEntry[];
  onChange: (entries: ChecklistEntry[]) => void;
  onPressContinue: () => void;
}

export function ChecklistStep({
  entries,
  onChange,
  onPressContinue,
}: ChecklistStepProps): ReactElement {
  const inputStyle = useInputStyle(false);
  const ticked = entries.filter(({ isAddress }) => isAddress).length;
  function edit(index: number, changes: Partial<ChecklistEntry>): void {
    onChange(
      entries.map((entry, at) =>
        at === index ? { ...entry, ...changes } : entry
      )
    );
  }
  return (
    <>
      <FlatList
        data={entries}
        keyboardShouldPersistTaps="handled"
        removeClippedSubviews={false}
        initialNumToRender={25}
        contentContainerStyle={{ gap: 14, padding: 16, paddingTop: 8 }}
        ListHeaderComponent={
          <Text variant="label">
            Tick the addresses, and correct anything that was misread.
          </Text>
        }
        renderItem={({ item: { address, label, isAddress }, index }) => (
          <View className="flex-row items-center">
            <Touchable
              role="checkbox"
              aria-checked={isAddress}
              aria-label={address}
              onPress={() => edit(index, { isAddress: !isAddress })}
              className="size-touch justify-center"
              testID={`stop-import-line-tick-${index}`}
            >
              <CheckMark checked={isAddress} />
            </Touchable>
            <View className="flex-1 gap-0.5">
              {label ? <Text variant="caption">{label}</Text> : null}
              <TextInput
                multiline
                aria-label={`Line ${index + 1}`}
                value={address}
                onChangeText={(text) =>
                  edit(index, { address: text, isAddress: true })
                }
                autoCorrect={false}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                style={[inputStyle, GROWS_WITH_TEXT]}
                testID={`stop-import-line-${index}`}
              />
            </View>
          </View>
        )}
      />
      <ContinueBar
        missing={ticked === 0 && 'Tick at least one address.'}
        label={`Preview ${formatCount(ticked, 'stop')}`}
        onPress={onPressContinue}
      />
    </>
  );
}
