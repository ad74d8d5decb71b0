import {
  formatDuration,
  lagMin,
  pointOf,
  zoneAt,
  type Plan,
} from '@route-optimizer/core/planning';

/** Departure is by the start's clock, so a start in another time zone says so. */
export function startLabel({ route, start }: Plan): string {
  const departure = new Date(route.departAt);
  const behindMin = pointOf(start)
    ? lagMin(departure.getTime(), zoneAt(start)) - departure.getTimezoneOffset()
    : 0;
  if (behindMin === 0) return 'Start address';
  const side = behindMin > 0 ? 'behind' : 'ahead of';
  return `Start address · ${formatDuration(Math.abs(behindMin))} ${side} your clock`;
}
