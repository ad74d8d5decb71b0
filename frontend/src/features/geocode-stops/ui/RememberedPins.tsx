import { useQuery } from '@tanstack/react-query';
import MapPinX from 'lucide-react-native/icons/map-pin-x';
import type { ReactElement } from 'react';
import { ListRow } from '@/shared/ui/ListRow';
import { attempt, confirm } from '@/shared/ui/prompts';
import { correctionsQuery, forgetAllCorrections } from '../api/corrections';

async function forgetAll(): Promise<void> {
  const agreed = await confirm({
    title: 'Forget corrected addresses?',
    message:
      'Your routes keep their pins. Next time, these addresses are looked up afresh.',
    confirmLabel: 'Forget',
  });
  if (agreed) await attempt(forgetAllCorrections);
}

/** Corrections outlive their routes, so Settings can clear them. */
export function RememberedPins(): ReactElement | null {
  const count = useQuery(correctionsQuery).data?.size ?? 0;
  if (count === 0) return null;
  return (
    <ListRow
      icon={MapPinX}
      title="Forget corrected addresses"
      detail={`${count} remembered on this device`}
      onPress={() => void forgetAll()}
      testID="settings-forget-corrections"
    />
  );
}
