import { describe, expect, test } from 'vitest';
import { validateStop } from '../../model';
import { findAmbiguities } from '../columns/ambiguities';
import { toNewStop } from '../candidate';
import { suggestLayout } from '../columns/layout';
import { readSheet as readRows } from '../rows/readSheet';
import { spelledOut } from '../testFiles';

async function readSheet(...input: Parameters<typeof readRows>) {
  return spelledOut(await readRows(...input));
}

function sheetOf(headers: string[], ...rows: string[][]) {
  return {
    name: '',
    rows: [
      ['Address', ...headers],
      ...rows.map((row, index) => [`${index + 1} Oak Street`, ...row]),
    ],
  };
}

async function read(cells: Record<string, string>) {
  const sheet = sheetOf(Object.keys(cells), Object.values(cells));
  const { stops, warnings } = await readSheet(sheet, suggestLayout(sheet));
  expect(validateStop(toNewStop(stops[0], 5))).toEqual({});
  return { ...stops[0], codes: warnings.map(({ code }) => code) };
}

test.each([
  ['9:00', '09:00'],
  ['0900', '09:00'],
  ['900', '09:00'],
  ['9', '09:00'],
  ['2pm', '14:00'],
  ['2:30 p.m.', '14:30'],
  ['12:15 AM', '00:15'],
  ['12 PM', '12:00'],
  ['8.30', '08:30'],
  ['8h30', '08:30'],
  ['13 Uhr', '13:00'],
  ['17:00:00', '17:00'],
  ['noon', '12:00'],
  ['0.375', '09:00'],
  ['０９：００', '09:00'],
])('reads the time %s', async (From, windowStart) => {
  expect(await read({ From })).toMatchObject({ windowStart, codes: [] });
});

test.each([
  '25:61',
  '8.5',
  'morning',
  '14:00 AM',
  '-5',
  '2027-02-30 09:00',
  '24:00',
])('warns of the time %s', async (From) => {
  expect(await read({ From })).toMatchObject({
    windowStart: null,
    codes: ['bad_time'],
  });
});

test.each([
  '2027-03-25 09:00',
  '2027-03-25T09:00:00',
  '25.03.2027 9:00',
  '46471.375',
  '25/03/27 09:00',
  '3/25/2027 9:00 AM',
  'Thu, 25 Mar 2027 09:00',
  'March 25, 2027 at 9am',
  '25. März 2027 9 Uhr',
])('reads the date in %s', async (From) => {
  expect(await read({ From })).toMatchObject({
    windowStart: '09:00',
    windowDate: '2027-03-25',
    codes: [],
  });
});

test.each([
  ['8-12', '08:00', '12:00'],
  ['2-4pm', '14:00', '16:00'],
  ['11-1pm', '11:00', '13:00'],
  ['9-5', '09:00', '17:00'],
  ['8:30-4:30', '08:30', '16:30'],
  ['00:00-00:00', null, null],
  ['0900–1100', '09:00', '11:00'],
  ['between 9am and noon', '09:00', '12:00'],
  ['von 8 bis 12 Uhr', '08:00', '12:00'],
  ['before 2pm', null, '14:00'],
  ['after 17:30', '17:30', null],
  ['2027-03-25 09:00-11:00', '09:00', '11:00'],
  ['any time', null, null],
])('reads the window %s', async (Window, windowStart, windowEnd) => {
  expect(await read({ Window })).toMatchObject({
    windowStart,
    windowEnd,
    codes: [],
  });
});

