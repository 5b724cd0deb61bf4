type RunExclusive = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** The rejection handler of a best-effort task that runs again later or reports elsewhere. */
export function ignoreError(): void {}

/** Returns a function that runs tasks one at a time, in call order. */
export function createTaskQueue(): RunExclusive {
  let lastTask: Promise<unknown> = Promise.resolve();
  return task => {
    const result = lastTask.then(task);
    lastTask = result.catch(ignoreError);
    return result;
  };
}

/** Returns a function that runs `task`. All calls made during one run share the next run. */
export function coalesceCalls(task: () => Promise<void>): () => Promise<void> {
  const runExclusive = createTaskQueue();
  let nextRun: Promise<void> | null = null;
  return () => {
    nextRun ??= runExclusive(() => {
      nextRun = null;
      return task();
    });
    return nextRun;
  };
}
