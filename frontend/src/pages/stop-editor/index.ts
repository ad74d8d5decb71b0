export { StopEditorPage } from './ui/StopEditorPage';
