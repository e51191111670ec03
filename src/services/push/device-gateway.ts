import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { onTeardown } from '../teardown';
import type { PushGateway, ReceivedPush } from './gateway';

function received({ request }: Notifications.Notification, opened: boolean): ReceivedPush {
  const { content, trigger } = request;
  // On iOS, `data` is filled only in the format of Expo's push service. Any other sender's keys are in the payload.
  const path = content.data?.path ?? (trigger && 'payload' in trigger && trigger.payload?.path);
  return {
    title: content.title ?? '',
    body: content.body ?? '',
    path: typeof path === 'string' ? path : '/inbox',
    opened,
  };
}

export const devicePushGateway: PushGateway = {
  async requestPermission() {
    // Android 13 asks the person only once a channel exists.
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync('default', {
        name: 'Branchline',
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
    return (await Notifications.requestPermissionsAsync()).granted ? 'granted' : 'denied';
  },

  // This throws in a build without a push service, and when offline.
  getToken: () =>
    Notifications.getDevicePushTokenAsync().then(
      ({ data }) => String(data),
      () => null,
    ),

  onMessage(listener) {
    const tapped = ({ notification }: Notifications.NotificationResponse) => {
      Notifications.clearLastNotificationResponse();
      listener(received(notification, true));
    };
    const subscriptions = [
      Notifications.addNotificationReceivedListener((notification) =>
        listener(received(notification, false)),
      ),
      Notifications.addNotificationResponseReceivedListener(tapped),
    ];
    const launchedBy = Notifications.getLastNotificationResponse();
    if (launchedBy) tapped(launchedBy);
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};

// On a shared tablet, the next person must find none of these in the tray.
onTeardown(Notifications.dismissAllNotificationsAsync);
