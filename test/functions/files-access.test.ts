import { describe, expect, test } from 'vitest';

import { DAY } from '@domain/common/fields';

import { refusal, testServer } from '../support/server';
import { fileEndpoint, picture } from '../support/files';

import { filesArea } from '@server/files/area';

async function setUp() {
  const server = testServer();
  const endpoint = fileEndpoint(server);
  const [sender, reader, leaver, outsider, admin, guest] = await Promise.all(
    ['member', 'member', 'member', 'member', 'admin', 'guest'].map((role) =>
      server.addPerson({ roles: [role] }),
    ),
  );
  const photo = await picture().jpeg().toBuffer();
  const addPhoto = (person, scope) => endpoint.upload(person, scope, 'photo.jpg', photo);

  async function addGroup(owner, members) {
    const conversationId = crypto.randomUUID();
    const memberIds = members.map(({ id }) => id);
    await server.call(owner, 'chat.createGroup', { conversationId, title: 'Early shift', memberIds });
    return conversationId;
  }

  const addMessage = ({ id, parentId }, person, attachmentUrl) =>
    server.db.doc(`conversations/${parentId}/messages/${id}`).set({
      clientId: id,
      conversationId: parentId,
      senderId: person.id,
      text: '',
      attachmentUrl,
      createdAt: new Date(server.now()),
      deletedAt: null,
    });

  async function setPortrait(person) {
    const { url } = await addPhoto(person, { kind: 'person', id: person.id });
    await server.call(person, 'files.setPhoto', { photoUrl: url });
    return url;
  }

  const scope = { kind: 'message', id: 'm1', parentId: await addGroup(sender, [reader, leaver]) };
  await server.call(admin, 'people.disable', { userId: leaver.id });
  const people = { sender, reader, leaver, outsider, admin, guest, nobody: null };
  const whoGets = (url) => endpoint.whoGets(people, url);
  return { server, ...endpoint, ...people, scope, addPhoto, addGroup, addMessage, setPortrait, whoGets };
}

describe('a chat image', () => {
  test('opens for its uploader, and for the members while the message lists it', async () => {
    const { server, sender, reader, scope, addPhoto, addMessage, whoGets } = await setUp();
    const { url } = await addPhoto(sender, scope);
    expect(await whoGets(url)).toEqual(['sender']);
    await addMessage(scope, sender, url);
    expect(await whoGets(url)).toEqual(['sender', 'reader']);
    await server.call(sender, 'chat.removeMember', { conversationId: scope.parentId, userId: reader.id });
    expect(await whoGets(url)).toEqual(['sender']);
  });

  test('stays closed to those who put its URL into a record of their own', async () => {
    const { server, sender, outsider, admin, guest, scope, addPhoto, addGroup, addMessage, whoGets } =
      await setUp();
    const { url } = await addPhoto(sender, scope);
    await addMessage(scope, sender, url);

    await addMessage({ ...scope, parentId: await addGroup(outsider, [admin]) }, outsider, url);
    for (const person of [outsider, admin, guest]) {
      await expect(server.call(person, 'files.setPhoto', { photoUrl: url })).rejects.toMatchObject(
        refusal('common.refusals.notFound'),
      );
    }
    await expect(server.call(sender, 'files.setPhoto', { photoUrl: url })).rejects.toMatchObject(
      refusal('common.refusals.forbidden'),
    );
    expect(await whoGets(url)).toEqual(['sender', 'reader']);
  });
});

test('nobody uploads into a scope that is not theirs to write', async () => {
  const { sender, outsider, admin, guest, leaver, scope, addPhoto, stored } = await setUp();
  for (const person of [outsider, admin, guest, leaver, null]) {
    expect((await addPhoto(person, scope)).key).toMatch(/forbidden|signedOut/);
  }
  for (const kind of ['post', 'manual', 'course', 'person', 'temporary']) {
    expect((await addPhoto(sender, { kind, id: outsider.id })).key).toBe('common.refusals.forbidden');
  }
  expect(await stored()).toEqual([]);
});

test('a profile photo opens for those who can read the directory entry, and goes when it is replaced', async () => {
  const { server, sender, guest, setPortrait, whoGets } = await setUp();
  const first = await setPortrait(sender);
  expect((await server.read(`directory/${sender.id}`)).photoUrl).toBe(first);
  expect(await whoGets(first)).toEqual(['sender', 'reader', 'outsider', 'admin']);
  expect(await whoGets(await setPortrait(guest))).toEqual(['admin', 'guest']);
  await setPortrait(sender);
  expect(await whoGets(first)).toEqual([]);
});

test('the sweep, run twice at once, removes the files that no record lists', async () => {
  const { server, sender, scope, put, addPhoto, addMessage, whoGets, stored } = await setUp();
  const sweepAfter = async (days) => {
    server.advance(days * DAY);
    await Promise.all([...filesArea.sweeps, ...filesArea.sweeps].map((sweep) => sweep(server.ctx)));
    return (await server.readAll('files')).length;
  };
  const { url } = await addPhoto(sender, scope);
  await addMessage(scope, sender, url);
  await addPhoto(sender, { ...scope, id: 'never-sent' });
  await put(sender, '/files/abandoned', { scope, name: 'half.jpg', size: 100 });
  expect(await whoGets((await addPhoto(sender, { kind: 'temporary', id: sender.id })).url)).toEqual([
    'sender',
  ]);

  expect([await sweepAfter(0), await sweepAfter(1), await sweepAfter(13)]).toEqual([4, 3, 1]);
  expect(await whoGets(url)).toEqual(['sender', 'reader']);
  await addMessage(scope, sender, null);
  await sweepAfter(14);
  expect(await stored()).toEqual([]);
});

test('erasing a person removes their photo and exports, and leaves their attachments to the records', async () => {
  const { server, sender, scope, addPhoto, addMessage, setPortrait, whoGets } = await setUp();
  const { url } = await addPhoto(sender, scope);
  await addMessage(scope, sender, url);
  await setPortrait(sender);
  await addPhoto(sender, { kind: 'temporary', id: sender.id });
  expect((await filesArea.ownRecords(server.ctx, sender.id).files.get()).size).toBe(3);

  while ((await filesArea.erase(server.ctx, sender.id, 'alias')) > 0);
  const left = await server.readAll('files');
  expect(left).toMatchObject([{ uploaderId: 'alias', info: { url } }]);
  expect(JSON.stringify(left)).not.toContain(sender.id);
  expect(await whoGets(url)).toContain('reader');
});
