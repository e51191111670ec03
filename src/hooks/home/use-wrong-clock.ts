import { useQuery } from '@tanstack/react-query';

import { HOUR, MINUTE } from '@domain/common/fields';

import { refreshToken, tokenAge } from '@/api-client/auth';

const TOLERANCE = 10 * MINUTE;
const TOKEN_LIFE = HOUR;

/** The login's token carries the server's time. While its age is plausible, the check costs no request. */
async function isClockWrong(): Promise<boolean> {
  const age = await tokenAge();
  if (age > -TOLERANCE && age < TOKEN_LIFE + TOLERANCE) return false;
  await refreshToken();
  return Math.abs(await tokenAge()) > TOLERANCE;
}

/** Whether the device's clock is far wrong. Checked again when the person comes back to the app. */
export const useWrongClock = () =>
  useQuery({ queryKey: ['clock'], queryFn: isClockWrong, refetchOnWindowFocus: 'always', retry: false })
    .data ?? false;
