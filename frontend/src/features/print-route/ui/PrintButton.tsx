import type { Plan } from '@route-optimizer/core/model';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactElement } from 'react';
import { useSettings } from '@/entities/settings';
import { useOneAtATime } from '@/shared/lib/useOneAtATime';
import { IconButton } from '@/shared/ui/IconButton';
import { attempt } from '@/shared/ui/prompts';
import { printRoute } from '../model/printRoute';

export function PrintButton({
  plan,
  floating,
}: {
  plan: Plan;
  floating?: boolean;
}): ReactElement {
  const formats = useSettings();
  const [busy, exclusively] = useOneAtATime();
  return (
    <IconButton
      icon={busy ? Hourglass : Printer}
      label={busy ? 'Preparing the printout' : 'Print'}
      floating={floating}
      onPress={() =>
        void exclusively(() =>
          attempt(() => printRoute(plan, formats), 'Could not print')
        )
      }
      testID="print-route"
    />
  );
}
