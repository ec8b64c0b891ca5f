/** Returns a getter that calls `buildValue` once for each owner, such as a database. */
export function memoizeByOwner<Owner extends object, Value>(
  buildValue: (owner: Owner) => Value,
): (owner: Owner) => Value {
  const values = new WeakMap<Owner, Value>();
  return owner => {
    const value = values.get(owner) ?? buildValue(owner);
    values.set(owner, value);
    return value;
  };
}
