import {
  describeTally,
  namedRows,
  tallyRows,
  type Candidate,
  type Reading,
} from '@route-optimizer/core/importing';
import {
  formatCount,
  formatNumber,
  MAX_VISITS,
} from '@route-optimizer/core/model';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from '@/shared/ui/Banner';
import { CheckRow } from '@/shared/ui/CheckRow';
import { Text } from '@/shared/ui/Text';
import type { Selection } from '../model/selection';

const MAX_OTHER_WARNINGS = 5;

export interface PreviewSummaryProps {
  reading: Reading;
  selection: Selection;
  /** Ticked, though the route holds them already. */
  repeated: Candidate[];
  onPressLeaveOut: () => void;
  keepsOverflow: boolean;
  onChangeOverflow: (keeps: boolean) => void;
  /** Given while the addresses cannot be looked up. */
  onPressRetry?: () => void;
}

function overflowOffer({ dropped, overflow }: Selection): string {
  const routes = Math.ceil(overflow.length / MAX_VISITS);
  const which =
    overflow.length < dropped.length
      ? `the next ${formatNumber(overflow.length)}`
      : formatCount(overflow.length, 'stop');
  return `Put ${which} in ${routes === 1 ? 'a second route' : `${routes} more routes`}`;
}

/** What concerns the import as a whole, above its rows. */
export function PreviewSummary({
  reading,
  selection,
  repeated,
  onPressLeaveOut,
  keepsOverflow,
  onChangeOverflow,
  onPressRetry,
}: PreviewSummaryProps): ReactElement {
  const { stops, start, skippedRows, warnings, notices } = reading;
  const { dropped } = selection;
  const tally = useMemo(() => tallyRows(reading), [reading]);
  const listed = new Set(
    warnings.length > 0 ? stops.map(({ row }) => row) : []
  );
  const otherWarnings = warnings
    .filter(({ row }) => !listed.has(row))
    .slice(0, MAX_OTHER_WARNINGS);
  const warnedRows = [...new Set(warnings.map(({ row }) => row))].filter(
    (row) => listed.has(row)
  );
  return (
    <View className="mb-1 gap-3">
      <View className="gap-0.5">
        <Text variant="hero" role="heading" testID="stop-import-count">
          {formatCount(
            stops.length,
            tally.stops === stops.length ? 'row' : 'stop'
          )}
        </Text>
        {tally.all > tally.stops && (
          <Text variant="label" testID="stop-import-tally">
            {describeTally(tally)}
          </Text>
        )}
        {skippedRows.length > 0 && (
          <Text variant="label">
            <Text variant="strong" testID="stop-import-skipped">
              {formatCount(skippedRows.length, 'row')} skipped
            </Text>
            {` without an address (${namedRows(skippedRows)})`}
          </Text>
        )}
        {warnedRows.length > 0 && (
          <Text variant="label" color="late">
            Check {namedRows(warnedRows)}
          </Text>
        )}
        {otherWarnings.map(({ row, message }, index) => (
          <Text key={index} variant="label" color="late">
            Row {row}: {message}
          </Text>
        ))}
        {notices.map((notice) => (
          <Text key={notice} variant="label" testID="stop-import-notice">
            {notice}
          </Text>
        ))}
      </View>
      {repeated.length > 0 && (
        <Banner
          tone="late"
          title={`${formatCount(repeated.length, 'stop')} already in this route`}
          message={`Imported before, it seems: ${namedRows(repeated.map(({ row }) => row))}.`}
          action={{
            label: 'Leave out',
            onPress: onPressLeaveOut,
            testID: 'stop-import-leave-out',
          }}
          testID="stop-import-repeated"
        />
      )}
      {start && (
        <Banner
          tone="info"
          title={
            selection.start
              ? 'The depot becomes the start'
              : 'The depot is left out: the route has a start'
          }
          message={start.address}
          testID="stop-import-depot"
        />
      )}
      {dropped.length > 0 && (
        <View className="gap-1">
          <Banner
            tone={keepsOverflow ? 'info' : 'late'}
            title={`${formatCount(dropped.length, 'row')} ${keepsOverflow ? 'past the limit' : 'dropped'}`}
            message={`A route holds ${MAX_VISITS} stops. No room for ${namedRows(dropped.map(({ row }) => row))}, from ${dropped[0].label || dropped[0].address} on.`}
            testID="stop-import-dropped"
          />
          <CheckRow
            label={overflowOffer(selection)}
            checked={keepsOverflow}
            onChange={onChangeOverflow}
            testID="stop-import-overflow"
          />
        </View>
      )}
      {onPressRetry && (
        <Banner
          title="Needs connection"
          message="You can add the stops now. Their addresses are looked up later."
          action={{ label: 'Retry', onPress: onPressRetry }}
          testID="stop-import-offline"
        />
      )}
    </View>
  );
}
