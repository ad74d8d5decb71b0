import { MAX_SERVICE_MIN } from '@route-optimizer/core/model';
import type { ReactElement } from 'react';
import { ChoiceField } from '@/shared/ui/ChoiceField';
import { FieldRow } from '@/shared/ui/FieldRow';
import { TextField } from '@/shared/ui/TextField';
import { formOfHours } from '../model/hoursForm';
import type { StopFieldsProps } from '../model/stopForm';
import { HoursFields } from './HoursFields';
import { MoreFields } from './MoreFields';
import { TagField } from './TagField';

const PRIORITIES = [
  { value: 'low', label: 'Low' },
  { value: 'normal', label: 'Normal' },
  { value: 'high', label: 'High' },
] as const;

const PLACEMENTS = [
  { value: 'first', label: 'Go first' },
  { value: 'any', label: 'Best place' },
  { value: 'last', label: 'Go last' },
] as const;

/** What a visit has beyond its address. */
export function VisitFields(props: StopFieldsProps): ReactElement {
  const { form, errors, onChange } = props;
  return (
    <>
      <FieldRow wideFirst>
        <TextField
          label="Label"
          placeholder="Customer or place"
          value={form.label}
          error={errors.label}
          onChangeText={(label) => onChange({ label })}
          testID="stop-editor-label"
        />
        <TextField
          label="ID"
          placeholder="Order no."
          autoCapitalize="none"
          autoCorrect={false}
          value={form.externalId}
          error={errors.externalId}
          onChangeText={(externalId) => onChange({ externalId })}
          testID="stop-editor-id"
        />
      </FieldRow>
      <HoursFields
        hours={form.typedHours ?? formOfHours(form.hours)}
        error={errors.hours}
        routeDate={props.routeDate}
        onChange={(typedHours) => onChange({ typedHours })}
      />
      <TextField
        label="Service minutes"
        hint={`Time spent at the stop, 0 to ${MAX_SERVICE_MIN}.`}
        inputMode="numeric"
        selectTextOnFocus
        value={form.serviceMin}
        error={errors.serviceMin}
        onChangeText={(serviceMin) => onChange({ serviceMin })}
        testID="stop-editor-service"
      />
      <ChoiceField
        label="Priority"
        choices={PRIORITIES}
        value={form.priority}
        onChange={(priority) => onChange({ priority })}
        testID="stop-editor-priority"
      />
      <ChoiceField
        label="Place in the route"
        choices={PLACEMENTS}
        value={form.placement}
        onChange={(placement) => onChange({ placement })}
        testID="stop-editor-placement"
      />
      <TagField form={form} error={errors.tags} onChange={onChange} />
      <TextField
        label="Note"
        placeholder="Door code, who to ask for"
        multiline
        value={form.note}
        error={errors.note}
        onChangeText={(note) => onChange({ note })}
        testID="stop-editor-note"
      />
      <MoreFields {...props} />
    </>
  );
}
