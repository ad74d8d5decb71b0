export { advance, type RunAction } from './actions';
export {
  browserLink,
  type DeviceKind,
  type NavigationLink,
  navigationLinks,
} from './navigationLinks';
export {
  currentStop,
  isOpen,
  lastReached,
  openVisits,
  originOf,
} from './progress';
export {
  EMPTY_PROOF_ENTRY,
  hasInk,
  MAX_PROOF_PHOTOS,
  type ProofEntry,
  provesDelivery,
} from './proof';
export { canUndo, undo, type UndoStep, undoStepOf } from './undo';
