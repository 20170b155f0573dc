import type { ThemeColors } from './colors';
import { darkTheme, lightTheme } from './themes';

const MIN_TEXT_CONTRAST = 4.5;

const TEXT_ON_BACKGROUND: [keyof ThemeColors, keyof ThemeColors][] = [
  ['text', 'background'],
  ['text', 'surfaceSelected'],
  ['textSecondary', 'background'],
  ['textSecondary', 'surface'],
  ['textSecondary', 'surfaceVariant'],
  ['textSecondary', 'surfaceFloating'],
  ['primary', 'background'],
  ['primary', 'surface'],
  ['danger', 'background'],
  ['danger', 'surface'],
  ['onPrimary', 'primary'],
  ['onPrimaryContainer', 'primaryContainer'],
  ['onSecondary', 'secondary'],
  ['onDanger', 'danger'],
  ['onHeaderSecondary', 'header'],
  ['onInverseSurface', 'inverseSurface'],
];

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor: string): number {
  function getLinearChannel(offset: number): number {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  }
  return 0.2126 * getLinearChannel(1) + 0.7152 * getLinearChannel(3) + 0.0722 * getLinearChannel(5);
}

function getContrast(firstColor: string, secondColor: string): number {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('the %s theme', (_name, { colors, tones }) => {
  test.each(TEXT_ON_BACKGROUND)('keeps %s readable on %s', (foreground, background) => {
    expect(getContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(Object.entries(tones))('keeps the %s tone readable', (_tone, { foreground, background }) => {
    expect(getContrast(foreground, background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});
