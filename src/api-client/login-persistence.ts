import { getReactNativePersistence } from 'firebase/auth';

import { secureStorage } from './secure-storage';

export const loginPersistence = () => getReactNativePersistence(secureStorage);
