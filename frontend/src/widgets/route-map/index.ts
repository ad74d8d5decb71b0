export { planPins } from './model/planPins';
export { MapSheet } from './ui/MapSheet';
