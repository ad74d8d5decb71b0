import { expect, test } from 'vitest';
import { readLines } from '../testFiles';

async function read(headers: string, ...rows: string[]) {
  const { stops, warnings } = await readLines(
    `Address|${headers}`,
    ...rows.map((row, index) => `${index + 5} Oak Street|${row}`)
  );
  return {
    stops,
    windows: stops.map(({ windows }) => windows),
    codes: warnings.map(({ code }) => code),
  };
}

test.each([
  ['7-7', '07:00-19:00'],
  ['11-10', '11:00-22:00'],
  ['6pm-10', '18:00-22:00'],
  ['9-12, 2-5', '09:00-12:00, 14:00-17:00'],
  ['9 am - 12 pm and 2 - 5 pm', '09:00-12:00, 14:00-17:00'],
  ['08:00-12:00 14:00-18:00', '08:00-12:00, 14:00-18:00'],
  ['8.30-12 / 13-17 Uhr', '08:30-12:00, 13:00-17:00'],
  ['before 10am or after 3pm', '-10:00, 15:00-'],
  ['entre 9h et 12h30', '09:00-12:30'],
  ['de 9 a 14 y de 16 a 20', '09:00-14:00, 16:00-20:00'],
  ['antes de las 14:00', '-14:00'],
  ['das 8h às 12h', '08:00-12:00'],
  ['с 10 до 14', '10:00-14:00'],
  ['Wed 1pm-4pm', '3 13:00-16:00'],
  ['Tuesdays & Thursdays: 10-2', '24 10:00-14:00'],
  [
    'Monday to Friday 8:30-4:30; Sat. 9-1; Sun closed',
    '12345 08:30-16:30, 6 09:00-13:00',
  ],
  ['M-F 9-5', '12345 09:00-17:00'],
  ['9am-5pm weekdays', '12345 09:00-17:00'],
  ['Sat-Mon 10-4', '167 10:00-16:00'],
  ['Daily 9-5, closed Sunday', '123456 09:00-17:00'],
  ['9-5 (except Wed)', '124567 09:00-17:00'],
  ['Fridays only', '5 00:00-23:59'],
  [
    'Mo-Fr 08:00-12:00,13:00-17:30; Sa 08:00-12:00',
    '12345 08:00-12:00, 12345 13:00-17:30, 6 08:00-12:00',
  ],
  ['Di, Do 14-18 Uhr', '24 14:00-18:00'],
  ['ma t/m vr 9-17', '12345 09:00-17:00'],
  ['du mardi au samedi 9h-19h', '23456 09:00-19:00'],
  ['lunes a viernes de 9 a 14', '12345 09:00-14:00'],
  ['segunda a sexta-feira 8h-18h', '12345 08:00-18:00'],
  ['pn-pt 8-16', '12345 08:00-16:00'],
  ['пн-пт 9:00-18:00', '12345 09:00-18:00'],
  ['24/7', ''],
])('reads the hours %s', async (cell, windows) => {
  expect(await read('Hours', cell)).toMatchObject({
    windows: [windows],
    codes: [],
  });
});

test.each([
  ['From|To', '2:00|4:00 PM', '14:00-16:00'],
  ['From|To', '11:00|1:00 PM', '11:00-13:00'],
  ['TW from|TW to|TW2 from|TW2 to', '8|10|14|16', '08:00-10:00, 14:00-16:00'],
  [
    'open_time1|close_time1|open_time2|close_time2',
    '9:15 a.m.|noon||',
    '09:15-12:00',
  ],
  [
    'Morning open|Morning close|Afternoon open|Afternoon close',
    '9|12|2|5',
    '09:00-12:00, 14:00-17:00',
  ],
  ['Window 1|Window 2', '8-10|15-17', '08:00-10:00, 15:00-17:00'],
  [
    'Mon|Tue|Wed',
    '9-5|closed|9-12, 2-4',
    '1 09:00-17:00, 3 09:00-12:00, 3 14:00-16:00',
  ],
  [
    'mon_open|mon_close|sat_open|sat_close',
    '09:00|17:00|10:00|13:00',
    '1 09:00-17:00, 6 10:00-13:00',
  ],
  ['After|Before', '2027-03-01 08:00|2027-03-05 17:00', '08:00-17:00+4'],
  ['After|Before', '2027-03-01|2027-03-03', '00:00-23:59+2'],
  ['Slot', '2027-03-01 18:00 - 2027-03-03 09:00', '18:00-09:00+2'],
  ['tw_start|tw_end', '46800|48600', '13:00-13:30'],
  ['Ready time|Due time', '480|660', '08:00-11:00'],
  ['From (min)|To (min)', '540|600', '09:00-10:00'],
  ['From|To', '900|1200', '09:00-12:00'],
])('reads %s: %s', async (headers, row, windows) => {
  expect(await read(headers, row)).toMatchObject({
    windows: [windows],
    codes: [],
  });
});

test.each([
  ['after 2', '14:00-'],
  ['by 6', '-18:00'],
  ['1-3', '13:00-15:00'],
  ['4:30-7:00', '16:30-19:00'],
])('takes %s for the afternoon, and says so', async (cell, windows) => {
  expect(await read('Window', cell)).toMatchObject({
    windows: [windows],
    codes: ['unclear_hour'],
  });
});

test('4:00 is the morning in a file that uses the 24-hour clock', async () => {
  expect((await read('From|To', '4:00|6:00', '13:00|15:00')).windows[0]).toBe(
    '04:00-06:00'
  );
});

test('the service time beside windows in seconds is in seconds too', async () => {
  expect(
    (await read('time|tw_start|tw_end', '420|32400|39600')).stops[0].serviceMin
  ).toBe(7);
});
