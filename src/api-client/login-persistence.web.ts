import { browserLocalPersistence } from 'firebase/auth';

export const loginPersistence = () => browserLocalPersistence;
