export { RoutesListPage } from './ui/RoutesListPage';
