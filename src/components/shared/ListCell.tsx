import { useLayoutEffect, useRef, type ReactElement, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

type ListCellProps = Pick<ViewProps, 'onLayout' | 'style' | 'children'> & { ref?: Ref<View> };

/**
 * A FlashList cell that drops layout events from before its list changed. FlashList throws for one that names an
 * index past the end, which happens when a list shrinks as its screen comes back into view.
 */
export function ListCell({ ref, onLayout, style, children }: ListCellProps): ReactElement {
  const currentOnLayout = useRef(onLayout);

  useLayoutEffect(() => {
    currentOnLayout.current = onLayout;
    return () => {
      currentOnLayout.current = undefined;
    };
  }, [onLayout]);

  return (
    <View ref={ref} style={style} onLayout={(event) => currentOnLayout.current?.(event)}>
      {children}
    </View>
  );
}
