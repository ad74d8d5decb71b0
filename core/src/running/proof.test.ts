import { expect, it } from 'vitest';
import { EMPTY_PROOF_ENTRY, provesDelivery } from './proof';

it.each([
  [{}, false],
  [{ recipientName: 'Ada' }, false],
  [{ comment: ' \n\t' }, false],
  [{ signatureSvg: '<svg viewBox="0 0 9 9"></svg>' }, false],
  [
    { signatureSvg: '<svg><circle r="1.5" cx="9" cy="9"></circle></svg>' },
    false,
  ],
  [{ signatureSvg: '<svg><path d="M 1,1 C 2,2 3,3 4,4"></path></svg>' }, false],
  [
    {
      signatureSvg:
        '<svg><path d="M 1,1 C 2,2 3,3 30.5,30"></path><path d="M 30,1 C 2,2 3,3 -1,30"></path></svg>',
    },
    true,
  ],
  [{ comment: 'In the porch' }, true],
  [{ photoUris: ['a.jpg'] }, true],
])('%j proves a delivery: %s', (entry, expected) => {
  expect(provesDelivery({ ...EMPTY_PROOF_ENTRY, ...entry })).toBe(expected);
});
