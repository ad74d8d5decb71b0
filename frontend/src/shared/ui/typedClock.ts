import { formatWithMask } from 'react-native-mask-input';

export type DayHalf = 'AM' | 'PM';

const DIGIT = /\d/;
/** Before a colon, and in "130" until a fourth digit comes. */
const ONE_DIGIT_HOUR = /^(\d:\d{0,2}|[1-9][0-5]\d)$/;

/** Puts the colon in, since a phone's number pad has none, and keeps one that was typed. */
export function maskClock(typed: string): string {
  const text = typed.replace(/^(\d\d?)[.,h]/, '$1:').replace(/[^\d:]/g, '');
  // The hour is being retyped.
  if (text.startsWith(':')) return text.slice(0, 3);
  const hour = ONE_DIGIT_HOUR.test(text) ? [DIGIT] : [DIGIT, DIGIT];
  return formatWithMask({ text, mask: [...hour, ':', DIGIT, DIGIT] }).masked;
}

/**
 * The 24-hour time that masked text means, or else the text, for its form to refuse.
 * `half` applies to the hours 1 to 12, so "08:00" and "20:00" mean the same on either clock.
 */
export function readClock(text: string, half: DayHalf | null): string {
  const match = /^([01]?\d|2[0-3])(?::([0-5]\d)?)?$/.exec(text);
  if (!match) return text;
  const [, typedHour, minutes = '00'] = match;
  const hour =
    half && /^([1-9]|1[0-2])$/.test(typedHour)
      ? (Number(typedHour) % 12) + (half === 'PM' ? 12 : 0)
      : typedHour;
  return `${String(hour).padStart(2, '0')}:${minutes}`;
}

/** Null for anything but a whole 24-hour time. */
export function onTwelveHourClock(
  clock: string
): { text: string; half: DayHalf } | null {
  const match = /^([01]\d|2[0-3])(:[0-5]\d)$/.exec(clock);
  if (!match) return null;
  const hour = Number(match[1]);
  return {
    text: `${hour % 12 || 12}${match[2]}`,
    half: hour < 12 ? 'AM' : 'PM',
  };
}

export function halfNamedIn(typed: string): DayHalf | null {
  if (/p/i.test(typed)) return 'PM';
  return /a/i.test(typed) ? 'AM' : null;
}
