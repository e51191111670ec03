import { createServer } from 'node:net';

import which from 'which';

/** A reason not to start that the developer can fix. It is printed as one line, without a stack. */
export class SetupError extends Error {}

export function requireProgram(names: string[], advice: string): string {
  const found = names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!found) throw new SetupError(`${names[0]} was not found. ${advice}`);
  return found;
}

export function findChromium(): string {
  const chosen = process.env.CHROMIUM_PATH;
  return requireProgram(
    chosen ? [chosen] : ['chromium', 'chromium-browser', 'google-chrome'],
    'Install Chromium and put it on PATH, or set CHROMIUM_PATH.',
  );
}

export function requireFreePort(host: string, port: number, use: string): Promise<void> {
  return new Promise((resolve, reject) => {
    const probe = createServer().listen(port, host, () => probe.close(() => resolve()));
    probe.on('error', ({ code }: NodeJS.ErrnoException) => {
      const busy = `Port ${port} (${use}) is in use. Stop the program that holds it, or set BRANCHLINE_PORT_OFFSET.`;
      reject(new SetupError(code === 'EADDRINUSE' ? busy : `Cannot listen on ${host}:${port} (${code}).`));
    });
  });
}
