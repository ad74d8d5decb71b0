import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Given for a chip that is one of several choices. */
  selected?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
  trailingIcon?: Glyph;
  spokenLabel?: string;
  testID?: string;
}

export function Chip({
  label,
  onPress,
  selected,
  role,
  trailingIcon,
  spokenLabel,
  testID,
}: ChipProps): ReactElement {
  const ink = selected ? 'surface' : 'ink';
  return (
    <Touchable
      role={role ?? (selected === undefined ? 'button' : 'checkbox')}
      aria-checked={selected}
      aria-label={spokenLabel}
      onPress={() => onPress()}
      testID={testID}
      className="min-h-touch min-w-touch max-w-full justify-center"
    >
      <View
        className={`flex-row items-center justify-center gap-1 rounded-full border px-3 py-2 ${selected ? 'border-action bg-action' : 'border-outline bg-surface'}`}
      >
        <Text
          variant={selected ? 'strong' : 'label'}
          color={ink}
          numberOfLines={1}
          className="shrink"
        >
          {label}
        </Text>
        {trailingIcon && <Icon glyph={trailingIcon} size={14} color={ink} />}
      </View>
    </Touchable>
  );
}
