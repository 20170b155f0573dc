import type { TextStyle } from 'react-native';

export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export type FontWeight = keyof typeof fontFamilies;

/** Inter has no Arabic glyphs, and its fallback has one weight, so Arabic uses the system font's weights. */
export const systemFonts = {
  [fontFamilies.regular]: { fontFamily: 'System', fontWeight: '400' },
  [fontFamilies.medium]: { fontFamily: 'System', fontWeight: '500' },
  [fontFamilies.semibold]: { fontFamily: 'System', fontWeight: '600' },
  [fontFamilies.bold]: { fontFamily: 'System', fontWeight: '700' },
} as const satisfies Record<string, TextStyle>;

export const typography = {
  display: { fontFamily: fontFamilies.bold, fontSize: 32, lineHeight: 40, letterSpacing: -0.4 },
  headline: { fontFamily: fontFamilies.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.2 },
  title: { fontFamily: fontFamilies.semibold, fontSize: 18, lineHeight: 24 },
  subtitle: { fontFamily: fontFamilies.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fontFamilies.semibold, fontSize: 14, lineHeight: 20 },
  bodySmall: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Reading text doubles. Headings grow less, as the systems' own do, so that a word still fits on a line. */
export const maxFontScales: Record<TextVariant, number> = {
  display: 1.3,
  headline: 1.5,
  title: 1.8,
  subtitle: 1.8,
  body: 2,
  label: 2,
  bodySmall: 2,
  caption: 2,
};
