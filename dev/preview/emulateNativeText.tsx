import { createContext, useContext, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, Text, TextInput, useWindowDimensions, type TextProps, type TextStyle } from 'react-native';

import { hasRtlLetter, useIsRtl } from '../../src/i18n';

type ScalingProps = Pick<TextProps, 'allowFontScaling' | 'maxFontSizeMultiplier'>;
type Props = ScalingProps & Pick<TextProps, 'style' | 'numberOfLines' | 'children'>;
/** react-native-web's `Text` and `TextInput` are `forwardRef` objects, which React Native's types call classes. */
type ForwardRefComponent = { render: (props: Props, ref: Ref<unknown>) => ReactNode };

const SCALED_PROPERTIES = ['fontSize', 'lineHeight', 'letterSpacing'] as const;
const MIRRORED_ALIGNMENTS: Record<string, TextStyle['textAlign']> = { left: 'right', right: 'left' };

/**
 * `text-overflow` cuts an Arabic line at its left edge, which is the start of a Latin name in it. Hiding the wrapped
 * lines cuts in reading order, but draws no ellipsis.
 */
const READING_ORDER_TRUNCATION: object = { maxHeight: '1lh', whiteSpace: 'normal', wordBreak: 'break-all' };

/** A nested text inherits the scaling props that it does not set. */
const ScalingContext = createContext<ScalingProps>({});

function getMultiplier(fontScale: number, { allowFontScaling = true, maxFontSizeMultiplier }: ScalingProps): number {
  if (!allowFontScaling) return 1;
  return maxFontSizeMultiplier ? Math.min(fontScale, maxFontSizeMultiplier) : fontScale;
}

function scaleStyle(style: TextStyle, multiplier: number): TextStyle {
  const properties = SCALED_PROPERTIES.filter((property) => style[property] !== undefined);
  return Object.fromEntries(properties.map((property) => [property, Number(style[property]) * multiplier]));
}

function isMixedScriptLine({ numberOfLines, children }: Props): boolean {
  return numberOfLines === 1 && typeof children === 'string' && hasRtlLetter(children) && /[a-z]/i.test(children);
}

function wrapRender(component: typeof Text | typeof TextInput, mirrorsAlignment: boolean): void {
  const forwardRefComponent = component as unknown as ForwardRefComponent;
  const { render } = forwardRefComponent;

  forwardRefComponent.render = function NativeText(props, ref): ReactElement {
    const inherited = useContext(ScalingContext);
    const { allowFontScaling = inherited.allowFontScaling, maxFontSizeMultiplier = inherited.maxFontSizeMultiplier } =
      props;
    const scaling = { allowFontScaling, maxFontSizeMultiplier };
    const multiplier = getMultiplier(useWindowDimensions().fontScale, scaling);
    const isMirrored = useIsRtl() && mirrorsAlignment;
    const flatStyle = StyleSheet.flatten(props.style) ?? {};
    const textAlign = isMirrored && flatStyle.textAlign && MIRRORED_ALIGNMENTS[flatStyle.textAlign];
    const style = [
      styles.text,
      props.style,
      multiplier !== 1 && scaleStyle(flatStyle, multiplier),
      textAlign && { textAlign },
      isMixedScriptLine(props) && READING_ORDER_TRUNCATION,
    ];
    return <ScalingContext value={scaling}>{render({ ...props, style }, ref)}</ScalingContext>;
  };
}

/**
 * Adds what React Native's text does and react-native-web's does not: sizes follow `fontScale`, a text shrinks only by
 * its `flexShrink`, and a `Text`'s left and right alignments swap in a right-to-left layout. The scaling is linear, as
 * on iOS and up to Android 13.
 */
export function emulateNativeText(): void {
  wrapRender(Text, true);
  wrapRender(TextInput, false);
}

const styles = StyleSheet.create({ text: { flexShrink: 0, minWidth: 0 } });
