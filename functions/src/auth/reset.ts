import { z } from 'zod';

import type { User } from '@domain/people/user';

import type { Context } from '../core/context';
import { defineMail } from '../mail/queue';
import { ensureLogin } from '../people/login';
import { findUser } from '../people/records';
import { resetLetter } from './letters';

/** A fresh code for `confirmPasswordReset`. Firebase hands it out only inside a link to its own page. */
export async function newResetCode(ctx: Context, person: User): Promise<string> {
  await ensureLogin(ctx, person);
  const code = new URL(await ctx.auth.generatePasswordResetLink(person.email)).searchParams.get('oobCode');
  if (!code) throw new Error('The reset link from Firebase holds no code');
  return code;
}

export const resetMail = defineMail('reset', z.object({}), async (ctx, to) => {
  const person = await findUser(ctx, to.id);
  if (person?.status !== 'active' || person.email !== to.email) return null;
  const code = await newResetCode(ctx, person);
  return resetLetter[to.locale](`${ctx.appUrl}/reset/${encodeURIComponent(code)}`);
});
