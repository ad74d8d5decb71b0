import type { Formats } from '@route-optimizer/core/wording';

const REGIONS_WITH_MILES = ['US', 'GB', 'LR', 'MM'];

/** In a browser, expo-localization knows neither the units nor the clock. */
export function deviceFormats(): Formats {
  const { locale, hour12 } = new Intl.DateTimeFormat(undefined, {
    hour: 'numeric',
  }).resolvedOptions();
  const { region = '' } = new Intl.Locale(locale);
  return {
    units: REGIONS_WITH_MILES.includes(region) ? 'mi' : 'km',
    clock: hour12 ? '12h' : '24h',
  };
}