test.each([
  [{ Window: '1-3' }, 'unclear_hour'],
  [{ Window: 'after 2' }, 'unclear_hour'],
  [{ Window: 'by 4:30' }, 'unclear_hour'],
  [{ Window: '09:00-05:00' }, 'window_ends_next_day'],
  [{ Window: '9pm-5' }, 'window_ends_next_day'],
  [{ 'Delivery date': '03/25/2027, 9:00 AM' }, 'bad_time'],
  [{ Name: 'MÃ¼ller' }, 'garbled_text'],
  [{ Window: '10:00' }, 'bad_time'],
  [{ Window: '8-10, or ring' }, 'bad_time'],
  [{ Hours: 'first Tuesday of the month 9-12' }, 'bad_time'],
  [{ From: '2027-03-25T09:00:00Z' }, 'time_zone'],
  [{ From: '2027-03-25 09:00', To: '2027-03-24 10:00' }, 'bad_time'],
  [{ Duration: '#REF!' }, 'error_cell'],
  [{ Duration: 'quick' }, 'bad_service'],
  [{ Duration: 'n/a' }, 'bad_service'],
  [{ Service: 'N/A' }, 'bad_service'],
  [{ Weight: '-4' }, 'bad_load'],
  [{ Weight: 'heavy' }, 'bad_load'],
  [{ Weight: '3 stone' }, 'bad_load'],
  [{ Poids: '1.200' }, 'bad_load'],
  [{ Parcels: '1.5' }, 'bad_load'],
  [{ ID: '4.1E+12' }, 'rounded_id'],
  [{ Notes: 'x'.repeat(2001) }, 'too_long'],
  [{ Lat: '42.1', Lon: '' }, 'bad_coordinates'],
  [{ Status: 'Cancelled' }, 'cancelled_order'],
])('keeps the stop and warns: %#', async (cells, code) => {
  expect(await read(cells)).toMatchObject({
    address: '1 Oak Street',
    codes: [code],
  });
});

test.each([
  [{ Duration: '7,5' }, 8],
  [{ Duration: '1h 15m' }, 75],
  [{ Duration: '0:20' }, 20],
  [{ Duration: '1.5 hours' }, 90],
  [{ Duration: '0' }, 0],
  [{ 'Duration (h)': '0.5' }, 30],
  [{ service_time_sec: '600' }, 10],
  [{ Duration: '90 s' }, 2],
  [{ Service: '1E+01' }, 10],
])('reads the service time %o', async (cells, serviceMin) => {
  expect(await read(cells)).toMatchObject({ serviceMin, codes: [] });
});

test.each([
  { Lat: '42,5', Lon: '−72,25' },
  { Lat: '42.5° N', Lon: '72.25 W' },
  { GPS: '42.5, -72.25' },
  { Lat: '42°30′N', Lon: `-72° 15' 0"` },
  { X: '-72.2500', Y: '42.5000' },
])('reads the point %o', async (cells) => {
  expect(await read(cells)).toMatchObject({
    lat: 42.5,
    lon: -72.25,
    codes: [],
  });
});

test.each([
  [
    { From: '23:30', To: '24:00' },
    { end: '00:00', endsAfterDays: 1 },
  ],
  [{ To: '24:00' }, { end: '23:59', endsAfterDays: 0 }],
  [
    { From: '10:00', To: '10:00' },
    { end: '10:01', endsAfterDays: 0 },
  ],
])('stores the window %o', async (cells, stored) => {
  expect(toNewStop(await read(cells), 5)).toMatchObject({
    hours: { windows: [stored] },
    serviceMin: 5,
  });
});

test.each([
  [{ 'Weight kg': '10.1' }, { weightKg: 10.1 }],
  [{ 'Weight (lbs)': '1,200' }, { weightKg: 544.311 }],
  [{ weight_g: '750' }, { weightKg: 0.75 }],
  [{ 'Gewicht (t)': '1,25' }, { weightKg: 1250 }],
  [{ 'Weight kg': '8 oz' }, { weightKg: 0.227 }],
  [{ Weight: '2', 'Weight unit': 'LB' }, { weightKg: 0.907 }],
  [{ 'Вес, кг': '1 200,5' }, { weightKg: 1200.5 }],
  [{ 'Load (kg)': '40' }, { weightKg: 40, parcels: 0 }],
  [
    { KG: '3', 'm³': '0.2', Colli: '2' },
    { weightKg: 3, volumeM3: 0.2, parcels: 2 },
  ],
  [{ 'Volume (l)': '45' }, { volumeM3: 0.045 }],
  [{ 'Volume (cu ft)': '10' }, { volumeM3: 0.283 }],
  [{ 'No. of parcels': '3 boxes' }, { parcels: 3 }],
  [{ Product: 'Eggs', Quantity: '12' }, { parcels: 0 }],
])('reads the load %o', async (cells, load) => {
  expect(await read(cells)).toMatchObject({ load, codes: [] });
});

