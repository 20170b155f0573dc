import { Children, type ReactElement, type ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { hasRtlLetter, isolateLtrParts, useIsRtl } from '../../i18n';
import {
  fontFamilies,
  maxFontScales,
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

/** A right-to-left paragraph would cut such a text at its start. */
function isTruncatedLtrText(children: ReactNode, numberOfLines: number | undefined): boolean {
  return Boolean(numberOfLines) && typeof children === 'string' && !hasRtlLetter(children);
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
      maxFontSizeMultiplier={maxFontScales[variant]}
      {...textProps}
      style={[
        styles.text,
        // Inter's tabular feature also widens the hyphen, which splits words and references.
        !hasHyphen(children) && styles.tabular,
        typography[variant],
        { color: tone ? tones[tone].foreground : colors[color] },
        isRtl ? systemFonts[fontFamily] : { fontFamily },
        isRtl ? styles.rtl : styles.ltr,
        isRtl && isTruncatedLtrText(children, textProps.numberOfLines) && styles.ltrInRtlLayout,
        centered && styles.centered,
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
  // Without it, a text that starts with an Arabic letter aligns to the right.
  ltr: { writingDirection: 'ltr' },
  // React Native swaps left and right in a right-to-left layout.
  ltrInRtlLayout: { writingDirection: 'ltr', textAlign: 'left' },
  // Letter spacing breaks the joins between Arabic letters.
  rtl: { writingDirection: 'rtl', letterSpacing: 0 },
});
