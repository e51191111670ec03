import { AppState } from 'react-native';

import type { Outbox } from './engine';

export const isInUse = () => true;

/** A phone breaks off requests in the background, so the outbox tries again when the app returns. */
export function watchSurroundings(outbox: Outbox): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') outbox.wake();
  });
  return () => subscription.remove();
}
