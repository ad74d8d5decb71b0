export {
  ROUTE_SCREENS,
  showOverTabs,
  useAppNavigation,
  type ScreenParams,
  type TabParams,
} from './screens';
