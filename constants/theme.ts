import type { TextStyle } from 'react-native';

export const colors = {
  background: '#07111F',
  backgroundTransparent: 'rgba(7,17,31,0)',
  surface: '#0D1A2D',
  surfaceTransparent: 'rgba(13,26,45,0)',
  surfaceRaised: '#122036',
  surfaceHigh: '#172845',
  scrim: 'rgba(2,6,12,0.72)',
  border: 'rgba(255,255,255,0.08)',
  borderStrong: 'rgba(255,255,255,0.18)',
  white: '#FFFFFF',

  primary: '#00D4AA',
  info: '#4DA3FF',
  warning: '#F59E0B',
  danger: '#FF8080',
  dangerFill: '#DC2626',

  textPrimary: '#EFF6FF',
  textSecondary: '#9DB7CC',
  textMuted: '#7A9BB5',

  heroTeal: '#0B4547',
  heroTealBorder: 'rgba(0,212,170,0.22)',
  heroBlue: '#14385F',
  heroBlueBorder: 'rgba(77,163,255,0.22)',

  mapWater: '#081525',
  mapAreaWater: '#0A3A44',
  mapThumbnailWater: '#088A7C',
  mapSubareaLine: '#3AA89C',
  conservation: '#C9A7FF',

  // Text on the licence has a contrast of 7:1 or more, for reading in direct sunlight.
  licenceBackground: '#FFFFFF',
  licenceInsetBackground: '#D5E0EA',
  licenceTextSecondary: '#33475B',
  licenceTextWarning: '#7A3E00',
  validText: '#034F39',
  validFill: '#046448',
  expiredFill: '#B10E14',
  stampPaper: '#F6EDD6',
  stampShadow: 'rgba(7,17,31,0.35)',
} as const;
export type ColorName = keyof typeof colors;

/** The foreground, fill and border of each status colour. */
export const tones = {
  primary: { color: 'primary', tint: 'rgba(0,212,170,0.12)', border: 'rgba(0,212,170,0.3)' },
  info: { color: 'info', tint: 'rgba(77,163,255,0.12)', border: 'rgba(77,163,255,0.3)' },
  warning: { color: 'warning', tint: '#2E2212', border: 'rgba(245,158,11,0.3)' },
  danger: { color: 'danger', tint: '#321621', border: 'rgba(255,128,128,0.3)' },
  neutral: { color: 'textSecondary', tint: 'rgba(157,183,204,0.12)', border: colors.border },
} as const satisfies Record<string, { color: ColorName; tint: string; border: string }>;
export type Tone = keyof typeof tones;

export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;
export type FontWeight = keyof typeof fonts;

export const textStyles = {
  display: { fontFamily: fonts.bold, fontSize: 56, lineHeight: 60, letterSpacing: -2 },
  brand: { fontFamily: fonts.bold, fontSize: 40, lineHeight: 44, letterSpacing: -1.2 },
  title: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.7 },
  heading: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  headline: { fontFamily: fonts.semibold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  large: { fontFamily: fonts.regular, fontSize: 17, lineHeight: 24, letterSpacing: -0.2 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 20, letterSpacing: -0.1 },
  strong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 20, letterSpacing: -0.1 },
  footnote: {
    fontFamily: fonts.regular,
    fontSize: 13,
    lineHeight: 18,
    color: colors.textSecondary,
  },
  caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16, color: colors.textMuted },
  label: {
    fontFamily: fonts.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
    color: colors.textMuted,
  },
  tab: {
    fontFamily: fonts.medium,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: -0.2,
    color: colors.textMuted,
  },
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof textStyles;

/** How far each style follows the system's text size. Large styles grow less, as the system's do. */
export const maxFontScales: Record<TextVariant, number> = {
  display: 1.1,
  brand: 1.2,
  title: 1.4,
  heading: 1.5,
  headline: 1.8,
  large: 1.8,
  body: 2,
  strong: 2,
  footnote: 2,
  caption: 2,
  label: 2,
  tab: 1,
};

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, row: 14, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { sm: 8, md: 12, lg: 16, xl: 24, full: 999 } as const;

export const sizes = {
  touchTarget: 48,
  button: 56,
  row: 52,
  chip: 40,
  tile: 40,
  pill: 26,
  header: 56,
  tabBar: 56,
} as const;

export const iconSizes = { sm: 16, md: 20, lg: 24, xl: 28, illustration: 44 } as const;

export const durationsMs = { transition: 200, pulse: 900, toast: 2600 } as const;

/** The exported PDF's palette. `kept` and `released` also differ when printed in grayscale. */
export const documentColors = {
  text: colors.background,
  textSecondary: colors.licenceTextSecondary,
  border: colors.licenceInsetBackground,
  panel: '#F1F6F9',
  kept: '#00806A',
  released: '#7DB9FF',
} as const;
