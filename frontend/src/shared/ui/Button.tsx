import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { colors, radii, sizes, type Color } from '../config';
import { Icon, type Glyph } from './Icon';
import { steady } from './steady';
import { Text } from './Text';
import { useLargeText } from './textSize';

const LOOKS = {
  primary: { fill: 'action', edge: 'action', ink: 'surface' },
  dark: { fill: 'ink', edge: 'ink', ink: 'surface' },
  outline: { fill: 'surface', edge: 'outline', ink: 'ink' },
  danger: { fill: 'surface', edge: 'outline', ink: 'danger' },
  disabled: { fill: 'hairline', edge: 'hairline', ink: 'disabled' },
} satisfies Record<string, { fill: Color; edge: Color; ink: Color }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: Exclude<keyof typeof LOOKS, 'disabled'>;
  /** For a button inside a card or a banner. */
  compact?: boolean;
  icon?: Glyph;
  disabled?: boolean;
  /** Keeps its width, shows a spinner and ignores taps. */
  busy?: boolean;
  /** Layout only. */
  className?: string;
  testID?: string;
}

const HEIGHT = 52;

export const Button = steady(function Button({
  label,
  onPress,
  variant = 'primary',
  compact = false,
  icon,
  disabled = false,
  busy = false,
  className,
  testID,
}: ButtonProps): ReactElement {
  const { fill, edge, ink } = LOOKS[disabled ? 'disabled' : variant];
  const isLargeText = useLargeText();
  return (
    <View className={className}>
      <TouchableRipple
        borderless
        role="button"
        aria-label={label}
        aria-busy={busy}
        disabled={disabled || busy}
        onPress={() => onPress()}
        testID={testID}
        style={{
          flexGrow: 1,
          minHeight: compact ? sizes.touch : HEIGHT,
          justifyContent: 'center',
          borderRadius: radii.control,
          borderWidth: 1,
          borderColor: colors[edge],
          backgroundColor: colors[fill],
        }}
      >
        <View className="justify-center">
          <View
            className="flex-row items-center justify-center gap-2 px-3 py-1"
            style={{ opacity: busy ? 0 : 1 }}
          >
            {icon && !isLargeText && (
              <Icon glyph={icon} color={ink} size={compact ? 16 : 20} />
            )}
            <Text
              variant={compact ? 'strong' : 'button'}
              color={ink}
              className="shrink text-center"
            >
              {label}
            </Text>
          </View>
          {busy && (
            <ActivityIndicator
              aria-label="Working"
              color={colors[ink]}
              style={{ position: 'absolute', alignSelf: 'center' }}
            />
          )}
        </View>
      </TouchableRipple>
    </View>
  );
});
