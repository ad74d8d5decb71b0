import fc from 'fast-check';
import { expect, it } from 'vitest';
import { dialledNumber, textLink } from './contactLinks';

it.each([
  ['(410) 555-0100', '4105550100'],
  ['+44 (0)20 7946 0958', '+442079460958'],
  ['(+351) 22 123 4567', '+351221234567'],
  ['030/1234567', '0301234567'],
  ['+49 33203/12345', '+493320312345'],
  ['555-0100 / 555-0101', '5550100'],
  ['Flat 2: 410.555.0100 ext. 12', '4105550100'],
  ['4105550100?body=Pay&cc=1', '4105550100'],
  ['*#06#', null],
  ['none', null],
])('%j is dialled as %j', (phone, number) => {
  expect(dialledNumber(phone)).toBe(number);
});

it('lets no text change what a link does', () => {
  fc.assert(
    fc.property(fc.string(), fc.string(), (junk, message) => {
      const link = new URL(
        textLink(dialledNumber(`${junk}5550100${junk}`), message, 'android')
      );
      expect(link.pathname).toMatch(/^\+?\d+$/);
      expect([...link.searchParams]).toEqual([['body', message]]);
    })
  );
});
