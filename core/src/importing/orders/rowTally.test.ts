import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { validateStop } from '../../model';
import { toNewStop, type Reading } from '../candidate';
import { importFile } from '../files/importFile';
import { readEntries } from '../lists/entries';
import { checklistOf } from '../lists/photoLines';
import { bookOf, bytesOf, readPasted } from '../testFiles';
import { readDictation } from '../typedText';
import { tallyRows } from './rowTally';

describe('every row is a stop, a named part of one, or left out with a reason', () => {
  const RUNS = { seed: 13, numRuns: 100 };
  const oneOf = (...texts: string[]) => fc.constantFrom(...texts);
  const address = oneOf(
    '',
    '5 Oak Street',
    '9 Elm Road, Reno, NV 89509',
    'Lantern Falls',
    'Apt 3',
    'TBD',
    'n/a',
    'Total'
  );
  const HEADER = ['ID', 'Name', 'Address', 'Window', 'Product', 'Weight'];
  const rows = fc
    .array(
      fc.oneof(
        {
          weight: 9,
          arbitrary: fc.tuple(
            oneOf('', '1', '2', 'NA'),
            oneOf('', 'Orla', 'Tom'),
            address,
            oneOf('', '', '8-10', 'Mon 2-4', 'soon'),
            oneOf('', 'Pan'),
            oneOf('', '2', '90000')
          ),
        },
        {
          weight: 1,
          arbitrary: fc.constantFrom(
            HEADER,
            HEADER.map(() => '')
          ),
        }
      ),
      { maxLength: 12 }
    )
    .map((others) => [
      HEADER,
      ['1', 'Ines', '5 Oak Street', '', '', ''],
      ...others,
    ]);
  const lines = fc.array(
    fc.oneof(
      address,
      oneOf(
        'Orla',
        'Reno',
        'YO10 5DD',
        'Reno, NV 89502',
        '555 010 0199',
        'before 2pm',
        'Note: Ring',
        'Tuesday deliveries',
        '1 Ash Lane, 2 Yew Lane'
      )
    ),
    { maxLength: 12 }
  );

  function expectCounted(reading: Reading, texts: string[]) {
    const { stops, skippedRows, leftOut } = reading;
    expect(tallyRows(reading).all).toBe(texts.filter(Boolean).length);
    const ownRows = new Set(
      stops.flatMap(({ row, joinedRows }) => [row, ...joinedRows])
    );
    expect(
      [...ownRows, ...skippedRows, ...leftOut.map(({ row }) => row)].sort(
        (a, b) => a - b
      )
    ).toEqual(texts.flatMap((text, index) => (text ? index + 1 : [])));
    for (const stop of stops)
      expect(validateStop(toNewStop(stop, 5))).toEqual({});
  }

  test.each([
    ['CSV', (table: string[][]) => Buffer.from(Papa.unparse(table))],
    ['XLSX', (table: string[][]) => bytesOf(bookOf({ Stops: table }))],
  ])('of %s, and recipients never merge', (_, write) =>
    fc.assert(
      fc.asyncProperty(rows, async (table) => {
        const reading = await importFile(write(table));
        expectCounted(reading, [
          '',
          ...table.slice(1).map((row) => row.join('')),
        ]);
        for (const { label, joinedRows } of reading.stops) {
          for (const row of joinedRows)
            expect(['', label]).toContain(table[row - 1][1]);
        }
      }),
      RUNS
    )
  );

  test('of pasted text', () =>
    fc.assert(
      fc.asyncProperty(lines, async (texts) =>
        expectCounted(await readPasted(...texts), texts)
      ),
      RUNS
    ));

  test('of dictation, where nothing is joined', () =>
    fc.assert(
      fc.asyncProperty(lines, async (texts) => {
        const reading = await readDictation(texts.join(' next stop '));
        expectCounted(reading, texts.filter(Boolean));
        expect(reading.stops.flatMap(({ joinedRows }) => joinedRows)).toEqual(
          []
        );
      }),
      RUNS
    ));

  test('of contacts', () =>
    fc.assert(
      fc.property(fc.array(address), (texts) =>
        expectCounted(
          readEntries(texts.map((text) => ({ address: text, label: 'Orla' }))),
          texts.map(() => 'Orla')
        )
      ),
      RUNS
    ));

  test('of a photo, whose checklist shows each line once', () =>
    fc.assert(
      fc.property(lines, fc.integer({ min: 1, max: 3 }), (all, columns) => {
        const texts = all.filter((text) => text && text !== 'n/a');
        const entries = checklistOf(
          texts.map((text, at) => ({
            text,
            left: (at % columns) * 500,
            top: Math.floor(at / columns) * 40,
            width: 300,
            height: 28,
          }))
        );
        const shown = entries.map(
          ({ label, address }) => `${label} ${address}`
        );
        const wordsOf = (each: string[]) =>
          each.join(' ').match(/\w+/g)?.sort();
        expect(wordsOf(shown)).toEqual(wordsOf(texts));
        expectCounted(readEntries(entries), shown);
      }),
      RUNS
    ));
});
