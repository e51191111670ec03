import { ports } from './emulator-env';

import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import type { Services } from '@server/core/context';
import { smtpMailer } from '@server/mail/smtp-mailer';

import { LOOPBACK, PROJECT_ID } from './ports';
import { localPushSender } from './push/sender';

/** The server's services on the emulators, with the local SMTP server and the local push sender. */
export function localServices(projectId = PROJECT_ID): Services {
  const app = initializeApp({ projectId }, projectId);
  const db = getFirestore(app);
  return {
    db,
    auth: getAuth(app),
    mailer: smtpMailer(
      `smtp://${LOOPBACK}:${ports.smtp}?ignoreTLS=true`,
      'Branchline <branchline@example.com>',
    ),
    pushSender: localPushSender(db),
    appUrl: `http://${process.env.BRANCHLINE_HOST ?? 'localhost'}:${ports.app}`,
    now: Date.now,
  };
}
