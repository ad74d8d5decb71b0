export { toNewStop, type Candidate, type Reading } from './candidate';
export { addressFromParts } from './cells/joinAddress';
export { findAmbiguities, lacksWeightUnit } from './columns/ambiguities';
export {
  summarizeColumns,
  otherColumns,
  type ColumnSummary,
} from './columns/columnSummary';
export type { Field, Layout } from './columns/fields';
export { HEADER_SEARCH_ROWS } from './columns/headerRow';
export { likeliestSheet, suggestLayout } from './columns/layout';
export {
  CODE_PAGES,
  DEFAULT_CODE_PAGE,
  type CodePage,
  type Spellings,
} from './files/codePages';
export { checkFileSize, importFile, openFile } from './files/importFile';
export { ImportError } from './importError';
export { readEntries, type ListEntry } from './lists/entries';
export { checklistOf, type ChecklistEntry } from './lists/photoLines';
export { alreadyAmong } from './orders/knownOrders';
export { namedRows } from './orders/rowNames';
export { describeTally, tallyRows } from './orders/rowTally';
export type { Progress } from './progress';
export { readSheet } from './rows/readSheet';
export { filledCells, folded, type Sheet } from './sheet';
export { readDictation, readPastedText } from './typedText';
