import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  detail?: string;
  icon?: Glyph;
  onPress: () => void;
  testID?: string;
}

/** One choice in a sheet or a settings list. */
export function ListRow({
  title,
  detail,
  icon,
  onPress,
  testID,
}: ListRowProps): ReactElement {
  return (
    <Touchable
      onPress={() => onPress()}
      testID={testID}
      className="min-h-14 flex-row items-center gap-3 py-2"
    >
      {icon && (
        <View className="size-10 items-center justify-center rounded-control bg-panel">
          <Icon glyph={icon} />
        </View>
      )}
      <View className="flex-1">
        <Text variant="title">{title}</Text>
        {detail ? <Text variant="label">{detail}</Text> : null}
      </View>
      <Icon glyph={ChevronRight} size={18} color="secondary" />
    </Touchable>
  );
}
