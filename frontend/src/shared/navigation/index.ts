export {
  useAppNavigation,
  type AppNavigation,
  type ScreenParams,
  type TabParams,
} from './screens';
