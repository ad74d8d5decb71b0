import fc from 'fast-check';
import { strToU8, unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { validateStop } from '../../model';
import { toNewStop } from '../candidate';
import { ImportError } from '../importError';
import { importFile, openFile } from './importFile';
import { bookOf, bytesOf, readLines } from '../testFiles';

const SMALL = [
  ['Name', 'Address'],
  ['Orla', '5 Oak Street'],
];

describe('encodings', () => {
  const names = [
    'Siân',
    'Müller',
    'Hélène Père',
    'Peña',
    'Søren Åberg',
    'João',
    'Straße “7” – €',
  ];
  test.each(['utf8', 'utf16le', 'utf16be', 'windows-1252'])(
    '%s',
    async (encoding) => {
      for (const name of names) {
        const text = `Name,Address\r\n${name},5 Oak Street\r\nTom,9 Elm Road\r\n`;
        const { stops } = await importFile(
          iconv.encode(text, encoding, { addBOM: encoding.startsWith('utf16') })
        );
        expect.soft(stops[0].label).toBe(name);
      }
    }
  );

  test.each(['utf16le', 'utf16be'])('%s without its mark', async (encoding) => {
    for (const name of ['Tom', 'Müller', 'Łucja']) {
      const bytes = iconv.encode(
        `Name,Address\n${name},5 Oak Street`,
        encoding
      );
      expect((await importFile(bytes)).stops[0].label).toBe(name);
    }
  });

  test('one accent is enough to tell UTF-8 from Windows-1252', async () => {
    for (const letter of 'àâäåçèéêëìíîïñòóôöøùúüÿÄÅÉÑÖØÜßœŠž€£’°') {
      const text = `Name,Address,Notes\nRen${letter}e,5 Oak Street,Leave it at the door and ring the bell`;
      for (const encoding of ['utf8', 'windows-1252']) {
        const { stops } = await importFile(iconv.encode(text, encoding));
        expect.soft(stops[0].label).toBe(`Ren${letter}e`);
      }
    }
  });

  test.each([
    ['macintosh', 'Müller'],
    ['windows-1250', 'Wiśniewski'],
    ['windows-1251', 'Петрова'],
    ['shift_jis', '佐藤'],
  ] as const)('%s is offered, and read once chosen', async (codePage, name) => {
    const bytes = iconv.encode(`Name,Address\n${name},5 Oak Street`, codePage);
    expect((await openFile(bytes)).spellings?.(codePage)).toBe(name);
    expect((await importFile(bytes, codePage)).stops[0].label).toBe(name);
  });

  test.each(['Tom', 'Müller'])(
    'UTF-8 leaves nothing to choose: %s',
    async (name) => {
      const bytes = strToU8(`Name,Address\n${name},5 Oak Street`);
      expect((await openFile(bytes)).spellings).toBeNull();
    }
  );

  test.each(['utf8', 'windows-1252'])(
    '%s with its first accent far down',
    async (encoding) => {
      const text = `Name,Address\n${'Tom and the others,9 Elm Road\n'.repeat(3000)}Müller,5 Oak Street\n`;
      expect(
        (await importFile(iconv.encode(text, encoding))).stops.at(-1)?.label
      ).toBe('Müller');
    }
  );
});

describe('refusals name their cause', () => {
  const workbook = bytesOf(bookOf({ Stops: SMALL }));
  const bomb = zipSync(
    {
      ...unzipSync(workbook),
      'xl/worksheets/sheet1.xml': new Uint8Array(81 * 1024 * 1024),
    },
    { level: 1 }
  );
  const understated = Buffer.from(workbook);
  understated.writeUInt32LE(
    450,
    understated.lastIndexOf('xl/worksheets/sheet1.xml') - 22
  );

  test.each([
    ['the limit is 5 MB', new Uint8Array(5 * 1024 * 1024 + 1)],
    ['is empty', new Uint8Array()],
    ['is empty', strToU8('\n,,\n')],
    ['is a PDF', strToU8('%PDF-1.7')],
    ['is a picture', Uint8Array.of(0xff, 0xd8, 0xff, 0xe0)],
    ['old .xls', Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0)],
    ['not a table', strToU8('<!doctype html><p>Sign in')],
    [
      'not an Excel workbook',
      zipSync({ 'word/document.xml': strToU8('<w/>') }),
    ],
    ['damaged', workbook.subarray(0, workbook.length / 2)],
    ['unpacks to more than 80 MB', bomb],
    ['damaged', understated],
    [
      'Row 2 has a quotation mark',
      strToU8('Name,Address\nOrla,"5 Oak Street\nTom,9 Elm Road\n'),
    ],
    [
      'a row of its own',
      strToU8(
        'Name,Orla,Tom\nAddress,5 Oak Street,9 Elm Road\nCity,Amherst,Reno'
      ),
    ],
    ['more than 1,000 columns', strToU8(`Address${',x'.repeat(1000)}`)],
  ])('%s', async (cause, bytes) => {
    await expect(importFile(bytes)).rejects.toThrow(cause);
  });
});

