import Flatbush from 'flatbush';
import type { Mark } from './marks';

const MIN_LETTER_PX = 7;
const MAX_LETTER_PX = 250;
/** A letter's two neighbours lie this nearly opposite each other: the cosine of 145°. */
const OPPOSITE = -0.82;
/** Over half of the marks in print stand in line, and under a tenth of random specks. */
const VOTERS = 16;
const MIN_SHARE_IN_LINE = 0.4;
const DEGREE = Math.PI / 180;

/** The printed letters of an image, told from specks by standing in lines. */
export interface Print {
  letters: Mark[];
  /** Clockwise, from -90° to 90°. Lines do not tell which way is up. */
  radians: number;
}

export function findPrint(all: Mark[]): Print {
  const marks = all.filter(
    ({ size }) => size >= MIN_LETTER_PX && size <= MAX_LETTER_PX
  );
  if (marks.length < 3) return { letters: [], radians: 0 };
  const index = new Flatbush(marks.length);
  for (const { x, y } of marks) index.add(x, y);
  index.finish();
  function nearest({ x, y }: Mark, count: number): Mark[] {
    return index.neighbors(x, y, count).map((at) => marks[at]);
  }

  const directions = new Map<Mark, number>();
  for (const mark of marks) {
    const [, a, b] = nearest(mark, 3);
    if (standsBetween(mark, a, b))
      directions.set(mark, Math.atan2(b.y - a.y, b.x - a.x));
  }
  const inLine = [...directions].filter(([mark, direction]) => {
    const voters = nearest(mark, VOTERS);
    const agreeing = voters.filter((voter) =>
      isParallel(directions.get(voter) ?? NaN, direction)
    );
    return agreeing.length >= voters.length * MIN_SHARE_IN_LINE;
  });
  const rough = meanDirection(inLine.map(([, direction]) => direction));
  const letters = inLine
    .filter(([, direction]) => isParallel(direction, rough))
    .map(([mark]) => mark);
  return { letters, radians: sharpestNear(rough, letters) };
}

function standsBetween(mark: Mark, a: Mark, b: Mark): boolean {
  const { x, y, size, breadth } = mark;
  const [toA, toB] = [a, b].map((end) => Math.hypot(end.x - x, end.y - y));
  return (
    size < 3 * breadth &&
    Math.max(toA, toB) < 1.8 * size &&
    Math.max(size, a.size, b.size) < 2 * Math.min(size, a.size, b.size) &&
    (a.x - x) * (b.x - x) + (a.y - y) * (b.y - y) < OPPOSITE * toA * toB
  );
}

function isParallel(a: number, b: number): boolean {
  return Math.abs(Math.sin(a - b)) < Math.sin(20 * DEGREE);
}

/** Doubling the angles makes a line the same both ways. */
function meanDirection(directions: number[]): number {
  const [sin, cos] = [Math.sin, Math.cos].map((part) =>
    directions.reduce((sum, direction) => sum + part(2 * direction), 0)
  );
  return Math.atan2(sin, cos) / 2;
}

/** The angle at which the letters gather best into rows. */
function sharpestNear(rough: number, letters: Mark[]): number {
  const reach = letterSize(letters) / 4;
  function pairsInRows(radians: number): number {
    const [cos, sin] = [Math.cos(radians), Math.sin(radians)];
    const rows = Float64Array.from(letters, ({ x, y }) => y * cos - x * sin);
    let [pairs, first] = [0, 0];
    rows.sort().forEach((row, at) => {
      while (row - rows[first] > reach) first++;
      pairs += at - first;
    });
    return pairs;
  }

  // Turning blurs, so a screenshot or a scan stays square unless another angle is clearly better.
  const square = Math.round(rough / (90 * DEGREE)) * 90 * DEGREE;
  let best = { radians: square, pairs: 1.1 * pairsInRows(square) };
  for (let tenths = -40; tenths <= 40; tenths++) {
    const radians = rough + (tenths / 10) * DEGREE;
    const pairs = pairsInRows(radians);
    if (pairs > best.pairs) best = { radians, pairs };
  }
  return best.radians;
}

export function letterSize(letters: Mark[]): number {
  const sizes = Float64Array.from(letters, ({ size }) => size).sort();
  return sizes[sizes.length >> 1];
}
