export type TaskQueue = {
  /** Runs `task` after every earlier task has settled. */
  enqueue: (task: () => Promise<void>) => Promise<void>;
  waitUntilIdle: () => Promise<void>;
};

export function createTaskQueue(): TaskQueue {
  let tail: Promise<void> = Promise.resolve();
  return {
    enqueue: (task) => {
      const result = tail.then(task);
      // The caller receives the rejection through `result`. Later tasks still run.
      tail = result.catch(() => undefined);
      return result;
    },
    waitUntilIdle: () => tail,
  };
}
