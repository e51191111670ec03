import {
  confirmPasswordReset,
  EmailAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  signInWithEmailAndPassword,
  signOut,
  updatePassword,
  verifyPasswordResetCode,
} from 'firebase/auth';

import { Refusal } from '@domain/refusal';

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

export async function changePassword(current: string, next: string): Promise<void> {
  const login = await currentLogin();
  if (!login?.email) throw new Refusal('common.refusals.signedOut');
  await reauthenticateWithCredential(login, EmailAuthProvider.credential(login.email, current));
  await updatePassword(login, next);
}

export const idToken = async () => (await currentLogin())?.getIdToken();

export async function refreshToken(): Promise<void> {
  await (await currentLogin())?.getIdToken(true);
}

/** The `claimsVersion` that the current token was issued for. */
export async function tokenVersion(): Promise<number> {
  return Number((await (await currentLogin())?.getIdTokenResult())?.claims.version ?? 0);
}

/** How long ago the server issued the current token, by the device's clock. */
export async function tokenAge(): Promise<number> {
  const token = await (await currentLogin())?.getIdTokenResult();
  return token ? Date.now() - Number(token.claims.iat) * 1000 : 0;
}
