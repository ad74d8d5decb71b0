import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from './Text';
import { useBackKey } from './useBackKey';
import { useKeyboardTop } from './useKeyboardTop';

interface DialogProps {
  title: string;
  message?: string;
  /** Without it, only the dialog's own buttons close it. */
  onDismiss?: () => void;
  /** Fields and buttons. */
  children: ReactNode;
  testID?: string;
}

const stayOpen = (): void => undefined;

/** Open while it is mounted. */
export function Dialog({
  title,
  message,
  onDismiss,
  children,
  testID,
}: DialogProps): ReactElement {
  const { top } = useSafeAreaInsets();
  const keyboardTop = useKeyboardTop();
  useBackKey(onDismiss ?? stayOpen);
  return (
    <Portal>
      <Modal
        visible
        dismissable={Boolean(onDismiss)}
        onDismiss={onDismiss}
        overlayAccessibilityLabel="Close"
        style={keyboardTop ? { maxHeight: keyboardTop - top } : undefined}
        contentContainerStyle={{
          alignSelf: 'center',
          width: 330,
          maxWidth: '92%',
          maxHeight: '90%',
          boxShadow: 'none',
        }}
      >
        <View
          role="dialog"
          aria-label={title}
          aria-modal
          testID={testID}
          className="shrink rounded-dialog border border-hairline bg-surface"
        >
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ gap: 12, padding: 24 }}
          >
            <Text variant="section" role="heading">
              {title}
            </Text>
            {message ? <Text>{message}</Text> : null}
            {children}
          </ScrollView>
        </View>
      </Modal>
    </Portal>
  );
}
