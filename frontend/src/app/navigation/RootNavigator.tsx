import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { RoutesListPage } from '@/pages/routes-list';
import type { ScreenParams, TabParams } from '@/shared/navigation';
import { pages } from './pages';
import { TabBar } from './TabBar';

const Stack = createNativeStackNavigator<ScreenParams>();
const Tab = createBottomTabNavigator<TabParams>();

// The release bundler drops this branch, and every preview fixture with it.
const PreviewPage: ComponentType<{ state?: string }> | null = __DEV__
  ? // eslint-disable-next-line @typescript-eslint/no-require-imports
    require('../preview/PreviewPage').PreviewPage
  : null;

function screenOf<Params extends object>(
  load: () => ComponentType<Params>
): (props: { route: { params?: Params } }) => ReactElement {
  return function PageScreen({ route }) {
    const Page = load();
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
      <Tab.Screen name="History" getComponent={pages.History} />
      <Tab.Screen name="Settings" getComponent={pages.Settings} />
    </Tab.Navigator>
  );
}

export function RootNavigator(): ReactElement {
  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        // From iOS 26 a swipe anywhere would go back, in mid-signature or on a map too. The edge still does.
        fullScreenGestureEnabled: false,
      }}
    >
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="RouteEditor">
        {screenOf(pages.RouteEditor)}
      </Stack.Screen>
      <Stack.Screen name="StopEditor">
        {screenOf(pages.StopEditor)}
      </Stack.Screen>
      <Stack.Screen name="StopImport">
        {screenOf(pages.StopImport)}
      </Stack.Screen>
      <Stack.Screen name="AddressReview">
        {screenOf(pages.AddressReview)}
      </Stack.Screen>
      <Stack.Screen name="PinEditor">{screenOf(pages.PinEditor)}</Stack.Screen>
      <Stack.Screen name="OptimizedRoute">
        {screenOf(pages.OptimizedRoute)}
      </Stack.Screen>
      <Stack.Screen name="StopSharing">
        {screenOf(pages.StopSharing)}
      </Stack.Screen>
      <Stack.Screen name="Fleet">{screenOf(pages.Fleet)}</Stack.Screen>
      <Stack.Screen name="RouteRun">{screenOf(pages.RouteRun)}</Stack.Screen>
      <Stack.Screen name="ProofCapture">
        {screenOf(pages.ProofCapture)}
      </Stack.Screen>
      <Stack.Screen name="LoadingList">
        {screenOf(pages.LoadingList)}
      </Stack.Screen>
      <Stack.Screen name="DoorCheck">{screenOf(pages.DoorCheck)}</Stack.Screen>
      <Stack.Screen name="RouteDetail">
        {screenOf(pages.RouteDetail)}
      </Stack.Screen>
      <Stack.Screen name="VehicleEditor">
        {screenOf(pages.VehicleEditor)}
      </Stack.Screen>
      {PreviewPage && (
        <Stack.Screen name="Preview">
          {screenOf(() => PreviewPage)}
        </Stack.Screen>
      )}
    </Stack.Navigator>
  );
}
