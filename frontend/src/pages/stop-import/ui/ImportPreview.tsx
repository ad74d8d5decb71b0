import { toNewStop } from '@route-optimizer/core/importing';
import { anchorOf } from '@route-optimizer/core/addressing';
import { locationFor, type Plan, pointOf } from '@route-optimizer/core/model';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useLocatedAddresses } from '@/features/geocode-stops';
import { useOneAtATime } from '@/shared/lib/useOneAtATime';
import { selectRows, type ImportChoice } from '../model/selection';
import { toggled, type PreviewStep } from '../model/steps';
import { PreviewList } from './PreviewList';

interface ImportPreviewProps {
  plan: Plan;
  step: PreviewStep;
  onAdd: (choice: Omit<ImportChoice, 'defaultServiceMin'>) => Promise<void>;
}

/** Holds the user's ticks, and looks up the addresses that will be added. */
export function ImportPreview({
  plan,
  step: { source, reading },
  onAdd,
}: ImportPreviewProps): ReactElement {
  const [leftOut, setLeftOut] = useState<ReadonlySet<number>>(new Set());
  const [keepsOverflow, setKeepsOverflow] = useState(false);
  const [saving, exclusively] = useOneAtATime();
  const selection = useMemo(
    () => selectRows(reading, leftOut, plan),
    [reading, leftOut, plan]
  );
  const unlocated = useMemo(
    () =>
      selection.fitting
        .filter(({ lat }) => lat === null)
        .map(({ address }) => address),
    [selection]
  );
  const near = useMemo(
    () =>
      anchorOf(plan) ??
      (reading.start &&
        pointOf({ location: locationFor(toNewStop(reading.start, 0)) })),
    [plan, reading]
  );
  const {
    answers: locations,
    offline,
    retry,
  } = useLocatedAddresses(unlocated, near);
  const toggle = useCallback(
    (row: number) => setLeftOut((rows) => toggled(rows, row)),
    []
  );

  return (
    <PreviewList
      reading={reading}
      selection={selection}
      leftOut={leftOut}
      locations={locations}
      keepsOverflow={keepsOverflow}
      saving={saving}
      onToggle={toggle}
      onChangeOverflow={setKeepsOverflow}
      onPressRetry={offline ? retry : undefined}
      onPressAdd={() =>
        exclusively(() =>
          onAdd({ source, reading, leftOut, keepsOverflow, locations })
        )
      }
    />
  );
}
