import type { Mark } from './marks';
import { letterSize } from './print';

/** Fewer marks may be a last short line, and as specks they do no harm. */
const MIN_SPECKS = 40;
/** In letter sizes. */
const MIN_MARGIN = 1.5;
const LINE_END = 6;
const ROW_REACH = 0.3;
const MIN_SHARE_ON_ROWS = 0.9;

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/**
 * The sheet around level print: it ends at the last blank margin before a speckled background.
 * A side without specks is at infinity.
 */
export function sheetAround(letters: Mark[], marks: Mark[]): Box {
  const size = letterSize(letters);
  const rowOf = ({ y }: Mark): number => Math.round(y / (ROW_REACH * size));
  const rows = new Set(letters.map(rowOf).flatMap((y) => [y - 1, y, y + 1]));

  function edge(among: Mark[], outward: (mark: Mark) => number): number {
    const printEnd = Math.max(...letters.map(outward));
    const beyond = among
      .filter((mark) => outward(mark) > printEnd)
      .sort((a, b) => outward(b) - outward(a));
    const places = [...beyond.map(outward), printEnd];
    const margin = places.findIndex(
      (place, at) =>
        at >= MIN_SPECKS && places[at - 1] - place > (MIN_MARGIN + 1) * size
    );
    const specks = margin < 0 ? beyond : beyond.slice(0, margin);
    // A table's column of numbers or times is no run of letters, but it keeps to the rows.
    const onRows = specks.filter((mark) => rows.has(rowOf(mark)));
    if (
      specks.length < MIN_SPECKS ||
      onRows.length >= specks.length * MIN_SHARE_ON_ROWS
    )
      return Infinity;
    return margin < 0
      ? printEnd + LINE_END * size
      : places[margin] + MIN_MARGIN * size;
  }

  function extent(along: 'x' | 'y', across: 'x' | 'y'): [number, number] {
    const places = letters.map((letter) => letter[across]);
    const [from, to] = [Math.min(...places), Math.max(...places)];
    const abreast = marks.filter(
      (mark) => mark[across] > from - size && mark[across] < to + size
    );
    return [
      -edge(abreast, (mark) => -mark[along]),
      edge(abreast, (mark) => mark[along]),
    ];
  }

  const [left, right] = extent('x', 'y');
  const [top, bottom] = extent('y', 'x');
  return { left, top, right, bottom };
}
