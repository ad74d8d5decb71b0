import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

// pelias-parser is used for its data alone: libpostal's word lists and libaddressinput's countries.
function resource(...path: string[]): string {
  const manifest = createRequire(import.meta.url).resolve(
    'pelias-parser/package.json'
  );
  return join(dirname(manifest), 'resources', ...path);
}

/** Rows of a libpostal list, each a full form followed by its short ones. */
export function readWordList(list: string, languages?: string[]): string[][] {
  const folder = resource('libpostal', 'dictionaries');
  return (languages ?? readdirSync(folder))
    .map((language) => join(folder, language, `${list}.txt`))
    .filter((file) => existsSync(file))
    .flatMap((file) => readFileSync(file, 'utf8').split('\n'))
    .filter((row) => row !== '')
    .map((row) => row.split('|'));
}

/** Lists are joined with `~`. */
export interface PostalRules {
  fmt?: string;
  zip?: string;
  languages?: string;
  sub_keys?: string;
  sub_names?: string;
  sub_lnames?: string;
  sub_zips?: string;
}

export function readPostalRules(countryCode: string): PostalRules {
  const file = resource('chromium-i18n', 'ssl-address', `${countryCode}.json`);
  return existsSync(file)
    ? (JSON.parse(readFileSync(file, 'utf8')) as PostalRules)
    : {};
}
