import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function CheckMark({ checked }: { checked: boolean }): ReactElement {
  return (
    <View
      className={`size-6 items-center justify-center rounded-md border ${checked ? 'border-action bg-action' : 'border-field bg-surface'}`}
    >
      {checked && <Icon glyph={Check} size={16} color="surface" />}
    </View>
  );
}

interface CheckRowProps {
  label: string;
  hint?: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  testID?: string;
}

export function CheckRow({
  label,
  hint,
  checked,
  onChange,
  testID,
}: CheckRowProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      testID={testID}
      className="min-h-touch flex-row items-center gap-3"
    >
      <CheckMark checked={checked} />
      <View className="flex-1">
        <Text color="ink">{label}</Text>
        {hint ? <Text variant="caption">{hint}</Text> : null}
      </View>
    </Touchable>
  );
}
