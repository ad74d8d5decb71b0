import { expect, test } from 'vitest';
import { readLines } from '../testFiles';

test.each([
  [
    'N° de rue;Type de voie;Nom de la voie;CP;Ville',
    '12;rue;des Lilas;69003;Lyon',
    '12 rue des Lilas, 69003 Lyon',
  ],
  [
    'Tipo vía;Nombre vía;Núm.;CP;Municipio',
    'Calle;Mayor;5;28013;Madrid',
    'Calle Mayor 5, 28013 Madrid',
  ],
  [
    'ADD_NUMBER,ST_PREDIR,ST_NAME,ST_TYPE,MUNI,ST,ZIP5',
    '1200,N,Oak,St,Reno,NV,89501',
    '1200 N Oak St, Reno, NV 89501',
  ],
  [
    'ADDR_LN_1,ADDR_LN_2,CITY_NM,ST_CD,ZIP_CD',
    '12 Oak St,Ste 4,Reno,NV,89501',
    '12 Oak St, Ste 4, Reno, NV 89501',
  ],
  [
    'Venue street,Venue suite,City',
    '12 Oak St,Ste 4,Reno',
    '12 Oak St, Ste 4, Reno',
  ],
  [
    'Ulica;Kućni broj;Poštanski broj;Grad',
    'Ilica;15;10000;Zagreb',
    'Ilica 15, 10000 Zagreb',
  ],
  ['Ulice;Č.p.;Obec;PSČ', 'Krátká;4;Brno;602 00', 'Krátká 4, 602 00 Brno'],
  ['Street,City', '100 Oak St (8-9),Reno', '100 Oak St (8-9), Reno'],
  ['Postcode,Huisnummer', '1012 AB,12', '1012 AB 12'],
  ['Postcode,House number', 'YO10 5DD,12', '12, YO10 5DD'],
  [
    'c1,c2,c3,c4,c5',
    'Ann Lee,Reno,89501,Oak Street,12',
    '12 Oak Street, Reno, 89501',
  ],
])('joins the address under %s', async (header, row, address) => {
  expect((await readLines(header, row)).stops).toMatchObject([
    { address, extras: [] },
  ]);
});

test.each([
  ['Days,Hours', 'Mon/Wed,9am-1pm', '13 09:00-13:00'],
  ['Hours', 'MWF 9-12', '135 09:00-12:00'],
  ['Hours', 'M-Th 9 a.m. - 1 p.m.', '1234 09:00-13:00'],
  ['Hours', 'Sa 08:00-12:00; PH off', '6 08:00-12:00'],
  ['From,To,Opening hours', ',,Tue 1-4pm', '2 13:00-16:00'],
  ['From,To,Opening hours', '14:00,15:00,Tue 1-4pm', '14:00-15:00'],
  ['Appt start,Appt end,Shift start', '0800,1000,0600', '08:00-10:00'],
  [
    'time_windows.0.start,time_windows.0.end,time_windows.1.start,time_windows.1.end',
    '08:00,10:00,14:00,16:00',
    '08:00-10:00, 14:00-16:00',
  ],
  [
    'Distribution hours,Lunch hours',
    'Wed 10am-3pm,12-1',
    '3 10:00-12:00, 3 13:00-15:00',
  ],
  [
    'Mon open,Mon close,Sat hours',
    '8:00,16:00,10-2',
    '1 08:00-16:00, 6 10:00-14:00',
  ],
  ['tw_early,tw_late', '32400,39600', '09:00-11:00'],
])('reads %s: %s', async (header, cells, windows) => {
  expect(
    await readLines(`Address,${header}`, `5 Oak Street,${cells}`)
  ).toMatchObject({ stops: [{ windows }], warnings: [] });
});

test('a column of loads to collect makes collections', async () => {
  expect(
    await readLines(
      'Address,Delivery weight kg,Pickup weight kg',
      '1 Oak St,20,0',
      '2 Oak St,0,15',
      '3 Oak St,5,2 lb 4 oz'
    )
  ).toMatchObject({
    stops: [
      { row: 2, task: 'delivery', load: { weightKg: 20 } },
      { row: 3, task: 'collection', load: { weightKg: 15 } },
      { row: 4, task: 'delivery', load: { weightKg: 5 } },
      { row: 4, task: 'collection', load: { weightKg: 1.021 } },
    ],
    warnings: [],
  });
});

test('orders written with captions are a table', async () => {
  const { stops } = await readLines(
    'Order: 1001',
    'Name: Ann Lee',
    'Street: 12 Oak Street',
    'City: Reno',
    'Order: 1002',
    'Address: 9 Elm Road',
    'Sparks',
    '3 Ash Lane'
  );
  expect(stops).toMatchObject([
    { externalId: '1001', label: 'Ann Lee', address: '12 Oak Street, Reno' },
    { externalId: '1002', address: '9 Elm Road, Sparks' },
    { address: '3 Ash Lane' },
  ]);
});

test('hours leave an address cell', async () => {
  expect(
    (await readLines('Street,City', '12 Oak St before 2pm,Reno')).stops
  ).toMatchObject([{ address: '12 Oak St, Reno', windows: '-14:00' }]);
});

test('a row of units belongs to the header', async () => {
  expect(
    await readLines('Address,Weight', ',(lb)', '12 Oak St\0,100')
  ).toMatchObject({
    stops: [{ address: '12 Oak St', load: { weightKg: 45.359 } }],
    skippedRows: [],
  });
});
