export type EnqueueTask = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Keeps the queue from holding on to a result, such as a decoded photo. */
function discardOutcome(): void {}

/** Returns a function that runs its tasks one at a time, in order, whether or not earlier ones fail. */
export function createTaskQueue(): EnqueueTask {
  let lastTask: Promise<void> = Promise.resolve();
  return task => {
    const result = lastTask.then(task);
    lastTask = result.then(discardOutcome, discardOutcome);
    return result;
  };
}
