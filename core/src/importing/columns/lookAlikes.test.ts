import { expect, test } from 'vitest';
import { readLines } from '../testFiles';

test.each([
  [
    'the coordinates of the billing address',
    'Billing Address,Billing Latitude,Billing Longitude,Shipping Address',
    '9 Salt Court,39.1,-76.1,5 Oak Street',
    { address: '5 Oak Street', lat: null },
  ],
  [
    'a billing address in French',
    'Adresse de facturation;Adresse de livraison',
    '9 rue du Sel;5 rue des Chênes',
    { address: '5 rue des Chênes' },
  ],
  [
    'numbered lines of a billing address',
    'Customer,Bill to 1,Bill to 2,Ship to 1,Ship to 2',
    'Orla,9 Salt Court,Boise,5 Oak Street,Reno',
    { address: '5 Oak Street, Reno', label: 'Orla' },
  ],
  [
    "an order's state or a sales region",
    'State,Address,City,Region',
    'pending,5 Oak Street,Reno,North',
    { address: '5 Oak Street, Reno' },
  ],
  [
    'a ditto mark',
    'Street,Town,Postcode',
    '5 Oak Street,"""",YO10 5DD',
    { address: '5 Oak Street, YO10 5DD' },
  ],
])('does not take %s for the stop', async (_, header, row, stop) => {
  expect((await readLines(header, row)).stops).toMatchObject([stop]);
});

test.each([
  [
    'Straße;Hausnummer;Hausnummernzusatz;PLZ;Ort',
    'Drosselweg;12;b;01067;Dresden',
    { address: 'Drosselweg 12b, 01067 Dresden' },
  ],
  [
    'Address 1,Address 2,City 1,State 1,Zip 1',
    '5 Oak Street,Apt 3,Boston,Massachusetts,21131234',
    { address: '5 Oak Street, Apt 3, Boston, Massachusetts 02113-1234' },
  ],
  [
    'Start Date,Start Time,End Date,End Time,Location',
    '03/25/2027,10:00 AM,03/25/2027,11:00 AM,5 Oak Street',
    { windowDate: '2027-03-25', windowStart: '10:00', windowEnd: '11:00' },
  ],
  [
    'Name - First Name,Name - Last Name,Address,Times,Visit instructions',
    'Orla,Penwick,5 Oak Street,Morning (8am - 12pm),Ring',
    {
      label: 'Orla Penwick',
      windowStart: '08:00',
      windowEnd: '12:00',
      note: 'Ring',
    },
  ],
])('reads all of %s', async (header, row, stop) => {
  expect(await readLines(header, row)).toMatchObject({
    stops: [stop],
    warnings: [],
  });
});

test.each([
  [
    'Straße 1;PLZ 1;Ort 1;Straße 2;PLZ 2;Ort 2',
    'Drosselweg 12;01067;Dresden;Hofweg 1;99084;Erfurt',
    'Drosselweg 12, 01067 Dresden',
  ],
  ['Mteja;Ankara;Kufikisha', 'Ines;9 Salt Court;5 Oak Street', '9 Salt Court'],
])('names the second address of %s', async (header, row, address) => {
  expect(await readLines(header, row)).toMatchObject({
    stops: [{ address }],
    warnings: [{ code: 'unread_column' }],
  });
});

test('warns of a row of descriptions under the header, and of a refund', async () => {
  const { warnings } = await readLines(
    'Address,Zip,Financial Status',
    'The street,The zip code,',
    '5 Oak Street,89509,refunded'
  );
  expect(warnings).toMatchObject([
    { row: 2, code: 'bad_postcode' },
    { row: 3, code: 'cancelled_order' },
  ]);
});

test('warns where a spreadsheet has made a date of a range', async () => {
  const { warnings } = await readLines(
    'Straße;Hausnummer;Zeitfenster',
    'Drosselweg;10. Dez;',
    'Hofweg;3;2027-12-10'
  );
  expect(warnings).toMatchObject([
    { row: 2, code: 'turned_into_date' },
    { row: 3, code: 'turned_into_date' },
  ]);
});

test('joins an address that a report has wrapped into the next rows', async () => {
  const { stops } = await readLines(
    'Name,Address',
    'Orla,5 Oak Street',
    ',Apt 3',
    ',"Reno, NV 89509"',
    'Tom,9 Elm Road',
    ',2210 Kings Ridge'
  );
  expect(stops.map(({ row, address }) => [row, address])).toEqual([
    [2, '5 Oak Street, Apt 3, Reno, NV 89509'],
    [5, '9 Elm Road'],
    [6, '2210 Kings Ridge'],
  ]);
});
