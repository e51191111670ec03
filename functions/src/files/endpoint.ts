import type { ServerResponse } from 'node:http';
import { pipeline } from 'node:stream/promises';

import type { Request } from 'firebase-functions/https';

import type { Context } from '../core/context';
import { hasCode } from '../core/documents';
import { answer } from './routes';

/** No cache may keep a file past its reader's access, and no browser may run one. */
const GUARDS = {
  'Cache-Control': 'no-store',
  'Content-Security-Policy': "default-src 'none'; sandbox",
  'X-Content-Type-Options': 'nosniff',
};

/** The HTTP function that takes uploads and serves files. */
export async function serveFiles(ctx: Context, request: Request, response: ServerResponse): Promise<void> {
  const bearer = request.headers.authorization?.match(/^Bearer (.+)$/)?.[1];
  const token = bearer ? await ctx.auth.verifyIdToken(bearer).catch(() => undefined) : undefined;
  const { method, path } = request;
  const { status, headers, body } = await answer(ctx, { method, path, token, body: request.body });

  response.writeHead(status, { ...GUARDS, ...headers });
  if (body instanceof Uint8Array) return void response.end(body);
  await pipeline(body, response).catch((error: unknown) => {
    if (!hasCode(error, 'ERR_STREAM_PREMATURE_CLOSE')) throw error;
  });
}
