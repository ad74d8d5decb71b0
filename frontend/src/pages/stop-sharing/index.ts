export { StopSharingPage } from './ui/StopSharingPage';
