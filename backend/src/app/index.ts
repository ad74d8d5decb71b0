export type { Access } from './access';
export { validatorFor } from './contract';
export { createApp, type AppOptions } from './createApp';
export type { Services } from './services';
