export { sendRoute } from './model/send';
export { BackupRows } from './ui/BackupRows';
export { OpenRouteFileButton } from './ui/OpenRouteFileButton';
