import { useRef, useState } from 'react';

import { showError } from '@/lib/feedback';

/** Runs a handler so that a double tap acts once, its promise shows as busy, and its failure is shown. */
export function usePress<Args extends unknown[]>(handler: ((...args: Args) => unknown) | undefined) {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  async function press(...args: Args): Promise<void> {
    if (running.current) return;
    running.current = true;
    try {
      const outcome = handler?.(...args);
      if (!(outcome instanceof Promise)) return;
      setBusy(true);
      await outcome;
    } catch (error) {
      showError(error);
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return { press, busy };
}
