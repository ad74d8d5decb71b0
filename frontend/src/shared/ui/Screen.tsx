import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes } from '../config';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface ScreenProps {
  title: string;
  /** A pushed screen has it; a tab does not. */
  onPressBack?: () => void;
  headerAction?: ReactNode;
  children: ReactNode;
  testID?: string;
}

/** The frame of a screen without a map: safe area, header, keyboard and a readable width. */
export function Screen({
  title,
  onPressBack,
  headerAction,
  children,
  testID,
}: ScreenProps): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      className="flex-1 bg-surface"
      testID={testID}
    >
      <View
        className="w-full max-w-column flex-1 self-center"
        style={{ paddingTop: top }}
      >
        <View
          className={`min-h-14 flex-row items-center gap-1 pr-2 ${onPressBack ? 'pl-1' : 'pl-4 pt-2'}`}
        >
          {onPressBack && (
            <IconButton
              icon={ChevronLeft}
              label="Back"
              onPress={onPressBack}
              testID="back"
            />
          )}
          <Text
            variant={onPressBack ? 'section' : 'page'}
            role="heading"
            numberOfLines={1}
            className="flex-1"
          >
            {title}
          </Text>
          {headerAction}
        </View>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

/** The room that a tab's content leaves for the floating tab bar. */
export function useTabBarClearance(): number {
  return sizes.tabBand + useSafeAreaInsets().bottom;
}

interface ScreenScrollProps {
  children: ReactNode;
  inTab?: boolean;
  ref?: Ref<ScrollView>;
}

export function ScreenScroll({
  children,
  inTab = false,
  ref,
}: ScreenScrollProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const clearance = useTabBarClearance();
  return (
    <ScrollView
      ref={ref}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        gap: 16,
        padding: 16,
        paddingTop: 8,
        paddingBottom: 16 + (inTab ? clearance : bottom),
      }}
    >
      {children}
    </ScrollView>
  );
}
