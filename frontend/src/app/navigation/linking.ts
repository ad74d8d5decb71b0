import type { LinkingOptions } from '@react-navigation/native';
import type { ScreenParams } from '@/shared/navigation';

export const linking: LinkingOptions<ScreenParams> = {
  prefixes: ['routeoptimizer://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: { Routes: '', History: 'history', Settings: 'settings' },
      },
      RouteEditor: 'routes/:routeId/edit',
      StopEditor: 'routes/:routeId/stop/:stopId?',
      StopImport: 'routes/:routeId/import',
      AddressReview: 'routes/:routeId/review',
      PinEditor: 'routes/:routeId/pin/:stopId',
      OptimizedRoute: 'routes/:routeId/optimized',
      StopSharing: 'routes/:routeId/share',
      Fleet: 'routes/:routeId/fleet',
      RouteRun: 'routes/:routeId/run',
      ProofCapture: 'routes/:routeId/proof/:stopId',
      LoadingList: 'routes/:routeId/loading',
      DoorCheck: 'routes/:routeId/scan',
      RouteDetail: 'routes/:routeId/detail',
      VehicleEditor: 'vehicle/:vehicleId?',
      ...(__DEV__ && { Preview: 'preview' }),
    },
  },
};
