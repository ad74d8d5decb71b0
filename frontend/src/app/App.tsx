import './theme/global.css';
import './theme/browser.css';
import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Portal } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useSettings } from '@/entities/settings';
import { useScheme } from '@/shared/config';
import { queryClient } from '@/shared/lib/queryClient';
import { noteTouch } from '@/shared/lib/turns';
import { DoubleTapShield } from '@/shared/ui/DoubleTapShield';
import { describeFailure, PromptHost } from '@/shared/ui/prompts';
import { Hour12Context } from '@/shared/ui/TimeField';
import { ToastHost } from '@/shared/ui/toast';
import { linking } from './navigation/linking';
import { rememberDrive } from './navigation/resume';
import { RootNavigator } from './navigation/RootNavigator';
import { Blocked } from './startup/Blocked';
import { startUp, type Startup } from './startup/startUp';
import { navigationTheme, ThemeProvider } from './theme/ThemeProvider';

void preventAutoHideAsync();
const starting = startUp();

function Crashed({ error }: FallbackProps): ReactElement {
  // Otherwise a fault on a driving screen would come back with every start.
  useEffect(() => rememberDrive(undefined), []);
  return (
    <Blocked
      title="Something went wrong"
      message={`Your saved routes are safe. ${describeFailure(error)}`}
    />
  );
}

function Shell(): ReactElement | null {
  const scheme = useScheme();
  const [startup, setStartup] = useState<Startup | null>(null);
  useEffect(() => void starting.then(setStartup).then(hide), []);
  if (!startup) return null;
  if (startup.kind === 'blocked')
    return (
      <Blocked title="Cannot open your routes" message={startup.message} />
    );
  return (
    <NavigationContainer
      theme={navigationTheme(scheme)}
      linking={linking}
      initialState={startup.firstScreens}
      onStateChange={rememberDrive}
      documentTitle={{ enabled: false }}
    >
      <RootNavigator />
    </NavigationContainer>
  );
}

function UserClock({ children }: { children: ReactNode }): ReactElement {
  const { clock } = useSettings();
  return <Hour12Context value={clock === '12h'}>{children}</Hour12Context>;
}

/** Hears every touch, and takes none. */
function watchTouch(): boolean {
  noteTouch();
  return false;
}

export function App(): ReactElement {
  return (
    <GestureHandlerRootView
      onStartShouldSetResponderCapture={watchTouch}
      onMoveShouldSetResponderCapture={watchTouch}
    >
      <SafeAreaProvider>
        <QueryClientProvider client={queryClient}>
          <ThemeProvider>
            <ErrorBoundary FallbackComponent={Crashed}>
              {/* Inside the boundary, so that it catches a fault in a dialog. */}
              <UserClock>
                <Portal.Host>
                  <Shell />
                  <PromptHost />
                  <ToastHost />
                </Portal.Host>
              </UserClock>
              <DoubleTapShield />
            </ErrorBoundary>
          </ThemeProvider>
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
