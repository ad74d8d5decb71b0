import { overruledPlacement } from './overruledPlacement';

test.each([
  ['first any any last', 1, null],
  ['first first any', 1, null],
  ['any first any', 1, 'first'],
  ['any first any', 0, 'first'],
  ['any first any', 2, null],
  ['first last any', 2, 'last'],
])('in "%s", the stop at %i overrules %s', (order, index, overruled) => {
  const visits = order.split(' ').map((placement) => ({ placement }));
  expect(overruledPlacement(visits, index)).toBe(overruled);
});
