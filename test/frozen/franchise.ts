import { storeFile } from '@server/files/store';
import { keepTalliesReady } from '@server/reports/tally';

import { addSampleFranchise } from '../../dev/sample';
import { expect } from '../e2e/support/test';
import { picture } from '../support/files';

export async function expectServerIdle(db) {
  for (const queue of ['jobs', 'mail'])
    await expect.poll(async () => (await db.collection(queue).get()).size, queue).toBe(0);
}

/** The sample franchise, with the kinds of record that it lacks. */
export async function addWholeFranchise() {
  const franchise = await addSampleFranchise();
  const { backend, admin, editor, member, guest, colleagues } = franchise;
  const store = (person, kind, details, bytes) =>
    storeFile(backend.ctx, { ...details, scope: { kind, id: person.id }, uploaderId: person.id }, bytes);

  const photo = await store(member, 'person', { name: 'me.png' }, await picture(60, 60).png().toBuffer());
  await backend.call(member, 'files.setPhoto', { photoUrl: photo.url });

  const chapters = Buffer.from('# Fire drill\n\nMeet in the yard.\n\n# Lost keys\n\nCall head office.');
  await store(editor, 'temporary', { id: 'house-rules', name: 'House rules.md' }, chapters);
  const choices = { split: true, name: 'House rules', categoryId: null };
  await backend.call(editor, 'wordImport.start', { fileId: 'house-rules', choices });

  const closed = await backend.call(admin, 'people.saveLocation', { name: 'Kiel Hafen', region: 'North' });
  await backend.call(admin, 'people.deleteLocation', closed);

  const leaver = colleagues[1];
  for (const { id: userId } of [leaver, guest])
    await backend.db
      .doc(`deletionRequests/${userId}`)
      .set({ userId, status: 'pending', createdAt: new Date() });
  await backend.call(admin, 'privacy.process', { userId: leaver.id });

  await backend.call(admin, 'people.update', { userId: editor.id, roles: ['editor', 'agent', 'admin'] });
  await expectServerIdle(backend.db);
  await keepTalliesReady(backend.ctx);
  return franchise;
}
