import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

import { LOOPBACK } from '../ports';

/** Opens a loopback port on another address of this machine too. */
export async function forward(host: string, port: number): Promise<void> {
  const server = createServer((socket) =>
    pipeline(socket, connect(port, LOOPBACK), socket, () => socket.destroy()),
  );
  await once(server.listen(port, host), 'listening');
}
