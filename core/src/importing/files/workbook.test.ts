import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { utils } from 'xlsx';
import { importFile, openFile } from './importFile';
import { bookOf, bytesOf, spelledOut } from '../testFiles';

const SMALL = [
  ['Name', 'Address'],
  ['Orla', '5 Oak Street'],
];

describe('workbooks', () => {
  test('decides each number by its format', async () => {
    function cell(v: number, z: string) {
      return { t: 'n', v, z };
    }
    const row = [
      cell(2113, '00000'),
      4100200300401,
      cell(0.3402777777777778, 'h:mm AM/PM'),
      cell(1, '[h]:mm'),
      cell(46456.25, 'dd/mm/yyyy hh:mm'),
      cell(8.3, '0.00'),
      cell(42.34712, '0.00'),
      cell(5, '0 "min"'),
    ];
    const { sheets } = await openFile(bytesOf(bookOf({ Stops: [row] })));
    expect(sheets[0].rows).toEqual([
      [
        '02113',
        '4100200300401',
        '08:10',
        '24:00',
        '2027-03-10 06:00',
        '8.30',
        '42.34712',
        '5 min',
      ],
    ]);
  });

  test.each([
    ['0000#', '00417'],
    ['00000_)', '00417'],
    ['[$-409]00000', '00417'],
    ['00"/"0000', '00/0417'],
    ['00\\-000', '00-417'],
    ['"INV-"0000', 'INV-0417'],
    ['00\\/000', '00/417'],
    ['00"."000', '00.417'],
    ['#,##0', '417'],
  ])('shows an ID formatted %s as Excel does', async (z, externalId) => {
    const rows = [
      ['ID', 'Address'],
      [{ t: 'n', v: 417, z }, '5 Oak Street'],
    ];
    expect(
      (await importFile(bytesOf(bookOf({ Stops: rows })))).stops
    ).toMatchObject([{ externalId }]);
  });

  test.each([
    [1, 'Tom'],
    [2, 'Orla'],
  ])('prefers the active sheet %i if it holds stops', async (tab, label) => {
    const parts = unzipSync(
      bytesOf(
        bookOf({
          Monday: [...SMALL, SMALL[1]],
          Tuesday: [SMALL[0], ['Tom', '9 Elm Road']],
          Notes: [['Call first']],
        })
      )
    );
    parts['xl/workbook.xml'] = strToU8(
      strFromU8(parts['xl/workbook.xml']).replace(
        '<sheets>',
        `<bookViews><workbookView activeTab="${tab}"/></bookViews>$&`
      )
    );
    expect((await importFile(zipSync(parts))).stops[0].label).toBe(label);
  });

  test('splits lines that were opened into one column', async () => {
    const book = bookOf({ Stops: [['Name;Address'], ['Orla;5 Oak Street']] });
    expect((await importFile(bytesOf(book))).stops).toMatchObject([
      { label: 'Orla', address: '5 Oak Street' },
    ]);
  });

  test('finds the sheet with the addresses, fills merged cells and names hidden rows', async () => {
    const book = bookOf({
      Notes: [['See the next tab']],
      Stops: [['Address', 'Window'], ['5 Oak Street', '8-10'], ['9 Elm Road']],
    });
    book.Sheets.Stops['!merges'] = [utils.decode_range('B2:B3')];
    book.Sheets.Stops['!rows'] = [{}, {}, { hidden: true }];
    expect(spelledOut(await importFile(bytesOf(book)))).toMatchObject({
      stops: [{ windowEnd: '10:00' }, { windowEnd: '10:00' }],
      warnings: [{ row: 3, code: 'hidden_row' }],
    });
  });
});
