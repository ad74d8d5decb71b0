import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import { PaperProvider } from 'react-native-paper';
import { linking } from '@/app/navigation/linking';
import { queryClient } from '@/shared/lib/queryClient';
import { PromptHost } from '@/shared/ui/prompts';

const Stack = createNativeStackNavigator();
const Blank = () => null;

/** Draws a page or a screen above the tabs. `currentScreen()` tells where it has navigated. */
export function renderInApp(element) {
  const navigation = createNavigationContainerRef();
  const view = render(
    <QueryClientProvider client={queryClient}>
      <PaperProvider>
        <NavigationContainer
          ref={navigation}
          initialState={{ routes: [{ name: 'Tabs' }, { name: 'UnderTest' }] }}
        >
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            {Object.keys(linking.config.screens).map((name) => (
              <Stack.Screen key={name} name={name} component={Blank} />
            ))}
            <Stack.Screen name="UnderTest">{() => element}</Stack.Screen>
          </Stack.Navigator>
        </NavigationContainer>
        <PromptHost />
      </PaperProvider>
    </QueryClientProvider>
  );
  return { ...view, currentScreen: () => navigation.getCurrentRoute() };
}
