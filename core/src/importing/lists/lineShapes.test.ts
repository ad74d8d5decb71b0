import { expect, test } from 'vitest';
import { readPasted } from '../testFiles';
import { readDictation, readPastedText } from '../typedText';

test.each([
  [
    'Rua Augusta, 1500, São Paulo, Avenida Paulista, 900',
    ['Rua Augusta, 1500, São Paulo', 'Avenida Paulista, 900'],
  ],
  ['12 Oak Street, 14 Kings Ridge', ['12 Oak Street', '14 Kings Ridge']],
  [
    '12 Oak Street | 9 Elm Road → 3 Ash Lane',
    ['12 Oak Street', '9 Elm Road', '3 Ash Lane'],
  ],
  [
    '1️⃣ 12 Oak Street\n📍 9 Elm Road\na) 3 Ash Lane',
    ['12 Oak Street', '9 Elm Road', '3 Ash Lane'],
  ],
  ['12 Oak Street, Units 9-11', ['12 Oak Street, Units 9-11']],
  ['1. 12 Oak Street 2. 9 Elm Road', ['12 Oak Street', '9 Elm Road']],
  [
    'Ann Lee, 12 Oak Street, Reno, Bo Wu, 9 Elm Road, Ely',
    ['Ann Lee, 12 Oak Street, Reno', 'Bo Wu, 9 Elm Road, Ely'],
  ],
  [
    '12 Oak Street\nReno\n9 Elm Road\nEly',
    ['12 Oak Street, Reno', '9 Elm Road, Ely'],
  ],
  [
    '7-Eleven\n12 Oak Street\nReno\nNevada\n\nBo Wu\nFlat 2\n9 Elm Road\nEly\nNevada',
    ['12 Oak Street, Reno, Nevada', 'Flat 2, 9 Elm Road, Ely, Nevada'],
  ],
])('finds the addresses in %j', async (text, addresses) => {
  expect((await readPasted(text)).stops.map(({ address }) => address)).toEqual(
    addresses
  );
});

test.each([
  [
    'Pick up 3 boxes from 12 Oak Street',
    { address: '12 Oak Street', task: 'collection', note: '3 boxes' },
  ],
  ['Drop off at 12 Oak Street', { address: '12 Oak Street', task: 'delivery' }],
  ['12 Oak Street\nLeave at the back door', { note: 'Leave at the back door' }],
  [
    '12 Oak Street, Reno 9-11',
    { address: '12 Oak Street, Reno', windows: '09:00-11:00' },
  ],
  ['Via Roma 5, Milano entro le 12', { windows: '-12:00' }],
  ['12 Oak St - before 2pm', { address: '12 Oak St', windows: '-14:00' }],
  ['12 Oak St - by 2pm', { address: '12 Oak St', windows: '-14:00' }],
  ['12 Oak Ter (9-11)', { address: '12 Oak Ter', windows: '09:00-11:00' }],
  [
    '12 Oak St, Salem MA after 2pm',
    { address: '12 Oak St, Salem MA', windows: '14:00-' },
  ],
  ['1012 AB 12', { address: '1012 AB 12', windows: '' }],
])('reads %j', async (text, stop) => {
  expect((await readPasted(text)).stops).toMatchObject([stop]);
});

test('a pasted table may have a title', async () => {
  expect(
    await readPastedText('Van 2\rName,Address\rAnn,12 Oak Street')
  ).toMatchObject({ kind: 'table' });
});

test('one long line loses no address, and an endless one is refused', async () => {
  const line = '12 Oak Street, Reno, NV 89501, '.repeat(200);
  expect((await readPasted(line)).stops).toHaveLength(200);
  await expect(readPasted(line.repeat(5))).rejects.toThrow('Line 1 has over');
});

test.each([
  [
    '1-86 Oak Street\n2-3702 Elm Road\n3-12 Ash Lane',
    '86 Oak Street|3702 Elm Road|12 Ash Lane',
  ],
  ['1:12 Oak Street\n2:3702 Elm Road', '12 Oak Street|3702 Elm Road'],
  ['1-123 Oak Street\n2-123 Oak Street', '1-123 Oak Street|2-123 Oak Street'],
  ['4-86 Oak Street\n5-123 Elm Road', '4-86 Oak Street|5-123 Elm Road'],
  ['9.30 Clock Museum\n10.15 Town Hall', '9.30 Clock Museum|10.15 Town Hall'],
  ['- Ann Lee\n- 12 Oak Street\n- Reno', 'Ann Lee|12 Oak Street|Reno'],
  [
    'Åsa Berg\nStorgatan 12\n114 55 Solna\nSverige',
    'Storgatan 12, 114 55 Solna, Sverige',
  ],
  [
    'Ana Gil\nC/ Alcalá, 45, 3º B\n28014 Madrid',
    'C/ Alcalá, 45, 3º B, 28014 Madrid',
  ],
  ['ul. Polna 7/3, al. Lipowa 5', 'ul. Polna 7/3|al. Lipowa 5'],
  ['Hauptstraße 5 und Bergweg 3', 'Hauptstraße 5|Bergweg 3'],
  ['16 Oak Street before 2pm 5 Elm Road after 3pm', '16 Oak Street|5 Elm Road'],
])('keeps each house of %j', async (text, addresses) => {
  const { stops } = await readPasted(text);
  expect(stops.map(({ address }) => address).join('|')).toBe(addresses);
});

test('a lone name, street and town are one stop, with a warning', async () => {
  expect(await readPasted('Ann Lee', '12 Oak Street', 'Reno')).toMatchObject({
    stops: [{ label: 'Ann Lee', address: '12 Oak Street, Reno' }],
    warnings: [{ code: 'joined_lines' }],
  });
});

test.each([
  [
    'First stop 12 Oak Street and then 9 Elm Road. The last stop is Clock Museum.',
    '12 Oak Street|9 Elm Road|Clock Museum',
  ],
  [
    '12 Oak Street 9 Elm Road. 3 Ash Lane.',
    '12 Oak Street|9 Elm Road|3 Ash Lane',
  ],
  ['Storgatan 12 nästa stopp Last Stop Cafe', 'Storgatan 12|Last Stop Cafe'],
])('parts the dictation "%s"', async (text, addresses) => {
  const { stops } = await readDictation(text);
  expect(stops.map(({ address }) => address).join('|')).toBe(addresses);
});
