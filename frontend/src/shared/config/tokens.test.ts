import { TONES } from '../ui/tones';
import { palettes, routeColor } from './tokens';

function luminance(hex) {
  const [r, g, b] = hex
    .match(/\w\w/g)
    .map((part) => parseInt(part, 16) / 255)
    .map((c) => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(...pair) {
  const [low, high] = pair.map(luminance).sort((a, b) => a - b);
  return (high + 0.05) / (low + 0.05);
}

const on = (grounds, inks) =>
  grounds.flatMap((ground) => inks.map((ink) => [ink, ground]));
const ROUTES = Array.from({ length: 10 }, (_, index) => routeColor(index));
const TEXT = [
  ...on(
    ['surface', 'canvas', 'panel'],
    ['action', 'danger', 'done', 'late', 'link']
  ),
  ...on(
    ['surface', 'canvas', 'panel', 'neutral'],
    ['ink', 'body', 'secondary']
  ),
  ...Object.values(TONES).flatMap(({ fill, ink }) =>
    on([fill], [ink, 'body', 'secondary'])
  ),
  ...on(ROUTES, ['surface']),
  ...on(['surface', 'map-land', 'map-building'], ['map-label']),
];
const MARKS = [
  ...on(['surface'], ['accent', 'field', 'done-mark']),
  ...on(['map-land', 'map-road'], ['accent', ...ROUTES]),
];

test.each(Object.entries(palettes))(
  '%s text has a contrast of 4.5, and marks of 3',
  (_, colors) => {
    const below =
      (least) =>
      ([ink, ground]) =>
        contrast(colors[ink], colors[ground]) < least;
    expect(TEXT.filter(below(4.5))).toEqual([]);
    expect(MARKS.filter(below(3))).toEqual([]);
    expect(contrast(palettes.light.ink, colors.paper)).toBeGreaterThan(4.5);
  }
);
