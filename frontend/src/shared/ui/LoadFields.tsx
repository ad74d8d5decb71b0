import {
  type Capacity,
  type FieldErrors,
  type Load,
  LOAD_MEASURES,
  unitLabel,
  type Units,
} from '@route-optimizer/core/model';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { amountText, typedAmount } from '../lib/typedAmount';
import { TextField } from './TextField';
import { useLargeText } from './textSize';

const MEASURES = {
  weightKg: { name: 'Weight', quantity: 'load' },
  volumeM3: { name: 'Volume', quantity: 'volume' },
  parcels: { name: 'Parcels', quantity: null },
} as const;

/** Only the fields that were typed in. The others keep their exact value, which the shown one rounds. */
export type TypedLoad = Partial<Record<keyof Load, string>>;

/** `empty` is what an empty field stands for. */
export function withTypedLoad<Amounts extends Capacity>(
  saved: Amounts,
  typed: TypedLoad,
  units: Units,
  empty: Amounts[keyof Load]
): Amounts {
  const amounts = LOAD_MEASURES.map((measure) => [
    measure,
    typed[measure] === undefined
      ? saved[measure]
      : (typedAmount(typed[measure], MEASURES[measure].quantity, units) ??
        empty),
  ]);
  return Object.fromEntries(amounts);
}

interface LoadFieldsProps {
  saved: Capacity;
  typed: TypedLoad;
  units: Units;
  placeholder?: string;
  errors: FieldErrors<keyof Load>;
  onChange: (typed: TypedLoad) => void;
  /** Each field adds its measure to this. */
  testID: string;
}

/** A stop's load, or a vehicle's capacity. */
export function LoadFields({
  saved,
  typed,
  units,
  placeholder,
  errors,
  onChange,
  testID,
}: LoadFieldsProps): ReactElement {
  const isStacked = useLargeText();
  return (
    <View className={`gap-3 ${isStacked ? '' : 'flex-row'}`}>
      {LOAD_MEASURES.map((measure) => {
        const { name, quantity } = MEASURES[measure];
        return (
          <TextField
            key={measure}
            label={quantity ? `${name} (${unitLabel(quantity, units)})` : name}
            placeholder={placeholder}
            className={isStacked ? '' : 'flex-1'}
            inputMode={quantity ? 'decimal' : 'numeric'}
            selectTextOnFocus
            value={
              typed[measure] ?? amountText(saved[measure], quantity, units)
            }
            error={errors[measure]}
            onChangeText={(text) => onChange({ ...typed, [measure]: text })}
            testID={`${testID}-${name.toLowerCase()}`}
          />
        );
      })}
    </View>
  );
}
