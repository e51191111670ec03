import { nthMail } from '../../support/mailbox';
import { button, field, text } from './test';

/** From an admin's Home to the people list, with the person invited as a member. */
export async function inviteThroughScreens(page, { email, displayName }, beforeSending = async () => {}) {
  await page.getByRole('button', { name: /^People/ }).click();
  await button(page, 'Invite someone').click();
  await field(page, 'E-mail address').fill(email);
  await field(page, 'Name').fill(displayName);
  await beforeSending();
  await button(page, 'Send invitation').click();
  await text(page, `${displayName} has been invited.`).waitFor();
}

/** Follows the link in the person's first mail as far as Home. */
export async function acceptInvite(page, { email, displayName, password }) {
  await page.goto((await nthMail(email)).link);
  await field(page, 'New password').fill(password);
  await button(page, 'Set password and sign in').click();
  await text(page, new RegExp(`Good .*, ${displayName}`)).waitFor();
}
