import {
  alreadyAmong,
  toNewStop,
  type Candidate,
} from '@route-optimizer/core/importing';
import { anchorOf } from '@route-optimizer/core/addressing';
import { locationFor, type Plan, pointOf } from '@route-optimizer/core/model';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useLocatedAddresses } from '@/features/geocode-stops';
import { useOneAtATime } from '@/shared/lib/useOneAtATime';
import { selectRows, tickKey, type ImportChoice } from '../model/selection';
import { toggled, type PreviewStep } from '../model/steps';
import type { ImportFlow } from '../model/useImportFlow';
import { PreviewList } from './PreviewList';

interface ImportPreviewProps extends Pick<
  ImportFlow,
  'unticked' | 'setUnticked'
> {
  plan: Plan;
  step: PreviewStep;
  onAdd: (choice: Omit<ImportChoice, 'defaultServiceMin'>) => Promise<void>;
}

/** Looks up the addresses that will be added. */
export function ImportPreview({
  plan,
  step: { source, reading },
  unticked,
  setUnticked,
  onAdd,
}: ImportPreviewProps): ReactElement {
  const [keepsOverflow, setKeepsOverflow] = useState(false);
  const [saving, exclusively] = useOneAtATime();
  const selection = useMemo(
    () => selectRows(reading, unticked, plan),
    [reading, unticked, plan]
  );
  const known = useMemo(
    () => alreadyAmong(plan.visits, reading.stops),
    [plan, reading]
  );
  const repeated = known.filter((stop) => !unticked.has(tickKey(stop)));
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
    (stop: Candidate) => setUnticked((keys) => toggled(keys, tickKey(stop))),
    [setUnticked]
  );

  return (
    <PreviewList
      reading={reading}
      selection={selection}
      unticked={unticked}
      repeated={repeated}
      onPressLeaveOut={() =>
        setUnticked(new Set([...unticked, ...repeated.map(tickKey)]))
      }
      locations={locations}
      keepsOverflow={keepsOverflow}
      saving={saving}
      onToggle={toggle}
      onChangeOverflow={setKeepsOverflow}
      onPressRetry={offline ? retry : undefined}
      onPressAdd={() =>
        exclusively(() =>
          onAdd({ source, reading, unticked, keepsOverflow, locations })
        )
      }
    />
  );
}
