import { expect, test } from 'vitest';
import { readPastedText } from './typedText';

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
  ['9-11 Oak Street', { address: '9-11 Oak Street', windowStart: null }],
  ['12 Amber Road', { address: '12 Amber Road', windowStart: null }],
  [
    `Name: Orla\nPhone: 555 010 0199\nAddress: ${address}\nTime: 9-12\nNote: Ring`,
    {
      address,
      label: 'Orla',
      note: 'Phone: 555 010 0199\nNote: Ring',
      windowEnd: '12:00',
    },
  ],
])('reads %j', async (text, stop) => {
  expect(await readPastedText(text)).toMatchObject({
    reading: { stops: [stop], warnings: [] },
  });
});

test('a lone time is no house number, and no window either', async () => {
  expect(await readPastedText(`10:30 - ${address}`)).toMatchObject({
    reading: {
      stops: [{ address, windowStart: null, windowEnd: null }],
      warnings: [{ code: 'bad_time' }],
    },
  });
});
