/** Code-unit order, which matches SQLite's and does not depend on the locale. */
export const compareStrings = (a: string, b: string) => {
  if (a === b) return 0;
  return a < b ? -1 : 1;
};

export const groupBy = <Value, Key>(values: Iterable<Value>, getKey: (value: Value) => Key) => {
  const groups = new Map<Key, [Value, ...Value[]]>();
  for (const value of values) {
    const key = getKey(value);
    const group = groups.get(key);
    if (group) group.push(value);
    else groups.set(key, [value]);
  }
  return groups;
};

/** The integers from `first` to `last`, both included. */
export const createRange = (first: number, last: number) =>
  Array.from({ length: last - first + 1 }, (_, index) => first + index);
