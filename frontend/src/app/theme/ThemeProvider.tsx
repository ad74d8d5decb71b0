import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  PaperProvider,
  type MD3Theme,
} from 'react-native-paper';
import { fonts, palettes, SchemeContext, type Scheme } from '@/shared/config';

function paperTheme(scheme: Scheme): MD3Theme {
  const base = scheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  const colors = palettes[scheme];
  return {
    ...base,
    fonts: configureFonts({ config: { fontFamily: fonts.regular } }),
    colors: {
      ...base.colors,
      primary: colors.action,
      error: colors.danger,
      background: colors.surface,
      surface: colors.surface,
      onSurface: colors.ink,
      inverseSurface: colors.ink,
      inverseOnSurface: colors.surface,
      backdrop: colors.scrim,
    },
  };
}

export function navigationTheme(scheme: Scheme): Theme {
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const colors = palettes[scheme];
  return {
    ...base,
    colors: {
      ...base.colors,
      primary: colors.action,
      background: colors.surface,
      text: colors.ink,
    },
  };
}

/** Follows the system's theme. Classes follow it by themselves, through the variables in tailwind.config.ts. */
export function ThemeProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  // The window shows behind the keyboard and between two screens.
  useEffect(
    () => void setBackgroundColorAsync(palettes[scheme].surface),
    [scheme]
  );
  return (
    <SchemeContext value={scheme}>
      <PaperProvider theme={paperTheme(scheme)}>
        <StatusBar style="auto" />
        {children}
      </PaperProvider>
    </SchemeContext>
  );
}
