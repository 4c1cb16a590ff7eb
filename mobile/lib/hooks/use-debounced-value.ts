import { useEffect, useState } from 'react';

const DEBOUNCE_MS = 300;

/** Follows `value` once it has been unchanged for `delayMs`. */
export const useDebouncedValue = <Value>(value: Value, delayMs: number = DEBOUNCE_MS): Value => {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return debouncedValue;
};
