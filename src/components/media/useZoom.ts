import { useWindowDimensions, type ViewStyle } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming, type AnimatedStyle } from 'react-native-reanimated';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

interface Zoom {
  gesture: ComposedGesture;
  animatedStyle: AnimatedStyle<ViewStyle>;
  toggleZoom: () => void;
}

/** Pinch, drag and double-tap gestures for content that fills the window. */
export function useZoom(): Zoom {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  /** Limits `offset` so that the content's edge never moves inside the window. */
  function clampOffset(offset: number, windowLength: number): number {
    'worklet';
    const maxOffset = ((scale.get() - 1) * windowLength) / 2;
    return clamp(offset, -maxOffset, maxOffset);
  }

  function toggleZoom(): void {
    'worklet';
    scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));
    offsetX.set(withTiming(0));
    offsetY.set(withTiming(0));
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
  });
  const pan = Gesture.Pan().onChange(({ changeX, changeY }) => {
    offsetX.set(clampOffset(offsetX.get() + changeX, width));
    offsetY.set(clampOffset(offsetY.get() + changeY, height));
  });
  const doubleTap = Gesture.Tap().numberOfTaps(2).onEnd(toggleZoom);

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offsetX.get(), width) },
      { translateY: clampOffset(offsetY.get(), height) },
      { scale: scale.get() },
    ],
  }));

  return { gesture: Gesture.Simultaneous(pinch, pan, doubleTap), animatedStyle, toggleZoom };
}
