const LINK =
  /^(?:geo:|google\.navigation:|[a-z]+:\/\/|(?:www|maps)\.[a-z.]+\/)/i;
const DEGREES = '(-?\\d+(?:\\.\\d+)?)';
const PAIR = `${DEGREES},${DEGREES}`;

/** Parameters that name the place meant, by its position or in words. */
const TARGETS = [
  'destination',
  'daddr',
  'coordinate',
  'q',
  'query',
  'to',
  'pt',
  'address',
  'text',
];
const MARKERS = [
  `.*!3d${DEGREES}!4d${DEGREES}`,
  `[?&]mlat=${DEGREES}&mlon=${DEGREES}`,
  `[?&]sp=point\\.${DEGREES}_${DEGREES}`,
  `[?&]to=ll\\.${PAIR}`,
].map((pattern) => new RegExp(pattern));
const CENTRES = [
  `^geo:${PAIR}`,
  `/(?:@|l/)${PAIR}`,
  `[?&](?:ll|center|map)=${PAIR}`,
  `[?&]cp=${DEGREES}~${DEGREES}`,
  `#map=[\\d.]+/${DEGREES}/${DEGREES}`,
  `[?&]lat=${DEGREES}&(?:lon|lng)=${DEGREES}`,
].map((pattern) => new RegExp(pattern, 'i'));
const TARGET_IN_PATH =
  /\/maps\/(?:place|search|dir)\/(?:[^@?]*?\/)??([^/@?]+)\/?(?:@|\?|data=|$)/;
/** In these, `ll` is the pin and `q` only its label. */
const LABELS_ITS_CENTRE =
  /^geo:(?!0(?:\.0+)?,0)|^[^?]*\b(?:apple|waze)\.com\b/i;
const LONGITUDE_FIRST = /^[^?]*\b(?:yandex|2gis)\./i;

function unescaped(link: string): string {
  try {
    return decodeURIComponent(link);
  } catch {
    return link;
  }
}

function pairsIn(link: string, patterns: RegExp[]): string[] {
  return patterns.flatMap(
    (pattern) => pattern.exec(link)?.slice(1).join() ?? []
  );
}

/** The parts of a link that may give its place, the surest first. Null if the text is no link. */
export function pinsInLink(text: string): string[] | null {
  if (!LINK.test(text)) return null;
  const link = unescaped(text);
  const targets = [
    ...TARGETS.map((name) => new RegExp(`[?&:]${name}=(?:loc:)?([^&#(]+)`)),
    TARGET_IN_PATH,
  ].flatMap((pattern) => pattern.exec(link)?.[1] ?? []);
  // The middle of the map is not the place that was searched for.
  const showsCentre = targets.length === 0 || LABELS_ITS_CENTRE.test(link);
  const pins = [
    ...pairsIn(link, MARKERS),
    // A plus is a space, except in a plus code.
    ...targets.flatMap((target) => [target, target.replace(/\+/g, ' ').trim()]),
    ...(showsCentre ? pairsIn(link, CENTRES) : []),
  ];
  return LONGITUDE_FIRST.test(link)
    ? pins.map((pin) => pin.split(',', 2).reverse().join())
    : pins;
}