test.each([
  ['"Big" box', '"Big" box'],
  ['"12" pan, large"', '12" pan, large'],
  [' "Ring, then wait"', 'Ring, then wait'],
  ['a "big" box', 'a "big" box'],
])('reads the cell %s', async (cell, note) => {
  const { stops } = await readLines(
    'Name,Notes,Address',
    `Orla,${cell},"5 Oak Street, Reno"`,
    'Tom,"Two\n""lines""",9 Elm Road'
  );
  expect(stops).toMatchObject([
    { note, address: '5 Oak Street, Reno' },
    { note: 'Two\n"lines"' },
  ]);
});

test.each(['csv', 'xlsx'])(
  'reads a long %s in steps, with rising progress',
  async (kind) => {
    const rows = [
      ['Address', 'Notes'],
      ...Array.from({ length: 3000 }, (_, index) => [
        `${index} Weißdorn Road`,
        `Line one\n"two", ${index}`,
      ]),
    ];
    const steps: number[] = [];
    const bytes =
      kind === 'csv'
        ? strToU8(Papa.unparse(rows))
        : bytesOf(bookOf({ Stops: rows }));
    const { sheets } = await openFile(bytes, (done) => void steps.push(done));
    expect(sheets[0].rows).toEqual(rows);
    expect(steps.length).toBeGreaterThan(5);
    expect(steps).toEqual([...steps].sort((a, b) => a - b));
  }
);

describe('properties', () => {
  const text = fc.string({
    unit: fc.constantFrom(...'abZ 09,;|\t"\'\n<&=éß語🙂'),
    maxLength: 12,
  });
  const table = fc
    .array(fc.array(text, { minLength: 3, maxLength: 3 }), { maxLength: 8 })
    .map((rows) => [['Address', 'Name', 'Notes'], ...rows]);

  test('any table written to CSV reads back the same', async () => {
    await fc.assert(
      fc.asyncProperty(
        table,
        fc.constantFrom(',', ';', '\t'),
        fc.constantFrom('\n', '\r\n'),
        fc.constantFrom('utf8', 'utf16le'),
        async (rows, delimiter, newline, encoding) => {
          const { sheets } = await openFile(
            iconv.encode(Papa.unparse(rows, { delimiter, newline }), encoding, {
              addBOM: true,
            })
          );
          expect(sheets[0].rows).toEqual(rows);
        }
      ),
      { numRuns: 300 }
    );
  });

  test('any table written to XLSX reads back the same', async () => {
    await fc.assert(
      fc.asyncProperty(table, fc.boolean(), async (rows, sharedStrings) => {
        const { sheets } = await openFile(
          bytesOf(bookOf({ Stops: rows }), sharedStrings)
        );
        expect(
          rows.map((row, r) => row.map((_, c) => sheets[0].rows[r]?.[c] ?? ''))
        ).toEqual(rows);
      })
    );
  });

  test('random bytes, and a workbook with random damage, give stops or an ImportError', async () => {
    const workbook = zipSync(unzipSync(bytesOf(bookOf({ Stops: SMALL }))), {
      level: 0,
    });
    const damaged = fc
      .array(fc.tuple(fc.nat(workbook.length - 1), fc.nat(255)), {
        maxLength: 20,
      })
      .map((changes) => {
        const bytes = workbook.slice();
        for (const [at, value] of changes) bytes[at] = value;
        return bytes;
      });
    await fc.assert(
      fc.asyncProperty(
        fc.oneof(
          fc.uint8Array({ maxLength: 400, size: 'max' }),
          text.map((each) => strToU8(each)),
          damaged
        ),
        async (bytes) => {
          await importFile(bytes).catch((error) =>
            expect(error).toBeInstanceOf(ImportError)
          );
        }
      ),
      { numRuns: 500 }
    );
  });

  test('whatever the other cells hold, a row with an address is a valid stop', async () => {
    const cell = fc.oneof(
      text,
      fc.constantFrom(
        '24:00',
        '9',
        '0:00',
        '-1',
        '1e999',
        '03/04/2027 9:00',
        '1999-01-01 10:00',
        '22-2',
        '300'
      )
    );
    await fc.assert(
      fc.asyncProperty(
        fc.array(cell, { minLength: 8, maxLength: 8 }),
        async (cells) => {
          const { stops } = await readLines(
            'Address,Name,From,To,Duration,Priority,Tags,Lat,Lon',
            Papa.unparse([['5 Oak Street', ...cells]])
          );
          expect(stops.map((stop) => validateStop(toNewStop(stop, 5)))).toEqual(
            [{}]
          );
        }
      ),
      { numRuns: 300 }
    );
  });
});
