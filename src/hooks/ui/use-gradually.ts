import { startTransition, useEffect, useState } from 'react';

/** A count that climbs to `total` a `step` at a time, so that the start of something long shows before the rest is drawn. */
export function useGradually(total: number, step: number): number {
  const [count, setCount] = useState(step);
  useEffect(() => {
    if (count >= total) return;
    const timer = setTimeout(() => startTransition(() => setCount(count + step)));
    return () => clearTimeout(timer);
  }, [count, total, step]);
  return count;
}
