import type { Point } from '@route-optimizer/core/geo';
import {
  type Place,
  type Stop,
  type StopKind,
} from '@route-optimizer/core/model';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { AddressField } from '@/features/geocode-stops';
import { Button } from '@/shared/ui/Button';
import { SaveBar } from '@/shared/ui/SaveBar';
import { Screen, ScreenScroll } from '@/shared/ui/Screen';
import { Text } from '@/shared/ui/Text';
import type { StopField, StopFieldsProps } from '../model/stopForm';
import { LocationNotice } from './LocationNotice';
import { VisitFields } from './VisitFields';

const TITLES: Record<StopKind, string> = {
  start: 'Edit the start',
  visit: 'Edit stop',
  end: 'Edit the end',
};

const FIELD_NAMES: Partial<Record<StopField, string>> = {
  externalId: 'ID',
  hours: 'window',
  serviceMin: 'service minutes',
  weightKg: 'weight',
  volumeM3: 'volume',
};

type SavedStop = Pick<Stop, 'kind' | 'address' | 'location'>;

interface StopEditorScreenProps extends StopFieldsProps {
  /** Null while a stop is being added. */
  stop: SavedStop | null;
  /** The name of the stop that the last save added. */
  justAdded?: string;
  near: Point | null;
  regionName?: string;
  busy: boolean;
  onPressSave: () => void;
  onPressAddAnother?: () => void;
  onPressBack: () => void;
  onPressMovePin?: () => void;
  onPressUndoCorrection?: () => void;
  onPressRemove?: () => void;
}

export function StopEditorScreen({
  stop,
  justAdded,
  near,
  regionName,
  busy,
  onPressSave,
  onPressAddAnother,
  onPressBack,
  onPressMovePin,
  onPressUndoCorrection,
  onPressRemove,
  ...fields
}: StopEditorScreenProps): ReactElement {
  const { form, errors, onChange } = fields;
  const location =
    form.picked ??
    (stop?.address === form.address.trim() ? stop.location : null);
  const faulty = Object.keys(errors) as StopField[];
  function pick(place: Place): void {
    onChange({ address: place.address, picked: place.location });
  }
  return (
    <Screen
      title={stop ? TITLES[stop.kind] : 'Add stop'}
      onPressBack={onPressBack}
      testID="stop-editor"
    >
      <ScreenScroll>
        {justAdded ? (
          <Text variant="label" color="done" role="status" numberOfLines={1}>
            {`Added: ${justAdded}`}
          </Text>
        ) : null}
        <AddressField
          label="Address"
          autoFocus={!stop}
          near={near}
          value={form.address}
          error={errors.address}
          onChangeText={(address) => onChange({ address, picked: undefined })}
          onPick={pick}
          testID="stop-editor-address"
        />
        {location && (
          <LocationNotice
            place={{ address: form.address, location }}
            regionName={regionName}
            units={form.units}
            onPick={pick}
            onPressUndoCorrection={
              form.picked ? undefined : onPressUndoCorrection
            }
          />
        )}
        {onPressMovePin && (
          <Button
            compact
            variant="outline"
            icon={MapPin}
            label={location?.status === 'ok' ? 'Move pin' : 'Drop a pin'}
            className="self-start"
            onPress={onPressMovePin}
            testID="stop-editor-move-pin"
          />
        )}
        {(!stop || stop.kind === 'visit') && <VisitFields {...fields} />}
        {onPressRemove && (
          <Button
            variant="danger"
            label="Remove stop"
            onPress={onPressRemove}
            testID="stop-editor-remove"
          />
        )}
      </ScreenScroll>
      <SaveBar
        label="Save"
        faults={faulty.map((field) => FIELD_NAMES[field] ?? field)}
        busy={busy}
        onPress={onPressSave}
        testID="stop-editor-save"
      >
        {onPressAddAnother && (
          <Button
            variant="outline"
            label="Save and add another"
            className="grow"
            onPress={onPressAddAnother}
            testID="stop-editor-another"
          />
        )}
      </SaveBar>
    </Screen>
  );
}
