import { noop } from 'es-toolkit';

/** Work with the same key runs one piece after another. */
export function createTurnsByKey() {
  const lastOf = new Map<string, Promise<void>>();
  return <Result>(key: string, work: () => Promise<Result>): Promise<Result> => {
    const result = (lastOf.get(key) ?? Promise.resolve()).then(work);
    const last = result.then(noop, noop).then(() => {
      if (lastOf.get(key) === last) lastOf.delete(key);
    });
    lastOf.set(key, last);
    return result;
  };
}
