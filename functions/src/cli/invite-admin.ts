import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';

import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import { INVITE_DAYS } from '@domain/auth/credentials';
import { locale, MINUTE } from '@domain/common/fields';
import { displayName, emailAddress } from '@domain/people/user';

import type { Context } from '../core/context';
import { invitePerson, resendInvite } from '../people/invite';
import { findByEmail, findUser } from '../people/records';
import { runCli } from './run';

const USAGE = 'Usage: npm run admin:invite -- --project ID --email ADDRESS --name NAME [--language en|de]';

const options = z.object({
  project: z.string().min(1),
  email: emailAddress,
  name: displayName,
  language: locale.default('en'),
});

function readOptions() {
  const text = { type: 'string' } as const;
  const { values } = parseArgs({ options: { project: text, email: text, name: text, language: text } });
  const { data, error } = options.safeParse(values);
  if (data) return data;
  const names = new Set(error.issues.map(({ path }) => `--${path.join()}`));
  throw new Error(`Missing or not valid: ${[...names].join(', ')}\n${USAGE}`);
}

/** The deployed functions send the mail, so this computer needs neither the SMTP secret nor the app's address. */
function connect(projectId: string): Context {
  const app = initializeApp({ projectId });
  const mailer = { send: () => Promise.reject(new Error('This command only queues mail')) };
  return { db: getFirestore(app), auth: getAuth(app), mailer, appUrl: '', now: Date.now, areas: [] };
}

async function awaitDelivery(ctx: Context, userId: string): Promise<void> {
  for (const deadline = Date.now() + 2 * MINUTE; Date.now() < deadline; await sleep(1000)) {
    const state = (await findUser(ctx, userId))?.inviteState;
    if (state === 'queued') continue;
    if (state !== 'failed') return;
    const { docs } = await ctx.db.collection('mail').where('to.id', '==', userId).limit(1).get();
    throw new Error(`The mail could not be sent: ${docs[0]?.get('error')}\nCheck SMTP_URL and MAIL_FROM.`);
  }
  throw new Error('The invitation is stored, but nothing has sent it. Are the functions deployed?');
}

runCli(async () => {
  const { project, email, name, language } = readOptions();
  const ctx = connect(project);
  const known = (await findByEmail(ctx, [email])).get(email);
  if (known && !(known.status === 'invited' && known.roles.includes('admin'))) {
    throw new Error(`${email} already has an account. An admin can change its roles in the app.`);
  }
  if (known) await resendInvite(ctx, { userId: known.id });
  const details = { email, displayName: name, locationId: null, locale: language };
  const userId = known?.id ?? (await invitePerson(ctx, { ...details, roles: ['admin'] }, null)).userId;
  await awaitDelivery(ctx, userId);
  console.log(`The invitation was sent to ${email}. Its link works for ${INVITE_DAYS} days.`);
});
