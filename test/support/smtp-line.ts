import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

import { onTestFinished } from 'vitest';

import { smtpMailer } from '@server/mail/smtp-mailer';

import { ports } from '../../dev/emulator-env';
import { LOOPBACK } from '../../dev/ports';

/** The real mailer on a line to the shared SMTP server that one test can cut. */
export async function smtpLine() {
  const line = { up: true, connections: 0 };
  const relay = createServer((socket) => {
    line.connections += 1;
    if (line.up) pipeline(socket, connect(ports.smtp, LOOPBACK), socket, () => undefined);
    else socket.resetAndDestroy();
  });
  await once(relay.listen(0, LOOPBACK), 'listening');
  onTestFinished(() => void relay.close());
  const mailer = smtpMailer(
    `smtp://${LOOPBACK}:${relay.address().port}?ignoreTLS=true`,
    'branchline@example.com',
  );
  return { line, mailer };
}
