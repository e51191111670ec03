import { Platform } from 'react-native';

/** Has a browser keep the app's own files, as a phone does anyway. */
export function prepareOfflineStart(): void {
  if (Platform.OS !== 'web' || !('serviceWorker' in navigator)) return;
  navigator.serviceWorker.register('/service-worker.js').catch(console.warn);
}
