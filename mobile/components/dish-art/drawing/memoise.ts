/** Caches `compute` by its arguments, without eviction: use it only for a small, fixed key set. */
export const memoise = <Arguments extends (string | number | boolean)[], Result>(
  compute: (...parameters: Arguments) => Result,
): ((...parameters: Arguments) => Result) => {
  const results = new Map<string, Result>();
  return (...parameters: Arguments): Result => {
    const key = parameters.join();
    const result = results.get(key) ?? compute(...parameters);
    results.set(key, result);
    return result;
  };
};
