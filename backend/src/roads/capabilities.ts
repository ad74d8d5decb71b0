import type { Capabilities } from '../generated';
import document from '../generated/openapi.json';

/** The start, 200 stops and the end. */
export const MAX_MATRIX_SIDE = 202;

export const FULL_CAPABILITIES: Capabilities = {
  fullMatrixKm: null,
  pairsPerCall: MAX_MATRIX_SIDE ** 2,
  vehicleRules: Object.keys(document.components.schemas.Vehicle.properties),
};
