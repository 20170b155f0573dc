import type { AppStore, RootState } from '.';

/**
 * Runs `effect` now and whenever the selected value changes, like `useEffect` outside React.
 * The function that `effect` returns runs before the next one, and when the observer is stopped.
 */
export function observeStore<Value>(
  store: AppStore,
  select: (state: RootState) => Value,
  effect: (value: Value) => (() => void) | void,
): () => void {
  let value = select(store.getState());
  let cleanUp = effect(value);
  const unsubscribe = store.subscribe(() => {
    const nextValue = select(store.getState());
    if (nextValue === value) return;
    value = nextValue;
    cleanUp?.();
    cleanUp = effect(value);
  });
  return () => {
    unsubscribe();
    cleanUp?.();
  };
}
