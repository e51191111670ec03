import { useDeferredValue, useEffect, useLayoutEffect } from 'react';
import { Platform } from 'react-native';

import { useMe } from '@/hooks/auth/use-me';
import { usePush } from '@/hooks/notifications/use-push';
import { openOutbox } from '@/services/outbox/outbox';
import type { PushGateway } from '@/services/push/gateway';

import { allowed } from './area';
import { areas } from './areas';
import { preloadScreens } from './lazy-screen';

/** Lets Home load first. */
const PRELOAD_AFTER = 1000;

const work = areas.flatMap((area) => area.background ?? []);
const outboxKinds = areas.flatMap((area) => area.outbox ?? []);

function Work({ useWork }: { useWork: () => unknown }) {
  useWork();
  return null;
}

/** What goes on while someone is signed in, whichever screen is open. */
export function Background({ pushGateway }: { pushGateway: PushGateway }) {
  usePush(pushGateway);
  useEffect(() => {
    // A phone has all the code already.
    if (Platform.OS !== 'web') return;
    const timer = setTimeout(() => preloadScreens().catch(console.warn), PRELOAD_AFTER);
    return () => clearTimeout(timer);
  }, []);
  const { id, roles } = useMe();
  // Before the screens' effects, which may queue something.
  useLayoutEffect(() => openOutbox(id, outboxKinds), [id]);
  const homeIsDrawn = useDeferredValue(true, false);
  if (!homeIsDrawn) return null;
  // Losing a role empties the mirror, so the work starts afresh when roles change.
  return allowed(work, roles).map(({ useWork }, index) => (
    <Work key={`${roles.join()}${index}`} useWork={useWork} />
  ));
}
