import { pointOf } from '../geography';
import type { Plan, Units } from '../model';
import { formatNumber } from '../format';
import { stopsOf } from '../stops';
import { toUserUnits, unitLabel } from '../units';
import { pointKey, type RoadTable } from './table';

/** Metres by stop id, farthest first. That last stretch is in no distance and no time. */
export type RoadGaps = ReadonlyMap<string, number>;

/** The stops, start and end among them, that the route reaches only from a road some way off. */
export function roadGapsOf(plan: Plan, table: RoadTable | null): RoadGaps {
  const gaps = stopsOf(plan).flatMap((stop): [string, number][] => {
    const point = pointOf(stop);
    const metres = point && table?.roadGaps?.[pointKey(point)];
    return metres ? [[stop.id, metres]] : [];
  });
  return new Map(gaps.sort((a, b) => b[1] - a[1]));
}

/** `260 m`, `850 ft` */
export function formatRoadGap(metres: number, units: Units): string {
  const tens = Math.round(toUserUnits(metres, 'height', units) / 10);
  return `${formatNumber(10 * tens)} ${unitLabel('height', units)}`;
}

/** `260 m from the road` */
export function describeRoadGap(metres: number, units: Units): string {
  return `${formatRoadGap(metres, units)} from the road`;
}
