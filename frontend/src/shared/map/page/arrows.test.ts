import { arrowsAlong, outlineOf } from './arrows';

const line = (...corners) => corners.map(([x, y]) => ({ x, y }));

test('arrows point the way round a corner, and stay put when the view moves', () => {
  const road = line([0, 0], [100, 0], [100, 0], [100, -50]);
  const arrows = arrowsAlong([road], () => true);
  expect(arrows).toEqual([
    { x: 40, y: 0, dx: 1, dy: 0 },
    { x: 100, y: -20, dx: 0, dy: -1 },
  ]);
  expect(outlineOf(arrows[1], 5)[0]).toEqual([100, -25]);
  expect(arrowsAlong([road], ({ x }) => x > 50)).toEqual([arrows[1]]);
});

test('the way out of a dead end puts no arrow on one of the way in', () => {
  expect(
    arrowsAlong([line([0, 0], [80, 0]), line([80, 0], [0, 0])], () => true)
  ).toHaveLength(1);
});
