import type { Plan } from '@route-optimizer/core/model';
import type { Parcels, RunAction } from '@route-optimizer/core/running';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/shared/ui/Button';
import { Chip } from '@/shared/ui/Chip';
import { Dialog } from '@/shared/ui/Dialog';
import { TextField } from '@/shared/ui/TextField';
import { useParcelChoice } from './useParcelChoice';

interface FailDialogProps {
  plan: Plan;
  /** A photo, a signature or a comment has been taken at this door. */
  hasEvidence: boolean;
  /** What the driver has ticked already. */
  ticked?: Parcels | null;
  onConfirm: (action: RunAction) => void;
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
  plan,
  hasEvidence,
  ticked,
  onConfirm,
  onDismiss,
}: FailDialogProps): ReactElement {
  const [reason, setReason] = useState('');
  const [refused, setRefused] = useState(false);
  const isBlank = reason.trim() === '';
  const { parcels, field } = useParcelChoice(
    plan,
    'What failed',
    'fail-parcel',
    ticked
  );
  function confirm(): void {
    if (isBlank) setRefused(true);
    else if (parcels) onConfirm({ kind: 'fail', ...parcels, reason });
  }
  return (
    <Dialog
      title="Why did it fail?"
      message={
        hasEvidence
          ? 'The proof that you began stays with this attempt.'
          : undefined
      }
      onDismiss={onDismiss}
      testID="fail"
    >
      {field}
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
          onPress={confirm}
          className="grow"
          testID="fail-confirm"
        />
      </View>
    </Dialog>
  );
}
