import { describe, expect, test } from 'vitest';

import { BODY_MAX, DAY, TITLE_MAX } from '@domain/common/fields';
import { CATEGORY_DEPTH_MAX, categoryChoices } from '@domain/manuals/category';
import { versionId } from '@domain/manuals/manual';
import { manualsArea } from '@server/manuals/area';
import { allCategories } from '@server/manuals/categories';
import { manualImages } from '@server/manuals/images';

import { addCategory, addDraft, addNextDraft, addReleased } from '../../dev/manuals';
import { refusal, testServer } from '../support/server';

async function office() {
  const server = testServer();
  const [editor, colleague, member, guest] = await server.addCrowd(
    ['editor', 'editor', 'member', 'guest'].map((role) => ({ roles: [role] })),
  );
  const statuses = async () =>
    (await server.readAll('manuals')).map(({ version, status }) => `${version} ${status}`);
  return { server, editor, colleague, member, guest, statuses };
}

const refused = (call, name) => expect(call).rejects.toMatchObject(refusal(`manuals.refusals.${name}`));

describe('versions', () => {
  test('the old version stays until the new one is released, which then carries the differences', async () => {
    const { server, editor, member, statuses } = await office();
    const first = await addReleased(server, editor, { title: 'Cold chain', body: 'Keep below 7 °C.' });
    const second = await addNextDraft(server, editor, first, { body: 'Keep below 4 °C.' });
    expect(await statuses()).toEqual(['1 released', '2 draft']);
    await expect(server.call(member, 'manuals.release', second)).rejects.toMatchObject(
      refusal('common.refusals.forbidden'),
    );

    await server.call(editor, 'manuals.release', { ...second, changeNote: 'Colder' });
    expect(await statuses()).toEqual(['1 withdrawn', '2 released']);
    const { changes, changeNote } = await server.read(`manuals/${versionId(second)}`);
    expect(changeNote).toBe('Colder');
    expect(changes.pieces.filter(({ kind }) => kind !== 'same')).toEqual([
      { kind: 'removed', text: '7' },
      { kind: 'added', text: '4' },
    ]);
    expect(await server.read('catalogue/manuals')).toMatchObject({
      entries: { [first.manualId]: 2 },
      recent: [second],
    });
    expect((await server.readAll('auditLog')).map(({ detail }) => detail).sort()).toEqual([
      'Cold chain (v1)',
      'Cold chain (v2)',
    ]);
    expect(await server.readAll('news')).toEqual([]);
    await refused(server.call(editor, 'manuals.withdraw', first), 'replaced');
    await refused(server.call(editor, 'manuals.release', first), 'notADraft');
  });

  test('two editors at once leave one draft, then one released version and one post', async () => {
    const { server, editor, colleague, statuses } = await office();
    const { manualId } = await addReleased(server, editor);
    const both = [editor, colleague];
    const [one, other] = await Promise.all(
      both.map((who) => server.call(who, 'manuals.newVersion', { manualId })),
    );
    expect(one).toEqual(other);
    expect(await statuses()).toEqual(['1 released', '2 draft']);

    const outcomes = await Promise.allSettled(
      both.map((who) => server.call(who, 'manuals.release', { manualId, version: 2, askToConfirm: true })),
    );
    expect(outcomes.flatMap(({ reason }) => reason?.key ?? [])).toEqual(['manuals.refusals.notADraft']);
    expect(await statuses()).toEqual(['1 withdrawn', '2 released']);
    expect(await server.readAll('news')).toHaveLength(1);
  });

  test('a release that meets a new version leaves one released version and at most one draft', async () => {
    const { server, editor, colleague, statuses } = await office();
    const second = await addNextDraft(server, editor, await addReleased(server, editor), { body: 'New' });
    await Promise.all([
      server.call(editor, 'manuals.release', second),
      server.call(colleague, 'manuals.newVersion', second),
    ]);
    expect((await statuses()).filter((one) => one !== '3 draft')).toEqual(['1 withdrawn', '2 released']);
  });

  test('a withdrawn manual leaves the catalogue, and can return as a new version', async () => {
    const { server, editor, statuses } = await office();
    const first = await addReleased(server, editor);
    await server.call(editor, 'manuals.withdraw', first);
    await server.call(editor, 'manuals.withdraw', first);
    expect(await server.read('catalogue/manuals')).toEqual({ entries: {}, recent: [] });
    expect(
      (await server.readAll('auditLog')).filter(({ action }) => action === 'withdrewManual'),
    ).toHaveLength(1);
    await server.call(editor, 'manuals.release', await addNextDraft(server, editor, first, { body: 'Back' }));
    expect(await statuses()).toEqual(['1 withdrawn', '2 released']);
  });

  test('only the wording that was read is released, and only a draft is taken over', async () => {
    const { server, editor, colleague } = await office();
    const draft = await addDraft(server, editor);
    await refused(server.call(colleague, 'manuals.release', { ...draft, saveId: 'earlier' }), 'draftChanged');
    await server.call(colleague, 'manuals.takeOver', draft);
    const { ownerId, saveId } = await server.read(`manuals/${versionId(draft)}`);
    expect(ownerId).toBe(colleague.id);
    await server.call(colleague, 'manuals.release', { ...draft, saveId });
    await refused(server.call(editor, 'manuals.takeOver', draft), 'notADraft');
  });

  test('drafts are released together or not at all, and a repeat changes nothing', async () => {
    const { server, editor, statuses } = await office();
    const drafts = [await addDraft(server, editor), await addDraft(server, editor)];
    const empty = await addDraft(server, editor, { body: ' ' });
    await refused(
      server.call(editor, 'manuals.releaseTogether', { drafts: [...drafts, empty] }),
      'emptyBody',
    );
    expect(await statuses()).not.toContain('1 released');
    await server.call(editor, 'manuals.releaseTogether', { drafts });
    await server.call(editor, 'manuals.releaseTogether', { drafts });
    expect((await server.read('catalogue/manuals')).recent).toMatchObject(drafts);
    expect(await server.readAll('auditLog')).toHaveLength(2);
  });

  test('the longest manual can be rewritten entirely, and still fits with its differences', async () => {
    const { server, editor, statuses } = await office();
    const first = await addReleased(server, editor, {
      title: '語'.repeat(TITLE_MAX),
      body: '語'.repeat(BODY_MAX),
    });
    const second = await addNextDraft(server, editor, first, { body: '本'.repeat(BODY_MAX) });
    await server.call(editor, 'manuals.release', { ...second, askToConfirm: true });
    expect(await statuses()).toEqual(['1 withdrawn', '2 released']);
  });
});

