export { RouteDetailPage } from './ui/RouteDetailPage';
