import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { startApp } from '@/start-app';

import { LOOPBACK, settingsFor } from './ports';
import { localPushGateway } from './push/gateway';

// The emulators are wherever the app itself was loaded from.
const source = new URL(
  Platform.OS === 'web' ? window.location.href : `http://${Constants.expoConfig?.hostUri}`,
);

startApp({
  settings: settingsFor(source.hostname === 'localhost' ? LOOPBACK : source.hostname, Number(source.port)),
  pushGateway: localPushGateway,
});
