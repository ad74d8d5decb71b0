import type { ReactElement } from 'react';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface LinkButtonProps {
  label: string;
  icon: Glyph;
  disabled?: boolean;
  onPress: () => void;
  testID: string;
}

/** A minor action among a form's fields. */
export function LinkButton({
  label,
  icon,
  onPress,
  ...rest
}: LinkButtonProps): ReactElement {
  return (
    <Touchable
      {...rest}
      className="min-h-touch flex-row items-center gap-1.5 self-start"
      onPress={() => onPress()}
    >
      <Icon glyph={icon} size={16} color="link" />
      <Text variant="strong" color="link">
        {label}
      </Text>
    </Touchable>
  );
}
