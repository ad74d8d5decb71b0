export { addressKey, type Corrections } from './corrections';
export {
  type AddressSources,
  type Answers,
  knownAnswers,
  locateAddresses,
  locationFrom,
} from './locate';
export { farStops, repeatedOrders } from './oddStops';
export {
  anchorOf,
  applyAnswers,
  geocodePlan,
  pendingStops,
  stopsNeedingAttention,
} from './pendingStops';
export { textAfterPick } from './pickedText';
export { isOneEditApart } from './spelling';
