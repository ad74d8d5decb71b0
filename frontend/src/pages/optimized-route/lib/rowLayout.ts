import type { ItineraryRow, StopRow } from '@route-optimizer/core/wording';

type Badge = StopRow['badges'][number];

/** Rows have known heights, so that the list can jump to any of 200 without drawing those between. */
export interface RowMetrics {
  /** With large text a card's number and time stand above its words, and long lines wrap once. */
  isStacked: boolean;
  interlude: number;
  drive: number;
  /** Between two stops at one door. */
  gap: number;
  card: number;
  /** One line of a badge's text. */
  badgeText: number;
  /** How many letters a line of badges holds. */
  badgeLetters: number;
  actions: number;
}

export interface BadgeLine {
  badges: Badge[];
  /** More than one for a lone badge that is wider than the card. */
  textLines: number;
}

/** The list beside the map is no wider. */
const WIDEST_LIST = 420;
/** The margins, the handle, and the number unless it is stacked. */
const BESIDE_BADGES = { stacked: 90, plain: 128 };
/** A little over the average in a badge's type. */
const LETTER_WIDTH = 6;
const BADGE_PADDING = { letters: 3, height: 8 };

export function metricsFor(
  fontScale: number,
  windowWidth: number,
  isStacked: boolean
): RowMetrics {
  function height(text: number, padding: number): number {
    return Math.ceil(text * fontScale) + padding;
  }
  const badgeRoom =
    Math.min(windowWidth, WIDEST_LIST) -
    BESIDE_BADGES[isStacked ? 'stacked' : 'plain'];
  return {
    isStacked,
    interlude: isStacked ? height(36, 8) : height(18, 16),
    drive: height(16, 10),
    gap: 6,
    card: isStacked ? height(76, 28) : height(38, 24),
    badgeText: height(14, 0),
    badgeLetters: Math.floor(badgeRoom / (LETTER_WIDTH * fontScale)),
    actions: Math.max(44, height(18, 12)) + 12,
  };
}

/** Wraps badges by the length of their words, since a row's height is needed before it is drawn. */
export function badgeLinesOf(
  badges: Badge[],
  { badgeLetters }: RowMetrics
): BadgeLine[] {
  const lines: BadgeLine[] = [];
  let room = 0;
  for (const badge of badges) {
    const letters = badge.label.length + BADGE_PADDING.letters;
    if (letters > room) {
      lines.push({ badges: [], textLines: Math.ceil(letters / badgeLetters) });
      room = badgeLetters;
    }
    lines[lines.length - 1].badges.push(badge);
    room -= letters;
  }
  return lines;
}

export function approachHeight(
  { interludes, drive }: Pick<ItineraryRow, 'interludes' | 'drive'>,
  metrics: RowMetrics
): number {
  return (
    interludes.length * metrics.interlude +
    (drive ? metrics.drive : metrics.gap)
  );
}

export function cardHeight(
  row: Pick<StopRow, 'badges'>,
  metrics: RowMetrics
): number {
  return badgeLinesOf(row.badges, metrics).reduce(
    (height, { textLines }) =>
      height + textLines * metrics.badgeText + BADGE_PADDING.height,
    metrics.card
  );
}

/** Where each row begins, and last where the rows end. */
export function rowOffsets(
  rows: StopRow[],
  selectedId: string | null,
  metrics: RowMetrics
): number[] {
  const offsets = [0];
  rows.forEach((row, index) => {
    const actions = row.id === selectedId ? metrics.actions : 0;
    offsets.push(
      offsets[index] +
        approachHeight(row, metrics) +
        cardHeight(row, metrics) +
        actions
    );
  });
  return offsets;
}
