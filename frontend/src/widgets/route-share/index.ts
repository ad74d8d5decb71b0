export { ShareRouteButton } from './ui/ShareRouteButton';
