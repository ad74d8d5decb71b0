import { feature } from '@rapideditor/country-coder';

import { type NameRow, PROMINENCE } from '../indexFormat';
import { COST, nameOf } from '../text/names';
import { readQuery } from '../text/readQuery';
import { keyOf } from '../text/spelling';
import { hasRole, isLatin, type Token } from '../text/tokens';
import { type Candidate, type SearchContext, placesOf } from './candidates';
import { distinct } from './gazetteer';

const CATHEDRAL =
  'cathedral kathedrale dom cathedrale catedral cattedrale duomo katedra';
/** Asked for as sights are, though maps do not tag them so. */
const PUBLIC_BUILDINGS = [
  'townhall cityhall rathaus mairie ayuntamiento municipio stadhuis ratusz radhus',
  'trainstation railwaystation bahnhof gare estacion estacao stazione dworzec',
  'parliament parliamentbuilding parlament parlement parlamento landtag',
];
/** Visitors say what a sight is in their own language. */
const KINDS_OF_SIGHT = [
  'castle burg schloss chateau castillo castelo castello kasteel zamek hrad slott',
  'ruin ruins ruine burgruine ruines ruinas rovine',
  'palace palast palais palacio palazzo paleis palac',
  'museum musee museo museu muzeum',
  CATHEDRAL,
  'church kirche pfarrkirche eglise iglesia igreja chiesa kerk kosciol',
  'chapel kapelle chapelle capilla capela cappella',
  'bridge brucke pont ponte punte brug most',
  'tower turm tour torre toren wieza',
  'stadium stadion stade estadio stadio',
  'monastery abbey kloster abtei abbaye monasterio mosteiro abbazia klooster klasztor',
  'fountain brunnen fontaine fuente fontana',
  'house haus maison casa huis',
  'old alte alter altes vieux vieille viejo vecchio oude',
  'red rote roter rotes rouge',
  ...PUBLIC_BUILDINGS,
].map(keysOf);
const PUBLIC_KEYS = PUBLIC_BUILDINGS.flatMap(keysOf);
const SHORTEST_STEM = 4;

function keysOf(row: string): string[] {
  return row.split(' ').map(keyOf);
}

/** Both words of "town hall" stand for the one word that other languages have. */
function withCompounds(tokens: Token[]): Token[] {
  return tokens.map((token, at) => {
    const compound = [token.runs[1], tokens[at - 1]?.runs[1]].find((run) =>
      PUBLIC_KEYS.includes(run?.key)
    );
    return compound ? { ...token, key: compound.key, forms: [] } : token;
  });
}

function isSameWord(typed: Token, mapped: Token): boolean {
  return (
    typed.forms.some((form) => mapped.forms.includes(form)) ||
    KINDS_OF_SIGHT.some(
      (words) => words.includes(typed.key) && words.includes(mapped.key)
    )
  );
}

/** "Liechtensteinisches" is of Liechtenstein. */
function namesArea({ key }: Token, areas: string[]): boolean {
  return areas.some((area) =>
    nameOf('area', area).words.some(
      (word) =>
        key === word.key ||
        (word.key.length >= SHORTEST_STEM &&
          key.startsWith(word.key) &&
          /^(is[ck]h?)?e?[nrs]?$/.test(key.slice(word.key.length)))
    )
  );
}

/** Sights whose words stand in another order or language, or without an article, a bracket or the town. */
export function rewordedSights(
  context: SearchContext,
  rows: NameRow[]
): Candidate[] {
  const { index } = context;
  const tokens = withCompounds(context.query.tokens);
  // "Schloss Vaduz" is filed under its rarer word, which "Vaduz Castle" lacks.
  const translations = KINDS_OF_SIGHT.filter((words) =>
    tokens.some(({ key }) => words.includes(key))
  ).flatMap((words) => index.namesIn(readQuery(words.join(), false)));
  return distinct([...rows, ...translations]).flatMap((row) => {
    if (row.kind !== 'place') return [];
    const name = nameOf(row.kind, row.text);
    const isOfName = (token: Token): boolean =>
      name.words.some((word) => isSameWord(token, word));
    const belongs = (token: Token | undefined): boolean =>
      token !== undefined && (isOfName(token) || hasRole(token, 'particle'));
    let start = tokens.findIndex(
      (token) => isOfName(token) && !hasRole(token, 'particle')
    );
    if (start < 0) return [];
    let end = start + 1;
    while (belongs(tokens[start - 1]) && tokens[start].gap !== ',') start -= 1;
    while (belongs(tokens[end]) && tokens[end].gap !== ',') end += 1;
    const typed = tokens
      .slice(start, end)
      .filter((token) => !hasRole(token, 'particle'));
    const missing = name.words.filter(
      (word) =>
        word.segment === 0 &&
        !hasRole(word, 'particle') &&
        !typed.some((token) => isSameWord(token, word))
    );
    // A town has one cathedral, so "Vaduz Cathedral" needs no saint's name.
    const isKindAlone =
      typed.length === 1 &&
      keysOf(CATHEDRAL).includes(typed[0].key) &&
      isLatin(typed[0]) === isLatin(name.words[0]);
    const reading = {
      row,
      name,
      start,
      end,
      cost: COST.omitted + (isKindAlone ? COST.slight : 0),
      unfinished: false,
      mistyped: false,
    };
    const humblest = typed.some(({ key }) => PUBLIC_KEYS.includes(key))
      ? PROMINENCE.ordinary
      : PROMINENCE.sight;
    if (index.spots(row).every(({ source }) => source > humblest)) return [];
    return placesOf(context, reading).filter(({ spot, fit }) => {
      if (
        isKindAlone &&
        spot.source === PROMINENCE.landmark &&
        fit.agreements > 0
      )
        return true;
      const { local, wider, country } = index.locality(spot.locality);
      const isArea = (word: Token): boolean =>
        namesArea(word, [
          ...local,
          ...wider,
          feature(country)?.properties.nameEn ?? '',
        ]);
      return (
        spot.source <= humblest &&
        (missing.length === 0 || typed.length + fit.agreements > 1) &&
        !typed.every(isArea) &&
        missing.every(isArea)
      );
    });
  });
}
