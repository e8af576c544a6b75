export type EnqueueTask = <Result>(
  task: () => Promise<Result>,
) => Promise<Result>;

/** Creates a FIFO queue that runs one task at a time. A rejection does not stop it. */
export function createTaskQueue(): EnqueueTask {
  let tail: Promise<unknown> = Promise.resolve();
  return task => {
    const result = tail.then(task);
    tail = result.catch(() => undefined);
    return result;
  };
}
