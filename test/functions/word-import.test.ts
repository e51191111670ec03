import sharp from 'sharp';
import { expect, test } from 'vitest';

import { docx, heading, paragraph, picture } from '../support/docx';
import { refusal, testServer } from '../support/server';

import { MINUTE } from '@domain/common/fields';
import { fileIdOf, fileUrlsIn } from '@domain/files/url';
import { openFile } from '@server/files/access';
import { storeFile } from '@server/files/store';
import { wordImportArea } from '@server/word-import/area';
import { importDocument } from '@server/word-import/job';

const png = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'tan' } })
  .png()
  .toBuffer();
const manual = docx(
  [
    ...[heading(1, 'Opening'), paragraph(picture(0, 'The door'))],
    ...[heading(1, 'Baking'), paragraph(picture(1))],
    ...[heading(1, 'Closing'), paragraph('Lock up.')],
  ],
  { images: [png, Buffer.from('a metafile')] },
);

async function importServer() {
  const server = testServer();
  const [editor, colleague, member] = await server.addCrowd([
    { roles: ['editor'] },
    { roles: ['editor'] },
    {},
  ]);
  const scope = { kind: 'temporary', id: editor.id };
  return {
    ...server,
    editor,
    colleague,
    member,
    upload: async (bytes, name = 'Manual.docx') =>
      fileIdOf((await storeFile(server.ctx, { scope, name, uploaderId: editor.id }, bytes)).url),
    start: (fileId, choices = {}, caller = editor) =>
      server.call(caller, 'wordImport.start', {
        fileId,
        choices: { split: true, name: 'Operations', categoryId: null, ...choices },
      }),
    finish: (fileId, outcome) => server.call(editor, 'wordImport.finish', { fileId, outcome }),
    record: () => server.read(`manualImports/${editor.id}`),
    /** One step of the job by a worker whose time is up after a single draft. */
    step(fileId) {
      let time = server.now();
      return importDocument.advance(
        { ...server.ctx, now: () => (time += 2 * MINUTE) },
        { userId: editor.id, fileId },
      );
    },
  };
}

test('an interrupted import resumes, makes each draft once, and releases them together with their images', async () => {
  const server = await importServer();
  const fileId = await server.upload(manual);
  await expect(server.start(fileId, {}, server.member)).rejects.toMatchObject(
    refusal('common.refusals.forbidden'),
  );
  await expect(server.start(fileId, {}, server.colleague)).rejects.toMatchObject(
    refusal('common.refusals.notFound'),
  );
  await server.start(fileId);
  await server.start(fileId);

  await server.step(fileId);
  expect(await server.record()).toMatchObject({ status: 'writing', written: 1 });
  await expect(server.finish(fileId, 'release')).rejects.toMatchObject(
    refusal('wordImport.refusals.unfinished'),
  );
  await Promise.all([server.step(fileId), server.runJobs()]);

  const { drafts, losses, status, categoryId } = await server.record();
  expect([status, ...drafts.map(({ title }) => title)]).toEqual(['done', 'Opening', 'Baking', 'Closing']);
  expect(losses).toEqual([{ kind: 'images', count: 1, examples: ['Baking'] }]);
  const [url] = fileUrlsIn((await server.read(`manuals/${drafts[0].manualId}_1`)).body);
  await expect(openFile(server.ctx, url, server.member)).rejects.toMatchObject(
    refusal('common.refusals.notFound'),
  );

  await server.db.doc(`manuals/${drafts[2].manualId}_1`).delete();
  await server.finish(fileId, 'release');
  await server.finish(fileId, 'release');
  expect(await server.readAll('manuals')).toMatchObject(Array(2).fill({ status: 'released', categoryId }));
  expect((await openFile(server.ctx, url, server.member)).info.form).toBe('image');
  expect([await server.record(), await server.read(`files/${fileId}`)]).toEqual([undefined, undefined]);
});

test('a refused import leaves nothing behind, and its file can be tried with other choices', async () => {
  const server = await importServer();
  const fileId = await server.upload(Buffer.from('No headings here.'), 'notes.md');
  await server.start(fileId);
  await server.runJobs();
  expect(await server.record()).toMatchObject({
    status: 'failed',
    failure: refusal('wordImport.refusals.noHeadings'),
  });
  expect(await server.readAll('manualCategories')).toEqual([]);

  const { id: categoryId } = await server.call(server.editor, 'manuals.saveCategory', {
    name: 'Notes',
    parentId: null,
  });
  await server.start(fileId, { split: false, categoryId });
  await server.runJobs();
  await server.finish(fileId, 'keep');
  expect(await server.readAll('manuals')).toMatchObject([
    {
      title: 'Operations',
      body: 'No headings here.',
      status: 'draft',
      ownerId: server.editor.id,
      categoryId,
    },
  ]);
});

test('an import that is discarded half-way, or keeps killing its worker, is taken back', async () => {
  const server = await importServer();
  const endings = [
    (fileId) => server.finish(fileId, 'discard'),
    () => server.db.doc(`manualImports/${server.editor.id}`).update({ attempts: 3 }),
  ];
  for (const end of endings) {
    const fileId = await server.upload(manual);
    await server.start(fileId);
    await server.step(fileId);
    await end(fileId);
    await server.runJobs();
    expect([await server.readAll('manuals'), await server.readAll('manualCategories')]).toEqual([[], []]);
  }
  expect((await server.record()).failure).toMatchObject(refusal('wordImport.refusals.gaveUp'));

  expect((await wordImportArea.ownRecords(server.ctx, server.editor.id).manualImports.get()).size).toBe(1);
  expect(await wordImportArea.erase(server.ctx, server.editor.id, 'alias')).toBe(1);
  expect(await server.record()).toBeUndefined();
});
