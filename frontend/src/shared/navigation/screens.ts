import {
  CommonActions,
  useNavigation,
  type NavigationAction,
  type NavigationState,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

export type TabParams = {
  Routes: undefined;
  History: undefined;
  Settings: undefined;
};

/** A page takes its screen's parameters as props. */
export type ScreenParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  RouteEditor: { routeId: string };
  /** Without `stopId` it adds a stop. */
  StopEditor: { routeId: string; stopId?: string };
  StopImport: { routeId: string };
  /** `stopId` is the stop to begin with. */
  AddressReview: { routeId: string; stopId?: string };
  PinEditor: { routeId: string; stopId: string };
  OptimizedRoute: { routeId: string };
  /** `count` is how many of the route's vehicle to suggest. */
  StopSharing: { routeId: string; count?: number };
  /** Any route of the fleet, and a stop to select. */
  Fleet: { routeId: string; stopId?: string };
  RouteRun: { routeId: string };
  ProofCapture: { routeId: string; stopId: string };
  LoadingList: { routeId: string };
  DoorCheck: { routeId: string };
  /** With `stopId` it shows that stop alone. */
  RouteDetail: { routeId: string; stopId?: string };
  /** Without `vehicleId` it adds a vehicle. */
  VehicleEditor: { vehicleId?: string };
  Preview: { state?: string } | undefined;
};

export type AppNavigation = NativeStackNavigationProp<ScreenParams>;

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}

/** Where a route opens in each of its states. */
export const ROUTE_SCREENS = {
  draft: 'RouteEditor',
  optimized: 'OptimizedRoute',
  active: 'RouteRun',
  completed: 'RouteDetail',
} as const;

/** Opens a screen and closes those that led to it, so that Back goes to the tabs. */
export function showOverTabs<Name extends keyof ScreenParams>(
  name: Name,
  params: ScreenParams[Name]
): (state: NavigationState) => NavigationAction {
  return (state) =>
    CommonActions.reset({
      ...state,
      index: 1,
      routes: [state.routes[0], { name, params }],
    });
}
