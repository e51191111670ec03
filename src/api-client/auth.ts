import {
  confirmPasswordReset,
  onAuthStateChanged,
  signInWithEmailAndPassword,
  signOut,
  verifyPasswordResetCode,
} from 'firebase/auth';

import { connection } from './firebase';

export const onLoginChanged = (listener: (userId: string | null) => void) =>
  onAuthStateChanged(connection().auth, (login) => listener(login?.uid ?? null));

export async function logIn(email: string, password: string): Promise<void> {
  await signInWithEmailAndPassword(connection().auth, email, password);
}

export const logOut = () => signOut(connection().auth);

/** The address that a reset code belongs to. */
export const checkResetCode = (code: string) => verifyPasswordResetCode(connection().auth, code);

export const setPassword = (code: string, password: string) =>
  confirmPasswordReset(connection().auth, code, password);

async function currentLogin() {
  const { auth } = connection();
  await auth.authStateReady();
  return auth.currentUser;
}

export const idToken = async () => (await currentLogin())?.getIdToken();

export async function refreshToken(): Promise<void> {
  await (await currentLogin())?.getIdToken(true);
}

/** The `claimsVersion` that the current token was issued for. */
export async function tokenVersion(): Promise<number> {
  return Number((await (await currentLogin())?.getIdTokenResult())?.claims.version ?? 0);
}
