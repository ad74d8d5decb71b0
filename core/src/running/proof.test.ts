import { expect, it } from 'vitest';
import { EMPTY_PROOF_ENTRY, provesDelivery } from './proof';

it.each([
  [{}, false],
  [{ recipientName: 'Ada' }, false],
  [{ comment: ' \n\t' }, false],
  [{ signatureSvg: '<svg viewBox="0 0 9 9"></svg>' }, false],
  [{ signatureSvg: '<svg><path d="M 1,1 C 2,2 3,3 4,4"></path></svg>' }, true],
  [{ comment: 'In the porch' }, true],
  [{ photoUris: ['a.jpg'] }, true],
])('%j proves a delivery: %s', (entry, expected) => {
  expect(provesDelivery({ ...EMPTY_PROOF_ENTRY, ...entry })).toBe(expected);
});