test('asking for confirmation publishes a required post for staff, with the note and a link', async () => {
  const { server, editor, colleague, member } = await office();
  const draft = await addDraft(server, editor, { title: 'Ovens [new]' });
  const asking = { ...draft, changeNote: 'Mind the steam.', askToConfirm: true };
  await expect(
    server.call(editor, 'manuals.release', { ...asking, confirmBy: server.now() }),
  ).rejects.toMatchObject(refusal('news.refusals.confirmByTooEarly'));
  await server.call(editor, 'manuals.release', { ...asking, confirmBy: server.now() + DAY });
  await server.runJobs();
  expect(await server.readAll('news')).toMatchObject([
    {
      title: 'New manual: Ovens [new]',
      body: `Mind the steam.\n\nPlease read version 1 of [Ovens \\[new\\]](/manuals/${draft.manualId}), then confirm here.`,
      requiresReceipt: true,
    },
  ]);
  const owing = (await server.readAll('requiredReads')).map(({ userId }) => userId);
  expect(owing.sort()).toEqual([editor.id, colleague.id, member.id].sort());
});

test('categories are added, renamed, reordered, moved, and deleted only when empty', async () => {
  const { server, editor } = await office();
  const tree = async () =>
    categoryChoices(await allCategories(server.ctx)).map(({ label, hint }) =>
      hint ? `${hint} › ${label}` : label,
    );
  const save = (input) => server.call(editor, 'manuals.saveCategory', input);
  const remove = (id) => server.call(editor, 'manuals.deleteCategory', { id });
  const [shop, safety, ovens] = [
    await addCategory(server, editor, 'Shop'),
    await addCategory(server, editor, 'Safety'),
    await addCategory(server, editor, 'Oven'),
  ];
  await server.call(editor, 'manuals.placeCategory', { id: safety, position: 0 });
  await save({ id: ovens, name: 'Ovens', parentId: shop });
  await save({ id: safety, name: 'Hygiene', parentId: null });
  expect(await tree()).toEqual(['Hygiene', 'Shop', 'Shop › Ovens']);

  await refused(save({ name: 'SHOP', parentId: null }), 'categoryNameTaken');
  await refused(save({ id: shop, name: 'Shop', parentId: ovens }), 'categoryInsideItself');
  await refused(save({ name: 'Lost', parentId: 'nowhere' }), 'unknownCategory');
  let deepest = safety;
  for (let depth = 2; depth < CATEGORY_DEPTH_MAX; depth++)
    deepest = await addCategory(server, editor, 'Deeper', deepest);
  await refused(save({ id: shop, name: 'Shop', parentId: deepest }), 'categoryTooDeep');

  const draft = await addDraft(server, editor, { categoryId: ovens });
  await refused(remove(shop), 'categoryNotEmpty');
  await refused(remove(ovens), 'categoryNotEmpty');
  await server.call(editor, 'manuals.release', draft);
  await refused(remove(ovens), 'categoryNotEmpty');
  await server.call(editor, 'manuals.withdraw', draft);
  await remove(ovens);
  expect(await tree()).not.toContain('Shop › Ovens');
  await refused(
    server.call(editor, 'manuals.release', await addNextDraft(server, editor, draft, { body: 'Back' })),
    'unknownCategory',
  );
});

