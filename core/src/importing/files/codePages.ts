/** What a spreadsheet saves plain CSV in, by the language of the computer. The file does not say which. */
export const CODE_PAGES = {
  'windows-1252': 'Western European',
  macintosh: 'Western European, Mac',
  ibm850: 'Western European, MS-DOS',
  'windows-1250': 'Central European',
  'windows-1257': 'Baltic',
  'windows-1254': 'Turkish',
  'windows-1251': 'Cyrillic',
  'windows-1253': 'Greek',
  'windows-1255': 'Hebrew',
  'windows-1256': 'Arabic',
  'windows-874': 'Thai',
  shift_jis: 'Japanese',
  gbk: 'Simplified Chinese',
  big5: 'Traditional Chinese',
  'euc-kr': 'Korean',
  'utf-8': 'Unicode with some damaged letters',
};

export type CodePage = keyof typeof CODE_PAGES;

export const DEFAULT_CODE_PAGE: CodePage = 'windows-1252';

/** A few accented words of a file that is not Unicode, as a code page spells them. Each page's table is built on first use. */
export type Spellings = (codePage: CodePage) => string;
