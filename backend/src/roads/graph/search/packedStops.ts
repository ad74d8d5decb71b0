import type { Spot } from './RoadShapes';
import type { Halt } from './snap';

// Copying 200 stops to a thread as objects takes as long as searching a row of them.

/** For each stop its number of spots, and then the edge and the share along it of each. */
export function packStops(stops: Halt[]): Float64Array {
  const numbers: number[] = [];
  for (const { spots } of stops) {
    numbers.push(spots.length);
    for (const { edge, along } of spots) numbers.push(edge, along);
  }
  return new Float64Array(numbers);
}

export function unpackStops(numbers: Float64Array): Halt[] {
  const stops: Halt[] = [];
  for (let at = 0; at < numbers.length;) {
    const spots: Spot[] = [];
    for (let left = numbers[at++]; left > 0; left--)
      spots.push({ edge: numbers[at++] | 0, along: numbers[at++] });
    stops.push({ spots });
  }
  return stops;
}
