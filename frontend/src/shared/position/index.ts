export { freshPosition } from './freshPosition';
export { PRECISE_METRES, usePosition } from './usePosition';
