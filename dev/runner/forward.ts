import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

import { LOOPBACK } from '../ports';
import { requireFreePort } from './checks';

/** Opens a loopback port on another address of this machine too. */
export async function forward(host: string, port: number): Promise<void> {
  await requireFreePort(host, port, host);
  const server = createServer((socket) =>
    pipeline(socket, connect(port, LOOPBACK), socket, () => socket.destroy()),
  );
  await once(server.listen(port, host), 'listening');
}
