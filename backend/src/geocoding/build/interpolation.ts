import CheapRuler from 'cheap-ruler';

import type { LonLat } from '../../common';
import type { Point } from '../../generated';
import { toPoint } from './shapes';

const MOST_HOUSES = 500;
/** Along a longer line an even spacing says too little about where a house is. */
const LONGEST_KM = 1;

function numbersBetween(from: string, to: string, rule: string): string[] {
  const [first, last] = [from, to].map((number) =>
    /^(\d+) ?([a-z]?)$/i.exec(number)
  );
  if (!first || !last) return [];
  const byLetter = rule === 'alphabetic';
  if (byLetter && first[1] !== last[1]) return [];
  const letterAt = (letter: string): number =>
    (letter.toLowerCase() || '`').charCodeAt(0);
  const [start, end] = [first, last].map(([, digits, letter]) =>
    byLetter ? letterAt(letter) : Number(digits)
  );
  const step =
    rule === 'odd' || rule === 'even'
      ? 2
      : rule === 'all' || byLetter
        ? 1
        : Number(rule);
  const steps = Math.abs(end - start) / step;
  if (!Number.isInteger(steps) || steps < 2 || steps > MOST_HOUSES) return [];
  return Array.from({ length: steps - 1 }, (_, at) => {
    const value = start + Math.sign(end - start) * step * (at + 1);
    return byLetter ? first[1] + String.fromCharCode(value) : `${value}`;
  });
}

/** The houses that an `addr:interpolation` line stands for, between two numbered nodes. */
export function housesBetween(
  from: string,
  to: string,
  rule: string,
  line: LonLat[]
): (Point & { number: string })[] {
  const ruler = new CheapRuler(line[0][1]);
  const lengthKm = ruler.lineDistance(line);
  if (lengthKm > LONGEST_KM) return [];
  const numbers = numbersBetween(from, to, rule);
  return numbers.map((number, at) => ({
    number,
    ...toPoint(ruler.along(line, (lengthKm * (at + 1)) / (numbers.length + 1))),
  }));
}
