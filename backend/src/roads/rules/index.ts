export { instantOfClock, localClockMs, type Span } from './localClock';
export type { ResolvedVehicle } from './vehicle';
