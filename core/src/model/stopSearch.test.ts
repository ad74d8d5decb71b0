import { expect, test } from 'vitest';

import { stopMatcher } from './stopSearch';

const stop = {
  label: 'Café O’Neill',
  address: 'Hauptstraße 12, Köln',
  externalId: 'A-001042',
  tags: ['fragile', 'Москва'],
};

test.each([
  '',
  ' CAFE ',
  "o'neill",
  'hauptstrasse',
  'koln 12',
  'a001042',
  '1042',
  'frag cafe',
  'москва',
])('"%s" finds the stop', (query) => {
  expect(stopMatcher(query)(stop)).toBe(true);
});

test.each(['cafe bonn', '1043', 'c.*e', 'neillhaupt'])(
  '"%s" does not',
  (query) => {
    expect(stopMatcher(query)(stop)).toBe(false);
  }
);
