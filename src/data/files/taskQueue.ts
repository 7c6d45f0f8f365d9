export type EnqueueTask = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs its tasks one at a time, in order, whether or not earlier ones fail. */
export function createTaskQueue(): EnqueueTask {
  let lastTask: Promise<void> = Promise.resolve();
  return task => {
    const result = lastTask.then(task);
    // The result is dropped here, so that the queue does not keep a decoded photo in memory.
    lastTask = Promise.allSettled([result]).then(() => undefined);
    return result;
  };
}
