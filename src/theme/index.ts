import type { TextStyle } from 'react-native';

export const colors = {
  background: '#1a1a1a',
  surface: '#2a2a2a',
  accentSurface: '#1a2332',
  divider: '#383838',
  border: '#444444',
  backdrop: '#000000b8',
  highlight: '#ffffff1a',
  shade: '#00000052',

  text: '#ffffff',
  secondary: '#cccccc',
  muted: '#aaaaaa',
  onFill: '#1a1a1a',

  accent: '#81b0ff',
  success: '#4caf50',
  warning: '#ff9500',
  danger: '#ff6b6b',

  amber: '#f2b866',
  mint: '#6fd3a8',
  violet: '#bb9cf5',
  rose: '#f59ab5',
  cyan: '#6fcbe0',

  // For codes and receipts, which are dark on white.
  paper: '#ffffff',
  paperDivider: '#e2e2e2',
  paperMuted: '#595959',
  paperAccent: '#2f5fb8',
};

export type ColorName = keyof typeof colors;

/** These tell kinds of things apart, and never carry a status. */
export const categoryColors = [
  'accent',
  'amber',
  'mint',
  'violet',
  'rose',
  'cyan',
] as const satisfies ColorName[];

export type CategoryColor = (typeof categoryColors)[number];

/** Returns `color` at 15% opacity, for the area behind an icon of that colour. */
export function getTint(color: ColorName): string {
  return `${colors[color]}26`;
}

/** Illustrations use these beside `colors`. */
export const illustrationColors = {
  halo: '#1f2d45',
  outline: '#4a5670',
  screen: '#0f0f0f',
  paleBlue: '#cfe0ff',
  cream: '#f4ead8',
  sand: '#c9bfa5',
  brown: '#8a6a3c',
};

export const tones = {
  accent: { foreground: colors.accent, background: colors.accentSurface },
  success: { foreground: colors.success, background: '#1f2c20' },
  warning: { foreground: colors.warning, background: '#382a17' },
  danger: { foreground: colors.danger, background: '#382323' },
  secondary: { foreground: colors.secondary, background: colors.divider },
};

export type Tone = keyof typeof tones;

/** White text has a contrast of at least 4.5 on each. */
export const accountGradients = [
  { start: '#1f7a5a', end: '#123f30' },
  { start: '#2f5fb8', end: '#1b2f5a' },
  { start: '#1d7289', end: '#113b47' },
  { start: '#7a4fb0', end: '#3e285c' },
  { start: '#b0413e', end: '#5a2220' },
] as const;

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  screen: 20,
  xl: 24,
  xxl: 32,
};

export const radii = { badge: 8, control: 12, card: 20, pill: 999 };

export const sizes = {
  touchTarget: 44,
  control: 56,
  compactControl: 48,
  icon: 20,
  largeIcon: 24,
};

export const opacities = { pressed: 0.6, disabled: 0.38 };

/** The limits of the system's text size. */
export const maxFontScales = {
  body: 2,
  /** For text that shares one line with other content: bars, chips and badges. */
  compact: 1.4,
  /** For text in an area that cannot grow: keys, tabs and the camera view. */
  fixed: 1.2,
};

const fonts = {
  regular: 'NotoSansJP-Regular',
  bold: 'NotoSansJP-Bold',
  numeric: 'Inter-Medium',
  numericBold: 'Inter-Bold',
};

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 44 },
  title: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 34 },
  heading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 26 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
  bodyBold: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 24 },
  label: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 22 },
  labelBold: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 22 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 19 },
  captionBold: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 19 },
  // Only badges and tabs are smaller than a caption.
  tag: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 18 },
  tagBold: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 18 },
  amount: {
    fontFamily: fonts.numericBold,
    fontSize: 56,
    letterSpacing: -1,
  },
  wordmark: { fontFamily: fonts.numericBold, fontSize: 24, lineHeight: 32 },
  key: { fontFamily: fonts.numeric, fontSize: 28, lineHeight: 36 },
  code: {
    fontFamily: fonts.numeric,
    fontSize: 18,
    lineHeight: 26,
    fontVariant: ['tabular-nums'],
  },
  number: { fontFamily: fonts.numericBold, fontSize: 16, lineHeight: 24 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
