import { noop } from 'es-toolkit/function/noop';

/** Returns a function that runs tasks one at a time, in call order, also after a rejection. */
export function createTaskQueue() {
  let previousTask: Promise<unknown> = Promise.resolve();

  return function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = previousTask.then(task);
    previousTask = result.catch(noop);
    return result;
  };
}