test('staff open the images of the released version, and editors those of any', async () => {
  const { server, editor, member, guest } = await office();
  const first = await addReleased(server, editor, { body: '![](/files/old)' });
  await server.call(
    editor,
    'manuals.release',
    await addNextDraft(server, editor, first, { body: '![](/files/current)' }),
  );
  await addNextDraft(server, editor, first, { body: '![](/files/next)' });
  const scope = { kind: 'manual', id: first.manualId };
  async function passing(check) {
    const names = ['old', 'current', 'next', 'cur'];
    const verdicts = await Promise.all(names.map((name) => check(`/files/${name}`)));
    return names.filter((_, index) => verdicts[index]);
  }
  const openTo = (person) => passing((url) => manualImages.mayRead(server.ctx, scope, url, person));
  expect(await openTo(member)).toEqual(['current']);
  expect(await openTo(guest)).toEqual([]);
  expect(await openTo(editor)).toEqual(['old', 'current', 'next']);
  expect(await passing((url) => manualImages.isListed(server.ctx, scope, url))).toEqual([
    'old',
    'current',
    'next',
  ]);
  expect([editor, member].map((person) => manualImages.mayUpload(server.ctx, scope, person))).toEqual([
    true,
    false,
  ]);
});

test('a deleted editor is in no manual, and a colleague carries on with their draft', async () => {
  const { server, editor, colleague, statuses } = await office();
  const draft = await addNextDraft(server, editor, await addReleased(server, editor), { body: 'Next' });
  const own = Object.values(manualsArea.ownRecords(server.ctx, editor.id));
  expect(await Promise.all(own.map(async (records) => (await records.get()).size))).toEqual([1, 1]);

  while ((await manualsArea.erase(server.ctx, editor.id, 'alias')) > 0);
  expect(JSON.stringify([await server.readAll('manuals'), await server.readAll('catalogue')])).not.toContain(
    editor.id,
  );
  await server.call(colleague, 'manuals.takeOver', draft);
  await server.call(colleague, 'manuals.release', draft);
  expect(await statuses()).toEqual(['1 withdrawn', '2 released']);
});
