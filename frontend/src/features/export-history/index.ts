export { ExportHistoryButton } from './ui/ExportHistoryButton';
