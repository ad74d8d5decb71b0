import { DefaultTheme, type Theme } from '@react-navigation/native';
import {
  configureFonts,
  MD3LightTheme,
  type MD3Theme,
} from 'react-native-paper';
import { colors, fonts } from '@/shared/config';

export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  fonts: configureFonts({ config: { fontFamily: fonts.regular } }),
  colors: {
    ...MD3LightTheme.colors,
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

export const navigationTheme: Theme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.action,
    background: colors.surface,
    text: colors.ink,
  },
};
