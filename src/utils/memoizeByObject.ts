/** Remembers each result for as long as its argument exists. The argument must never change. */
export function memoizeByObject<Argument extends object, Result>(
  computeResult: (argument: Argument) => Result,
): (argument: Argument) => Result {
  const results = new WeakMap<Argument, Result>();
  return argument => {
    let result = results.get(argument);
    if (result === undefined) {
      result = computeResult(argument);
      results.set(argument, result);
    }
    return result;
  };
}
