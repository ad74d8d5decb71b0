export { correctStop, lookUpAgain, retypeStop } from './model/correctStop';
export { useGeocodePending } from './model/useGeocodePending';
export { useIsCorrected } from './model/useIsCorrected';
export { useLocatedAddresses } from './model/useLocatedAddresses';
export { AddressField } from './ui/AddressField';
export { AddressNotices } from './ui/AddressNotices';
export { LookupBanner } from './ui/LookupBanner';
export { RememberedPins } from './ui/RememberedPins';
export { SuggestionRow } from './ui/SuggestionRow';
