import {
  useNavigation,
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
