import { useQuery } from '@tanstack/react-query';

import { HOUR, MINUTE } from '@domain/common/fields';

import { refreshToken, tokenAge } from '@/api-client/auth';

const TOLERANCE = 10 * MINUTE;
const TOKEN_LIFE = HOUR;

/**
 * The login's token carries the server's time. While its age is plausible, the check costs no request. A clock that is
 * an hour fast makes a fresh token look plausible, so only another new token clears a warning.
 */
async function isClockWrong(warned: boolean): Promise<boolean> {
  const age = await tokenAge();
  if (!warned && age > -TOLERANCE && age < TOKEN_LIFE + TOLERANCE) return false;
  await refreshToken();
  return Math.abs(await tokenAge()) > TOLERANCE;
}

/** Whether the device's clock is far wrong. Checked again when the person comes back to the app. */
export const useWrongClock = () =>
  useQuery({
    queryKey: ['clock'],
    queryFn: ({ client, queryKey }) => isClockWrong(client.getQueryData(queryKey) === true),
    refetchOnWindowFocus: 'always',
    retry: false,
  }).data ?? false;
