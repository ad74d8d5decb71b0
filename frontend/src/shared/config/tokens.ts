// The one source of the look. It feeds Tailwind, Paper, the icons and the map.
export const colors = {
  /** Lines, rings and icons only: white on it is below 4.5:1. */
  accent: '#FF385C',
  /** Filled buttons and accent text. */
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
  'map-land': '#F3F2EF',
  'map-water': '#BFDDEE',
  'map-green': '#DFEBD8',
  'map-highway': '#FBE7B8',
  'map-highway-edge': '#E6CB8E',
  scrim: 'rgba(0, 0, 0, 0.5)',
  frost: 'rgba(255, 255, 255, 0.68)',
  'frost-edge': 'rgba(255, 255, 255, 0.5)',
} as const;

export type Color = keyof typeof colors;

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
