// In a browser without a reader of its own, expo-camera would fetch one from a third party.
export const CAN_SCAN = 'BarcodeDetector' in globalThis;
