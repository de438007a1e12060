/** Returns a function that starts an async `operation` once all earlier ones have settled. */
export function createOperationQueue() {
  let lastOperation = Promise.resolve();

  return function enqueueOperation(operation) {
    lastOperation = lastOperation.then(operation, operation);
    return lastOperation;
  };
}
