import {
  destinationOf,
  type Plan,
  pointOf,
  type VehicleProfile,
} from '@route-optimizer/core/model';
import { currentStop, lastReached } from '@route-optimizer/core/running';
import { useDeferredValue, useMemo } from 'react';
import { useRouteLines } from '@/features/optimize-route';
import type { MapCanvasProps } from '@/shared/map';
import { planPins } from '@/widgets/route-map';

/** The map of a drive, on the leg being driven. It is worked out once the stop's card is drawn. */
export function useRunMap(
  newest: Plan,
  vehicle: VehicleProfile,
  onPressPin: (stopId: string) => void
): MapCanvasProps {
  const plan = useDeferredValue(newest);
  const { lines } = useRouteLines(plan, vehicle);
  return useMemo(() => {
    const current = currentStop(plan);
    const target = current ?? destinationOf(plan);
    return {
      pins: planPins(plan, current?.id),
      lines,
      focus: [lastReached(plan).point, target && pointOf(target)].filter(
        (point) => point !== null
      ),
      onPressPin,
    };
  }, [plan, lines, onPressPin]);
}
