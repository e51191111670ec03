import sharp from 'sharp';
import { expect, test } from 'vitest';

import { storeMessages } from '../../dev/chat-messages';
import { refusal, testServer } from '../support/server';

import { GROUP_MAX } from '@domain/chat/conversation';
import { DAY } from '@domain/common/fields';
import { chatArea } from '@server/chat/area';
import { PAGE } from '@server/core/documents';
import { answer } from '@server/files/routes';
import { storeFile } from '@server/files/store';

async function chatServer(crowd = [{}, {}, {}]) {
  const server = testServer();
  const people = await server.addCrowd(crowd);
  return {
    ...server,
    people,
    async group(owner, others) {
      const conversationId = crypto.randomUUID();
      const memberIds = others.map(({ id }) => id);
      await server.call(owner, 'chat.createGroup', { conversationId, title: 'Early shift', memberIds });
      return conversationId;
    },
    async say(conversationId, sender, text, fields = {}) {
      server.advance(1000);
      const [id] = await storeMessages(server, conversationId, [
        { senderId: sender.id, text, at: server.now(), ...fields },
      ]);
      return id;
    },
    async retract(conversationId, id) {
      server.advance(1000);
      const marker = { text: '', attachmentUrl: null, deletedAt: new Date(server.now()) };
      await server.db.doc(`conversations/${conversationId}/messages/${id}`).update(marker);
    },
    chat: (id) => server.read(`conversations/${id}`),
  };
}

test('two people who start a chat with each other at once get one conversation', async () => {
  const server = await chatServer([{}, {}, { roles: ['guest'] }, { status: 'disabled' }]);
  const [mia, jonas, guest, leaver] = server.people;
  const open = (caller, { id }) => server.call(caller, 'chat.openDirect', { userId: id });

  const [hers, his] = await Promise.all([open(mia, jonas), open(jonas, mia)]);
  expect(hers).toEqual(his);
  for (const other of [mia, guest, leaver, { id: 'nobody' }])
    await expect(open(mia, other)).rejects.toMatchObject(refusal('chat.refusals.cannotChat'));
  await expect(open(guest, mia)).rejects.toMatchObject(refusal('common.refusals.forbidden'));
  await expect(server.call(mia, 'chat.leaveGroup', hers)).rejects.toMatchObject(
    refusal('common.refusals.notFound'),
  );
  expect(await server.readAll('conversations')).toHaveLength(1);
});

test('events that come twice and backwards leave the newest preview and one push a message', async () => {
  const silent = { news: true, chat: false, tickets: true, learning: true };
  const server = await chatServer([{ displayName: 'Mia' }, {}, {}, { notifyPrefs: silent }]);
  const [mia, jonas, muted, quiet] = server.people;
  const conversationId = await server.group(mia, [jonas, muted, quiet]);
  for (const person of server.people) await server.addDevice(person);
  await server.db
    .doc(`chatReads/${conversationId}_${muted.id}`)
    .set({ conversationId, userId: muted.id, muted: true });

  const first = await server.say(conversationId, mia, 'The oven is on');
  const second = await server.say(conversationId, mia, 'The code is 4711');
  for (const id of [second, first, second, first])
    await server.fire('messageCreated', id, { conversationId });
  await Promise.all([server.runJobs(), server.runJobs()]);

  expect((await server.chat(conversationId)).lastMessage).toMatchObject({
    id: second,
    text: 'The code is 4711',
  });
  const push = { title: 'Early shift', body: 'Mia wrote in this group', path: `/chat/${conversationId}` };
  expect(server.people.map(server.pushesTo)).toEqual([[], [push, push], [], []]);
  expect((await server.readAll('inbox')).map(({ userId }) => userId).sort()).toEqual(
    [jonas.id, quiet.id].sort(),
  );

  await server.retract(conversationId, second);
  await server.fire('messageRetracted', second, { conversationId });
  const once = await server.db.doc(`conversations/${conversationId}`).get();
  expect(once.get('lastMessage')).toMatchObject({ id: second, kind: 'deleted', text: '' });
  await server.fire('messageRetracted', second, { conversationId });
  await server.fire('messageCreated', second, { conversationId });
  await server.runJobs();
  expect((await once.ref.get()).updateTime).toEqual(once.updateTime);
  expect(server.pushesTo(jonas)).toHaveLength(2);

  server.advance(9 * DAY);
  await server.sweep();
  expect(await server.readAll('chatAnnouncements')).toEqual([]);
});

test('a group is managed by its owner alone, and passes on when they leave or are disabled', async () => {
  const server = await chatServer([{}, {}, {}, { roles: ['admin'] }]);
  const [mia, greta, paul, admin] = server.people;
  const jonas = await server.addPerson();
  const conversationId = await server.group(mia, [jonas]);
  const call = (caller, name, input = {}) =>
    server.call(caller, `chat.${name}`, { conversationId, ...input });

  await call(mia, 'createGroup', { title: 'A retry', memberIds: [jonas.id] });
  await expect(call(admin, 'createGroup', { title: 'Mine', memberIds: [mia.id] })).rejects.toMatchObject(
    refusal('common.refusals.forbidden'),
  );
  const changes = {
    renameGroup: { title: ' Late  shift ' },
    addMembers: { memberIds: [greta.id, paul.id, jonas.id] },
    removeMember: { userId: paul.id },
  };
  for (const [name, input] of Object.entries(changes)) {
    await expect(call(jonas, name, input)).rejects.toMatchObject(refusal('chat.refusals.notOwner'));
    await expect(call(admin, name, input)).rejects.toMatchObject(refusal('common.refusals.notFound'));
    await call(mia, name, input);
  }
  const crowd = Array.from({ length: GROUP_MAX - 2 }, (_, index) => `person${index}`);
  await expect(call(mia, 'addMembers', { memberIds: crowd })).rejects.toMatchObject(
    refusal('chat.refusals.groupFull'),
  );
  expect(await server.chat(conversationId)).toMatchObject({
    title: 'Late shift',
    memberIds: [mia.id, jonas.id, greta.id],
  });

  await server.say(conversationId, mia, 'Goodbye');
  await call(mia, 'leaveGroup');
  expect((await server.chat(conversationId)).ownerId).toBe(jonas.id);
  await server.call(admin, 'people.disable', { userId: jonas.id });
  await server.runJobs();
  expect((await server.chat(conversationId)).ownerId).toBe(greta.id);

  await call(greta, 'removeMember', { userId: jonas.id });
  await call(greta, 'leaveGroup');
  await server.runJobs();
  expect(await server.chat(conversationId)).toBeUndefined();
  expect(await server.readAll(`conversations/${conversationId}/messages`)).toEqual([]);
});

