import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { orderBy, where } from 'firebase/firestore';
import { z } from 'zod';

import { inboxEntry, type InboxEntry } from '@domain/notifications/inbox';
import { notices } from '@domain/notifications/notices';

import { personSource } from '@/api-client/directory';
import { listSource } from '@/api-client/sources';
import { usePreferences } from '@/lib/preferences';
import { keepListening } from '@/services/listen';
import type { PushGateway, ReceivedPush } from '@/services/push/gateway';
import { useSession } from '@/stores/session';

/** Store "denied" under this key to see the app with push refused. */
const PERMISSION = 'dev:push-permission';
const TOKEN = 'dev:push-token';

const pushedEntry = inboxEntry.extend({ pushedAt: z.record(z.string(), z.number()).default({}) });

/** Like a real token, it belongs to the device and outlives signing out. */
async function getToken(): Promise<string> {
  const token = (await AsyncStorage.getItem(TOKEN)) ?? `local-${randomUUID()}`;
  await AsyncStorage.setItem(TOKEN, token);
  return token;
}

async function pushOf({ kind, subject, actorId, path }: InboxEntry): Promise<ReceivedPush> {
  const actor = actorId
    ? await personSource(actorId)
        .read()
        .catch(() => null)
    : null;
  const text = notices[kind][usePreferences.getState().locale]({ subject, actor: actor?.displayName ?? '' });
  return { ...text, path, opened: false };
}

export const localPushGateway: PushGateway = {
  requestPermission: async () =>
    (await AsyncStorage.getItem(PERMISSION)) === 'denied' ? 'denied' : 'granted',
  getToken,
  onMessage(listener) {
    const unread = listSource({
      path: 'inbox',
      key: ['pushed'],
      schema: pushedEntry,
      constraints: [
        where('userId', '==', useSession.getState().user?.id),
        where('read', '==', false),
        orderBy('createdAt', 'desc'),
      ],
      limit: 20,
    });
    let latest = Date.now();
    async function deliver(entries: z.infer<typeof pushedEntry>[]) {
      const token = (await AsyncStorage.getItem(TOKEN)) ?? '';
      const timeOf = ({ pushedAt }: (typeof entries)[number]) => pushedAt[token] ?? 0;
      const fresh = entries.filter((entry) => timeOf(entry) > latest);
      latest = Math.max(latest, ...fresh.map(timeOf));
      for (const entry of fresh.reverse()) listener(await pushOf(entry));
    }
    return keepListening(
      unread,
      ({ data }) => void deliver(data),
      () => undefined,
    ).stop;
  },
};
