const MAX_CACHED_RESULT_COUNT = 256;

/**
 * Caches the recent results of the pure function `compute`. The records at one site repeat a few
 * street lines, so the 500 units of a building cost one parse, and their pairs one comparison.
 */
export function memoizeByText<Inputs extends unknown[], Result extends object | string>(
  getKey: (...inputs: Inputs) => string,
  compute: (...inputs: Inputs) => Result,
): (...inputs: Inputs) => Result {
  const resultsByKey = new Map<string, Result>();
  return (...inputs) => {
    const key = getKey(...inputs);
    const cachedResult = resultsByKey.get(key);
    if (cachedResult !== undefined) return cachedResult;
    if (resultsByKey.size === MAX_CACHED_RESULT_COUNT) resultsByKey.clear();
    const result = compute(...inputs);
    resultsByKey.set(key, result);
    return result;
  };
}
