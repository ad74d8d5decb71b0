import { stopName } from '@route-optimizer/core/model';
import { describeParcel, type StopRow } from '@route-optimizer/core/wording';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import FileCheck from 'lucide-react-native/icons/file-check';
import Navigation from 'lucide-react-native/icons/navigation';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSettings } from '@/entities/settings';
import { ListRow } from '@/shared/ui/ListRow';
import { Sheet } from '@/shared/ui/Sheet';
import { ContactButtons } from './ContactButtons';
import { StopNotes } from './StopNotes';

const CHOICES = [
  { id: 'do-next', icon: ArrowUpToLine, title: 'Do this stop next' },
  { id: 'retry', icon: RotateCcw, title: 'Try again later' },
  { id: 'navigate-with', icon: Navigation, title: 'Navigate with…' },
  { id: 'turns-to', icon: Signpost, title: 'Turns to this stop' },
  { id: 'edit', icon: Pencil, title: 'Edit stop' },
  { id: 'record', icon: FileCheck, title: 'See its record' },
] as const;

interface StopSheetProps {
  row: StopRow;
  /** Only what can be done with this stop now. */
  choices: Record<(typeof CHOICES)[number]['id'], (() => void) | false>;
  onClose: () => void;
}

export function StopSheet({
  row,
  choices,
  onClose,
}: StopSheetProps): ReactElement {
  const { units } = useSettings();
  const { stop } = row;
  return (
    <Sheet
      title={`Stop ${row.number} · ${stopName(stop)}`}
      subtitle={[
        stop.label && stop.address,
        describeParcel(stop, units),
        row.hours,
        stop.phone,
      ]
        .filter(Boolean)
        .join(' · ')}
      onClose={onClose}
      testID="route-run-stop-sheet"
    >
      <StopNotes stops={[stop]} />
      <View className="flex-row gap-2">
        <ContactButtons row={row} />
      </View>
      {CHOICES.map(({ id, ...look }) => {
        const choose = choices[id];
        return (
          choose && (
            <ListRow
              key={id}
              {...look}
              onPress={() => {
                onClose();
                choose();
              }}
              testID={`route-run-${id}`}
            />
          )
        );
      })}
    </Sheet>
  );
}
