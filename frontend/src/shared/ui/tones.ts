import type { Color } from '../config';

export const TONES = {
  neutral: { fill: 'neutral', ink: 'body' },
  danger: { fill: 'accent-tint', ink: 'danger' },
  late: { fill: 'late-tint', ink: 'late' },
  done: { fill: 'done-tint', ink: 'done' },
  info: { fill: 'info-tint', ink: 'done' },
} satisfies Record<string, { fill: Color; ink: Color }>;

export type Tone = keyof typeof TONES;
