import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';
import {
  palettes,
  radii,
  sizes,
  type Palette,
} from './src/shared/config/tokens';

function inPoints(values: Record<string, number>): Record<string, string> {
  return Object.fromEntries(
    Object.entries(values).map(([name, value]) => [name, `${value}px`])
  );
}

function asVariables(palette: Palette): Record<string, string> {
  return Object.fromEntries(
    Object.entries(palette).map(([name, value]) => [`--${name}`, value])
  );
}

const colors = Object.fromEntries(
  Object.keys(palettes.light).map((name) => [name, `var(--${name})`])
);

export default {
  content: ['./src/**/*.tsx'],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset has no types
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // react-native-web has its own reset.
  corePlugins: { preflight: false },
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    extend: {
      // NativeWind's width of this name would give `border-hairline`, our colour, four edges on a phone.
      borderWidth: { hairline: undefined as never },
      borderRadius: inPoints(radii),
      spacing: inPoints(sizes),
    },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ':root': asVariables(palettes.light),
        '@media (prefers-color-scheme: dark)': {
          ':root': asVariables(palettes.dark),
        },
      })
    ),
  ],
} satisfies Config;
