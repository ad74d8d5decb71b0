export {
  correctStop,
  lookUpAgain,
  retypeStop,
  undoCorrection,
} from './model/correctStop';
export { locationNote, type Trouble, troubleOf } from './model/trouble';
export { useGeocodePending } from './model/useGeocodePending';
export { useLocatedAddresses } from './model/useLocatedAddresses';
export { AddressField } from './ui/AddressField';
export { AddressNotices } from './ui/AddressNotices';
export { LookupBanner } from './ui/LookupBanner';
export { Matches } from './ui/Matches';
export { OddStopNotices } from './ui/OddStopNotices';
