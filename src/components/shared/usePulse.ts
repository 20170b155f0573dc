import { useEffect } from 'react';
import { cancelAnimation, useSharedValue, withRepeat, withTiming, type SharedValue } from 'react-native-reanimated';

/** A value that loops from 0 to 1 and back. Reanimated holds it still when the system asks for reduced motion. */
export function usePulse(durationMs: number): SharedValue<number> {
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withRepeat(withTiming(1, { duration: durationMs }), -1, true));
    return () => cancelAnimation(progress);
  }, [progress, durationMs]);

  return progress;
}
