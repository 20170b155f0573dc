import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  /** Called without the press event, so that a handler with optional parameters can be passed directly. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role by default, and visible feedback while pressed. */
export function Touchable({ role = 'button', onPress, style, ...pressableProps }: TouchableProps): ReactElement {
  return (
    <Pressable
      {...pressableProps}
      role={role}
      onPress={() => onPress?.()}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 } });
