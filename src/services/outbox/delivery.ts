import type { Attachment } from '@domain/files/file';
import type { FileScope } from '@domain/files/scope';

import { isRefusal } from '@/lib/refusals';

import type { OutboxItem, OutboxKind } from './kind';

/** Without a connection a Firestore write neither succeeds nor fails. */
const TIME_LIMIT = 20_000;

/** Firestore keeps a write that has timed out, and sends it as soon as it can. */
export class TimedOut extends Error {}

export interface DeliverySetup {
  /** Calls back after a while, and returns the way to cancel. */
  after(millis: number, run: () => void): () => void;
  refreshToken(): Promise<void>;
  /** Has a time limit of its own, for each part. */
  upload(
    file: Attachment,
    to: { url: string; scope: FileScope; signal: AbortSignal; onProgress(share: number): void },
  ): Promise<unknown>;
}

export type Outcome =
  | { is: 'sent' }
  | { is: 'refused'; error: unknown }
  | { is: 'interrupted'; error: unknown; uploading: boolean };

/** One try at getting an item to the server. Once `signal` is aborted, it starts nothing further. */
export async function deliver(
  { after, refreshToken, upload }: DeliverySetup,
  kind: OutboxKind,
  item: OutboxItem,
  signal: AbortSignal,
  onProgress: (attachmentId: string, share: number) => void,
): Promise<Outcome> {
  let uploading = false;

  const inTime = <T>(start: () => Promise<T>) =>
    new Promise<T>((resolve, reject) => {
      if (signal.aborted) return reject(new Error('Stopped'));
      const work = start();
      const cancel = after(TIME_LIMIT, () => reject(new TimedOut()));
      work.then(resolve, reject).finally(cancel);
    });

  async function attempt(): Promise<Outcome> {
    try {
      for (const [index, file] of item.attachments.entries()) {
        const [url, scope] = [item.attachmentUrls[index], kind.scope?.(item)];
        if (!url || !scope) throw new Error(`${kind.name} has no place for attachments`);
        uploading = true;
        await upload(file, { url, scope, signal, onProgress: (share) => onProgress(file.id, share) });
      }
      uploading = false;
      await inTime(() => kind.send(item));
      return { is: 'sent' };
    } catch (error) {
      if (!isRefusal(error)) throw error;
      const arrived = await inTime(() => kind.arrived(item)).catch((failure: unknown) =>
        isRefusal(failure) ? false : Promise.reject(failure),
      );
      return arrived ? { is: 'sent' } : { is: 'refused', error };
    }
  }

  try {
    const first = await attempt();
    if (first.is === 'sent') return first;
    // The token may be from before the person was given a role.
    await inTime(refreshToken);
    return await attempt();
  } catch (error) {
    return { is: 'interrupted', error, uploading };
  }
}
