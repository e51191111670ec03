import { once } from 'node:events';
import { createServer } from 'node:http';
import { resolve } from 'node:path';

import sirv from 'sirv';

import { offlineExpo } from '../../scripts/expo-env';
import { runTool } from '../../scripts/run-tool';
import { LOOPBACK } from '../ports';

/** Makes the optimised web build of an Expo project, and returns its folder. */
export async function exportWeb(project: string): Promise<string> {
  await runTool('expo', ['export', '-p', 'web'], {
    cwd: project,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: offlineExpo,
  });
  return resolve(project, 'dist');
}

/** Serves a folder as a single-page app until the program ends. */
export async function serveFolder(folder: string, port: number): Promise<void> {
  await once(createServer(sirv(folder, { single: true, etag: true })).listen(port, LOOPBACK), 'listening');
}
