import { ports } from '../../dev/emulator-env';
import { LOOPBACK } from '../../dev/ports';

/** What the SMTP server has received for an address, oldest first. */
export async function mailsTo(address) {
  const mails = await (await fetch(`http://${LOOPBACK}:${ports.inbox}/email`)).json();
  return mails.filter((mail) => mail.envelope.to.some((to) => to.address === address));
}

/** Waits for the nth mail to an address. */
export async function nthMail(address, nth = 1) {
  for (const deadline = Date.now() + 60_000; Date.now() < deadline;) {
    const mail = (await mailsTo(address))[nth - 1];
    if (mail) return { ...mail, link: /https?:\/\/\S+/.exec(mail.text)?.[0] };
    await new Promise((resolve) => setTimeout(resolve, 100));
  }
  throw new Error(`Mail ${nth} to ${address} never arrived`);
}

/** The SMTP server is shared by all tests, so each uses addresses of its own. */
export const freshAddress = (name = 'sample') => `${name}.${crypto.randomUUID().slice(0, 8)}@example.com`;
