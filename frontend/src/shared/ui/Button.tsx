import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useColors, type Color } from '../config';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { useLargeText } from './textSize';
import { Touchable } from './Touchable';

const LOOKS = {
  primary: { frame: 'border-action bg-action', ink: 'surface' },
  dark: { frame: 'border-ink bg-ink', ink: 'surface' },
  outline: { frame: 'border-outline bg-surface', ink: 'ink' },
  danger: { frame: 'border-outline bg-surface', ink: 'danger' },
  disabled: { frame: 'border-hairline bg-hairline', ink: 'disabled' },
} satisfies Record<string, { frame: string; ink: Color }>;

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

export function Button({
  label,
  onPress,
  variant = 'primary',
  compact = false,
  icon,
  disabled = false,
  busy = false,
  className = '',
  testID,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { frame, ink } = LOOKS[disabled ? 'disabled' : variant];
  const isLargeText = useLargeText();
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      testID={testID}
      className={`justify-center rounded-control border ${compact ? 'min-h-touch' : 'min-h-[52px]'} ${frame} ${className}`}
    >
      <View
        className={`flex-row items-center justify-center gap-2 px-3 py-1 ${busy ? 'opacity-0' : 'opacity-100'}`}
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
    </Touchable>
  );
}
