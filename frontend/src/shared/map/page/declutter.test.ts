import fc from 'fast-check';
import { declutter } from './declutter';

function pin(id, x, y, kind = 'stop') {
  return { id, kind, label: id, title: id, lat: y, lon: x, x, y };
}

function sizes(pins, selectedId = null) {
  return Object.fromEntries(
    [...declutter(pins, selectedId, 16)].map(([id, look]) => [id, look.size])
  );
}

test('shrinks the later of two pins that would cover each other', () => {
  expect(sizes([pin('1', 0, 0), pin('2', 10, 5), pin('3', 90, 0)])).toEqual({
    1: 'full',
    2: 'dot',
    3: 'full',
  });
});

test('keeps the number of the selected, the current and a late stop', () => {
  const crowd = [
    pin('1', 0, 0, 'done'),
    pin('2', 1, 0),
    pin('3', 2, 0, 'late'),
    pin('4', 3, 0, 'current'),
  ];
  expect(sizes(crowd, '1')).toEqual({
    1: 'full',
    2: 'dot',
    3: 'dot',
    4: 'dot',
  });
  expect(sizes(crowd)[4]).toBe('full');
  expect(sizes(crowd.slice(0, 3))[3]).toBe('full');
});

test('counts the other stops at one door', () => {
  const looks = declutter(
    [pin('7', 0, 0), pin('8', 0, 0), pin('9', 0, 0)],
    null,
    16
  );
  expect([...looks.values()]).toEqual([
    { size: 'full', others: 2 },
    { size: 'hidden' },
    { size: 'hidden' },
  ]);
});

test('never lets one number cover another, among 200', () => {
  const spots = fc.array(fc.tuple(fc.nat(390), fc.nat(400)), {
    minLength: 200,
    maxLength: 200,
  });
  fc.assert(
    fc.property(spots, (places) => {
      const pins = places.map(([x, y], index) => pin(String(index), x, y));
      const looks = sizes(pins);
      const numbered = pins.filter(({ id }) => looks[id] === 'full');
      const covered = numbered.filter((a) =>
        numbered.some(
          (b) => a !== b && Math.abs(a.x - b.x) < 28 && Math.abs(a.y - b.y) < 28
        )
      );
      expect(covered).toEqual([]);
      expect(Object.keys(looks)).toHaveLength(200);
    }),
    { seed: 1, numRuns: 10 }
  );
});
