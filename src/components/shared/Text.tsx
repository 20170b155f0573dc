import { Children, type ReactElement, type ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { isolateLtrParts, useIsRtl } from '../../i18n';
import {
  fontFamilies,
  systemFonts,
  typography,
  useTheme,
  type FontWeight,
  type TextVariant,
  type ThemeColors,
  type Tone,
} from '../../theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: keyof ThemeColors;
  /** Uses the tone's foreground instead of `color`. */
  tone?: Tone;
  weight?: FontWeight;
  centered?: boolean;
}

function hasHyphen(children: ReactNode): boolean {
  return Children.toArray(children).some((child) => typeof child === 'string' && child.includes('-'));
}

export function Text({
  variant = 'body',
  color = 'text',
  tone,
  weight,
  centered,
  style,
  children,
  ...textProps
}: TextProps): ReactElement {
  const { colors, tones } = useTheme();
  const isRtl = useIsRtl();
  const fontFamily = weight ? fontFamilies[weight] : typography[variant].fontFamily;
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...textProps}
      style={[
        styles.text,
        // Inter's tabular feature also widens the hyphen, which splits words and references.
        !hasHyphen(children) && styles.tabular,
        typography[variant],
        { color: tone ? tones[tone].foreground : colors[color] },
        isRtl ? systemFonts[fontFamily] : { fontFamily },
        centered && styles.centered,
        isRtl && styles.rtl,
        style,
      ]}
    >
      {isRtl && typeof children === 'string' ? isolateLtrParts(children) : children}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  tabular: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
  // Letter spacing breaks the joins between Arabic letters.
  rtl: { writingDirection: 'rtl', letterSpacing: 0 },
});
