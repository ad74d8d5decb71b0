import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { read, utils } from 'xlsx';
import { draftPlan } from '../planningFixtures';
import { csvWriter } from './csv';
import { stopSheet } from './sheet';
import { xlsxWriter } from './xlsx';

const AT = '2027-03-26T22:05:09-05:00';

/** A file of one stop, delivered at its second attempt. */
function fileOf(writer, stop, proofs = [], units = 'km') {
  const draft = draftPlan({ visits: [stop] });
  const [{ id: stopId, extras }] = draft.visits;
  const delivery = {
    kind: 'attempt',
    stopId,
    status: 'delivered',
    onTime: null,
    completedAt: AT,
    arrival: { at: AT, leg: { km: 16.09344, drive: 720 } },
  };
  const events = [{ ...delivery, status: 'failed', isRetried: true }, delivery];
  const plan = { ...draft, record: { startedAt: AT, numbers: {}, events } };
  const sheet = stopSheet(
    units,
    extras.map(({ name }) => name)
  );
  const rows = sheet.rowsOf(
    plan,
    proofs.map((proof) => ({ stopId, photoUris: [], ...proof }))
  );
  return Buffer.concat([
    ...writer.add([sheet.headers]),
    ...writer.add([]),
    ...writer.add(rows),
    ...writer.end(),
  ]);
}

function csvRow(...sketch) {
  const text = fileOf(csvWriter(), ...sketch).toString();
  expect(text.lastIndexOf('\uFEFF')).toBe(0);
  return Papa.parse(text, { header: true, skipEmptyLines: true }).data[0];
}

const sheetOf = (...sketch) =>
  read(fileOf(xlsxWriter(), ...sketch)).Sheets.Stops;
const xlsxRow = (...sketch) =>
  utils.sheet_to_json(sheetOf(...sketch), { raw: false, defval: '' })[0];

describe.each([
  ['CSV', csvRow],
  ['XLSX', xlsxRow],
])('a row of the %s file', (_, rowOf) => {
  it('holds the stop, its proof and local times in the chosen units', () => {
    const stop = { address: 'Müllerstraße 1, "Hof"', lon: -76.5 };
    const proof = { attempt: 2, recipientName: 'Ada', signatureSvg: '<svg/>' };
    expect(rowOf(stop, [proof], 'mi')).toMatchObject({
      Address: 'Müllerstraße 1, "Hof"',
      Longitude: '-76.5',
      'Route date': '2027-03-02',
      Completed: '2027-03-26 22:05:09',
      'Leg (mi)': '10',
      Recipient: 'Ada',
      Signed: 'yes',
      Attempts: '2',
    });
  });

  it('never lends an attempt the proof of an earlier one', () => {
    expect(rowOf({}, [{ attempt: 1, comment: 'Shut' }]).Comment).toBe('');
  });

  it('returns the phone and the imported file’s other columns', () => {
    const extras = [
      { name: 'Gate code', value: 'B 12' },
      { name: 'Status', value: 'paid' },
    ];
    expect(rowOf({ phone: '555 0100 x2', extras })).toMatchObject({
      Phone: '555 0100 x2',
      'Gate code': 'B 12',
      Status: 'delivered',
      'Status (imported)': 'paid',
    });
  });
});

describe('the XLSX file', () => {
  it('gives any ID back as the text that it was', () => {
    const examples = [
      '007',
      '=1+1',
      '+49 30',
      '12E3',
      ' <b>&amp; 🚚',
      '_x0041_',
    ];
    fc.assert(
      fc.property(fc.string({ minLength: 1 }), (externalId) => {
        const { t, v, f } = sheetOf({ externalId }).D2;
        expect([t, v, f]).toEqual(['s', externalId, undefined]);
      }),
      { examples: examples.map((id) => [id]), numRuns: 40 }
    );
  });

  it('has numbers and times to calculate with', () => {
    const [row] = utils.sheet_to_json(sheetOf({}));
    expect(row['Leg (km)']).toBe(16.09);
    expect(row.Completed).toBeCloseTo(46472.92, 2);
  });
});

describe('the CSV file', () => {
  it.each([
    '=1+1',
    '+49 30',
    '-2',
    '@SUM(A1)',
    '=A1\nB',
    ' =A1',
    '00123',
    '4100000000001',
  ])('keeps %j as text', (externalId) => {
    expect(csvRow({ externalId })['Stop ID']).toBe(`'${externalId}`);
  });

  it.each(['3-4', '1/2', '12E3', '1.50', 'MAR1', '2 pm', '15%', '(12)'])(
    'keeps %s from becoming a number or a date',
    (externalId) => {
      expect(csvRow({ externalId })['Stop ID']).toBe(`'${externalId}`);
    }
  );

  it.each(['1042', 'A-12', '12 May Street', 'May', '39.4, north gate'])(
    'leaves %s alone',
    (externalId) => {
      expect(csvRow({ externalId })['Stop ID']).toBe(externalId);
    }
  );
});
