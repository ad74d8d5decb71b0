import type { Config } from 'tailwindcss';
import { colors, radii, sizes } from './src/shared/config/tokens';

function inPoints(values: Record<string, number>): Record<string, string> {
  return Object.fromEntries(
    Object.entries(values).map(([name, value]) => [name, `${value}px`])
  );
}

export default {
  content: ['./src/**/*.tsx'],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset has no types
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // In a browser these would have every element work out 50 variables and two pseudo-elements.
  experimental: { optimizeUniversalDefaults: true },
  corePlugins: {
    preflight: false,
    backgroundOpacity: false,
    borderOpacity: false,
  },
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    extend: { borderRadius: inPoints(radii), spacing: inPoints(sizes) },
  },
} satisfies Config;
