import { numberOf, type Plan } from '@route-optimizer/core/model';
import {
  atFirstAddress,
  currentDoor,
  type Parcels,
} from '@route-optimizer/core/running';
import { describeParcel, numberedName } from '@route-optimizer/core/wording';
import { useState, type ReactElement } from 'react';
import { useSettings } from '@/entities/settings';
import { CheckRow } from '@/shared/ui/CheckRow';
import { Field } from '@/shared/ui/Field';

interface ParcelChoice {
  /** Null while none is ticked. */
  parcels: Parcels | null;
  /** Null at a door with one stop. */
  field: ReactElement | null;
}

/** Which stops of the current door an outcome is for. */
export function useParcelChoice(
  plan: Plan,
  label: string,
  testID: string,
  initial?: Parcels | null
): ParcelChoice {
  const { units } = useSettings();
  const [door] = useState(() => currentDoor(plan));
  const [ids, setIds] = useState(() =>
    initial
      ? [initial.stopId, ...(initial.alsoIds ?? [])]
      : atFirstAddress(door).map(({ id }) => id)
  );
  const [stopId, ...alsoIds] = ids;
  const field = (
    <Field label={label} error={stopId ? undefined : 'Tick at least one.'}>
      {door.map((stop) => (
        <CheckRow
          key={stop.id}
          label={numberedName(plan, stop)}
          hint={describeParcel(stop, units)}
          checked={ids.includes(stop.id)}
          onChange={(checked) =>
            setIds(
              checked ? [...ids, stop.id] : ids.filter((id) => id !== stop.id)
            )
          }
          testID={`${testID}-${numberOf(plan, stop.id)}`}
        />
      ))}
    </Field>
  );
  return {
    parcels: stopId ? { stopId, alsoIds } : null,
    field: door.length > 1 ? field : null,
  };
}
