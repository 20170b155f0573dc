import { darkColors, lightColors, type ThemeColors } from './colors';
import { darkTones, lightTones, type Tone, type ToneColors } from './tones';

export interface Theme {
  isDark: boolean;
  colors: ThemeColors;
  tones: Record<Tone, ToneColors>;
}

export const lightTheme: Theme = { isDark: false, colors: lightColors, tones: lightTones };

export const darkTheme: Theme = { isDark: true, colors: darkColors, tones: darkTones };
