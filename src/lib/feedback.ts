import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';
import Toast, { type ToastShowParams } from 'react-native-toast-message';

import { describeError } from './errors';

/** A light tick under the finger. */
export function tick(): void {
  if (Platform.OS !== 'web') void Haptics.selectionAsync();
}

function buzz(type: Haptics.NotificationFeedbackType): void {
  if (Platform.OS !== 'web') void Haptics.notificationAsync(type);
}

/** A toast that has shown for less than this has not been read. */
const GLANCE = 1000;

let latest: { toast: ToastShowParams; at: number } | undefined;

function show(toast: ToastShowParams): void {
  latest = { toast, at: performance.now() };
  Toast.show(toast);
}

/** A sheet that closes takes its toast along. This shows it again beneath. */
export function keepUnreadToast(): void {
  if (latest && performance.now() - latest.at < GLANCE) Toast.show(latest.toast);
}

export function showSuccess(message: string): void {
  buzz(Haptics.NotificationFeedbackType.Success);
  show({ type: 'success', text1: message, visibilityTime: 3000 });
}

export function showError(error: unknown): void {
  buzz(Haptics.NotificationFeedbackType.Error);
  show({ type: 'error', text1: describeError(error), visibilityTime: 7000 });
}

export function showNotice(title: string, body: string, open: () => void): void {
  show({ type: 'info', text1: title, text2: body, onPress: open, visibilityTime: 5000 });
}
