import type { ReactElement } from 'react';
import { ActionBar } from '@/shared/ui/ActionBar';
import { Button } from '@/shared/ui/Button';
import { Text } from '@/shared/ui/Text';

interface ContinueBarProps {
  /** What the user has to do first, if anything. */
  missing?: string | false;
  label?: string;
  onPress: () => void;
}

export function ContinueBar({
  missing,
  label = 'Preview',
  onPress,
}: ContinueBarProps): ReactElement {
  return (
    <ActionBar>
      {missing ? (
        <Text variant="label" className="text-center">
          {missing}
        </Text>
      ) : null}
      <Button
        label={label}
        disabled={Boolean(missing)}
        onPress={onPress}
        testID="stop-import-continue"
      />
    </ActionBar>
  );
}
