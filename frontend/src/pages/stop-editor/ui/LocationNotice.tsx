import type { Place, Units } from '@route-optimizer/core/model';
import type { ReactElement } from 'react';
import { locationNote, Matches, troubleOf } from '@/features/geocode-stops';
import { Banner } from '@/shared/ui/Banner';

interface LocationNoticeProps {
  place: Required<Place>;
  regionName?: string;
  units: Units;
  onPick: (place: Required<Place>) => void;
  onPressUndoCorrection?: () => void;
}

/** What is in doubt about an address, with its matches, or else what it was taken to mean. */
export function LocationNotice({
  place,
  regionName,
  units,
  onPick,
  onPressUndoCorrection,
}: LocationNoticeProps): ReactElement | null {
  const { location } = place;
  const trouble = troubleOf(place, regionName, units);
  const note = locationNote(location);
  const isCorrected = location.status === 'ok' && location.isCorrected;
  return (
    <>
      {trouble && (
        <Banner
          tone={location.status === 'ambiguous' ? 'late' : 'danger'}
          title={trouble.title}
          message={trouble.message}
          testID="stop-editor-problem"
        />
      )}
      <Matches place={place} onPick={onPick} testID="stop-editor-match" />
      {note && (
        <Banner
          tone="info"
          title={note}
          message={
            isCorrected
              ? 'You chose this place for this address before.'
              : undefined
          }
          action={
            isCorrected && onPressUndoCorrection
              ? {
                  label: 'Undo',
                  onPress: onPressUndoCorrection,
                  testID: 'stop-editor-undo-correction',
                }
              : undefined
          }
          testID="stop-editor-read-as"
        />
      )}
    </>
  );
}
