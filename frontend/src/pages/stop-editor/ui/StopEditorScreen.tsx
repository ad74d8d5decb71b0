import type { Point } from '@route-optimizer/core/geo';
import {
  roadProblemOf,
  type Stop,
  type StopDetails,
  type StopKind,
} from '@route-optimizer/core/model';
import { describeRoadProblem } from '@route-optimizer/core/wording';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { AddressField } from '@/features/geocode-stops';
import { Banner } from '@/shared/ui/Banner';
import { Button } from '@/shared/ui/Button';
import { SaveBar } from '@/shared/ui/SaveBar';
import { Screen, ScreenScroll } from '@/shared/ui/Screen';
import { Text } from '@/shared/ui/Text';
import { VisitFields, type VisitFieldsProps } from './VisitFields';

const TITLES: Record<StopKind, string> = {
  start: 'Edit the start',
  visit: 'Edit stop',
  end: 'Edit the end',
};

const FIELD_NAMES: Partial<Record<keyof StopDetails, string>> = {
  externalId: 'ID',
  hours: 'window',
  serviceMin: 'service minutes',
};

type SavedStop = Pick<Stop, 'kind' | 'address' | 'location'>;

interface StopEditorScreenProps extends VisitFieldsProps {
  /** Null while a stop is being added. */
  stop: SavedStop | null;
  /** The name of the stop that the last save added. */
  justAdded?: string;
  near: Point | null;
  busy: boolean;
  onPressSave: () => void;
  onPressAddAnother?: () => void;
  onPressBack: () => void;
  onPressMovePin?: () => void;
  onPressRemove?: () => void;
}

function problemOf(stop: SavedStop): string | null {
  const roadProblem = roadProblemOf(stop);
  if (stop.location.status === 'failed') return 'This address was not found';
  if (stop.location.status === 'ambiguous')
    return 'This address is not certain';
  return (
    roadProblem && describeRoadProblem({ reason: roadProblem.reason }, 'km')
  );
}

function wayOutOf(stop: SavedStop): string {
  const roadProblem = roadProblemOf(stop)?.reason;
  if (roadProblem === 'toll_only')
    return 'Allow tolls for the vehicle in Settings, move the pin or remove the stop.';
  return roadProblem === 'cut_off'
    ? 'Give the route another vehicle, move the pin or remove the stop.'
    : 'Change the address, or put the pin in the right place.';
}

export function StopEditorScreen({
  stop,
  justAdded,
  near,
  busy,
  onPressSave,
  onPressAddAnother,
  onPressBack,
  onPressMovePin,
  onPressRemove,
  ...fields
}: StopEditorScreenProps): ReactElement {
  const { form, errors, onChange } = fields;
  const problem = stop && problemOf(stop);
  const faulty = Object.keys(errors) as (keyof StopDetails)[];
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
        {problem && (
          <Banner
            title={problem}
            message={wayOutOf(stop)}
            testID="stop-editor-problem"
          />
        )}
        <AddressField
          label="Address"
          autoFocus={!stop}
          near={near}
          value={form.address}
          error={errors.address}
          onChangeText={(address) => onChange({ address, picked: null })}
          onPick={({ address, ...picked }) => onChange({ address, picked })}
          testID="stop-editor-address"
        />
        {onPressMovePin && (
          <Button
            compact
            variant="outline"
            icon={MapPin}
            label="Move pin"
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
