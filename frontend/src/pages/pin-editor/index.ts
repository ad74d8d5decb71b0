export { PinEditorPage } from './ui/PinEditorPage';
