import type { Suggestion } from '@route-optimizer/core/model';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/shared/ui/Badge';
import { Icon } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';
import { useLargeText } from '@/shared/ui/textSize';
import { Touchable } from '@/shared/ui/Touchable';

interface SuggestionRowProps {
  suggestion: Suggestion;
  /** Of its pin, where a map shows it. */
  number?: number;
  note?: string;
  disabled?: boolean;
  onPress: () => void;
  testID: string;
}

export function SuggestionRow({
  suggestion,
  number,
  note,
  disabled = false,
  onPress,
  testID,
}: SuggestionRowProps): ReactElement {
  const [first, ...rest] = suggestion.address.split(', ');
  const isStacked = useLargeText();
  const badge = note ? <Badge label={note} /> : null;
  return (
    <Touchable
      onPress={() => onPress()}
      testID={testID}
      disabled={disabled}
      className={`min-h-14 flex-row items-center gap-3 py-2 ${disabled ? 'opacity-40' : ''}`}
    >
      {number === undefined ? (
        <Icon glyph={MapPin} color="secondary" />
      ) : (
        <View className="min-h-6 min-w-6 items-center justify-center rounded-tile bg-action">
          <Text variant="strong" color="surface">
            {number}
          </Text>
        </View>
      )}
      <View className="flex-1 items-start">
        <Text variant="title">{first}</Text>
        {rest.length > 0 && <Text variant="label">{rest.join(', ')}</Text>}
        {isStacked && badge}
      </View>
      {!isStacked && badge}
    </Touchable>
  );
}
