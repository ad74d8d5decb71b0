export { RouteRunPage } from './ui/RouteRunPage';
