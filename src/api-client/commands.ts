import { getFunctions, httpsCallableFromURL } from 'firebase/functions';
import { z } from 'zod';

import type { CommandInput, CommandName, CommandResult } from '@domain/commands';
import { Refusal, type RefusalKey } from '@domain/refusal';

import { refreshToken } from './auth';
import { connection } from './firebase';

const TIME_LIMIT = 30_000;

/** A refusal as the server sends it. */
export const sentRefusal = z
  .object({
    key: z.custom<RefusalKey>((key) => typeof key === 'string'),
    params: z.record(z.string(), z.union([z.string(), z.number()])),
  })
  .transform(({ key, params }) => new Refusal(key, params));

const refusedCall = z.object({ details: sentRefusal });

/** Calls a command. A "no" from the server is thrown as a `Refusal`. */
export async function callCommand<Name extends CommandName>(
  name: Name,
  input: CommandInput<Name>,
  timeout = TIME_LIMIT,
): Promise<CommandResult<Name>> {
  const { app, auth, settings } = connection();
  const call = httpsCallableFromURL<unknown, CommandResult<Name>>(
    getFunctions(app),
    `${settings.functionsUrl}/command`,
    { timeout },
  );
  // The SDK would send a field that is undefined as null.
  const request: unknown = JSON.parse(JSON.stringify({ name, input }));
  const attempt = () =>
    call(request).then(
      ({ data }) => data,
      (error: unknown) => Promise.reject(refusedCall.safeParse(error).data?.details ?? error),
    );

  await auth.authStateReady();
  try {
    return await attempt();
  } catch (error) {
    if (!(error instanceof Refusal && error.key === 'common.refusals.staleToken')) throw error;
    await refreshToken();
    return attempt();
  }
}
