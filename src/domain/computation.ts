/** Work that yields wherever it may be paused, and then returns its result. */
export type Computation<Result> = Generator<undefined, Result, undefined>;

export function runToCompletion<Result>(computation: Computation<Result>): Result {
  let step = computation.next();
  while (!step.done) step = computation.next();
  return step.value;
}
