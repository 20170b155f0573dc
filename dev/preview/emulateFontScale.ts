import { Dimensions, type ScaledSize } from 'react-native';

const DEFAULT_ROOT_FONT_SIZE = 16;

function setFontScale(windowSize: ScaledSize): void {
  windowSize.fontScale = parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_ROOT_FONT_SIZE;
}

/**
 * Reports the browser's font size as `fontScale`, which react-native-web fixes at 1. It is read again on each resize.
 * Call it before the first render, so that its listener runs before those of `useWindowDimensions`.
 */
export function emulateFontScale(): void {
  setFontScale(Dimensions.get('window'));
  Dimensions.addEventListener('change', ({ window }) => setFontScale(window));
}
