import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { ActionBar } from './ActionBar';
import { Button } from './Button';
import { Text } from './Text';

interface SaveBarProps {
  label: string;
  /** The names of the fields at fault, which may be scrolled out of sight. */
  faults: string[];
  busy: boolean;
  onPress: () => void;
  /** Another button, before the main one. */
  children?: ReactNode;
  testID: string;
}

export function SaveBar({
  faults,
  children,
  ...button
}: SaveBarProps): ReactElement {
  return (
    <ActionBar>
      {faults.length > 0 && (
        <Text variant="label" color="danger" testID={`${button.testID}-faults`}>
          {`Not saved. Check: ${faults.join(', ')}.`}
        </Text>
      )}
      <View className="flex-row flex-wrap gap-2">
        {children}
        <Button {...button} className="grow-[3]" />
      </View>
    </ActionBar>
  );
}
