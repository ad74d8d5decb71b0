import { describe, expect, test } from 'vitest';
import { readLines, readPasted, spelledOut } from '../testFiles';
import { readEntries } from './entries';
import { readDictation, readPastedText } from '../typedText';
import { checklistOf } from './photoLines';

const TWO = ['5 Oak Street, Reno', '12 Elm Road'];

async function pasted(text: string) {
  const result = await readPastedText(text);
  return result.kind === 'list'
    ? result.reading.stops.map(({ address }) => address)
    : result.sheet.rows;
}

test.each([
  '5 Oak Street, Reno\r\n\r\n12 Elm Road\n',
  '1. 5 Oak Street, Reno\n2. 12 Elm Road',
  '5 Oak Street, Reno; 12 Elm Road',
  '5 Oak Street, Reno, 12 Elm Road',
  '5 Oak Street, Reno and 12 Elm Road',
  '1. 5 Oak Street, Reno\n2.12 Elm Road',
  '1.5 Oak Street, Reno\n2.12 Elm Road',
  'Today:\n1) 5 Oak Street, Reno\n2) 12 Elm Road',
  '1.\t5 Oak Street, Reno\n2.\t12 Elm Road',
  'Stop 7: 5 Oak Street, Reno\nStop 8: 12 Elm Road',
  '• 5 Oak Street, Reno\n- **12 Elm Road**',
])('pastes %j', async (text) => {
  expect(await pasted(text)).toEqual(TWO);
});

test.each([
  [['1 Oak Street', '2 Oak Street', '3 Oak Street']],
  [['17. Juni Straße 4', '1500 Fernlock Boulevard', '2210 Kings Ridge']],
  [['1.3521, 103.8198', '2.1896, 102.2501']],
  [['Drosselweg 12', 'Im Sand 48, 9495 Triesen']],
  [
    [
      'Flat 2, 3 Rose Court, 12 Mill Lane, York',
      '5 Oak Street, St Louis, MO 63101',
    ],
  ],
  [['1.5 Mile Road', '4 Quay Street, Unit 3 Mill Court']],
  [['Clock Museum', '5 Oak Street', 'Lantern Falls']],
])('leaves %j as it is', async (lines) => {
  expect(await pasted(lines.join('\n'))).toEqual(lines);
});

test.each([
  ['Ines Vane\nAm Anger 3\n99084 Erfurt', ['Am Anger 3, 99084 Erfurt']],
  [
    'Orla\n14 Heron Road\nc/o Corvid\nYork YO10 5DD',
    ['14 Heron Road, c/o Corvid, York YO10 5DD'],
  ],
  [
    'Rose Cottage\nMill Lane\nYork\nYO10 5DD\nLS1 9ZZ',
    ['Rose Cottage, Mill Lane, York, YO10 5DD', 'LS1 9ZZ'],
  ],
])('joins the lines of %j', async (text, addresses) => {
  expect(await pasted(text)).toEqual(addresses);
});

test('joins addresses pasted as on an envelope', async () => {
  expect(
    await readPastedText(
      'Orla Penwick\n14 Quill Lane\nApt 3\nAmherst, MA 01002\n\nDrosselweg 12\n01067 Dresden'
    )
  ).toMatchObject({
    reading: {
      stops: [
        {
          address: '14 Quill Lane, Apt 3, Amherst, MA 01002',
          label: 'Orla Penwick',
        },
        { address: 'Drosselweg 12, 01067 Dresden', label: '' },
      ],
    },
  });
});

test.each([
  'Orla: 5 Oak Street\nTom - 9 Elm Road',
  'Orla\n5 Oak Street\n\nTom\n9 Elm Road',
  'Hi Sam,\nOrla\n5 Oak Street\nReno, NV 89502\n555-010-0199\nTom\n9 Elm Road\nReno, NV 89509\nThanks',
])('takes the names in %j for labels, pasted or in a file', async (text) => {
  const stops = [
    { label: 'Orla', address: expect.stringMatching(/^5 Oak Street/) },
    { label: 'Tom', address: expect.stringMatching(/^9 Elm Road/) },
  ];
  expect(await readPastedText(text)).toMatchObject({ reading: { stops } });
  expect(await readLines(text)).toMatchObject({ stops });
});

test.each(['\n\n', '\n'])(
  'joins blocks without postcodes, parted by %j',
  async (gap) => {
    const blocks = [
      ['Orla Penwick', '5 Oak Street', 'Reno'],
      ['Tom Vane', '9 Elm Road', 'Carson City'],
      ['Ines Roth', 'Am Anger 3', 'Erfurt'],
    ];
    const text = blocks.map((block) => block.join('\n')).join(gap);
    const stops = blocks.map(([label, ...address]) => ({
      label,
      address: address.join(', '),
    }));
    expect(await readPasted(text)).toMatchObject({ stops });
    expect(await readLines(text)).toMatchObject({ stops });
  }
);

test('each dictated item is a stop of its own', async () => {
  const items = ['Clock Museum', '12 Mill Lane', 'Eagle Lodge', '5 Oak Street'];
  const { stops } = await readDictation(items.join(' next stop '));
  expect(stops).toMatchObject(items.map((address) => ({ address, label: '' })));
});

test('sends spreadsheet cells and CSV text to the mapping step', async () => {
  expect(await pasted('Orla\t5 Oak Street, Reno')).toEqual([
    ['Orla', '5 Oak Street, Reno'],
  ]);
  expect(await pasted('Name,Address\nOrla,12 Elm Road')).toEqual([
    ['Name', 'Address'],
    ['Orla', '12 Elm Road'],
  ]);
});

