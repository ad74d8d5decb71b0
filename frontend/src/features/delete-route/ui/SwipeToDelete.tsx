import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';

interface SwipeToDeleteProps {
  onPressDelete: () => void;
  /** A swiped row must ignore presses, since letting go of a mouse counts as one. */
  children: (isSwiped: boolean) => ReactNode;
  /** Of the button that the swipe reveals. */
  testID: string;
}

export function SwipeToDelete({
  onPressDelete,
  children,
  testID,
}: SwipeToDeleteProps): ReactElement {
  const row = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useState(false);
  return (
    <Swipeable
      ref={row}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      renderRightActions={() => (
        <View className="w-24 pl-2">
          {isSwiped && (
            <Touchable
              className="flex-1 items-center justify-center gap-1 rounded-card bg-danger"
              onPress={() => {
                row.current?.close();
                onPressDelete();
              }}
              testID={testID}
            >
              <Icon glyph={Trash} color="surface" />
              <Text variant="strong" color="surface">
                Delete
              </Text>
            </Touchable>
          )}
        </View>
      )}
    >
      {children(isSwiped)}
    </Swipeable>
  );
}
