import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readLines, readPasted } from '../testFiles';

const read = (headers: string, cells: string) =>
  readLines(`Address|${headers}`, `5 Oak Street|${cells}`);

test.each([
  ['Hours', '8-5 (closed 12-1)', '08:00-12:00, 13:00-17:00'],
  ['Hours', '9am-5pm (1-2 lunch)', '09:00-13:00, 14:00-17:00'],
  ['Hours', '8h-18h sauf 12h-14h', '08:00-12:00, 14:00-18:00'],
  ['Hours', 'closed 12-1, open 9-5', '09:00-12:00, 13:00-17:00'],
  ['Hours', 'not between 12 and 2', '-12:00, 14:00-'],
  ['Hours', 'closed until 10', '10:00-'],
  [
    'Hours',
    'Mon 8-5 (closed 12-1), Sat 9-1',
    '1 08:00-12:00, 1 13:00-17:00, 6 09:00-13:00',
  ],
  ['Hours', 'Mon-Fri 9-5, Wed 9-12', '1245 09:00-17:00, 3 09:00-12:00'],
  ['Hours', 'Mon-Fri 9-12, Wed 2-6pm', '12345 09:00-12:00, 3 14:00-18:00'],
  ['Hours', 'after 10am, before 2pm', '10:00-14:00'],
  ['Hours', 'before 2pm but after 10am', '10:00-14:00'],
  ['Hours', 'after 3pm or before 10am', '15:00-, -10:00'],
  ['TW', '32400-39600', '09:00-11:00'],
  ['TW', '[[32400, 39600], [46800, 54000]]', '09:00-11:00, 13:00-15:00'],
  ['TW', '1200-1500', '12:00-15:00'],
  [
    'Open|Close|Lunch start|Lunch end',
    '8:00|17:00|12:00|13:00',
    '08:00-12:00, 13:00-17:00',
  ],
  [
    'Öffnungszeiten|Mittagspause|Ruhetag',
    '8-18|12-13|Dienstag',
    '134567 08:00-12:00, 134567 13:00-18:00',
  ],
  ['Closed on', 'Sat, Sun', '12345 00:00-23:59'],
  ['Hours|Closed|Lunch', '9-5|No|12', '09:00-17:00'],
])('reads %s: %s', async (headers, cells, windows) => {
  expect(await read(headers, cells)).toMatchObject({
    stops: [{ windows }],
    warnings: [],
  });
});

test.each(['Lunch 12-2', '9-12 closed 13-14', 'Mon-Fri 9-5, Wed closed 12-2'])(
  'makes no guess at "%s"',
  async (hours) => {
    expect(await read('Hours', hours)).toMatchObject({
      stops: [{ windows: '' }],
      warnings: [{ code: 'bad_time' }],
    });
  }
);

test('a closure within the day leaves the hours on both sides, on either clock', () =>
  fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 6, max: 10 }),
      fc.subarray([11, 12, 13, 14, 15, 16, 17], { minLength: 3, maxLength: 3 }),
      fc.boolean(),
      async (opens, later, isTwelveHour) => {
        const hours = [opens, ...later];
        const [a, b, c, d] = hours.map((hour) =>
          isTwelveHour && hour > 12 ? hour - 12 : hour
        );
        const { stops } = await read('Hours', `${a}-${d}, closed ${b}-${c}`);
        expect(stops[0].windows.match(/\d\d(?=:)/g)?.map(Number)).toEqual(
          hours
        );
      }
    ),
    { numRuns: 40 }
  ));

test.each([
  ['16 Oak Street (not home 12-2pm)', '16 Oak Street', '-12:00, 14:00-'],
  [
    '16 Oak Street 9-5 closed 12-1',
    '16 Oak Street',
    '09:00-12:00, 13:00-17:00',
  ],
  ['Bergweg 5, 12-13 Uhr geschlossen', 'Bergweg 5', '-12:00, 13:00-'],
  ['Bergweg 10-14 geschlossen 12-13', 'Bergweg 10-14', '-12:00, 13:00-'],
  ['16 Oak Street closes at 4pm', '16 Oak Street', '-16:00'],
  ['16 Oak Street before 2pm on 3/25/2027', '16 Oak Street', '-14:00'],
  ['Kerkstraat 5, Delft tussen 9 en 12', 'Kerkstraat 5, Delft', '09:00-12:00'],
  ['Rua Augusta 100, Lisboa até às 12h', 'Rua Augusta 100, Lisboa', '-12:00'],
  ['Tea Break 9am-2pm', 'Tea Break', '09:00-14:00'],
])('reads the line %s', async (line, address, windows) => {
  expect((await readPasted(line)).stops).toMatchObject([{ address, windows }]);
});

test.each(['do not ring between 1pm and 3pm', 'out until 3pm'])(
  'never takes "%s" for the time to come',
  async (remark) => {
    expect(await readPasted(`16 Oak Street ${remark}`)).toMatchObject({
      stops: [{ windows: '' }],
      warnings: [{ code: 'bad_time' }],
    });
  }
);
