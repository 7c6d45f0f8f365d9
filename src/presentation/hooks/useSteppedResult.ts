import { useEffect, useMemo, useState } from 'react';

type Steps<Value> = Generator<void, Value>;

interface Run<Value> {
  steps: Steps<Value>;
  /** Undefined until `steps` has finished. */
  value?: Value;
}

/** Leaves part of a 60 Hz frame for touches and rendering. */
const TIME_SLICE_MS = 10;

function runTimeSlice<Value>(steps: Steps<Value>): Run<Value> {
  const deadline = Date.now() + TIME_SLICE_MS;
  let step = steps.next();
  while (!step.done && Date.now() < deadline) {
    step = steps.next();
  }
  return { steps, value: step.done ? step.value : undefined };
}

/**
 * Runs the generator from `createSteps` in time slices, and returns undefined until it has finished.
 * The first slice runs during render, so short work never shows a loading state.
 */
export function useSteppedResult<Value extends object>(
  createSteps: () => Steps<Value>,
): Value | undefined {
  const firstRun = useMemo(() => runTimeSlice(createSteps()), [createSteps]);
  const [finishedRun, setFinishedRun] = useState<Run<Value>>();

  useEffect(() => {
    if (firstRun.value) {
      return undefined;
    }
    let timeoutId = setTimeout(continueRun, 0);

    function continueRun(): void {
      const run = runTimeSlice(firstRun.steps);
      if (run.value) {
        setFinishedRun(run);
      } else {
        timeoutId = setTimeout(continueRun, 0);
      }
    }

    return () => clearTimeout(timeoutId);
  }, [firstRun]);

  return finishedRun?.steps === firstRun.steps ? finishedRun.value : firstRun.value;
}
