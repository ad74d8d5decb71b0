import { completedRoutes } from '@route-optimizer/core/history';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useRoutes } from '@/entities/route';
import { useOneAtATime } from '@/shared/lib/useOneAtATime';
import { Button } from '@/shared/ui/Button';
import { attempt } from '@/shared/ui/prompts';
import { toast } from '@/shared/ui/toast';
import { exportHistory, type SheetKind } from '../model/exportHistory';

interface FormatButtonProps {
  kind: SheetKind;
  label: string;
  testID: string;
}

function FormatButton({ kind, ...button }: FormatButtonProps): ReactElement {
  const { data: rows } = useRoutes();
  const [busy, exclusively] = useOneAtATime();

  async function exportAll(): Promise<void> {
    const routeIds = completedRoutes(rows ?? []).map(({ route }) => route.id);
    if (routeIds.length === 0) toast('There are no completed routes to export');
    else await exportHistory('route-history', kind, routeIds.reverse());
  }

  return (
    <Button
      {...button}
      variant="outline"
      icon={Share}
      disabled={!rows}
      busy={busy}
      onPress={() =>
        void exclusively(() => attempt(exportAll, 'Could not export'))
      }
    />
  );
}

export function ExportHistoryButton(): ReactElement {
  return (
    <View className="gap-2">
      <FormatButton
        kind="xlsx"
        label="Export all history to Excel"
        testID="export-history-xlsx"
      />
      <FormatButton
        kind="csv"
        label="Export all history to CSV"
        testID="export-history"
      />
    </View>
  );
}
