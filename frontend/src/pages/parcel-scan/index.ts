export { DoorCheckPage } from './ui/DoorCheckPage';
export { LoadingListPage } from './ui/LoadingListPage';
