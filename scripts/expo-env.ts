/** Keeps Expo's CLI from look-ups, telemetry and downloads. */
export const offlineExpo = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };
