import { type Correction, isConfirmed } from '@route-optimizer/core/addressing';
import { formatCoordinates } from '@route-optimizer/core/geo';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  forgetAllCorrections,
  forgetCorrection,
  useCorrections,
} from '@/entities/correction';
import { Badge } from '@/shared/ui/Badge';
import { Button } from '@/shared/ui/Button';
import { Fold } from '@/shared/ui/Fold';
import { attempt, confirm } from '@/shared/ui/prompts';
import { Text } from '@/shared/ui/Text';

async function forget(
  title: string,
  action: () => Promise<void>
): Promise<void> {
  const agreed = await confirm({
    title,
    message: 'Your routes keep their pins. New stops are looked up afresh.',
    confirmLabel: 'Forget',
  });
  if (agreed) await attempt(action);
}

function CorrectionRow({
  address,
  correction,
}: {
  address: string;
  correction: Correction;
}): ReactElement {
  return (
    <View className="flex-row items-center gap-3" testID="settings-correction">
      <View className="flex-1 items-start gap-0.5">
        <Text variant="title">{address}</Text>
        <Text variant="label">
          {`Goes to ${correction.meant ?? formatCoordinates(correction)}`}
        </Text>
        {!isConfirmed(correction) && (
          <Badge
            tone="late"
            lines={2}
            label="From an older version: may be wrong"
          />
        )}
      </View>
      <Button
        compact
        variant="danger"
        label="Forget"
        onPress={() =>
          void forget(`Forget “${address}”?`, () => forgetCorrection(address))
        }
        testID="settings-forget-correction"
      />
    </View>
  );
}

/** Corrections outlive their routes. Those that may be wrong come first. */
export function CorrectionList(): ReactElement | null {
  const all = [...useCorrections()];
  const doubtful = all.filter(([, correction]) => !isConfirmed(correction));
  const confirmed = all.filter(([, correction]) => isConfirmed(correction));
  if (all.length === 0) return null;
  const toCheck = doubtful.length > 0 ? `, ${doubtful.length} to check` : '';
  return (
    <Fold
      title="Corrected addresses"
      detail={`${all.length} remembered on this device${toCheck}`}
      testID="settings-corrections"
    >
      {[...doubtful, ...confirmed].map(([key, correction]) => (
        <CorrectionRow
          key={key}
          address={correction.address ?? key}
          correction={correction}
        />
      ))}
      {all.length > 1 && (
        <Button
          variant="danger"
          label="Forget all"
          onPress={() =>
            void forget('Forget all corrected addresses?', forgetAllCorrections)
          }
          testID="settings-forget-corrections"
        />
      )}
    </Fold>
  );
}
