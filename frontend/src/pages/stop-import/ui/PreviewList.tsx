import type { Candidate } from '@route-optimizer/core/importing';
import { formatCount, type StopLocation } from '@route-optimizer/core/model';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useMemo, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { ActionBar } from '@/shared/ui/ActionBar';
import { Button } from '@/shared/ui/Button';
import { Notice } from '@/shared/ui/Notice';
import { tickKey } from '../model/selection';
import { PreviewRow, type RowStatus } from './PreviewRow';
import { PreviewSummary, type PreviewSummaryProps } from './PreviewSummary';

interface PreviewListProps extends PreviewSummaryProps {
  unticked: ReadonlySet<string>;
  locations: ReadonlyMap<string, StopLocation>;
  saving: boolean;
  onToggle: (stop: Candidate) => void;
  onPressAdd: () => void;
}

export function PreviewList({
  unticked,
  locations,
  saving,
  onToggle,
  onPressAdd,
  ...summary
}: PreviewListProps): ReactElement {
  const { reading, selection, keepsOverflow, onPressRetry } = summary;
  const { fitting, dropped, overflow } = selection;
  const warningsByRow = useMemo(() => {
    const byRow = new Map<number, string[]>();
    for (const { row, message } of reading.warnings)
      byRow.set(row, [...(byRow.get(row) ?? []), message]);
    return byRow;
  }, [reading]);

  const pastLimit = useMemo(
    () => new Map(dropped.map((stop, place) => [stop, place])),
    [dropped]
  );

  function statusOf(stop: Candidate): RowStatus {
    const { address, lat } = stop;
    if (unticked.has(tickKey(stop))) return 'left-out';
    const place = pastLimit.get(stop);
    if (place !== undefined)
      return keepsOverflow && place < overflow.length ? 'overflow' : 'dropped';
    if (lat !== null) return 'ok';
    return (
      locations.get(address)?.status ?? (onPressRetry ? 'waiting' : 'pending')
    );
  }

  const count = fitting.length + (keepsOverflow ? overflow.length : 0);
  return (
    <>
      <FlatList
        data={reading.stops}
        initialNumToRender={12}
        windowSize={9}
        contentContainerStyle={{ gap: 8, padding: 16, paddingTop: 8 }}
        ListHeaderComponent={<PreviewSummary {...summary} />}
        ListEmptyComponent={
          <Notice
            kind="empty"
            icon={MapPinOff}
            title="No addresses"
            message="Go back and check where the addresses are."
          />
        }
        renderItem={({ item }) => (
          <PreviewRow
            stop={item}
            status={statusOf(item)}
            location={
              item.lat === null ? locations.get(item.address) : undefined
            }
            warnings={warningsByRow.get(item.row)}
            onToggle={onToggle}
          />
        )}
      />
      <ActionBar>
        <Button
          label={`Add ${formatCount(count, 'stop')}`}
          disabled={count === 0}
          busy={saving}
          onPress={onPressAdd}
          testID="stop-import-add"
        />
      </ActionBar>
    </>
  );
}
