import type { Point } from './point';

const WITH_COMMA = /^([+-]?\d{1,2}(?:\.\d+)?) ?, ?([+-]?\d{1,3}(?:\.\d+)?)$/;
/** Three decimals tell a point from two prices or "8.30 12.00". */
const WITH_DECIMALS =
  /^([+-]?\d{1,2}[.,]\d{3,})(?: ?[,;/] ?| )([+-]?\d{1,3}[.,]\d{3,})$/;
const NUMBER = /\d+(?:[.,]\d+)?/g;
const PART = '\\d{1,3}(?:[.,]\\d+)?';
const ANGLE = `${PART}(?:(?: ?° ?| )${PART}(?:(?: ?' ?| )${PART}"?|')?|°)?`;
const BETWEEN = ' ?[,;/]? ?';
const HEMISPHERE_FORMS = [`${ANGLE} ?[NSEW]`, `[NSEW] ?${ANGLE}`].map(
  (half) => new RegExp(`^(${half})${BETWEEN}(${half})$`)
);
const SIGNED_ANGLE = `[+-]?(?=${PART}°)${ANGLE}`;
const WITH_DEGREE_SIGNS = new RegExp(
  `^(${SIGNED_ANGLE})(?: ?[,;/] ?| )(${SIGNED_ANGLE})$`
);
const LABELLED = /^LAT[A-Z]*[:= ]+(.+?)[,; ]+(?:LON[A-Z]*|LNG)[:= ]+(.+)$/;
/** Spares nearly every address the patterns. */
const WORD = /\b(?!lat|lon|lng)[a-z]{2}/i;

function tidy(text: string): string {
  return text
    .toUpperCase()
    .replace(/\s+/g, ' ')
    .replace(/^\( ?| ?\)$/g, '')
    .replace(/−/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(LABELLED, '$1, $2');
}

/** NaN unless minutes and seconds are under 60 and only the last part has decimals. */
function angleOf(text: string): number {
  const parts = (text.match(NUMBER) ?? []).map((part) =>
    Number(part.replace(',', '.'))
  );
  const [degrees, minutes = 0, seconds = 0] = parts;
  if (
    Math.max(minutes, seconds) >= 60 ||
    !parts.slice(0, -1).every(Number.isInteger)
  )
    return NaN;
  return (
    (/[-SW]/.test(text) ? -1 : 1) * (degrees + minutes / 60 + seconds / 3600)
  );
}

function latitudeAndLongitude(text: string): string[] | null {
  const signed =
    WITH_COMMA.exec(text) ??
    WITH_DECIMALS.exec(text) ??
    WITH_DEGREE_SIGNS.exec(text);
  if (signed) return signed.slice(1);
  // "50 N 100 W" is an address in Utah, and "N64 W23" one in Wisconsin.
  if (!/°|\d[.,]\d/.test(text) && (text.match(NUMBER) ?? []).length < 6)
    return null;
  const halves = HEMISPHERE_FORMS.flatMap(
    (form) => form.exec(text)?.slice(1) ?? []
  );
  const [lat, lon] = [/[NS]/, /[EW]/].map((axis) =>
    halves.find((half) => axis.test(half))
  );
  return lat && lon ? [lat, lon] : null;
}

/** Latitude comes first, unless the letters of the hemispheres say otherwise. */
export function parseDegrees(text: string): Point | null {
  const halves = WORD.test(text) ? null : latitudeAndLongitude(tidy(text));
  if (!halves) return null;
  const [lat, lon] = halves.map(angleOf);
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? { lat, lon } : null;
}
