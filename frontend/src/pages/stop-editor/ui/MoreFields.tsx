import {
  hasLoad,
  type Stop,
  stopName,
  stopsOfShipment,
} from '@route-optimizer/core/model';
import type { ReactElement } from 'react';
import { ChoiceField } from '@/shared/ui/ChoiceField';
import { Fold } from '@/shared/ui/Fold';
import { LoadFields } from '@/shared/ui/LoadFields';
import { TextField } from '@/shared/ui/TextField';
import type { StopFieldsProps, StopForm } from '../model/stopForm';

const TASKS = [
  { value: 'delivery', label: 'Delivery' },
  { value: 'collection', label: 'Collection' },
] as const;

const FIELDS = ['phone', 'weightKg', 'volumeM3', 'parcels', 'shipment'];

/** Half a pair can be saved, since one of the two has to come first. */
function describePair(
  { shipment, task }: StopForm,
  otherVisits: Stop[]
): string {
  const otherTask = task === 'delivery' ? 'collection' : 'delivery';
  if (shipment.trim() === '')
    return 'To carry goods from one stop to another, give the collection and the delivery the same key.';
  const sharers = stopsOfShipment(otherVisits, shipment);
  const rival = sharers.find((stop) => stop.task === task);
  if (rival)
    return `This shipment already has its ${task}, at ${stopName(rival)}.`;
  return sharers.length > 0
    ? `Paired with the ${otherTask} at ${stopName(sharers[0])}.`
    : `This shipment has no ${otherTask} yet. Add one with the same key.`;
}

/** What a plain stop does without. */
export function MoreFields({
  form,
  errors,
  otherVisits,
  onChange,
}: StopFieldsProps): ReactElement {
  const { extras } = form;
  return (
    <>
      <Fold
        title="Phone, load and collection"
        detail="Weight, volume, parcels and shipment pairs"
        startsOpen={
          hasLoad(form.load) ||
          form.task === 'collection' ||
          form.shipment !== '' ||
          form.phone !== ''
        }
        hasError={FIELDS.some((field) => field in errors)}
        testID="stop-editor-more"
      >
        <TextField
          label="Phone"
          inputMode="tel"
          autoComplete="off"
          value={form.phone}
          error={errors.phone}
          onChangeText={(phone) => onChange({ phone })}
          testID="stop-editor-phone"
        />
        <LoadFields
          saved={form.load}
          typed={form.typedLoad}
          units={form.units}
          errors={errors}
          onChange={(typedLoad) => onChange({ typedLoad })}
          testID="stop-editor-load"
        />
        <ChoiceField
          label="At this stop"
          choices={TASKS}
          value={form.task}
          onChange={(task) => onChange({ task })}
          testID="stop-editor-task"
        />
        <TextField
          label="Shipment key"
          hint={describePair(form, otherVisits)}
          autoCapitalize="none"
          autoCorrect={false}
          value={form.shipment}
          error={errors.shipment}
          onChangeText={(shipment) => onChange({ shipment })}
          testID="stop-editor-shipment"
        />
      </Fold>
      {extras.length > 0 && (
        <Fold
          title="Other columns of its file"
          detail={extras.map(({ name }) => name).join(', ')}
          testID="stop-editor-extras"
        >
          {extras.map((extra, index) => (
            <TextField
              key={index}
              label={extra.name}
              value={extra.value}
              onChangeText={(value) =>
                onChange({
                  extras: extras.map((other) =>
                    other === extra ? { ...extra, value } : other
                  ),
                })
              }
              testID={`stop-editor-extra-${index}`}
            />
          ))}
        </Fold>
      )}
    </>
  );
}
