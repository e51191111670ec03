import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { setGlobalOptions } from 'firebase-functions/options';
import { defineSecret, defineString } from 'firebase-functions/params';

import { createFunctions } from './create-functions';
import { smtpMailer } from './mail/smtp-mailer';

const region = defineString('REGION', { description: 'Where the functions run, such as europe-west3.' });
const appUrl = defineString('APP_URL', {
  description: 'The address of the web build; links in mails start with it.',
});
const mailFrom = defineString('MAIL_FROM', {
  description: 'The sender, such as Branchline <intranet@example.com>.',
});
const smtpUrl = defineSecret('SMTP_URL');

setGlobalOptions({ region, secrets: [smtpUrl] });

// Firebase deploys whatever this module exports, and the triggers' names come from the areas.
module.exports = createFunctions(() => {
  const app = initializeApp();
  return {
    db: getFirestore(app),
    auth: getAuth(app),
    mailer: smtpMailer(smtpUrl.value(), mailFrom.value()),
    appUrl: appUrl.value().replace(/\/+$/, ''),
    now: Date.now,
  };
});
