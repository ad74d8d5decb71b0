export {
  ROUTE_SCREENS,
  showOverTabs,
  useAppNavigation,
  type AppNavigation,
  type ScreenParams,
  type TabParams,
} from './screens';
