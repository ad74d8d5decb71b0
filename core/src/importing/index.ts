export { findAmbiguities } from './ambiguities';
export {
  toNewStop,
  type Candidate,
  type Reading,
  type Warning,
} from './candidate';
export { ImportError } from './importError';
export { checkFileSize, importFile, openFile } from './importFile';
export {
  HEADER_SEARCH_ROWS,
  likeliestSheet,
  suggestLayout,
  summarizeColumns,
  type ColumnSummary,
  type Field,
  type Layout,
} from './layout';
export type { Progress } from './progress';
export { readSheet } from './readSheet';
export { filledCells, folded, type Sheet } from './sheet';
export {
  readDictation,
  readEntries,
  readPastedText,
  type ListEntry,
} from './lists';
export { checklistOf, type ChecklistEntry } from './photoLines';
export { addressFromParts } from './address';
