import { z } from 'zod';

const address = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, ''));

/** Left out, the Firebase SDK uses the project's own service. */
const optionalAddress = z.preprocess((value) => value || undefined, address.optional());

const schema = z.object({
  EXPO_PUBLIC_FIREBASE_API_KEY: z.string().min(1),
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: z.string().min(1),
  EXPO_PUBLIC_FUNCTIONS_URL: address,
  EXPO_PUBLIC_AUTH_URL: optionalAddress,
  EXPO_PUBLIC_FIRESTORE_URL: optionalAddress,
});

export type RawSettings = Partial<Record<keyof typeof schema.shape, string>>;

export interface Settings {
  apiKey: string;
  projectId: string;
  functionsUrl: string;
  authUrl?: string;
  firestoreUrl?: string;
}

/** The settings, or the names of those that are missing or malformed. */
export function readSettings(raw: RawSettings): { settings: Settings | null; missing: string[] } {
  const { data, error } = schema.safeParse(raw);
  if (error)
    return { settings: null, missing: [...new Set(error.issues.map(({ path }) => String(path[0])))] };
  const settings = {
    apiKey: data.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: data.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    functionsUrl: data.EXPO_PUBLIC_FUNCTIONS_URL,
    authUrl: data.EXPO_PUBLIC_AUTH_URL,
    firestoreUrl: data.EXPO_PUBLIC_FIRESTORE_URL,
  };
  return { settings, missing: [] };
}
