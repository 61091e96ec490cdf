const MAX_ENTRY_COUNT = 1000;

/** Caches the results of a pure function, which callers must not mutate. A full cache is emptied. */
export function memoize<Arguments extends (string | null)[], Result>(
  compute: (...args: Arguments) => Result,
): (...args: Arguments) => Result {
  const resultsByKey = new Map<string, Result>();
  return (...args) => {
    const key = JSON.stringify(args);
    let result = resultsByKey.get(key);
    if (result === undefined) {
      if (resultsByKey.size >= MAX_ENTRY_COUNT) {
        resultsByKey.clear();
      }
      result = compute(...args);
      resultsByKey.set(key, result);
    }
    return result;
  };
}
