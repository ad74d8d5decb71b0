// The one source of the look. It feeds Tailwind, Paper, the icons and the map.
const light = {
  /** Lines, rings and icons only: white on it is below 4.5:1. */
  accent: '#FF385C',
  /** Accent text, and filled buttons. Text on any strong fill is `surface`. */
  action: '#E00B41',
  'accent-tint': '#FFE4E9',
  danger: '#C13515',
  surface: '#FFFFFF',
  canvas: '#FAFAFA',
  panel: '#F7F7F7',
  neutral: '#F2F2F2',
  hairline: '#EDEDED',
  outline: '#DDDDDD',
  field: '#8C8C8C',
  ink: '#222222',
  body: '#3F3F3F',
  secondary: '#6A6A6A',
  disabled: '#9AA1AB',
  done: '#0B6E63',
  'done-mark': '#0E9384',
  'done-tint': '#E4F5F1',
  'info-tint': '#F0FCFA',
  late: '#8A5300',
  'late-tint': '#FFF3D6',
  link: '#1659C9',
  /** Under a signature, whose ink is stored and so is dark in both themes. */
  paper: '#FFFFFF',
  'route-1': '#E00B41',
  'route-2': '#1659C9',
  'route-3': '#12753A',
  'route-4': '#8436C7',
  'route-5': '#B85200',
  'route-6': '#00768A',
  'route-7': '#BB1F9A',
  'route-8': '#6E6E00',
  'route-9': '#74452B',
  'route-10': '#3D4B66',
  'map-land': '#F3F2EF',
  'map-building': '#E4E1DB',
  'map-road': '#FFFFFF',
  'map-road-edge': '#DDDDDD',
  'map-label': '#555555',
  'map-water': '#BFDDEE',
  'map-green': '#DFEBD8',
  'map-highway': '#FBE7B8',
  'map-highway-edge': '#E6CB8E',
  scrim: 'rgba(0, 0, 0, 0.5)',
  frost: 'rgba(255, 255, 255, 0.68)',
  'frost-edge': 'rgba(255, 255, 255, 0.5)',
} as const;

export type Color = keyof typeof light;
export type Palette = Record<Color, string>;

const dark: Palette = {
  accent: '#FF5573',
  action: '#FF708A',
  'accent-tint': '#40202A',
  danger: '#FF9478',
  surface: '#1A1A1C',
  canvas: '#121213',
  panel: '#232326',
  neutral: '#2B2B2F',
  hairline: '#303034',
  outline: '#46464C',
  field: '#85858C',
  ink: '#F2F2F3',
  body: '#D8D8DB',
  secondary: '#A8A8AE',
  disabled: '#70747C',
  done: '#62D6C4',
  'done-mark': '#2FBBA8',
  'done-tint': '#15332F',
  'info-tint': '#182827',
  late: '#F5C062',
  'late-tint': '#3A2D12',
  link: '#8AB8FF',
  paper: '#E8E8EA',
  'route-1': '#FF708A',
  'route-2': '#6FA8FF',
  'route-3': '#5FD07F',
  'route-4': '#BE92FF',
  'route-5': '#FFA04D',
  'route-6': '#4FD5E6',
  'route-7': '#F78AE0',
  'route-8': '#D9D955',
  'route-9': '#CFA78C',
  'route-10': '#B4C1D9',
  'map-land': '#202226',
  'map-building': '#2D3036',
  'map-road': '#41454D',
  'map-road-edge': '#191B1E',
  'map-label': '#C4C7CC',
  'map-water': '#16303F',
  'map-green': '#1F2E25',
  'map-highway': '#62563A',
  'map-highway-edge': '#2E2A20',
  scrim: 'rgba(0, 0, 0, 0.7)',
  frost: 'rgba(43, 43, 47, 0.8)',
  'frost-edge': 'rgba(255, 255, 255, 0.1)',
};

/** Screens take theirs from `useColors`. What is printed, stored or shared is always light. */
export const palettes = { light, dark };
export type Scheme = keyof typeof palettes;

/** Tells up to ten routes apart, on the map and beside it. `index` counts from 0. */
export function routeColor(index: number): Color {
  return `route-${(index % 10) + 1}` as Color;
}

export const fonts = {
  regular: 'Inter_400Regular',
  bold: 'Inter_700Bold',
} as const;

export const typeScale = {
  page: { fontSize: 26, lineHeight: 34, fontFamily: fonts.bold },
  hero: { fontSize: 22, lineHeight: 29, fontFamily: fonts.bold },
  section: { fontSize: 17, lineHeight: 23, fontFamily: fonts.bold },
  button: { fontSize: 16, lineHeight: 22, fontFamily: fonts.bold },
  title: { fontSize: 15, lineHeight: 20, fontFamily: fonts.bold },
  body: { fontSize: 14, lineHeight: 20, fontFamily: fonts.regular },
  label: { fontSize: 13, lineHeight: 18, fontFamily: fonts.regular },
  strong: { fontSize: 13, lineHeight: 18, fontFamily: fonts.bold },
  caption: { fontSize: 12, lineHeight: 16, fontFamily: fonts.regular },
  badge: { fontSize: 11, lineHeight: 14, fontFamily: fonts.bold },
} as const;

export const radii = {
  tile: 8,
  control: 12,
  card: 16,
  dialog: 20,
  sheet: 24,
} as const;

export const shadows = {
  card: { boxShadow: '0 4px 16px rgba(0, 0, 0, 0.08)' },
  floating: { boxShadow: '0 2px 10px rgba(0, 0, 0, 0.06)' },
  tabBar: { boxShadow: '0 4px 14px rgba(0, 0, 0, 0.1)' },
} as const;

export const sizes = {
  touch: 44,
  /** The band that the floating tab bar covers, above the safe area. */
  tabBand: 96,
  /** The widest that a column of content grows in a desktop window. */
  column: 640,
} as const;
