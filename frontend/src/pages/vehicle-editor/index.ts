export { VehicleEditorPage } from './ui/VehicleEditorPage';
