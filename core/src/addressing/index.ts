export { addressKey, type Corrections } from './corrections';
export {
  type AddressSources,
  type Answers,
  type GeocodeBatch,
  knownAnswers,
  locateAddresses,
  locationFrom,
} from './locate';
export {
  type FarStop,
  farStops,
  type RepeatedOrder,
  repeatedOrders,
} from './oddStops';
export {
  anchorOf,
  applyAnswers,
  geocodePlan,
  locatePending,
  pendingStops,
  stopsNeedingAttention,
} from './pendingStops';
export { textAfterPick } from './pickedText';
export { isOneEditApart } from './spelling';
