export { exportHistory } from './model/exportHistory';
export { ExportHistoryButton } from './ui/ExportHistoryButton';
