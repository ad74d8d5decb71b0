import { toNewStop, type Candidate } from '@route-optimizer/core/importing';
import type { GeocodeStatus } from '@route-optimizer/core/model';
import { formatHours, type Formats } from '@route-optimizer/core/wording';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSettings } from '@/entities/settings';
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
  warnings: string[] | undefined;
  onToggle: (row: number) => void;
}

function detailsOf(stop: Candidate, formats: Formats): string {
  const { externalId, serviceMin, priority, tags, note } = stop;
  return [
    externalId,
    formatHours(toNewStop(stop, 0).hours, formats),
    serviceMin !== null && `${serviceMin} min`,
    priority !== 'normal' && `${priority} priority`,
    ...tags,
    note.replace(/\n/g, ' '),
  ]
    .filter(Boolean)
    .join(' · ');
}

export const PreviewRow = memo(function PreviewRow({
  stop,
  status,
  warnings = [],
  onToggle,
}: PreviewRowProps): ReactElement {
  const isTicked = status !== 'left-out';
  const details = detailsOf(stop, useSettings());
  return (
    <Touchable
      role="checkbox"
      aria-checked={isTicked}
      onPress={() => onToggle(stop.row)}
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
          <Text variant="caption">Row {stop.row}</Text>
        </View>
      </View>
    </Touchable>
  );
});
