export { useUndoRecord } from './api/undoRecord';
export {
  dropUndo,
  moveToFront,
  putRouteBack,
  recordAction,
  undoAction,
} from './model/runActions';
export { FailDialog } from './ui/FailDialog';
export { StartButton } from './ui/StartButton';
export { useParcelChoice } from './ui/useParcelChoice';
