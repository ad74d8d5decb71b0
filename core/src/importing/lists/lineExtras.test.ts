import { expect, test } from 'vitest';
import { readPasted } from '../testFiles';

const address = '5 Oak Street, Reno';

test.each([
  [`[25/03/2027, 08:12] Sam: ${address}`, { address, label: '' }],
  [`3/25/27, 8:12 AM - Sam: Orla: ${address}`, { address, label: 'Orla' }],
  [
    `9:00-11:30 ${address}`,
    { address, windowStart: '09:00', windowEnd: '11:30' },
  ],
  [`${address} (before 2pm)`, { address, windowEnd: '14:00' }],
  [`${address}, 2-4pm`, { address, windowStart: '14:00', windowEnd: '16:00' }],
  ['86 Heron Road before 2pm', { address: '86 Heron Road', windows: '-14:00' }],
  [`${address} between 2 and 4 p.m.`, { address, windows: '14:00-16:00' }],
  [
    `${address} not before 10am, ring twice`,
    { address, windows: '10:00-', note: 'ring twice' },
  ],
  [
    `Kite Place: ${address} Mon-Fri 10-4`,
    { address, label: 'Kite Place', windows: '12345 10:00-16:00' },
  ],
  [
    `${address} Tue, Thu 1pm-4pm; Sat 9-12`,
    { address, windows: '24 13:00-16:00, 6 09:00-12:00' },
  ],
  [
    `${address} (9-12, 2-5pm)`,
    { address, windows: '09:00-12:00, 14:00-17:00' },
  ],
  [`${address}, 555-010-0199`, { address, phone: '555-010-0199' }],
  ['5 Oak St 9am-5pm', { address: '5 Oak St', windows: '09:00-17:00' }],
  ['5 Oak St, Joplin, MO 9am-5pm', { address: '5 Oak St, Joplin, MO' }],
  [
    '5 Oak St Apt 3 - 2-4pm',
    { address: '5 Oak St Apt 3', windows: '14:00-16:00' },
  ],
  [
    'Am Anger 12 14:00-16:00',
    { address: 'Am Anger 12', windows: '14:00-16:00' },
  ],
  [
    'Drosselweg 12, 10-12 Uhr',
    { address: 'Drosselweg 12', windows: '10:00-12:00' },
  ],
  ['Drosselweg 10-12', { address: 'Drosselweg 10-12', windows: '' }],
  [
    '3 rue des Ormes, Lyon de 9h à 12h30',
    { address: '3 rue des Ormes, Lyon', windows: '09:00-12:30' },
  ],
  [
    `${address}, NV 89509-1234`,
    { address: `${address}, NV 89509-1234`, phone: '' },
  ],
  [
    `Orla\n5 Oak Street\nReno, NV 89509\nafter 3pm`,
    { label: 'Orla', windows: '15:00-' },
  ],
  ['9-11 Oak Street', { address: '9-11 Oak Street', windowStart: null }],
  ['12 Amber Road', { address: '12 Amber Road', windowStart: null }],
  [
    `Name: Orla\nPhone: 555 010 0199\nAddress: ${address}\nTime: 9-12\nNote: Ring`,
    {
      address,
      label: 'Orla',
      phone: '555 010 0199',
      note: 'Note: Ring',
      windowEnd: '12:00',
    },
  ],
])('reads %j', async (text, stop) => {
  expect(await readPasted(text)).toMatchObject({
    stops: [stop],
    warnings: [],
  });
});

test('a lone time is no house number, and no window either', async () => {
  expect(await readPasted(`10:30 - ${address}`)).toMatchObject({
    stops: [{ address, windowStart: null, windowEnd: null }],
    warnings: [{ code: 'bad_time' }],
  });
});
