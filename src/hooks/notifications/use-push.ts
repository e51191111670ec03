import { useLinkTo } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { showNotice } from '@/lib/feedback';
import type { PushGateway, ReceivedPush } from '@/services/push/gateway';
import { registerDevice, usePushPermission } from '@/services/push/registration';
import { onReconnect } from '@/stores/connection';

import { useMe } from '../auth/use-me';
import { isShowing } from './use-showing';

/** Registers this device for the signed-in person, and acts on the pushes that reach it. */
export function usePush(gateway: PushGateway): void {
  const { id } = useMe();
  const linkTo = useLinkTo();
  const unanswered = usePushPermission() === null;

  useEffect(() => {
    const register = () => void registerDevice(gateway, id).catch(console.warn);
    if (unanswered) register();
    // A phone gets no token while it is offline.
    return onReconnect(() => usePushPermission.getState() === 'unavailable' && register());
  }, [gateway, id, unanswered]);

  const receive = useEffectEvent(({ title, body, path, opened }: ReceivedPush) => {
    if (opened) linkTo(path);
    else if (!isShowing(path)) showNotice(title, body, () => linkTo(path));
  });
  useEffect(() => gateway.onMessage((push) => receive(push)), [gateway, id]);
}
