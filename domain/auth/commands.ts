import { z } from 'zod';

import { command } from '../common/command';
import type { Locale } from '../common/fields';
import { emailAddress } from '../people/user';

const invite = z.object({ token: z.string().min(1).max(200) });

export const authCommands = {
  /** Without `exchange` it only says whose invite this is, so that opening the link changes nothing. */
  'auth.redeemInvite': command('anyone', invite.extend({ exchange: z.boolean() })).returns<{
    email: string;
    locale: Locale;
    resetCode: string | null;
  }>(),
  'auth.requestReset': command('anyone', z.object({ email: emailAddress })).returns(),
  'auth.activate': command('invited', z.object({})).returns(),
  'auth.forgetDevices': command('signedIn', z.object({})).returns(),
};

export type AuthRefusal = 'inviteUnknown' | 'inviteExpired' | 'inviteUsed';
