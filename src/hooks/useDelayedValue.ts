import { useEffect, useState } from 'react';

/** Returns the previous `value` until the current one has lasted for `delayMs`. */
export function useDelayedValue<Value>(value: Value, delayMs: number): Value {
  const [delayedValue, setDelayedValue] = useState(value);

  useEffect(() => {
    if (value === delayedValue) return;
    const timer = setTimeout(() => setDelayedValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayedValue, delayMs]);

  return delayedValue;
}
