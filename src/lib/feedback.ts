import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';
import Toast from 'react-native-toast-message';

import { describeError } from './errors';

/** A light tick under the finger. */
export function tick(): void {
  if (Platform.OS !== 'web') void Haptics.selectionAsync();
}

function buzz(type: Haptics.NotificationFeedbackType): void {
  if (Platform.OS !== 'web') void Haptics.notificationAsync(type);
}

export function showSuccess(message: string): void {
  buzz(Haptics.NotificationFeedbackType.Success);
  Toast.show({ type: 'success', text1: message, visibilityTime: 3000 });
}

export function showError(error: unknown): void {
  buzz(Haptics.NotificationFeedbackType.Error);
  Toast.show({ type: 'error', text1: describeError(error), visibilityTime: 7000 });
}

export function showNotice(title: string, body: string, open: () => void): void {
  Toast.show({ type: 'info', text1: title, text2: body, onPress: open, visibilityTime: 5000 });
}
