import type { ReactElement } from 'react';
import { ActionBar } from './ActionBar';
import { Button } from './Button';
import { Text } from './Text';

interface SaveBarProps {
  label: string;
  /** The names of the fields at fault, which may be scrolled out of sight. */
  faults: string[];
  busy: boolean;
  onPress: () => void;
  testID: string;
}

export function SaveBar({ faults, ...button }: SaveBarProps): ReactElement {
  return (
    <ActionBar>
      {faults.length > 0 && (
        <Text variant="label" color="danger" testID={`${button.testID}-faults`}>
          {`Not saved. Check: ${faults.join(', ')}.`}
        </Text>
      )}
      <Button {...button} />
    </ActionBar>
  );
}
