import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { AddressReviewPage } from '@/pages/address-review';
import { HistoryPage } from '@/pages/history';
import { OptimizedRoutePage } from '@/pages/optimized-route';
import { PinEditorPage } from '@/pages/pin-editor';
import { ProofCapturePage } from '@/pages/proof-capture';
import { RouteDetailPage } from '@/pages/route-detail';
import { RouteEditorPage } from '@/pages/route-editor';
import { RouteRunPage } from '@/pages/route-run';
import { RoutesListPage } from '@/pages/routes-list';
import { SettingsPage } from '@/pages/settings';
import { StopEditorPage } from '@/pages/stop-editor';
import { StopImportPage } from '@/pages/stop-import';
import { VehicleEditorPage } from '@/pages/vehicle-editor';
import type { ScreenParams, TabParams } from '@/shared/navigation';
import { TabBar } from './TabBar';

const Stack = createNativeStackNavigator<ScreenParams>();
const Tab = createBottomTabNavigator<TabParams>();

// The release bundler drops this branch, and every preview fixture with it.
const PreviewPage: ComponentType<{ state?: string }> | null = __DEV__
  ? // eslint-disable-next-line @typescript-eslint/no-require-imports
    require('../preview/PreviewPage').PreviewPage
  : null;

function screenOf<Params extends object>(
  Page: ComponentType<Params>
): (props: { route: { params?: Params } }) => ReactElement {
  return function PageScreen({ route }) {
    // Keyed, so that a screen reused for another route or stop starts afresh.
    return (
      <Page key={JSON.stringify(route.params)} {...(route.params as Params)} />
    );
  };
}

function Tabs(): ReactElement {
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Routes" component={RoutesListPage} />
      <Tab.Screen name="History" component={HistoryPage} />
      <Tab.Screen name="Settings" component={SettingsPage} />
    </Tab.Navigator>
  );
}

export function RootNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="RouteEditor">
        {screenOf(RouteEditorPage)}
      </Stack.Screen>
      <Stack.Screen name="StopEditor">{screenOf(StopEditorPage)}</Stack.Screen>
      <Stack.Screen name="StopImport">{screenOf(StopImportPage)}</Stack.Screen>
      <Stack.Screen name="AddressReview">
        {screenOf(AddressReviewPage)}
      </Stack.Screen>
      <Stack.Screen name="PinEditor">{screenOf(PinEditorPage)}</Stack.Screen>
      <Stack.Screen name="OptimizedRoute">
        {screenOf(OptimizedRoutePage)}
      </Stack.Screen>
      <Stack.Screen name="RouteRun">{screenOf(RouteRunPage)}</Stack.Screen>
      <Stack.Screen name="ProofCapture">
        {screenOf(ProofCapturePage)}
      </Stack.Screen>
      <Stack.Screen name="RouteDetail">
        {screenOf(RouteDetailPage)}
      </Stack.Screen>
      <Stack.Screen name="VehicleEditor">
        {screenOf(VehicleEditorPage)}
      </Stack.Screen>
      {PreviewPage && (
        <Stack.Screen name="Preview">{screenOf(PreviewPage)}</Stack.Screen>
      )}
    </Stack.Navigator>
  );
}
