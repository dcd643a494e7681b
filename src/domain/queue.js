/** Returns `enqueue(task)`, which runs tasks one at a time, in order. */
export function createQueue() {
  let last = Promise.resolve();
  return function enqueue(task) {
    const result = last.then(task);
    // The caller gets a failure through `result`; the next task only waits for the end.
    last = Promise.allSettled([result]).then(() => undefined);
    return result;
  };
}
