import type { Outbox } from './engine';
import { OUTBOX_PREFIX } from './entries';

/** True in one tab at most. */
export const isInUse = () => document.hasFocus();

/** Browser tabs share the stored items, so each shows, and can send, what another has queued. */
export function watchSurroundings(outbox: Outbox): () => void {
  const watching = new AbortController();
  const { signal } = watching;
  const follow = ({ key }: StorageEvent) => {
    if (key?.includes(OUTBOX_PREFIX)) outbox.reload().catch(console.warn);
  };
  window.addEventListener('storage', follow, { signal });
  window.addEventListener('focus', outbox.wake, { signal });
  return () => watching.abort();
}
