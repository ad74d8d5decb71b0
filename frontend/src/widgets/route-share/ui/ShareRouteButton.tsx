import type { Plan } from '@route-optimizer/core/model';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Printer from 'lucide-react-native/icons/printer';
import RouteIcon from 'lucide-react-native/icons/route';
import Send from 'lucide-react-native/icons/send';
import Share from 'lucide-react-native/icons/share';
import Table from 'lucide-react-native/icons/table';
import { useState, type ReactElement } from 'react';
import { exportHistory } from '@/features/export-history';
import { printRoute } from '@/features/print-route';
import { useServerStatus } from '@/shared/api';
import { useOneAtATime } from '@/shared/lib/useOneAtATime';
import { IconButton } from '@/shared/ui/IconButton';
import { ListRow } from '@/shared/ui/ListRow';
import { attempt } from '@/shared/ui/prompts';
import { Sheet } from '@/shared/ui/Sheet';
import { sendWithRoads, shareGpx } from '../model/shareWithRoads';

/** Every way in which a route leaves the app. */
export function ShareRouteButton({
  plan,
  floating,
}: {
  plan: Plan;
  floating?: boolean;
}): ReactElement {
  const { id, name } = plan.route;
  const region = useServerStatus().data?.region.id;
  const [isOpen, setOpen] = useState(false);
  const [busy, exclusively] = useOneAtATime();

  function run(verb: string, task: () => Promise<void>): void {
    setOpen(false);
    void exclusively(() => attempt(task, `Could not ${verb}`));
  }

  return (
    <>
      <IconButton
        icon={busy ? Hourglass : Share}
        label={busy ? 'Preparing the file' : 'Share or print'}
        floating={floating}
        onPress={() => setOpen(!busy)}
        testID="share-route"
      />
      {isOpen && (
        <Sheet
          title="Share or print"
          subtitle={name}
          onClose={() => setOpen(false)}
        >
          <ListRow
            icon={Send}
            title="Send to another device"
            detail={
              plan.record
                ? 'With its times, proofs and photos'
                : 'With its vehicle and roads, to drive offline'
            }
            onPress={() => run('send', () => sendWithRoads(plan, region))}
            testID="send-route"
          />
          <ListRow
            icon={Printer}
            title="Print"
            detail="Every stop, on paper or as a PDF"
            onPress={() => run('print', () => printRoute(plan))}
            testID="print-route"
          />
          <ListRow
            icon={Table}
            title="Export to Excel"
            detail="A row for each stop"
            onPress={() =>
              run('export', () => exportHistory(name, 'xlsx', [id]))
            }
            testID="export-route"
          />
          <ListRow
            icon={RouteIcon}
            title="Export as GPX"
            detail="For navigation apps that follow a track"
            onPress={() => run('export', () => shareGpx(plan))}
            testID="export-gpx"
          />
        </Sheet>
      )}
    </>
  );
}
