import type { Bytes } from './byte-store';

export interface Reply {
  status: number;
  headers: Record<string, string | number>;
  body: Bytes;
}

export const bytesReply = (type: string, body: Uint8Array, status = 200): Reply => ({
  status,
  headers: { 'Content-Type': type, 'Content-Length': body.length },
  body,
});

export const jsonReply = (value: unknown, status = 200) =>
  bytesReply('application/json', Buffer.from(JSON.stringify(value)), status);
