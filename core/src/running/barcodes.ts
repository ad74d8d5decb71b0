import type { Stop } from '../model';

/** Anything shorter, such as a gate code or a row's number, would match by chance. */
const SHORTEST_ID_WITHIN = 5;
const SHORTEST_OTHER_COLUMN = 7;

/** Without what labels and scanners add. iOS drops an EAN-13's leading zero, and so do spreadsheets. */
function bare(code: string): string {
  return code
    .toUpperCase()
    .replace(/[^\p{L}\p{N}]/gu, '')
    .replace(/^0+(?=\d{7,}$)/, '');
}

/**
 * The stops that a barcode names: by their ID, else by another column such as a tracking number,
 * else by an ID that is a whole part of the code, as in a link.
 */
export function stopsWithCode(stops: readonly Stop[], text: string): Stop[] {
  const code = bare(text);
  if (code === '') return [];
  const parts = text.split(/[^\p{L}\p{N}_-]+/u).map(bare);
  const tests: ((stop: Stop) => boolean)[] = [
    ({ externalId }) => externalId === text.trim(),
    ({ externalId }) => bare(externalId) === code,
    ({ extras }) =>
      code.length >= SHORTEST_OTHER_COLUMN &&
      extras.some(({ value }) => bare(value) === code),
    ({ externalId }) =>
      bare(externalId).length >= SHORTEST_ID_WITHIN &&
      parts.includes(bare(externalId)),
  ];
  const test = tests.find((matches) => stops.some(matches));
  return test ? stops.filter(test) : [];
}
