/** Returns a function that runs its tasks one at a time. A failed task does not stop later ones. */
export const createTaskQueue = () => {
  let lastTask: Promise<unknown> = Promise.resolve();
  return <Result>(task: () => Promise<Result>) => {
    const result = lastTask.then(task);
    lastTask = result.catch(() => undefined);
    return result;
  };
};
