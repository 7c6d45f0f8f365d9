/** Caches `compute` per argument object, for as long as that object is reachable. */
export function memoizeByReference<Key extends object, Value>(
  compute: (key: Key) => Value,
): (key: Key) => Value {
  const cache = new WeakMap<Key, Value>();
  return key => {
    if (!cache.has(key)) {
      cache.set(key, compute(key));
    }
    return cache.get(key) as Value;
  };
}

/** Caches the result of the latest call; arguments are compared by identity. */
export function memoizeLastCall<Inputs extends unknown[], Value>(
  compute: (...inputs: Inputs) => Value,
): (...inputs: Inputs) => Value {
  let lastCall: { inputs: Inputs; value: Value } | undefined;
  return (...inputs) => {
    if (!lastCall || lastCall.inputs.some((input, index) => input !== inputs[index])) {
      lastCall = { inputs, value: compute(...inputs) };
    }
    return lastCall.value;
  };
}
