import { AppState } from 'react-native';

/**
 * Calls `start` whenever the app comes to the foreground, and the function it returns when the app leaves.
 * iOS's brief `inactive` state, as under a permission prompt, counts as the foreground.
 */
export function runWhileVisible(start: () => () => void): () => void {
  let stop = AppState.currentState === 'background' ? null : start();
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') stop ??= start();
    if (appState === 'background') {
      stop?.();
      stop = null;
    }
  });
  return () => {
    subscription.remove();
    stop?.();
  };
}
