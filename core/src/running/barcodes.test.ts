import { expect, it } from 'vitest';
import { stopsWithCode } from './barcodes';

const STOPS = [
  ['P7001', '0882'],
  ['P70012', '1Z 999 AA1 01'],
  ['0012345678905', ''],
  ['7', ''],
  ['', ''],
].map(([externalId, value]) => ({
  externalId,
  extras: [{ name: 'Other', value }],
}));

it.each([
  ['p-7001\r\n', ['P7001']],
  ['*P7001*', ['P7001']],
  ['1Z999AA101', ['P70012']],
  ['012345678905', ['0012345678905']],
  ['https://track.example/7?id=P70012&x=1', ['P70012']],
  ['7', ['7']],
  ['P700', []],
  ['P700123', []],
  ['0882', []],
  [' .* ', []],
])('%j names %j', (code, ids) => {
  expect(
    stopsWithCode(STOPS, code).map(({ externalId }) => externalId)
  ).toEqual(ids);
});
