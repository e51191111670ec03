import { useEffect, useMemo, useState } from 'react';
import type { z } from 'zod';

import { drafts } from '@/services/drafts';

/** A long text is not written anew at every keystroke. */
const KEEP_EVERY = 400;

function keeperOf<T>(name: string) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let latest: T | undefined;
  // A large draft goes to a file, so removing must wait for the write before it.
  let turn: Promise<unknown> = Promise.resolve();
  const inTurn = (work: () => Promise<void>) => void (turn = turn.then(work).catch(console.warn));

  function flush() {
    const value = latest;
    clearTimeout(timer);
    [timer, latest] = [undefined, undefined];
    if (value !== undefined) inTurn(() => drafts.write(name, value));
  }

  return {
    flush,
    keep(value: T) {
      latest = value;
      timer ??= setTimeout(flush, KEEP_EVERY);
    },
    forget() {
      latest = undefined;
      inTurn(() => drafts.remove([name]));
    },
  };
}

export interface KeptDraft<T> {
  /** What was there when the screen opened: undefined while it is being read, null if nothing. */
  restored: T | null | undefined;
  keep: (value: T) => void;
  forget: () => void;
}

/** Keeps an editor's unsaved values on the device, so that they survive a closed app. */
export function useKeptDraft<T>(name: string, schema: z.ZodType<T>): KeptDraft<T> {
  const [restored, setRestored] = useState<T | null>();
  const { flush, ...keeper } = useMemo(() => keeperOf<T>(name), [name]);
  useEffect(() => {
    void drafts.read(name, schema).then((value) => setRestored(value ?? null));
    return flush;
  }, [name, schema, flush]);
  return { restored, ...keeper };
}
