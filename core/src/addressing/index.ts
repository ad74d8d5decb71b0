export {
  addressKey,
  type Correction,
  type Corrections,
  isConfirmed,
} from './corrections';
export {
  type AddressSources,
  type Answers,
  knownAnswers,
  locateAddresses,
  locationFrom,
  placeAfterPick,
} from './locate';
export { farStops, repeatedOrders } from './oddStops';
export {
  anchorOf,
  applyAnswers,
  geocodePlan,
  isInDoubt,
  pendingStops,
  placeStop,
  stopsNeedingAttention,
} from './pendingStops';
export { textAfterPick } from './pickedText';
export { isOneEditApart } from './spelling';