test('an image opens for members only, whoever else has its URL or lists it, and goes with its message', async () => {
  const server = await chatServer([{}, {}, {}, {}, {}, {}, { roles: ['admin', 'editor', 'agent'] }]);
  const [mia, jonas, removed, guest, disabled, outsider, admin] = server.people;
  const conversationId = await server.group(mia, [jonas, removed, guest, disabled]);
  const attachmentUrl = '/files/oven';
  const id = await server.say(conversationId, mia, '', { attachmentUrl });
  const scope = { kind: 'message', id, parentId: conversationId };
  const png = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'tan' } })
    .png()
    .toBuffer();
  await storeFile(server.ctx, { id: 'oven', scope, name: 'oven.png', uploaderId: mia.id }, png);

  await server.call(mia, 'chat.removeMember', { conversationId, userId: removed.id });
  await server.db.doc(`users/${guest.id}`).update({ roles: ['guest'] });
  await server.db.doc(`users/${disabled.id}`).update({ status: 'disabled' });
  const theirs = await server.group(outsider, [admin]);
  const copy = {
    ...(await server.read(`conversations/${conversationId}/messages/${id}`)),
    senderId: outsider.id,
  };
  await server.db.doc(`conversations/${theirs}/messages/${id}`).set({ ...copy, conversationId: theirs });
  const asGuest = { ...guest, roles: ['guest'] };
  for (const person of [asGuest, admin])
    await expect(server.call(person, 'files.setPhoto', { photoUrl: attachmentUrl })).rejects.toMatchObject(
      refusal('common.refusals.notFound'),
    );

  async function served(method, path, body?) {
    const names = [];
    for (const [name, { id: uid, roles }] of Object.entries({
      mia,
      jonas,
      removed,
      asGuest,
      disabled,
      outsider,
      admin,
    })) {
      const request = { method, path: path.replace('*', name), token: { uid, roles }, body };
      if ((await answer(server.ctx, request)).status === 200) names.push(name);
    }
    return names;
  }
  for (const path of ['/oven', '/oven/small', '/oven/info', '/oven/parts/0'])
    expect(await served('GET', path)).toEqual(['mia', 'jonas']);
  expect(await served('PUT', '/by-*', { scope, name: 'a.png', size: 9 })).toEqual(['mia', 'jonas']);

  await server.retract(conversationId, id);
  await server.fire('messageRetracted', id, { conversationId });
  expect(await served('GET', '/oven')).toEqual([]);
  expect(await server.read('files/oven')).toBeUndefined();
});

test('erasing a person takes their messages first, leaves no trace of them, and leaves their chats usable', async () => {
  const server = await chatServer();
  const [mia, jonas, greta] = server.people;
  const { conversationId: direct } = await server.call(mia, 'chat.openDirect', { userId: jonas.id });
  const [owned, left] = [await server.group(mia, [jonas, greta]), await server.group(greta, [mia])];
  const many = Array.from({ length: PAGE + 20 }, (_, at) => ({ senderId: mia.id, text: 'Hello', at }));
  await storeMessages(server, owned, many);
  const lateId = await server.say(owned, mia, 'Announced only after she has gone');
  for (const conversationId of [direct, left])
    await server.fire('messageCreated', await server.say(conversationId, mia, 'Bye'), { conversationId });
  await server.call(mia, 'chat.leaveGroup', { conversationId: left });
  await server.db.doc(`chatReads/${direct}_${mia.id}`).set({ conversationId: direct, userId: mia.id });
  const own = chatArea.ownRecords(server.ctx, mia.id);
  expect([(await own.messages.get()).size, (await own.chatReads.get()).size]).toEqual([PAGE + 23, 1]);

  const pages = [];
  do pages.push(await chatArea.erase(server.ctx, mia.id, 'alias'));
  while (pages.at(-1) > 0);
  expect(pages[0]).toBe(PAGE + 23);
  await server.fire('messageCreated', lateId, { conversationId: owned });
  await server.runJobs();

  for (const name of ['conversations', 'messages', 'chatPairs', 'chatReads', 'chatAnnouncements', 'inbox']) {
    const { docs } = await server.db.collectionGroup(name).get();
    expect(JSON.stringify(docs.map((doc) => [doc.ref.path, doc.data()]))).not.toContain(mia.id);
  }
  expect((await server.chat(direct)).memberIds.sort()).toEqual(['alias', jonas.id].sort());
  expect(await server.readAll(`conversations/${owned}/messages`)).toHaveLength(PAGE + 21);
  await server.call(jonas, 'chat.renameGroup', { conversationId: owned, title: 'Still here' });
  expect(await server.chat(owned)).toMatchObject({ title: 'Still here', memberIds: [jonas.id, greta.id] });
});
