import { useEffect, useEffectEvent, useRef, useState } from 'react';

import {
  hasRisen,
  hundredthsPlayed,
  mergeProgress,
  NOTHING_YET,
  type Achievement,
} from '@domain/learning/progress';

import { showError } from '@/lib/feedback';

/** While a video plays, this many seconds of it are the most that a killed app loses. */
const SAVE_EVERY = 10;

/** Adds what a player reports to a lesson's progress. It is saved now and then, at every stop, and the moment it completes. */
export function useWatching(
  saved: Achievement,
  durationSec: number,
  save: ((watched: Achievement) => Promise<void>) | undefined,
) {
  const sitting = useRef({ watched: NOTHING_YET, unsavedSec: 0 });
  const [watched, setWatched] = useState(NOTHING_YET);

  function onStop() {
    if (sitting.current.unsavedSec === 0) return;
    sitting.current.unsavedSec = 0;
    save?.(sitting.current.watched).catch(showError);
  }

  function onPlayed(from: number, to: number) {
    const before = mergeProgress(saved, sitting.current.watched);
    const after = mergeProgress(before, { ...NOTHING_YET, played: hundredthsPlayed(from, to, durationSec) });
    sitting.current = { watched: after, unsavedSec: sitting.current.unsavedSec + to - from };
    if (hasRisen(before, after)) setWatched(after);
    if (after.completed !== before.completed || sitting.current.unsavedSec >= SAVE_EVERY) onStop();
  }

  const leave = useEffectEvent(onStop);
  useEffect(() => () => leave(), []);

  return { progress: mergeProgress(saved, watched), onPlayed, onStop };
}
