import type { Persistence, ReactNativeAsyncStorage } from 'firebase/auth';

// Only the package's React Native build exports this, and the shared types describe the browser's.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}
