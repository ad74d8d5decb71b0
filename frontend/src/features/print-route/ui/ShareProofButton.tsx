import { attemptsAt, findStop, type Plan } from '@route-optimizer/core/model';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useOneAtATime } from '@/shared/lib/useOneAtATime';
import { Button } from '@/shared/ui/Button';
import { attempt } from '@/shared/ui/prompts';
import { shareProof } from '../model/printRoute';

/** Nothing until an attempt at the stop has ended. */
export function ShareProofButton({
  plan,
  stopId,
}: {
  plan: Plan;
  stopId: string;
}): ReactElement | null {
  const [busy, exclusively] = useOneAtATime();
  const stop = findStop(plan, stopId);
  const attempts = attemptsAt(plan, stopId);
  if (!stop || attempts.every(({ status }) => status === 'arrived'))
    return null;
  return (
    <Button
      compact
      variant="outline"
      icon={FileText}
      label="Share proof as PDF"
      busy={busy}
      onPress={() =>
        void exclusively(() =>
          attempt(() => shareProof(plan, stop), 'Could not make the PDF')
        )
      }
      testID="share-proof"
    />
  );
}
