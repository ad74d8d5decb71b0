import type { Seconds } from '../time';
import { placeOf } from '../travel';

/** Counts for a leg with no road, so that the legs round it are still chosen well. */
const BARRED: Seconds = 1e7;

/**
 * The place to take at each node of an order, for the least driving in all (Vidal 2017). It reads no
 * clock, so the search, the ETAs and the drawn line all come to the same choice.
 */
export function chooseApproaches(
  nodes: readonly number[],
  secondsBetween: (from: number, to: number) => Seconds
): number[] {
  function cost(from: number, to: number): Seconds {
    const seconds = secondsBetween(from, to);
    return seconds < BARRED ? seconds : BARRED;
  }
  // By position and approach: the least driving that ends so, and the approach before it.
  const least = [0, 0];
  const before = [0, 0];
  for (let position = 1; position < nodes.length; position++) {
    const from = placeOf(nodes[position - 1], 0);
    for (let approach = 0; approach < 2; approach++) {
      const to = placeOf(nodes[position], approach);
      const byFirst = least[2 * position - 2] + cost(from, to);
      const bySecond = least[2 * position - 1] + cost(from + 1, to);
      least.push(Math.min(byFirst, bySecond));
      before.push(bySecond < byFirst ? 1 : 0);
    }
  }
  const places = nodes.slice();
  let approach = least[least.length - 1] < least[least.length - 2] ? 1 : 0;
  for (let position = nodes.length - 1; position >= 0; position--) {
    places[position] = placeOf(nodes[position], approach);
    approach = before[2 * position + approach];
  }
  return places;
}
