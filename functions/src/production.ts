import { join } from 'node:path';

import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onRequest } from 'firebase-functions/https';
import { setGlobalOptions } from 'firebase-functions/options';
import { defineSecret, defineString } from 'firebase-functions/params';

import { createFunctions } from './create-functions';
import { smtpMailer } from './mail/smtp-mailer';
import type { PushSender } from './notifications/push-sender';
import { webServer } from './web/server';

const region = defineString('REGION', { description: 'Where the functions run, such as europe-west3.' });
const appUrl = defineString('APP_URL', {
  description: 'The address of the web build, without a path; links in mails start with it.',
});
const mailFrom = defineString('MAIL_FROM', {
  description: 'The sender, such as Branchline <intranet@example.com>.',
});
const smtpUrl = defineSecret('SMTP_URL');

interface Additions {
  /** Called once a function runs, which is when secrets can be read. */
  pushSender?: () => PushSender;
  /** The secrets that the sender reads. */
  secrets?: (typeof smtpUrl)[];
}

/** The functions on the project's own services, with the operator's settings. */
export function productionFunctions({ pushSender, secrets = [] }: Additions = {}) {
  setGlobalOptions({ region, secrets: [smtpUrl, ...secrets] });
  let serve: ReturnType<typeof webServer> | undefined;

  return {
    ...createFunctions(() => {
      const app = initializeApp();
      return {
        db: getFirestore(app),
        auth: getAuth(app),
        mailer: smtpMailer(smtpUrl.value(), mailFrom.value()),
        pushSender: pushSender?.(),
        appUrl: appUrl.value().replace(/\/+$/, ''),
        now: Date.now,
      };
    }),
    web: onRequest({ invoker: 'public', cors: false, secrets: [] }, (request, response) => {
      serve ??= webServer(join(__dirname, 'web'), appUrl.value());
      serve(request, response);
    }),
  };
}
