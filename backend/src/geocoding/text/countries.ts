import { borders } from '@rapideditor/country-coder';

import { remembered } from '../remembered';
import { readPostalRules } from './dictionaries';
import { signatureOf } from './tokens';

export interface State {
  /** Signatures of its code and names. */
  names: string[];
  postcodes: RegExp | null;
}

/** How addresses are written in a country. */
export interface Country {
  code: string;
  numberFirst: boolean;
  /** The signs that part a flat from the house number after it, as in "3/12" or "3-12". */
  flatAheadSigns: string;
  /** The same for a flat behind the number: "12/3", "12-3". */
  flatBehindSigns: string;
  /** A number that is a floor or a flat by custom, with the comma or space that parts it from the house's. */
  bareFlat: RegExp | null;
  /** A postcode is one street or part of one. */
  hasStreetPostcodes: boolean;
  /** No two houses share a number, a street and a postcode, as they may in two villages elsewhere. */
  postcodeIsDecisive: boolean;
  /** "37-11" is one house, not a range. */
  hyphenated: boolean;
  postcodeFirst: boolean;
  /** Tests a postcode written without spaces, in lower case. */
  postcode: RegExp | null;
  states: State[];
}

function among(code: string, list: string): boolean {
  return code !== '' && list.includes(code);
}

function signsFor(code: string, withSlash: string, withDash: string): string {
  return (
    (among(code, withSlash) ? '/' : '') + (among(code, withDash) ? '-' : '')
  );
}

export const countryOf = remembered(300, (code: string): Country => {
  const rules = readPostalRules(code);
  const [keys, names, latinNames, zips] = [
    rules.sub_keys,
    rules.sub_names,
    rules.sub_lnames,
    rules.sub_zips,
  ].map((list) => list?.split('~') ?? []);
  const hasStreetPostcodes = among(code, 'GB IM JE GG IE NL CA SG MT PT BR IL');
  return {
    code,
    numberFirst: among(
      code,
      'US CA GB IE IM JE GG FR MC LU AU NZ IN PK LK ZA NG KE GH SG MY PH TH VN KH HK SA AE EG MA DZ TN SN JM PR'
    ),
    flatAheadSigns: signsFor(code, 'AU NZ CA GB', 'CA'),
    flatBehindSigns: signsFor(
      code,
      'PL AT HU NL BE LT LV EE RO RS TR BR IL',
      'NL LT LV EE RU BY'
    ),
    bareFlat:
      code === 'SE'
        ? /^.1\d0\d$/
        : among(code, 'ES AD PT BR AR UY CL DK')
          ? /^,\d{1,3}$/
          : null,
    hasStreetPostcodes,
    postcodeIsDecisive: hasStreetPostcodes || code === 'US',
    hyphenated: among(code, 'US CA JP KR CN TW NL CO'),
    postcodeFirst: !/%C[^]*%Z/.test(rules.fmt ?? ''),
    postcode: rules.zip
      ? new RegExp(
          `^(?:${rules.zip.replace(/(?<!\[[^\]]*)[ -](?!\?)/g, '')})$`,
          'i'
        )
      : null,
    states: keys.map((key, at) => ({
      names: [key, names[at], latinNames[at]].filter(Boolean).map(signatureOf),
      postcodes: zips[at] ? new RegExp(`^(?:${zips[at]})`, 'i') : null,
    })),
  };
});

const NAMING_LANGUAGES =
  'en de fr es pt it nl pl cs sv da nb fi ru uk el tr hu ro ja zh ko'.split(
    ' '
  );

function readCountryNames(): Map<string, string[]> {
  const namers = NAMING_LANGUAGES.map(
    (language) => new Intl.DisplayNames(language, { type: 'region' })
  );
  const codes = new Map<string, string[]>();
  for (const { properties } of borders.features) {
    const { iso1A2: code, iso1A3, aliases = [], nameEn, country } = properties;
    const own = code
      ? [code, iso1A3 ?? '', ...namers.map((namer) => namer.of(code) ?? '')]
      : [];
    const owners = [code, country].filter((owner) => owner !== undefined);
    if (owners.length === 0) continue;
    for (const name of new Set([nameEn, ...aliases, ...own].map(signatureOf)))
      codes.set(name, [...(codes.get(name) ?? []), ...owners]);
  }
  return codes;
}

let countryNames: Map<string, string[]> | undefined;

/** The codes of the countries that go by this signature: "usa", "uk", "deutschland". */
export function countriesNamed(signature: string): string[] {
  return (countryNames ??= readCountryNames()).get(signature) ?? [];
}
