import type { Computation } from '../domain/computation';

/** One frame at 60 Hz. Touches and renders are handled between slices. */
const SLICE_DURATION_MS = 16;

/** Runs the first slice at once, and the others from timers. Returns the function that cancels the rest. */
export function runInSlices<Result>(computation: Computation<Result>, onResult: (result: Result) => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function runSlice(): void {
    const deadlineMs = performance.now() + SLICE_DURATION_MS;
    let step = computation.next();
    while (!step.done && performance.now() < deadlineMs) step = computation.next();
    if (step.done) onResult(step.value);
    else timer = setTimeout(runSlice, 0);
  }

  runSlice();
  return () => clearTimeout(timer);
}
