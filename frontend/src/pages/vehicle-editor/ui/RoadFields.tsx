import { resolveLimits, type VehicleLimits } from '@route-optimizer/core/model';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CheckRow } from '@/shared/ui/CheckRow';
import { ChoiceField } from '@/shared/ui/ChoiceField';
import { Fold } from '@/shared/ui/Fold';
import type { VehicleFieldsProps } from '../model/vehicleForm';

const AVOIDABLE = [
  ['avoidTolls', 'tolls'],
  ['avoidFerries', 'ferries'],
  ['avoidMotorways', 'motorways'],
] as const;

const TUNNEL_CODES = (['None', 'B', 'C', 'D', 'E'] as const).map((code) => ({
  value: code,
  label: code,
}));

const DOOR_SIDES = [
  { value: 'any', label: 'No need' },
  { value: 'busy-roads', label: 'On busy roads' },
  { value: 'always', label: 'Always' },
] as const;

export function RoadFields({
  form: { vehicle },
  onChange,
}: VehicleFieldsProps): ReactElement {
  function choose(limits: Partial<VehicleLimits>): void {
    onChange({ vehicle: { ...vehicle, ...limits } });
  }
  return (
    <Fold
      title="Roads"
      detail="Tolls, ferries, motorways, dangerous goods and door side"
      startsOpen={vehicle.hazmat || AVOIDABLE.some(([field]) => vehicle[field])}
      testID="vehicle-editor-roads"
    >
      <View>
        {AVOIDABLE.map(([field, roads]) => (
          <CheckRow
            key={field}
            label={`Avoid ${roads}`}
            checked={vehicle[field]}
            onChange={(isOn) => choose({ [field]: isOn })}
            testID={`vehicle-editor-${roads}`}
          />
        ))}
        <CheckRow
          label="Carries dangerous goods"
          checked={vehicle.hazmat}
          onChange={(hazmat) => choose({ hazmat, tunnelCode: null })}
          testID="vehicle-editor-hazmat"
        />
      </View>
      {vehicle.hazmat && (
        <ChoiceField
          label="Tunnel code"
          hint="The ADR code on the transport document. B closes the most tunnels."
          choices={TUNNEL_CODES}
          value={vehicle.tunnelCode ?? 'None'}
          onChange={(code) =>
            choose({ tunnelCode: code === 'None' ? null : code })
          }
          testID="vehicle-editor-tunnel"
        />
      )}
      <ChoiceField
        label="Stop on the door’s side"
        hint="So that you need not cross a two-way road. It can add some driving."
        choices={DOOR_SIDES}
        value={resolveLimits(vehicle).doorSide}
        onChange={(doorSide) => choose({ doorSide })}
        testID="vehicle-editor-door"
      />
    </Fold>
  );
}
