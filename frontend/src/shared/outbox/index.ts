export { saveFile, shareFile, tidyOutbox } from './outbox';
export type { Append, OutgoingFile } from './outgoingFile';
