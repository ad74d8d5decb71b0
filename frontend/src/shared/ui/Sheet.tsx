import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors, radii, sizes } from '../config';
import { Text } from './Text';
import { useBackKey } from './useBackKey';

interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  children: ReactNode;
  testID?: string;
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel="Close"
    />
  );
}

/** A list of choices over the screen, open while it is mounted. Text entry belongs in a Dialog. */
export function Sheet({
  title,
  subtitle,
  onClose,
  children,
  testID,
}: SheetProps): ReactElement {
  const colors = useColors();
  const { top, bottom } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  useBackKey(onClose);
  return (
    <Portal>
      <BottomSheet
        enablePanDownToClose
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        topInset={top + sizes.touch}
        onClose={onClose}
        backdropComponent={Backdrop}
        backgroundComponent={null}
        handleComponent={Handle}
        style={{
          backgroundColor: colors.surface,
          borderTopLeftRadius: radii.sheet,
          borderTopRightRadius: radii.sheet,
          marginHorizontal: Math.max(0, (width - sizes.column) / 2),
        }}
      >
        <BottomSheetScrollView>
          <View
            role="dialog"
            aria-label={title}
            aria-modal
            testID={testID}
            className="gap-1 px-5"
            style={{ paddingBottom: 16 + bottom }}
          >
            <Text variant="hero" role="heading">
              {title}
            </Text>
            {subtitle ? <Text variant="label">{subtitle}</Text> : null}
            <View className="mt-2 gap-1">{children}</View>
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Portal>
  );
}

function Handle(): ReactElement {
  return <View className="my-3 h-1 w-10 self-center rounded-full bg-outline" />;
}
