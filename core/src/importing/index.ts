export { toNewStop, type Candidate, type Reading } from './candidate';
export { addressFromParts } from './cells/address';
export { findAmbiguities } from './columns/ambiguities';
export {
  summarizeColumns,
  unreadColumns,
  type ColumnSummary,
} from './columns/columnSummary';
export { HEADER_SEARCH_ROWS } from './columns/headerRow';
export {
  likeliestSheet,
  suggestLayout,
  type Field,
  type Layout,
} from './columns/layout';
export {
  CODE_PAGES,
  DEFAULT_CODE_PAGE,
  type CodePage,
  type Spellings,
} from './files/codePages';
export { checkFileSize, importFile, openFile } from './files/importFile';
export { ImportError } from './importError';
export { readEntries, type ListEntry } from './lists/lists';
export { checklistOf, type ChecklistEntry } from './lists/photoLines';
export { readDictation, readPastedText } from './lists/typedText';
export type { Progress } from './progress';
export { readSheet } from './rows/readSheet';
export { filledCells, folded, type Sheet } from './sheet';
