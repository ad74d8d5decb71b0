export const CAN_SCAN = true;
