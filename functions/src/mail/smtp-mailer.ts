import type { Mailer } from './mail-kind';

const TIME_LIMIT = 20_000;

/** Sends through the server in `url`, such as `smtps://user:password@mail.example.com`. */
export function smtpMailer(url: string, from: string): Mailer {
  return {
    async send(message) {
      // Loaded on demand: most functions never send mail, and every import lengthens a cold start.
      const { createTransport } = await import('nodemailer');
      const limits = {
        connectionTimeout: TIME_LIMIT,
        greetingTimeout: TIME_LIMIT,
        socketTimeout: TIME_LIMIT,
      };
      await createTransport({ url, ...limits }).sendMail({ ...message, from });
    },
  };
}
