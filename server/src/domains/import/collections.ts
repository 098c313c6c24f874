import { setImmediate } from 'node:timers/promises';

const TIME_SLICE_MS = 4;

/** Runs `callback` for each item, yielding to the event loop so that other requests are served. */
export async function forEachYielding<Item>(
  items: Iterable<Item>,
  callback: (item: Item) => void,
): Promise<void> {
  let sliceStartMs = performance.now();
  for (const item of items) {
    callback(item);
    if (performance.now() - sliceStartMs > TIME_SLICE_MS) {
      await setImmediate();
      sliceStartMs = performance.now();
    }
  }
}

export function getOrInsert<Key, Value>(
  map: { get: (key: Key) => Value | undefined; set: (key: Key, value: Value) => unknown },
  key: Key,
  createValue: () => NoInfer<Value>,
): Value {
  let value = map.get(key);
  if (value === undefined) {
    value = createValue();
    map.set(key, value);
  }
  return value;
}

/** Both bounds are inclusive. */
export function listIntegers(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_item, index) => first + index);
}
