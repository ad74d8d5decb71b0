import { greatCircleKm } from '../geography';
import type { RoadTable } from './table';

export interface Figures {
  minutes: number;
  km: number;
}

/** Scales a straight line by how the routed pairs at its two ends compare with theirs. */
export function estimatePair(
  { points, minutes, km }: RoadTable,
  from: number,
  to: number
): Figures {
  const sums = { straight: 0, minutes: 0, km: 0 };
  for (const end of [from, to]) {
    points.forEach((other, index) => {
      const cell = end * points.length + index;
      if (!Number.isFinite(minutes[cell])) return;
      sums.straight += greatCircleKm(points[end], other);
      sums.minutes += minutes[cell];
      sums.km += km[cell];
    });
  }
  const share = greatCircleKm(points[from], points[to]) / sums.straight;
  return { minutes: sums.minutes * share, km: sums.km * share };
}
