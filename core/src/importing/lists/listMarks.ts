import { hasStreet } from '../cells/address';

/** With arrows, emoji and the digits on keycaps. */
const BULLET =
  /^(?:(?:\d\ufe0f?\u20e3|[•‣·*>\u2190-\u27bf]|[\ud83c-\ud83e].|\ufe0f) ?|[a-z]\) |[-–—] |\[[ x]?\] ?)+/i;
const ORDINAL =
  /^(?:(?:stop )?\(?#?(\d{1,3})(?:\) ?|[.:/] | [-–] |\.(?=[a-z]))|stop (\d{1,3}) )/i;
const HOUSE_AHEAD = String.raw`(?=[1-9]\d*[a-z]? (?![ap]\.?m\b)(?:[nsew]\.? )?\d*[^\d\s,°]{2})`;
/** `2.3702 Julian Court` and `2:12 Oak Street`, but not `2.3702 N, 4.1 E`. */
const ORDINAL_OR_GLUED = new RegExp(
  `${ORDINAL.source}|^(\\d{1,3})[.:]${HOUSE_AHEAD}`,
  'i'
);
const DASHED = new RegExp(
  `^(\\d{1,3})[-–] ?${HOUSE_AHEAD}|^(\\d{1,3})[-–] ?(?=\\D{3})`,
  'i'
);
const COUNTED = /^#?(\d{1,3}) (?=\d+[a-z]? )/i;

/** The pattern of the numbers that count the lines, if any do. The 17 of `17. Juni Straße 4` alone in a list does not. */
export function listMarkOf(lines: string[]): RegExp | undefined {
  return [ORDINAL_OR_GLUED, ORDINAL, DASHED, COUNTED].find((pattern) => {
    const marks = lines
      .map((line) => pattern.exec(line.replace(BULLET, '')))
      .filter((mark) => mark !== null);
    const numbers = marks.map((mark) => Number(mark.slice(1).find(Boolean)));
    const houses = marks.map(
      (mark) => mark.input.slice(mark[0].length).split(/,| [-–] /)[0]
    );
    const counts = numbers.filter(
      (number, index) => number === numbers[index - 1] + 1
    ).length;
    switch (pattern) {
      case ORDINAL:
        return numbers[0] === 1;
      // A flat or a range is written so too, but not from 1 on and at a new house each time.
      case DASHED:
        return (
          numbers[0] === 1 &&
          counts === numbers.length - 1 &&
          new Set(houses).size > Math.max(1, houses.length / 2) &&
          (counts > 1 || lines.filter(Boolean).length === 2)
        );
      case COUNTED:
        return counts > 1 && counts >= numbers.length / 2;
      // `9.30 Town Hall` above `10.15 Library` is a timetable.
      default:
        return (
          counts > 0 &&
          (houses.some(hasStreet) ||
            !marks.every(({ input }) => /^\d\d?[.:][0-5]\d /.test(input)))
        );
    }
  });
}

export function withoutListMark(
  line: string,
  mark: RegExp | undefined
): string {
  const bare = line.replace(BULLET, '');
  return mark ? bare.replace(mark, '') : bare;
}
