import type { Outbox } from './engine';
import { OUTBOX_PREFIX } from './entries';

/** Browser tabs share the stored items, so each shows, and can send, what another has queued. */
export function watchSurroundings(outbox: Outbox): () => void {
  const follow = ({ key }: StorageEvent) => {
    if (key?.includes(OUTBOX_PREFIX)) outbox.reload().catch(console.warn);
  };
  window.addEventListener('storage', follow);
  return () => window.removeEventListener('storage', follow);
}
