export function createLazyValue<Value extends object>(createValue: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= createValue());
}

/** Computes a value once per key object, and releases it with that object. */
export function memoizeByObject<Key extends object, Value extends object>(
  createValue: (key: Key) => Value
): (key: Key) => Value {
  const values = new WeakMap<Key, Value>();
  return (key) => {
    const value = values.get(key) ?? createValue(key);
    values.set(key, value);
    return value;
  };
}
