import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { create } from 'zustand';

import { device } from '@domain/notifications/inbox';

import { callCommand } from '@/api-client/commands';
import { removeDevice, saveDevice } from '@/api-client/notifications';
import { isOnline } from '@/stores/connection';
import { useSession } from '@/stores/session';

import { accountStorage } from '../account-storage';
import { onTeardown } from '../teardown';
import type { PushGateway, PushPermission } from './gateway';

const DEVICE_ID = 'device-id';
const PATIENCE = 2000;

/** Null until the device has answered. */
export const usePushPermission = create<PushPermission | null>(() => null);

/** Makes the app ask the device again. */
export const recheckPush = () => usePushPermission.setState(null);

onTeardown(recheckPush);

/** Asks for permission and saves the token under the signed-in person. */
export async function registerDevice(gateway: PushGateway, userId: string): Promise<void> {
  const permission = await gateway.requestPermission();
  const pushToken = permission === 'granted' ? await gateway.getToken() : null;
  usePushPermission.setState(permission === 'granted' && !pushToken ? 'unavailable' : permission);
  if (useSession.getState().user?.id !== userId) return;
  // Without its device on record, the person gets required reads by mail.
  if (permission === 'denied') return unregisterDevice();
  if (!pushToken) return;

  const stored = accountStorage.get(DEVICE_ID);
  // The rules would refuse a damaged id at every start.
  const id = stored?.endsWith(`_${userId}`) ? stored : `${randomUUID()}_${userId}`;
  await accountStorage.set(DEVICE_ID, id);
  await saveDevice({ id, userId, pushToken, platform: device.shape.platform.parse(Platform.OS) });
}

/** A new password signs the other devices out, so they must get no more pushes. This one registers again. */
export const forgetOtherDevices = () =>
  callCommand('auth.forgetDevices', {}).catch(console.warn).finally(recheckPush);

/** Offline this cannot be done. The server then takes the token away when the next person saves it. */
export async function unregisterDevice(): Promise<void> {
  const id = accountStorage.get(DEVICE_ID);
  if (!id || !isOnline()) return;
  await Promise.race([
    removeDevice(id).catch(console.warn),
    new Promise((resolve) => setTimeout(resolve, PATIENCE)),
  ]);
}
