import type { Random } from '../random';
import type { Tour } from '../tour/tour';
import { TUNING } from '../tuning';
import { bridge } from './bridge';
import { recreate } from './recreate';
import { ruin } from './ruin';

/** Throws the tour out of its local optimum. A bridge moves long runs, which windows seldom allow. */
export function kick(tour: Tour, random: Random): void {
  tour.work += 1500;
  if (!tour.timed && random() < TUNING.bridgeShare && bridge(tour, random))
    return;
  recreate(tour, ruin(tour, random), random);
}
