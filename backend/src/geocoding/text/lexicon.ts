import { readWordList } from './dictionaries';
import { keyOf, plain } from './spelling';

/** What a word can be. One word may have several roles, since all languages are read at once. */
export type Role =
  | 'leadingType'
  | 'trailingType'
  | 'silentType'
  | 'direction'
  | 'modifier'
  | 'particle'
  | 'title'
  | 'givenName'
  | 'company'
  | 'unit'
  | 'postBox'
  | 'crossing'
  | 'numberSign'
  | 'townPrefix';

export interface Lexicon {
  /** The full forms that a word may stand for, as keys. */
  fullForms(key: string): string[];
  rolesOf(key: string): ReadonlySet<Role>;
}

const words = (text: string): string[] => text.split(' ');

const TYPE_LEADS = words(
  'fr es pt it ca gl ro pl cs sk sl hr bs sr bg ru uk be el mt id ms vi ar he'
);
const TYPE_TRAILS = words('en de nl sv da nb fi et lv lt hu tr is af ru uk be');
const COMPOUNDING = words('de nl sv da nb fi et is');

const UNIT_LISTS = words(
  'unit_types_numbered unit_types_standalone unit_directions level_types_numbered level_types_standalone level_types_basement staircases entrances'
);
const SHORTENED_LISTS = words(
  'street_types directionals personal_titles personal_suffixes synonyms place_names qualifiers'
);

// Distinctions that libpostal's lists do not draw.
const OWN_ROLES: [Role, string][] = [
  [
    'particle',
    'de del dels la le les el los las l d du des da do dos das di della dello dei delle degli the of van der den and et y e und',
  ],
  [
    'silentType',
    'ul ulica ulice ulitsa vul vulytsia odos od leoforos leof str strada calle c cl carrer rua via',
  ],
  [
    'modifier',
    'old new upper lower great little back alt alte alter altes neu neue neuer neues obere oberer untere unterer hintere hinterer vordere vorderer kleine kleiner grosse grosser innere aussere am im an auf bei beim zum zur hinter unter ober vor bad oude nieuwe korte lange gamla lilla stora nedre ovre gamle vieux vieille petit petite grand grande nuevo nueva viejo nova novo stara nowa mala saint sankt st san extension ext',
  ],
  [
    'unit',
    'kv of pom int interno esc lgh bus bte etage top stg stiege tur lok ap bl sc daire kat depto dpto',
  ],
  ['postBox', 'box bp cs tsa pmb pf'],
  [
    'crossing',
    'and at x corner cnr of the junction intersection ecke und kreuzung et angle coin de y e con com esquina esq angolo ang hoek en rog i och og',
  ],
  [
    'numberSign',
    'no n nr num nro numero number nummer hausnummer hausnr huisnummer huisnr dom d bud cp c',
  ],
  [
    'townPrefix',
    'g gorod m misto s selo pos stadt gemeinde marktgemeinde stadtgemeinde ot city town village gemeente kommune cedex cap cep cp plz zip postcode',
  ],
];

const ORDINALS = [
  'first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth',
  'one two three four five six seven eight nine ten',
  'premier',
  'i ii iii iv v vi vii viii ix x xi xii xiii xiv xv xvi xvii xviii xix xx xxi xxii xxiii xxiv xxv xxvi xxvii xxviii xxix xxx',
];
const DUTCH_ORDINALS = 'eerste tweede derde vierde vijfde';
const OWN_SHORT_FORMS = [
  ['sankt', 'st', 's'],
  ['swietego', 'sw'],
  ['swietej', 'sw'],
  ['aleje', 'al'],
  ['prospekt', 'prt', 'pkt'],
  ['bulvar', 'br'],
];

const NO_ROLES: ReadonlySet<Role> = new Set();
const LONGEST_ENDING = 8;
const SHORTEST_STEM = 2;

function keyFor(word: string): string {
  return keyOf(plain(word));
}

function addTo<T>(map: Map<string, Set<T>>, key: string, value: T): void {
  if (key !== '') map.set(key, (map.get(key) ?? new Set<T>()).add(value));
}

function formsByShortForm(rows: string[][]): Map<string, Set<string>> {
  const forms = new Map<string, Set<string>>();
  for (const [full, ...shorts] of rows)
    for (const short of shorts) addTo(forms, keyFor(short), keyFor(full));
  return forms;
}

/** What `str` in Landstr, or `g` in Storg, may stand for. */
function readEndings(): Map<string, Set<string>> {
  const rows = [
    ...readWordList('street_types', COMPOUNDING),
    ...readWordList('concatenated_suffixes_separable', COMPOUNDING),
  ];
  const endings = formsByShortForm(rows);
  const fulls = rows.map(([full]) => keyFor(full));
  for (const known of endings.values())
    for (const stem of [...known])
      for (const full of fulls)
        if (full.startsWith(stem) && full.length <= stem.length + 2)
          known.add(full);
  return endings;
}

function readRoles(): Map<string, Set<Role>> {
  const lists: [Role, string[][]][] = [
    ['leadingType', readWordList('street_types', TYPE_LEADS)],
    ['trailingType', readWordList('street_types', TYPE_TRAILS)],
    ['direction', readWordList('directionals')],
    ['title', readWordList('personal_titles')],
    ['givenName', readWordList('given_names')],
    // Their short forms are also states and street types: MS, PB, Pl.
    [
      'postBox',
      readWordList('post_office').map((row) =>
        row.filter((form) => keyFor(form).length > 4 && form !== 'cedex')
      ),
    ],
    ['company', readWordList('company_types')],
    ['unit', UNIT_LISTS.flatMap((list) => readWordList(list))],
    ...OWN_ROLES.map(([role, text]): [Role, string[][]] => [
      role,
      [words(text)],
    ]),
  ];
  const roles = new Map<string, Set<Role>>();
  for (const [role, rows] of lists)
    for (const word of rows.flat()) addTo(roles, keyFor(word), role);
  return roles;
}

function readLexicon(): Lexicon {
  const forms = formsByShortForm([
    ...SHORTENED_LISTS.flatMap((list) => readWordList(list)),
    ...OWN_SHORT_FORMS,
    ...ORDINALS.flatMap((list) =>
      words(list).map((word, at) => [`${at + 1}`, word])
    ),
    ...words(DUTCH_ORDINALS).map((word, at) => [`${at + 1}e`, word]),
  ]);
  const endings = readEndings();
  const roles = readRoles();
  return {
    fullForms(key) {
      const found = [...(forms.get(key) ?? [])];
      const first = Math.max(SHORTEST_STEM, key.length - LONGEST_ENDING);
      for (let at = first; at < key.length; at += 1)
        for (const ending of endings.get(key.slice(at)) ?? [])
          found.push(keyOf(key.slice(0, at) + ending));
      return found;
    },
    rolesOf: (key) => roles.get(key) ?? NO_ROLES,
  };
}

let loaded: Lexicon | undefined;

export function lexicon(): Lexicon {
  return (loaded ??= readLexicon());
}
