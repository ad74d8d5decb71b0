export { advance, type Parcels, type RunAction } from './actions';
export {
  type Scan,
  scanAtDoor,
  scanForLoading,
  stopsWithCode,
} from './barcodes';
export { callLink, dialledNumber, textLink } from './contactLinks';
export { atFirstAddress, currentDoor, doorsAhead } from './door';
export {
  firstWithoutRoom,
  hasParcels,
  loadingList,
  unloadingList,
} from './loading';
export {
  browserLink,
  type DeviceKind,
  type NavigationLink,
  navigationLinks,
} from './navigationLinks';
export { canDoNext, doNext } from './order';
export {
  currentStop,
  isOpen,
  lastReached,
  nextPlace,
  openVisits,
  originOf,
} from './progress';
export {
  attemptsEnded,
  EMPTY_PROOF_ENTRY,
  isSignature,
  kmFromDoor,
  MAX_PROOF_PHOTOS,
  type ProofEntry,
  provesDelivery,
} from './proof';
export { type Reordering, weighReordering } from './reoptimizing';
export { canRetry, missedCollectionOf, withRetriesHeldBack } from './retry';
export { canPutBack, dateToMoveTo, putBack } from './start';
export { canUndo, undo, type UndoStep, undoStepOf } from './undo';
