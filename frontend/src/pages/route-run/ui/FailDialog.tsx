import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/shared/ui/Button';
import { Chip } from '@/shared/ui/Chip';
import { Dialog } from '@/shared/ui/Dialog';
import { TextField } from '@/shared/ui/TextField';

interface FailDialogProps {
  onConfirm: (reason: string) => void;
  onDismiss: () => void;
}

const COMMON_REASONS = [
  'Nobody there',
  'Closed',
  'Refused',
  'Wrong address',
  'No access',
  'Damaged',
];
const MAX_REASON_LENGTH = 200;

export function FailDialog({
  onConfirm,
  onDismiss,
}: FailDialogProps): ReactElement {
  const [reason, setReason] = useState('');
  const [refused, setRefused] = useState(false);
  const isBlank = reason.trim() === '';
  return (
    <Dialog title="Why did it fail?" onDismiss={onDismiss} testID="fail">
      <View
        role="radiogroup"
        aria-label="Common reasons"
        className="flex-row flex-wrap gap-x-2"
      >
        {COMMON_REASONS.map((common) => (
          <Chip
            key={common}
            role="radio"
            label={common}
            selected={common === reason}
            onPress={() => setReason(common)}
          />
        ))}
      </View>
      <TextField
        label="Reason"
        value={reason}
        maxLength={MAX_REASON_LENGTH}
        error={refused && isBlank ? 'Choose a reason or write one.' : undefined}
        onChangeText={setReason}
        testID="fail-reason"
      />
      <View className="mt-2 flex-row flex-wrap gap-2">
        <Button
          variant="outline"
          label="Cancel"
          onPress={onDismiss}
          className="grow"
        />
        <Button
          label="Mark failed"
          onPress={() => (isBlank ? setRefused(true) : onConfirm(reason))}
          className="grow"
          testID="fail-confirm"
        />
      </View>
    </Dialog>
  );
}
