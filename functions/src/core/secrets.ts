import { createHash, randomBytes } from 'node:crypto';

/** A secret that is safe inside a URL. */
export const newSecret = () => randomBytes(24).toString('hex');

/** What is stored in a secret's place. */
export const hashOf = (secret: string) => createHash('sha256').update(secret).digest('hex');
