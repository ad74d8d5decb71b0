import {
  namedRows,
  toNewStop,
  type Candidate,
} from '@route-optimizer/core/importing';
import type { GeocodeStatus, StopLocation } from '@route-optimizer/core/model';
import {
  formatHours,
  formatLoad,
  type Formats,
} from '@route-optimizer/core/wording';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSettings } from '@/entities/settings';
import { locationNote } from '@/features/geocode-stops';
import { Badge } from '@/shared/ui/Badge';
import { CheckMark } from '@/shared/ui/CheckRow';
import { Text } from '@/shared/ui/Text';
import type { Tone } from '@/shared/ui/tones';
import { Touchable } from '@/shared/ui/Touchable';

export type RowStatus =
  GeocodeStatus | 'waiting' | 'left-out' | 'dropped' | 'overflow';

const STATUSES: Record<RowStatus, { label: string; tone: Tone }> = {
  ok: { label: 'Found', tone: 'done' },
  ambiguous: { label: 'Needs a pick', tone: 'late' },
  failed: { label: 'Not found', tone: 'danger' },
  pending: { label: 'Looking up', tone: 'neutral' },
  waiting: { label: 'Needs connection', tone: 'neutral' },
  'left-out': { label: 'Left out', tone: 'neutral' },
  dropped: { label: 'Over the limit', tone: 'danger' },
  overflow: { label: 'In a further route', tone: 'info' },
};

interface PreviewRowProps {
  stop: Candidate;
  status: RowStatus;
  location: StopLocation | undefined;
  warnings: string[] | undefined;
  onToggle: (stop: Candidate) => void;
}

function detailsOf(stop: Candidate, formats: Formats): string {
  const { externalId, serviceMin, priority, tags, note, shipment } = stop;
  return [
    stop.task === 'collection' && 'Collection',
    externalId,
    formatHours(toNewStop(stop, 0).hours, formats),
    serviceMin !== null && `${serviceMin} min`,
    priority !== 'normal' && `${priority} priority`,
    formatLoad(stop.load, formats.units),
    shipment && `Shipment ${shipment}`,
    stop.phone,
    ...tags,
    note.replace(/\n/g, ' '),
  ]
    .filter(Boolean)
    .join(' · ');
}

export const PreviewRow = memo(function PreviewRow({
  stop,
  status,
  location,
  warnings = [],
  onToggle,
}: PreviewRowProps): ReactElement {
  const isTicked = status !== 'left-out';
  const placedAs = location && locationNote(location);
  const details = detailsOf(stop, useSettings());
  return (
    <Touchable
      role="checkbox"
      aria-checked={isTicked}
      onPress={() => onToggle(stop)}
      className="flex-row gap-3 rounded-card border border-hairline p-3"
      testID={`stop-import-row-${stop.row}`}
    >
      <CheckMark checked={isTicked} />
      <View className="flex-1 gap-0.5">
        <Text variant="title" color={isTicked ? 'ink' : 'secondary'}>
          {stop.label || stop.address}
        </Text>
        {stop.label ? (
          <Text variant="label" color="body">
            {stop.address}
          </Text>
        ) : null}
        {placedAs ? (
          <Text
            variant="label"
            color="late"
            testID={`stop-import-read-as-${stop.row}`}
          >
            {placedAs}
          </Text>
        ) : null}
        {details ? (
          <Text variant="caption" numberOfLines={2}>
            {details}
          </Text>
        ) : null}
        {warnings.map((message, index) => (
          <Text
            key={index}
            variant="label"
            color="late"
            testID={`stop-import-warning-${stop.row}`}
          >
            {message}
          </Text>
        ))}
        <View className="mt-1 flex-row items-center justify-between gap-2">
          <Badge
            {...STATUSES[status]}
            testID={`stop-import-status-${stop.row}`}
          />
          <Text variant="caption" className="shrink text-right">
            Row {stop.row}
            {stop.joinedRows.length > 0 &&
              `, with ${namedRows(stop.joinedRows)}`}
          </Text>
        </View>
      </View>
    </Touchable>
  );
});
