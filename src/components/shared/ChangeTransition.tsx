import type { ReactElement, ReactNode } from 'react';
import Animated, { LayoutAnimationConfig, ZoomIn } from 'react-native-reanimated';

interface ChangeTransitionProps {
  value: string;
  children: ReactNode;
}

/**
 * Zooms its children in each time `value` changes, unless the system asks for reduced motion. In a list's row,
 * give it the item's id as `key`: otherwise a recycled row animates while the list scrolls.
 */
export function ChangeTransition({ value, children }: ChangeTransitionProps): ReactElement {
  return (
    <LayoutAnimationConfig skipEntering>
      <Animated.View key={value} entering={ZoomIn}>
        {children}
      </Animated.View>
    </LayoutAnimationConfig>
  );
}
