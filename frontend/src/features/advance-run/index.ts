export { useUndoRecord } from './api/undoRecord';
export { dropUndo, recordAction, undoAction } from './model/runActions';