test('"next stop" starts a new dictated address', async () => {
  expect(
    (
      await readDictation(
        '5 Oak Street, Reno. Next stop, 12 Elm Road. next stop'
      )
    ).stops.map(({ address }) => address)
  ).toEqual(TWO);
});

test('entries keep coordinates and name a repeated address', () => {
  const entries = ['39.5, -119.7', '12 Elm Road', '12 elm road'].map(
    (address) => ({ address, label: '' })
  );
  expect(readEntries(entries)).toMatchObject({
    stops: [{ lat: 39.5, lon: -119.7 }, { lat: null }, {}],
    warnings: [{ row: 3, code: 'same_address' }],
  });
});

describe('the photo checklist', () => {
  function ticked(...rows: string[][]) {
    const lines = rows.flatMap((row, r) =>
      row.map((text, c) => ({
        text,
        left: c * 500,
        top: r * 40,
        width: 300,
        height: 28,
      }))
    );
    return checklistOf(lines)
      .filter(({ isAddress }) => isAddress)
      .map(({ label, address }) => `${label}|${address}`);
  }

  test('joins labels that stand side by side', () => {
    expect(
      ticked(
        ['Orla Penwick', 'Jorg Murbel'],
        ['1400 Quill Lane', 'DrosselstraBe 12'],
        ['Amherst, MA 01002', '01067 Dresden']
      )
    ).toEqual([
      'Orla Penwick|1400 Quill Lane, Amherst, MA 01002',
      'Jorg Murbel|Drosselstraße 12, 01067 Dresden',
    ]);
  });

  test('joins the cells of a table row', () => {
    expect(
      ticked(
        ['Orla', '5 Oak Street', 'Reno, NV 89509'],
        ['Tom', '9 Elm Road', 'Reno, NV 89502']
      )
    ).toEqual([
      'Orla|5 Oak Street, Reno, NV 89509',
      'Tom|9 Elm Road, Reno, NV 89502',
    ]);
  });

  test.each([
    ['York Y010 5DD', 'York YO10 5DD'],
    ['Leeds LS1l 977', 'Leeds LS11 9ZZ'],
    ['London EC1A IBB', 'London EC1A 1BB'],
    ['York Y01@ 5DD', 'York YO10 5DD'],
    ['Amherst, MA ©1002', 'Amherst, MA 01002'],
    ['Reno, NV 89509', 'Reno, NV 89509'],
  ])('reads the postcode in %s by its shape', (town, right) => {
    expect(ticked(['5 Oak Street'], [town])).toEqual([
      `|5 Oak Street, ${right}`,
    ]);
  });

  test.each([
    [['Orla', '5 Oak Street', 'Reno, NV 89509', '9:00-11:00']],
    [['9-11', 'Orla', '5 Oak Street', 'Reno, NV 89509']],
    [['Orla', '5 Oak Street, Reno, NV 89509', '9 am', '11 am']],
  ])('takes the window from the row %j', (row) => {
    const [label, address] = ticked(row)[0].split('|');
    expect(spelledOut(readEntries([{ label, address }])).stops).toMatchObject([
      {
        label: 'Orla',
        address: '5 Oak Street, Reno, NV 89509',
        windows: '09:00-11:00',
      },
    ]);
  });

  test('restores a German ß and a capital I', () => {
    expect(
      ticked(['Finkenstra&e 1, 54290 Trier'], ['lltisweg 8, 24103 Kiel'])
    ).toEqual(['|Finkenstraße 1, 54290 Trier', '|Iltisweg 8, 24103 Kiel']);
  });

  test('finds streets that have no word for "street"', () => {
    expect(
      ticked(
        ['Im Sand 48, 9495 Triesen'],
        [],
        [],
        ['Ines', 'Oberfeld 39', '9495 Triesen']
      )
    ).toEqual(['|Im Sand 48, 9495 Triesen', 'Ines|Oberfeld 39, 9495 Triesen']);
  });

  test('restores the capitals that look like their small letters', () => {
    expect(
      ticked(['5 willow walk, York'], ['3 rue vieille, 75003 Paris'])
    ).toEqual(['|5 Willow Walk, York', '|3 rue vieille, 75003 Paris']);
  });

  test('joins widely spaced lines that have no descenders', () => {
    const lines = ['Tobin Vane', '44 Alder Close', 'York YO10 5DD'].map(
      (text, row) => ({ text, left: 0, top: row * 41, width: 200, height: 17 })
    );
    expect(checklistOf(lines)).toEqual([
      {
        label: 'Tobin Vane',
        address: '44 Alder Close, York YO10 5DD',
        isAddress: true,
      },
    ]);
  });

  test('leaves the sender, the phone number and the tracking code unticked', () => {
    const label = [
      'FROM:',
      'Corvid Foods',
      '1 Yard Road',
      'Reno, NV 89502',
      'SHIP TO:',
      'Maud Ferrow',
      '8 Coppergate Mews',
      'Bristol',
      'BS3 4QX',
      'Tel 555 0100',
      '1Z 999 AA1 01',
    ];
    expect(ticked(...label.map((line) => [line]))).toEqual([
      'Maud Ferrow|8 Coppergate Mews, Bristol, BS3 4QX',
    ]);
  });
});
