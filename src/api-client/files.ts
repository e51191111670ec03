import { MINUTE } from '@domain/common/fields';
import { fileInfo, uploadStatus, type UploadRequest } from '@domain/files/file';
import { fileIdOf } from '@domain/files/url';
import { Refusal } from '@domain/refusal';

import { parseStored } from '@/lib/json';

import { idToken, refreshToken } from './auth';
import { sentRefusal } from './commands';
import { connection } from './firebase';

/** Long enough for one part over one bar of reception. */
const TIME_LIMIT = 3 * MINUTE;

interface Sending {
  body: string | Uint8Array<ArrayBuffer>;
  signal?: AbortSignal;
}

/** A saved URL is client input, so the token goes only to an address made from our own. */
export function addressOf(url: string): string {
  if (!fileIdOf(url)) throw new Refusal('common.refusals.notFound');
  return connection().settings.functionsUrl + url;
}

async function exchange(address: string, sending?: Sending) {
  const headers: Record<string, string> = { Authorization: `Bearer ${await idToken()}` };
  const { body, signal } = sending ?? {};
  if (body)
    headers['Content-Type'] = typeof body === 'string' ? 'application/json' : 'application/octet-stream';

  const limit = new AbortController();
  const abort = () => limit.abort();
  const timer = setTimeout(abort, TIME_LIMIT);
  signal?.addEventListener('abort', abort);
  if (signal?.aborted) abort();
  try {
    const response = await fetch(address, {
      method: body ? 'PUT' : 'GET',
      headers,
      body,
      signal: limit.signal,
    });
    return { status: response.status, bytes: new Uint8Array(await response.arrayBuffer()) };
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
  }
}

const asText = (bytes: Uint8Array) => new TextDecoder().decode(bytes);

async function request(url: string, path: string, sending?: Sending): Promise<Uint8Array<ArrayBuffer>> {
  const attempt = () => exchange(addressOf(url) + path, sending);
  const first = await attempt();
  const { status, bytes } = first.status === 401 ? await refreshToken().then(attempt) : first;
  if (status === 200) return bytes;
  throw parseStored(sentRefusal, asText(bytes)) ?? new Error(`The file endpoint answered ${status}`);
}

const put = async (url: string, path: string, sending: Sending) =>
  uploadStatus.parse(JSON.parse(asText(await request(url, path, sending))));

/** Starts an upload, or asks how far it has come. */
export const beginUpload = (url: string, upload: UploadRequest, signal?: AbortSignal) =>
  put(url, '', { body: JSON.stringify(upload), signal });

export const sendPart = (url: string, offset: number, body: Uint8Array<ArrayBuffer>, signal?: AbortSignal) =>
  put(url, `/parts/${offset}`, { body, signal });

export const fetchFileInfo = async (url: string) =>
  fileInfo.parse(JSON.parse(asText(await request(url, '/info'))));

export const fetchSmallImage = (url: string) => request(url, '/small');

/** A file's bytes, fetched in parts since a function's response is capped. */
export async function fetchFile({ url, size }: { url: string; size: number }) {
  const bytes = new Uint8Array(size);
  for (let offset = 0; offset < size;) {
    const part = await request(url, `/parts/${offset}`);
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}
