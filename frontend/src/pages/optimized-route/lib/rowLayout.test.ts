import { badgeLinesOf, cardHeight, metricsFor } from './rowLayout';

const badges = ['32 min late, even if first', 'Go first', 'High priority'].map(
  (label) => ({ label, tone: 'neutral' })
);

function linesAt(metrics) {
  return badgeLinesOf(badges, metrics).map((line) => [
    line.badges.length,
    line.textLines,
  ]);
}

test('badges that do not fit take another line, and the card grows by it', () => {
  const metrics = metricsFor(1, 390, false);
  expect(linesAt(metrics)).toEqual([
    [2, 1],
    [1, 1],
  ]);
  expect(
    cardHeight({ badges }, metrics) - cardHeight({ badges: [] }, metrics)
  ).toBe(44);
});

test('with doubled text on a small phone, a long badge wraps', () => {
  expect(linesAt(metricsFor(2, 360, true))).toEqual([
    [1, 2],
    [1, 1],
    [1, 1],
  ]);
});
