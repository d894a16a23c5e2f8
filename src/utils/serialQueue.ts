export type SerialQueue = <T>(operation: () => Promise<T>) => Promise<T>;

/** Runs operations one at a time in call order. A rejection reaches only its own caller. */
export function createSerialQueue(): SerialQueue {
  let tail: Promise<unknown> = Promise.resolve();
  return operation => {
    const result = tail.then(operation);
    tail = result.catch(() => undefined);
    return result;
  };
}
