import type { Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';

import { id } from '@domain/common/fields';
import { chunked } from '@domain/common/lists';
import { fileUrlOf } from '@domain/files/url';
import { Refusal } from '@domain/refusal';
import { isRunning, type ManualImport } from '@domain/word-import/import';

import type { Context } from '../core/context';
import { defineJob, LEASE } from '../core/jobs';
import { findFile } from '../files/records';
import { readFile, storeFile } from '../files/store';
import { newManualId, writeDraft } from '../manuals/drafts';
import type { Converted } from './convert';
import { Findings, markedImages, placeImages } from './findings';
import { imports, undoImport, withImport, type ImportKey } from './records';

/** A document that has killed its worker this often, for lack of memory most likely, will do so again. */
const ATTEMPTS_MAX = 3;
const IMAGES_AT_ONCE = 6;

/** Changes an import that is still running, and returns it as it is then. */
function advance(
  ctx: Context,
  key: ImportKey,
  change: (record: ManualImport, tx: Transaction) => Partial<ManualImport>,
): Promise<ManualImport | null> {
  return withImport(ctx, key, (tx, record) => {
    if (!isRunning(record)) return null;
    const changes = change(record, tx);
    tx.set(imports(ctx).doc(key.userId), changes, { merge: true });
    return { ...record, ...changes };
  });
}

/** The image's address, or nothing if it is of a kind or size that a manual cannot show. */
async function storeImage(
  ctx: Context,
  to: { manualId: string; userId: string },
  position: number,
  bytes: Uint8Array,
) {
  const { fileTypeFromBuffer } = await import('file-type');
  const found = await fileTypeFromBuffer(bytes).catch(() => undefined);
  if (!found) return undefined;
  const file = {
    id: `${to.manualId}-${position}`,
    scope: { kind: 'manual', id: to.manualId } as const,
    name: `image-${position + 1}.${found.ext}`,
    uploaderId: to.userId,
  };
  return storeFile(ctx, file, bytes).then(
    ({ url }) => url,
    (error: unknown) => (error instanceof Refusal ? undefined : Promise.reject(error)),
  );
}

/** Writes the drafts that are missing. Resolves to true if its time ran out first. */
async function writeDrafts(
  ctx: Context,
  key: ImportKey,
  { chapters, findings }: Converted,
  deadline: number,
) {
  const planned = await advance(ctx, key, ({ status }) => {
    const drafts = chapters.map(({ title }) => ({ manualId: newManualId(ctx), title }));
    return status === 'reading' ? { status: 'writing', drafts, losses: findings.losses } : {};
  });
  if (!planned) return false;

  const lost = new Findings(planned.losses);
  for (const [index, { manualId, title }] of planned.drafts.entries()) {
    if (index < planned.written) continue;
    const marked = chapters[index]?.body ?? '';
    const shown = markedImages(marked);
    const images = [...findings.images.entries()].filter(([position]) => shown.includes(position));
    const urls = new Map<number, string | undefined>();
    for (const some of chunked(images, IMAGES_AT_ONCE)) {
      await Promise.all(
        some.map(async (image) => urls.set(image[0], await storeImage(ctx, { ...key, manualId }, ...image))),
      );
      if (urls.size === images.length) break;
      const progress = (index + urls.size / images.length) / chapters.length;
      if (!(await advance(ctx, key, () => ({ progress })))) return false;
      if (ctx.now() > deadline) return true;
    }
    lost.lose('images', { count: [...urls.values()].filter((url) => !url).length, example: title });

    const written = index + 1;
    const goesOn = await advance(ctx, key, (record, tx) => {
      if (record.written !== index) return {};
      const body = placeImages(marked, (position) => urls.get(position));
      const { categoryId, choices } = record;
      const chapter = choices.split ? { categoryId, position: index } : null;
      writeDraft(ctx, tx, { manualId, title, body, categoryId, chapter, ownerId: key.userId });
      const status = written === chapters.length ? 'done' : 'writing';
      return { status, written, progress: written / chapters.length, losses: lost.losses };
    });
    if (!goesOn) return false;
    if (ctx.now() > deadline) return true;
  }
  return false;
}

/** Each step reads the document anew, which takes seconds and spares storing it half-way. */
export const importDocument = defineJob(
  'wordImport.run',
  z.object({ userId: id, fileId: id }),
  async (ctx, key) => {
    const deadline = ctx.now() + LEASE / 2;
    const record = await advance(ctx, key, ({ attempts }) => ({ attempts: attempts + 1 }));
    if (!record) return null;
    try {
      const file = await findFile(ctx, fileUrlOf(key.fileId));
      if (!file || record.attempts > ATTEMPTS_MAX) throw new Refusal('wordImport.refusals.gaveUp');
      const { convert } = await import('./convert');
      const converted = await convert(await readFile(ctx, file), file.name, record.choices);
      if (!(await writeDrafts(ctx, key, converted, deadline))) return null;
      return (await advance(ctx, key, () => ({ attempts: 0 }))) && key;
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const failed = { status: 'failed', drafts: [], failure: { key: error.key, params: error.params } };
      await undoImport(ctx, key, (tx) => tx.update(imports(ctx).doc(key.userId), failed));
      return null;
    }
  },
);
