import {
  resolveLimits,
  SIZE_QUANTITIES,
  unitLabel,
  type VehicleSize,
} from '@route-optimizer/core/model';
import type { ReactElement } from 'react';
import { FieldRow } from '@/shared/ui/FieldRow';
import { TextField, type TextFieldProps } from '@/shared/ui/TextField';
import {
  sizeTexts,
  type VehicleFieldsProps,
  vehicleOfForm,
} from '../model/vehicleForm';

export const SIZE_NAMES: Record<VehicleSize, string> = {
  maxSpeedKmh: 'Top speed',
  heightM: 'Height',
  widthM: 'Width',
  lengthM: 'Length',
  weightT: 'Weight',
  axles: 'Axles',
  axleLoadT: 'Axle load',
};

const HINTS: Partial<Record<VehicleSize, string>> = {
  weightT: 'With its load.',
  widthM: 'Without mirrors.',
  lengthM: 'With any trailer.',
  axleLoadT: 'On the heaviest axle.',
};

/** While it is empty, it shows the size that routing will take. */
export function SizeField({
  size,
  form,
  errors,
  onChange,
}: VehicleFieldsProps & { size: VehicleSize }): ReactElement {
  const { units, typedSizes } = form;
  const name = SIZE_NAMES[size];
  const quantity = SIZE_QUANTITIES[size];
  const texts = typedSizes[size] ?? sizeTexts(form.vehicle[size], size, units);
  const usual = sizeTexts(
    resolveLimits(vehicleOfForm(form))[size],
    size,
    units
  );
  const testID = `vehicle-editor-${name.toLowerCase().replace(' ', '-')}`;

  function input(part: number): Omit<TextFieldProps, 'label'> {
    return {
      inputMode: quantity && quantity !== 'speed' ? 'decimal' : 'numeric',
      selectTextOnFocus: true,
      placeholder: texts.some(Boolean) ? '0' : usual[part],
      value: texts[part],
      onChangeText: (text) =>
        onChange({
          typedSizes: {
            ...typedSizes,
            [size]: texts.map((old, at) => (at === part ? text : old)),
          },
        }),
    };
  }

  const first = (
    <TextField
      {...input(0)}
      label={quantity ? `${name} (${unitLabel(quantity, units)})` : name}
      hint={HINTS[size]}
      error={errors[size]}
      testID={testID}
    />
  );
  return texts.length === 1 ? (
    first
  ) : (
    <FieldRow>
      {first}
      <TextField
        {...input(1)}
        label={`${name} (in)`}
        testID={`${testID}-inches`}
      />
    </FieldRow>
  );
}
