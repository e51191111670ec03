/** Holds the values that were used last, up to a total weight. Without `weigh`, each weighs one. */
export function recentValues<Key, Value>(most: number, weigh: (value: Value) => number = () => 1) {
  const held = new Map<Key, Value>();
  let weight = 0;

  function drop(key: Key): void {
    const value = held.get(key);
    if (value !== undefined) weight -= weigh(value);
    held.delete(key);
  }

  function set(key: Key, value: Value): Value {
    drop(key);
    held.set(key, value);
    weight += weigh(value);
    for (const oldest of held.keys()) {
      if (weight <= most) break;
      drop(oldest);
    }
    return value;
  }

  function get(key: Key): Value | undefined {
    const value = held.get(key);
    return value === undefined ? undefined : set(key, value);
  }

  return { get, set };
}
