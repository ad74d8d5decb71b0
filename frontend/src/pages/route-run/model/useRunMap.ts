import { useIsFocused } from '@react-navigation/native';
import {
  type Plan,
  pointOf,
  type VehicleProfile,
} from '@route-optimizer/core/model';
import {
  currentStop,
  lastReached,
  nextPlace,
} from '@route-optimizer/core/running';
import type { TurnStep } from '@route-optimizer/core/travel';
import { useDeferredValue, useMemo } from 'react';
import { useRouteLines } from '@/features/optimize-route';
import { usePosition } from '@/shared/position';
import type { MapCanvasProps } from '@/shared/map';
import { planPins } from '@/widgets/route-map';

interface RunMap {
  map: MapCanvasProps;
  /** Undefined while the leg to that stop is not on the device. */
  turnsTo: (stopId: string) => TurnStep[] | undefined;
}

/** The map of a drive, on the leg being driven. It is worked out once the stop's card is drawn. */
export function useRunMap(
  newest: Plan,
  vehicle: VehicleProfile,
  onPressPin: (stopId: string) => void
): RunMap {
  const plan = useDeferredValue(newest);
  const { lines, ahead } = useRouteLines(plan, vehicle);
  const position = usePosition(useIsFocused());
  const map = useMemo(() => {
    const target = nextPlace(plan);
    return {
      pins: planPins(plan, currentStop(plan)?.id),
      lines,
      highlightedLine: target && ahead(target.id)?.line,
      focus: [lastReached(plan).point, target && pointOf(target)].filter(
        (point) => point !== null
      ),
      onPressPin,
    };
  }, [plan, lines, ahead, onPressPin]);
  return {
    map: { ...map, position },
    turnsTo: (stopId) => ahead(stopId)?.steps,
  };
}
