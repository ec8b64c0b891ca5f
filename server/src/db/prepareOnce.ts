import type {Database} from './client.ts';

/** Returns a getter that builds a prepared query or a cache once per owner, for hot paths. */
export function prepareOnce<Value, Owner extends object = Database>(
  buildValue: (owner: Owner) => Value,
): (owner: Owner) => Value {
  const values = new WeakMap<Owner, Value>();
  return owner => {
    const value = values.get(owner) ?? buildValue(owner);
    values.set(owner, value);
    return value;
  };
}
