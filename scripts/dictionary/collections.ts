export function appendToGroup<Key, Value>(groups: Map<Key, Value[]>, key: Key, value: Value): void {
  const group = groups.get(key);
  if (group) {
    group.push(value);
  } else {
    groups.set(key, [value]);
  }
}

/** Groups `values` by key. Groups and their elements keep the order of first occurrence. */
export function groupValues<Value>(values: Value[], getKey: (value: Value) => string): Value[][] {
  const groups = new Map<string, Value[]>();
  for (const value of values) {
    appendToGroup(groups, getKey(value), value);
  }
  return [...groups.values()];
}