describe('a column of dates', () => {
  async function readDates(header: string, ...rows: string[][]) {
    const sheet = sheetOf([header, 'Window'], ...rows);
    return readSheet(sheet, suggestLayout(sheet));
  }

  test('dates the windows, and names the stops that no window holds to their day', async () => {
    expect(
      await readDates(
        'Delivery date',
        ['25.03.2027', '8-12'],
        ['26.03.2027', ''],
        ['2027-03-27 9:00-11:00', ''],
        ['soon', '8-12']
      )
    ).toMatchObject({
      stops: [
        { windowDate: '2027-03-25', windowEnd: '12:00' },
        { windowDate: '2027-03-26', windowEnd: null },
        { windowDate: '2027-03-27', windowEnd: '11:00' },
        { windowDate: null, windowEnd: '12:00' },
      ],
      warnings: [
        { row: 3, code: 'date_without_time' },
        { row: 5, code: 'bad_time' },
      ],
    });
  });

  test('with one date and no times gets one notice', async () => {
    expect(
      await readDates('Lieferdatum', ['25.03.2027'], ['25.03.2027'])
    ).toMatchObject({
      warnings: [],
      notices: [expect.stringContaining('The file is for 2027-03-25')],
    });
  });

  test('headed only "Date" is asked about', async () => {
    const sheet = sheetOf(['Date', 'Window'], ['2027-03-25', '8-12']);
    const layout = suggestLayout(sheet);
    expect(layout.columns.date).toEqual([]);
    expect(findAmbiguities(sheet, layout).vagueDateColumn).toBe(1);
    const { stops } = await readSheet(sheet, {
      ...layout,
      columns: { ...layout.columns, date: [1] },
    });
    expect(stops[0].windowDate).toBe('2027-03-25');
  });
});

describe('ambiguous values', () => {
  test('03/04/2027 is asked about, and never guessed', async () => {
    const sheet = sheetOf(['From'], ['03/04/2027 09:00']);
    const layout = suggestLayout(sheet);
    expect(findAmbiguities(sheet, layout).unclearDate).toBe('03/04/2027');
    expect(await readSheet(sheet, layout)).toMatchObject({
      stops: [{ windowStart: '09:00', windowDate: null }],
      warnings: [{ code: 'unclear_date' }],
    });
    expect(
      await readSheet(sheet, { ...layout, dateOrder: 'month-first' })
    ).toMatchObject({ stops: [{ windowDate: '2027-03-04' }], warnings: [] });
  });

  test('another date in the file settles it', async () => {
    const sheet = sheetOf(['From'], ['03/04/2027 09:00'], ['25/04/2027 09:00']);
    expect(findAmbiguities(sheet, suggestLayout(sheet)).unclearDate).toBeNull();
    expect(
      (await readSheet(sheet, suggestLayout(sheet))).stops[0].windowDate
    ).toBe('2027-04-03');
  });

  test.each([
    [null, ['normal', 'normal', 'normal'], 3],
    ['smallest-first', ['high', 'normal', 'low'], 0],
    ['largest-first', ['low', 'normal', 'high'], 0],
  ] as const)(
    'priorities as numbers, %s',
    async (priorityOrder, priorities, warningCount) => {
      const sheet = sheetOf(['Priority'], ['1'], ['3'], ['5']);
      const { stops, warnings } = await readSheet(sheet, {
        ...suggestLayout(sheet),
        priorityOrder,
      });
      expect(stops.map(({ priority }) => priority)).toEqual(priorities);
      expect(warnings).toHaveLength(warningCount);
    }
  );
});
