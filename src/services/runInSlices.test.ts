import type { Computation } from '../domain/computation';
import { runInSlices } from './runInSlices';

const STEP_DURATION_MS = 10;

let takenStepCount: number;

beforeEach(() => {
  jest.useFakeTimers();
  takenStepCount = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => takenStepCount * STEP_DURATION_MS);
});

function* takeSteps(stepCount: number): Computation<string> {
  while (takenStepCount < stepCount) {
    takenStepCount += 1;
    yield;
  }
  return 'result';
}

test('a computation that fits in one slice gives its result at once', () => {
  const onResult = jest.fn();

  runInSlices(takeSteps(1), onResult);

  expect(onResult).toHaveBeenCalledWith('result');
});

test('a slice ends with the first step that passes 16 ms', () => {
  runInSlices(takeSteps(100), jest.fn());

  expect(takenStepCount).toBe(2);
});

test('a long computation gives its result once, from a later slice', () => {
  const onResult = jest.fn();
  runInSlices(takeSteps(100), onResult);

  jest.runAllTimers();

  expect(onResult.mock.calls).toEqual([['result']]);
});

test('a cancelled computation takes no more steps', () => {
  const cancel = runInSlices(takeSteps(100), jest.fn());

  cancel();
  jest.runAllTimers();

  expect(takenStepCount).toBe(2);
});
