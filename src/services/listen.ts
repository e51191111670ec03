import type { Update } from '@/api-client/sources';
import { backoff } from '@/lib/backoff';

export interface Listenable<T> {
  listen: (next: (update: Update<T>) => void, fail: (error: unknown) => void) => () => void;
}

export interface Listener {
  restart: () => void;
  stop: () => void;
}

/** Listens until stopped. Firestore ends a listener at its first error; this one subscribes again, with backoff. */
export function keepListening<T>(
  source: Listenable<T>,
  /** `complete` is false until this subscription has heard from the server: before that, Firestore's cache is empty or partial. */
  next: (update: Update<T>, complete: boolean) => void,
  fail: (error: unknown) => void,
): Listener {
  let failures = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribe: (() => void) | undefined;

  function stop() {
    clearTimeout(timer);
    unsubscribe?.();
  }

  function restart() {
    stop();
    let complete = false;
    unsubscribe = source.listen(
      (update) => {
        if (!update.metadata.fromCache) [complete, failures] = [true, 0];
        next(update, complete);
      },
      (error) => {
        timer = setTimeout(restart, backoff(++failures));
        fail(error);
      },
    );
  }

  // Subscribing is work for the same thread, so the screen that asked is drawn first.
  timer = setTimeout(restart);
  return { restart, stop };
}
