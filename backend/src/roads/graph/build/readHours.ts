const WEEKDAYS = ['su', 'mo', 'tu', 'we', 'th', 'fr', 'sa'];
const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const EVERY_DAY = 0b1111111;
const WHOLE_DAY = [0, 24 * 60];
const ALL_YEAR = [101, 1231];

const DAY = `(?:${WEEKDAYS.join('|')}|ph)`;
const DAY_OF_MONTH = String.raw`\d\d?(?![\d:])`;
// "From the last Sunday in March" is widened to the whole month.
const DATE = String.raw`(?:\d{4} ?)?(?:${MONTHS.join('|')})(?: ?${DAY_OF_MONTH}| ${DAY}\[-?\d\])?`;
const TIMES = String.raw`\d\d?:\d\d-\d\d?:\d\d`;
const RULE = new RegExp(
  `^(?:(${DATE})(?:-(${DATE}|${DAY_OF_MONTH}))?:? ?)?` +
    `(${DAY}(?:[-,]${DAY})*)? ?(${TIMES}(?:,${TIMES})*)?$`
);

function weekdayMask(list: string): number {
  let mask = 0;
  // Public holidays are not known here.
  for (const range of list.split(',').filter((days) => !days.includes('ph'))) {
    const [first, last = first] = range
      .split('-')
      .map((day) => WEEKDAYS.indexOf(day));
    for (let step = 0; step <= (last - first + 7) % 7; step++)
      mask |= 1 << ((first + step) % 7);
  }
  return mask;
}

function partsOfDate(text: string): (number | undefined)[] {
  const [, year, month, day] = /^(\d{4})? ?([a-z]{3})? ?(\d+)?/.exec(text)!;
  return [+year, MONTHS.indexOf(month) + 1, +day].map(
    (part) => part || undefined
  );
}

function season(first: string, last = first): number[] {
  const [year = 0, month = 1, day = 1] = partsOfDate(first);
  const [lastYear, lastMonth = month, lastDay = 31] = partsOfDate(last);
  const [from, until] = [100 * month + day, 100 * lastMonth + lastDay];
  const endYear = year && (lastYear ?? year + (until < from ? 1 : 0));
  return [10_000 * year + from, 10_000 * endYear + until];
}

function minutesOf(range: string): number[] {
  return range.split('-').map((time) => {
    const [hour, minute] = time.split(':').map(Number);
    return 60 * hour + minute;
  });
}

/**
 * The graph's `hours` records for OpenStreetMap's times, such as `mo-fr 07:00-09:00; sa`.
 * A rule of any other form, such as `wet`, gives none.
 */
export function readHours(text: string): number[][] {
  return text
    .replace(/ ?([-,;]) ?/g, '$1')
    .split(/;|(?<=\d),(?=[a-z])/)
    .flatMap((rule) => {
      const [match, first, last, days, times] = RULE.exec(rule) ?? [];
      if (!match) return [];
      return (times?.split(',').map(minutesOf) ?? [WHOLE_DAY]).map(
        (minutes) => [
          days ? weekdayMask(days) : EVERY_DAY,
          ...minutes,
          ...(first ? season(first, last) : ALL_YEAR),
        ]
      );
    });
}
