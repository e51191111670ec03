import type { RequestListener } from 'node:http';

import sirv from 'sirv';

const securityHeaders = {
  // Where the app connects to is a setting of its build, so only code and framing are restricted here.
  'Content-Security-Policy':
    "script-src 'self'; worker-src 'self' blob:; object-src 'none'; base-uri 'none'; form-action 'self'; frame-ancestors 'none'",
  // Invite and reset links carry their secret in the address.
  'Referrer-Policy': 'no-referrer',
  'Strict-Transport-Security': 'max-age=31536000',
  'X-Content-Type-Options': 'nosniff',
  'X-Robots-Tag': 'noindex',
};

/** Expo puts a hash of the content into these files' names. */
export const FINGERPRINTED = /^\/(_expo\/static|assets)\/.*\.\w+$/;

/**
 * Serves the web build as a single-page app. Its scripts and routes start at the root of a host, which the
 * function's Cloud Run address and an own domain provide. A visitor at any other address of the function, such as
 * one with the function's name as a path, is sent to `appUrl`.
 */
export function webServer(folder: string, appUrl: string): RequestListener {
  const home = new URL(appUrl);
  const files = sirv(folder, {
    single: true,
    gzip: true,
    brotli: true,
    // Its tags are made of size and time, which two releases of index.html can share.
    etag: false,
    setHeaders: (response, path) =>
      response.setHeader(
        'Cache-Control',
        FINGERPRINTED.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
      ),
  });

  return (request, response) => {
    for (const [name, value] of Object.entries(securityHeaders)) response.setHeader(name, value);
    const { method, headers, url = '/' } = request;
    if (home.pathname !== '/') {
      response
        .writeHead(500, { 'Content-Type': 'text/plain' })
        .end('APP_URL must be an address without a path. See docs/deploy.md.');
    } else if (method !== 'GET' && method !== 'HEAD') {
      response.writeHead(405, { Allow: 'GET, HEAD' }).end();
    } else if (headers.host !== home.host && headers['x-forwarded-host'] !== home.host) {
      response.writeHead(302, { Location: home.origin + (url.startsWith('/') ? url : '/') }).end();
    } else {
      // Nothing here is read in parts, and sirv throws at a range that runs backwards.
      delete headers.range;
      files(request, response);
    }
  };
}
