export { StopImportPage } from './ui/StopImportPage';
