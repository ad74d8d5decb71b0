import { anchorOf } from '@route-optimizer/core/addressing';
import {
  MAX_LENGTH,
  type Plan,
  type RouteGoal,
  type Stop,
  type VehicleProfile,
} from '@route-optimizer/core/model';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AddressField } from '@/features/geocode-stops';
import { Badge } from '@/shared/ui/Badge';
import { CheckRow } from '@/shared/ui/CheckRow';
import { ChoiceField, type Choice } from '@/shared/ui/ChoiceField';
import { DateField } from '@/shared/ui/DateField';
import { FieldRow } from '@/shared/ui/FieldRow';
import { LinkButton } from '@/shared/ui/LinkButton';
import { Text } from '@/shared/ui/Text';
import { TextField } from '@/shared/ui/TextField';
import { TimeField } from '@/shared/ui/TimeField';
import { Touchable } from '@/shared/ui/Touchable';
import { startLabel } from '../model/startLabel';
import { locationBadge, needsReview } from '../model/stopBadges';
import type { PlaceName, RouteForm } from '../model/useRouteForm';

interface RouteDetailsProps {
  plan: Plan;
  form: RouteForm;
  vehicles: VehicleProfile[];
  /** Optimize was tapped with no start. */
  asksForStart: boolean;
  onPressStop: (stop: Stop) => void;
  /** Absent while there is nothing to share. */
  onPressShare?: () => void;
}

const GOALS: Choice<RouteGoal>[] = [
  { value: 'finish-sooner', label: 'Finish sooner' },
  { value: 'drive-less', label: 'Drive less' },
];

export function RouteDetails({
  plan,
  form,
  vehicles,
  asksForStart,
  onPressStop,
  onPressShare,
}: RouteDetailsProps): ReactElement {
  const { texts, choices, errors, location } = form;
  const saving = {
    onBlur: () => void form.save(),
    returnKeyType: 'done',
  } as const;
  const startError =
    location === 'unknown'
      ? 'Your location is not available. Type the start address.'
      : asksForStart
        ? 'Enter a start address.'
        : undefined;

  function placeField(
    name: PlaceName,
    words: { label: string; placeholder?: string; error?: string }
  ): ReactElement {
    const stop = plan[name];
    const badge =
      stop && stop.location.status !== 'pending' && locationBadge(stop);
    return (
      <View>
        <AddressField
          {...words}
          {...saving}
          value={texts[name]}
          near={anchorOf(plan)}
          lastUsed={name === 'start' ? form.lastStart : null}
          onChangeText={(text) => form.type(name, text)}
          onPick={(place) => form.pick(name, place)}
          testID={`route-editor-${name}`}
        />
        {stop && badge && (
          <Touchable
            className="min-h-touch flex-row items-center gap-2"
            onPress={() => onPressStop(stop)}
            testID={`route-editor-${name}-problem`}
          >
            <Badge {...badge} />
            <Text variant="strong" color="link">
              {needsReview(stop) ? 'Fix this address' : 'Change'}
            </Text>
          </Touchable>
        )}
      </View>
    );
  }

  return (
    <View className="gap-3">
      <TextField
        {...saving}
        label="Name"
        value={texts.name}
        error={errors.name}
        maxLength={MAX_LENGTH.name}
        selectTextOnFocus
        onChangeText={(text) => form.type('name', text)}
        testID="route-editor-name"
      />
      <FieldRow wideFirst>
        <DateField
          label="Date"
          value={choices.date}
          onChange={(date) => form.change({ date })}
          testID="route-editor-date"
        />
        <TimeField
          {...saving}
          label="Departure"
          value={texts.departTime}
          error={errors.departTime}
          onChangeText={(text) => form.type('departTime', text)}
          testID="route-editor-depart"
        />
      </FieldRow>
      <View>
        {placeField('start', { label: startLabel(plan), error: startError })}
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <View className="grow basis-36">
            <CheckRow
              label="Return to start"
              checked={choices.returnToStart}
              onChange={(returnToStart) => form.change({ returnToStart })}
              testID="route-editor-return"
            />
          </View>
          <LinkButton
            icon={LocateFixed}
            label={location === 'asking' ? 'Locating…' : 'Use my location'}
            disabled={location === 'asking'}
            onPress={form.locate}
            testID="route-editor-locate"
          />
        </View>
        {!choices.returnToStart &&
          placeField('end', {
            label: 'End address (optional)',
            placeholder: 'Ends at the last stop',
          })}
      </View>
      <View className="flex-row flex-wrap gap-x-6 gap-y-2">
        <ChoiceField
          label="Vehicle"
          className="max-w-full"
          choices={vehicles.map(({ id, name }) => ({ value: id, label: name }))}
          value={choices.vehicleProfileId}
          onChange={(vehicleProfileId) => form.change({ vehicleProfileId })}
          testID="route-editor-vehicle"
        />
        <ChoiceField
          label="Goal"
          className="max-w-full"
          choices={GOALS}
          value={choices.goal}
          onChange={(goal) => form.change({ goal })}
          testID="route-editor-goal"
        />
      </View>
      {onPressShare && (
        <LinkButton
          icon={Truck}
          label="Share among vehicles"
          onPress={onPressShare}
          testID="route-editor-share"
        />
      )}
    </View>
  );
}
