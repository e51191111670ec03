import { useQuery } from '@tanstack/react-query';

import { checkResetCode, logIn, setPassword } from '@/api-client/auth';
import { callCommand } from '@/api-client/commands';
import { usePreferences } from '@/lib/preferences';
import { runCommand } from '@/services/commands';
import { forgetOtherDevices } from '@/services/push/registration';

import type { Loading } from '../data/use-live';

/** A link from a mail that lets one address choose a password. */
export interface PasswordLink {
  email: Loading<string>;
  /** Sets the password and signs in. */
  choose: (email: string, password: string) => Promise<void>;
}

function usePasswordLink(
  secret: string,
  whose: () => Promise<string>,
  resetCode: () => Promise<string>,
  onSignedIn?: () => unknown,
): PasswordLink {
  return {
    email: useQuery({
      queryKey: ['password-link', secret],
      queryFn: whose,
      retry: false,
      staleTime: Infinity,
      gcTime: 0,
    }),
    async choose(email, password) {
      await setPassword(await resetCode(), password);
      await logIn(email, password);
      onSignedIn?.();
    },
  };
}

export const useResetLink = (code: string) =>
  usePasswordLink(
    code,
    () => checkResetCode(code),
    async () => code,
    forgetOtherDevices,
  );

export const useInviteLink = (token: string) =>
  usePasswordLink(
    token,
    async () => {
      const { email, locale } = await callCommand('auth.redeemInvite', { token, exchange: false });
      usePreferences.setState({ locale });
      return email;
    },
    async () => (await runCommand('auth.redeemInvite', { token, exchange: true })).resetCode ?? '',
  );
