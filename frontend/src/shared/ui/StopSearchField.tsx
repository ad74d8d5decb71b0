import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useColors } from '../config';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { MAX_FONT_SCALE, Text } from './Text';
import { useInputStyle } from './useInputStyle';

interface StopSearchFieldProps extends Pick<
  TextInputProps,
  'autoFocus' | 'onFocus'
> {
  query: string;
  onChange: (query: string) => void;
  /** How many stops match. Left out while that is not known. */
  matches?: number;
  /** Layout only. */
  className?: string;
  testID: string;
}

function describeMatches(matches: number): string {
  if (matches === 0) return 'No stop matches. Try fewer words.';
  return matches === 1 ? '1 stop matches' : `${matches} stops match`;
}

export function StopSearchField({
  query,
  onChange,
  matches,
  className = '',
  ...input
}: StopSearchFieldProps): ReactElement {
  const colors = useColors();
  const look = useInputStyle(false);
  return (
    <View className={`gap-1 ${className}`}>
      <View className="justify-center">
        <TextInput
          {...input}
          aria-label="Find a stop"
          placeholder="Name, address, ID or tag"
          placeholderTextColor={colors.secondary}
          value={query}
          onChangeText={onChange}
          autoCapitalize="none"
          autoCorrect={false}
          inputMode="search"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[look, { paddingLeft: 40, paddingRight: 48 }]}
        />
        <View className="pointer-events-none absolute left-3">
          <Icon glyph={Search} color="secondary" />
        </View>
        {query !== '' && (
          <View className="absolute right-0">
            <IconButton
              icon={X}
              color="secondary"
              label="Clear the search"
              onPress={() => onChange('')}
              testID={`${input.testID}-clear`}
            />
          </View>
        )}
      </View>
      {query.trim() !== '' && matches !== undefined && (
        <Text
          variant="caption"
          aria-live="polite"
          testID={`${input.testID}-matches`}
        >
          {describeMatches(matches)}
        </Text>
      )}
    </View>
  );
}
