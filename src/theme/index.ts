export { fixedColors, type ThemeColors } from './colors';
export { createThemedStyles } from './createThemedStyles';
export { fontAssets } from './fonts';
export { useNavigationTheme } from './navigationTheme';
export { shadows } from './shadows';
export { radii, sizes, spacing } from './spacing';
export { APPEARANCES, ThemeProvider, useTheme, type Appearance } from './ThemeProvider';
export { statusTones, type DisplayStatus, type Tone } from './tones';
export { fontFamilies, maxFontScales, systemFonts, typography, type FontWeight, type TextVariant } from './typography';
