import { TUNING } from '../../tuning';
import type { Call } from './calls';

// A call's credit is the time that serving it will take: its service, and the drive to its nearest
// neighbours that are still unserved. So a path pays at once for a straggler that it leaves behind.

const COUNTED = 3;

/** By index, a path's credit for each call. It is negative once the call is served. */
export type Credits = Float64Array;

export function creditOf(call: Call, credits: Credits): number {
  let sum = 0;
  let wanted = COUNTED;
  for (let link = call.neighbours; link !== null; link = link.further) {
    if (credits[link.index] < 0) continue;
    sum += link.remoteness;
    if (--wanted === 0) break;
  }
  return call.fixedCredit + TUNING.creditShare * (sum + wanted * call.farthest);
}

/** Marks a call as served. Gives how much longer the calls that it leaves behind will take. */
export function markServed(call: Call, credits: Credits): number {
  credits[call.index] = -1;
  let longer = 0;
  for (let link = call.dependants; link !== null; link = link.further) {
    const { index } = link;
    const before = credits[index];
    if (before >= 0)
      longer += (credits[index] = creditOf(link.call, credits)) - before;
  }
  return longer;
}
