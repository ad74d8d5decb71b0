import type { Formats } from '@route-optimizer/core/wording';
import { getCalendars, getLocales } from 'expo-localization';

export function deviceFormats(): Formats {
  const [{ measurementSystem: system }] = getLocales();
  return {
    units: system === 'us' || system === 'uk' ? 'mi' : 'km',
    clock: getCalendars()[0].uses24hourClock === false ? '12h' : '24h',
  };
}
