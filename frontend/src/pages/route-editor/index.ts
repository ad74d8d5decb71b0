export { RouteEditorPage } from './ui/RouteEditorPage';
