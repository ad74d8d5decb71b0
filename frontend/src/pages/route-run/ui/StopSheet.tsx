import { type Stop, stopName } from '@route-optimizer/core/model';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import Navigation from 'lucide-react-native/icons/navigation';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { ListRow } from '@/shared/ui/ListRow';
import { Sheet } from '@/shared/ui/Sheet';

interface StopSheetProps {
  stop: Stop;
  /** Absent for a stop that is next already. */
  onPressDoNext?: () => void;
  onPressNavigate: () => void;
  onPressEdit: () => void;
  onClose: () => void;
}

export function StopSheet({
  stop,
  onPressDoNext,
  onPressNavigate,
  onPressEdit,
  onClose,
}: StopSheetProps): ReactElement {
  const closing = (action: () => void) => (): void => {
    onClose();
    action();
  };
  return (
    <Sheet
      title={stopName(stop)}
      subtitle={[stop.label && stop.address, stop.note]
        .filter(Boolean)
        .join(' · ')}
      onClose={onClose}
      testID="route-run-stop-sheet"
    >
      {onPressDoNext && (
        <ListRow
          icon={ArrowUpToLine}
          title="Do this stop next"
          onPress={closing(onPressDoNext)}
          testID="route-run-do-next"
        />
      )}
      <ListRow
        icon={Navigation}
        title="Navigate with…"
        onPress={closing(onPressNavigate)}
        testID="route-run-navigate-with"
      />
      <ListRow
        icon={Pencil}
        title="Edit stop"
        onPress={closing(onPressEdit)}
        testID="route-run-edit"
      />
    </Sheet>
  );
}
