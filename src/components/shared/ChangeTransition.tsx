import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withSequence, withTiming } from 'react-native-reanimated';

import { durations } from '../../theme';

const PEAK_SCALE = 1.2;

interface ChangeTransitionProps {
  value: string;
  children: ReactNode;
}

/**
 * Enlarges its children briefly each time `value` changes, unless the system asks for reduced motion. In a list's row,
 * give it the item's id as `key`: otherwise a recycled row animates while the list scrolls.
 */
export function ChangeTransition({ value, children }: ChangeTransitionProps): ReactElement {
  const previousValue = useRef(value);
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }), [scale]);

  useEffect(() => {
    if (previousValue.current === value) return;
    previousValue.current = value;
    scale.set(
      withSequence(withTiming(PEAK_SCALE, { duration: durations.fade }), withTiming(1, { duration: durations.move })),
    );
  }, [scale, value]);

  return <Animated.View style={animatedStyle}>{children}</Animated.View>;
}
