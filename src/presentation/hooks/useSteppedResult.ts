import { useEffect, useState } from 'react';

type StepFactory<Value> = () => Generator<void, Value>;

/** Leaves part of a 60 Hz frame for touches and rendering. */
const TIME_SLICE_MS = 10;

/**
 * Runs the generator from `createSteps` in time slices, and returns undefined until it has finished.
 * It starts again when the identity of `createSteps` changes.
 */
export function useSteppedResult<Value>(createSteps: StepFactory<Value>): Value | undefined {
  const [result, setResult] = useState<{ createSteps: StepFactory<Value>; value: Value }>();

  useEffect(() => {
    const steps = createSteps();
    let timeoutId = setTimeout(runTimeSlice, 0);

    function runTimeSlice(): void {
      const deadline = Date.now() + TIME_SLICE_MS;
      let step = steps.next();
      while (!step.done && Date.now() < deadline) {
        step = steps.next();
      }
      if (step.done) {
        setResult({ createSteps, value: step.value });
      } else {
        timeoutId = setTimeout(runTimeSlice, 0);
      }
    }

    return () => clearTimeout(timeoutId);
  }, [createSteps]);

  return result?.createSteps === createSteps ? result.value : undefined;
}
