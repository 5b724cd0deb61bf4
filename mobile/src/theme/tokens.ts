import type { TextStyle } from 'react-native';
import type { ResidencyStatus } from '../domain/residencyStatus';
import type { Tone } from './palettes';

// Each weight is a font file of its own. Android ignores a bundled font when fontWeight is set.
export const fonts = {
  regular: 'BricolageGrotesque-Regular',
  medium: 'BricolageGrotesque-Medium',
  semiBold: 'BricolageGrotesque-SemiBold',
  bold: 'BricolageGrotesque-Bold',
  mono: 'JetBrainsMono-Regular',
  monoMedium: 'JetBrainsMono-Medium',
} as const;

const tabularFigures: TextStyle = { fontVariant: ['tabular-nums'] };

export const typography = {
  display: {
    fontFamily: fonts.bold,
    fontSize: 52,
    lineHeight: 58,
    letterSpacing: -2,
    ...tabularFigures,
  },
  headline: { fontFamily: fonts.bold, fontSize: 38, lineHeight: 42, letterSpacing: -1.2 },
  title: { fontFamily: fonts.bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.7 },
  figure: {
    fontFamily: fonts.bold,
    fontSize: 22,
    lineHeight: 28,
    letterSpacing: -0.4,
    ...tabularFigures,
  },
  heading: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  rowTitle: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 21, letterSpacing: -0.15 },
  input: { fontFamily: fonts.regular, fontSize: 16 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 19 },
  secondary: { fontFamily: fonts.regular, fontSize: 13.5, lineHeight: 18 },
  tag: { fontFamily: fonts.semiBold, fontSize: 12.5, lineHeight: 16 },
  caption: { fontFamily: fonts.mono, fontSize: 12, lineHeight: 17, letterSpacing: -0.2 },
  micro: { fontFamily: fonts.mono, fontSize: 10.5, lineHeight: 14 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  screen: 18,
} as const;

export const radii = {
  tile: 8,
  badge: 14,
  input: 16,
  banner: 18,
  card: 22,
  sheet: 30,
  pill: 999,
} as const;

export const sizes = {
  touchTarget: 44,
  button: 52,
  input: 50,
  badge: 46,
  row: 52,
  tabBar: 56,
  icon: 20,
  iconSmall: 15,
  iconLarge: 28,
  iconStroke: 1.9,
} as const;

export const shadows = {
  card: '0 2px 6px #18211d0f',
  floating: '0 8px 24px #18211d29',
} as const;

export const durations = { fast: 120, normal: 160, slow: 220 } as const;

export const opacities = { pressed: 0.75, disabled: 0.45, planned: 0.4 } as const;

export const statusTones: Record<ResidencyStatus, Tone> = {
  safe: 'success',
  approaching: 'warning',
  reached: 'danger',
};
