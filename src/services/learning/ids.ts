import { randomUUID } from 'expo-crypto';

/** For a lesson, card or question: the last twelve digits of a UUID, which are all random. */
export const newPartId = () => randomUUID().slice(-12);
