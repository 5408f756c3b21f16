/** Returns `enqueue(operation)`, which runs operations one at a time and settles as each does. */
export function createSerialQueue() {
  let lastOperation = Promise.resolve();
  return function enqueue(operation) {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => {});
    return result;
  };
}
