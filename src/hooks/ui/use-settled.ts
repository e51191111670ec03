import { useEffect, useState } from 'react';

/** A value once it has stopped changing for `delay` milliseconds. */
export function useSettled<T>(value: T, delay = 250, initial = value): T {
  const [settled, setSettled] = useState(initial);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), delay);
    return () => clearTimeout(timer);
  }, [value, delay]);
  return settled;
}
