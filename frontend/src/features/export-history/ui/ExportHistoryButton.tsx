import { completedRoutes } from '@route-optimizer/core/history';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useRoutes } from '@/entities/route';
import { useSettings } from '@/entities/settings';
import { useOneAtATime } from '@/shared/lib/useOneAtATime';
import { Button } from '@/shared/ui/Button';
import { attempt } from '@/shared/ui/prompts';
import { toast } from '@/shared/ui/toast';
import { exportHistory } from '../model/exportHistory';

export function ExportHistoryButton(): ReactElement {
  const { units } = useSettings();
  const { data: rows } = useRoutes();
  const [busy, exclusively] = useOneAtATime();

  async function exportAll(): Promise<void> {
    const routeIds = completedRoutes(rows ?? [], {
      from: null,
      to: null,
      tag: null,
    }).map(({ route }) => route.id);
    if (routeIds.length === 0) toast('There are no completed routes to export');
    else await exportHistory(routeIds.reverse(), units);
  }

  return (
    <Button
      variant="outline"
      icon={Share}
      label="Export all history to CSV"
      disabled={!rows}
      busy={busy}
      onPress={() =>
        void exclusively(() => attempt(exportAll, 'Could not export'))
      }
      testID="export-history"
    />
  );
}
