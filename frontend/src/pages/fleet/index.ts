export { FleetPage } from './ui/FleetPage';
