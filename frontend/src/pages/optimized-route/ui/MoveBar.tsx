import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { shadows } from '@/shared/config';
import { IconButton } from '@/shared/ui/IconButton';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';

export interface MoveBarProps {
  title: string;
  message: string;
  /** Absent for a move that was refused. */
  onPressUndo?: () => void;
  onDismiss: () => void;
}

/** What the last move cost. It floats, so that no row shifts under the finger. */
export function MoveBar({
  title,
  message,
  onPressUndo,
  onDismiss,
}: MoveBarProps): ReactElement {
  return (
    <View
      role="status"
      aria-live="polite"
      className="absolute inset-x-3 bottom-2 flex-row items-center rounded-control bg-ink pl-4"
      style={shadows.card}
      testID="optimized-route-move"
    >
      <View className="flex-1 py-2">
        <Text variant="strong" color="surface">
          {title}
        </Text>
        <Text
          variant="caption"
          color="outline"
          testID="optimized-route-move-cost"
        >
          {message}
        </Text>
      </View>
      {onPressUndo && (
        <Touchable
          className="min-h-touch justify-center px-3"
          onPress={() => onPressUndo()}
          testID="optimized-route-undo"
        >
          <Text variant="title" color="accent-tint">
            Undo
          </Text>
        </Touchable>
      )}
      <IconButton
        icon={X}
        label="Dismiss"
        color="outline"
        onPress={onDismiss}
      />
    </View>
  );
}
