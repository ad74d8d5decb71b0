import type { Pace } from '@route-optimizer/core/model';
import { describePace } from '@route-optimizer/core/wording';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { Fold } from '@/shared/ui/Fold';
import { LinkButton } from '@/shared/ui/LinkButton';
import { TextField } from '@/shared/ui/TextField';
import { type VehicleFieldsProps, vehicleOfForm } from '../model/vehicleForm';

function describe({ factor, source }: Pace): string {
  if (source === 'default')
    return 'Not learned yet. Completed routes will teach it.';
  const origin = source === 'set' ? 'Set by you' : 'Learned from your routes';
  return factor > 0
    ? `${origin}: ${describePace(factor) ?? 'as planned'}`
    : origin;
}

export function PaceFields({
  form,
  errors,
  onChange,
}: VehicleFieldsProps): ReactElement {
  const { pace } = vehicleOfForm(form);
  function reset(): void {
    const resetAt = new Date().toISOString();
    onChange({
      typedPace: null,
      vehicle: {
        ...form.vehicle,
        pace: { factor: 1, source: 'default', resetAt },
      },
    });
  }
  return (
    <Fold
      title="Your pace"
      detail={describe(pace)}
      hasError={'pace' in errors}
      testID="vehicle-editor-pace"
    >
      <TextField
        label="Drive time (% of the usual)"
        hint="110 plans drives 10% slower. What you type here stays until you reset it."
        inputMode="numeric"
        selectTextOnFocus
        value={form.typedPace ?? String(Math.round(pace.factor * 100))}
        error={errors.pace}
        onChangeText={(typedPace) => onChange({ typedPace })}
        testID="vehicle-editor-pace-percent"
      />
      {pace.source !== 'default' && (
        <LinkButton
          icon={RotateCcw}
          label="Reset, and learn from new routes"
          onPress={reset}
          testID="vehicle-editor-pace-reset"
        />
      )}
    </Fold>
  );
}
