/** Lists each of `values`, in input order, under every key that `getKeys` returns for it. */
export function createMultimap<Key, Value>(
  values: Iterable<Value>,
  getKeys: (value: Value) => Key[],
): Map<Key, Value[]> {
  const multimap = new Map<Key, Value[]>();
  for (const value of values) {
    for (const key of getKeys(value)) {
      const bucket = multimap.get(key);
      if (bucket) {
        bucket.push(value);
      } else {
        multimap.set(key, [value]);
      }
    }
  }
  return multimap;
}
