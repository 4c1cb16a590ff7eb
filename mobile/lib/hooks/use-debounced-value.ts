import { useEffect, useState } from 'react';

const DEBOUNCE_MS = 300;

/** Follows `value` once it has stopped changing, so that typing sends one request. */
export const useDebouncedValue = <Value>(value: Value): Value => {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return debouncedValue;
};
