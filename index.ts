import { prepareOfflineStart } from '@/services/offline-start';
import { devicePushGateway } from '@/services/push/device-gateway';
import { startApp } from '@/start-app';

// Expo replaces each of these at build time, and only where it is spelled out in full.
startApp({
  settings: {
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_FUNCTIONS_URL: process.env.EXPO_PUBLIC_FUNCTIONS_URL,
    EXPO_PUBLIC_AUTH_URL: process.env.EXPO_PUBLIC_AUTH_URL,
    EXPO_PUBLIC_FIRESTORE_URL: process.env.EXPO_PUBLIC_FIRESTORE_URL,
  },
  pushGateway: devicePushGateway,
});

prepareOfflineStart();
