export type Serial = <T>(task: () => Promise<T>) => Promise<T>;

/** For the failure of work that is tried again later, or that nothing depends on. */
export function ignore(): undefined {
  return undefined;
}

/** Runs tasks one at a time, in the order given. */
export function createSerial(): Serial {
  let last: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = result.catch(ignore);
    return result;
  };
}
