import type { Candidate } from '@route-optimizer/core/importing';
import { formatCount, type StopLocation } from '@route-optimizer/core/model';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useMemo, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { ActionBar } from '@/shared/ui/ActionBar';
import { Button } from '@/shared/ui/Button';
import { Notice } from '@/shared/ui/Notice';
import { PreviewRow, type RowStatus } from './PreviewRow';
import { PreviewSummary, type PreviewSummaryProps } from './PreviewSummary';

interface PreviewListProps extends PreviewSummaryProps {
  leftOut: ReadonlySet<number>;
  locations: ReadonlyMap<string, StopLocation>;
  saving: boolean;
  onToggle: (row: number) => void;
  onPressAdd: () => void;
}

export function PreviewList({
  leftOut,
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

  function statusOf({ row, address, lat }: Candidate): RowStatus {
    if (leftOut.has(row)) return 'left-out';
    if (row >= dropped[0]?.row)
      return keepsOverflow && row <= overflow[overflow.length - 1].row
        ? 'overflow'
        : 'dropped';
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
        keyExtractor={({ row }) => String(row)}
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
