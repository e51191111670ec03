import { useState } from 'react';

import { describeError } from '@/lib/errors';

import { usePress } from './use-press';

/** Submits once at a time, and keeps the reason of a failure for the form to show until the next try. */
export function useSubmit(send: () => unknown) {
  const [error, setError] = useState<unknown>(null);
  const { press, busy } = usePress(async () => {
    setError(null);
    try {
      await send();
    } catch (failure) {
      setError(failure);
    }
  });
  return { submit: () => void press(), busy, failure: error ? describeError(error) : null };
}
