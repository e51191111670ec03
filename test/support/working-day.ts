import { HOUR, MINUTE } from '@domain/common/fields';
import { storeFile } from '@server/files/store';

import { storeMessages } from '../../dev/chat-messages';
import { learnCards, publishCourse, saveDraft } from '../../dev/courses';
import { addDraft, addReleased } from '../../dev/manuals';
import { audienceOf, confirmRead, publish } from '../../dev/news';
import { cleanHands, coldChain, hygiene } from '../../dev/sample/course-texts';
import { ticketDesk } from '../../dev/ticket-desk';
import { testServer } from './server';

/** Returns the way to collect the trigger events that Firestore would have raised since the last look. */
function eventsOf({ ctx, db }) {
  const triggers = ctx.areas.flatMap((area) => Object.entries(area.triggers ?? {}));
  const seen = new Set();

  async function look([name, { document, on, run }]) {
    const pattern = new RegExp(`^${document.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
    const { docs } = await db.collectionGroup(document.split('/').at(-2)).select().get();
    return docs.flatMap(({ id, ref: { path }, createTime, updateTime }) => {
      const at = (on === 'create' ? createTime : updateTime).valueOf();
      const [key, params] = [`${name} ${path} ${at}`, pattern.exec(path)?.groups];
      if (!params || seen.has(key)) return [];
      seen.add(key);
      return { name, path, at, deliver: () => run(ctx, id, params) };
    });
  }
  return async () => (await Promise.all(triggers.map(look))).flat().sort((a, b) => (a.at < b.at ? -1 : 1));
}

export async function inOrder(events) {
  for (const { deliver } of events) await deliver();
}

/**
 * A small franchise, and what its people do in every area, hour by hour. What happens within one hour does not
 * depend on the order of its triggers. `boss` holds every staff role.
 */
export async function workingDay(start = Date.now()) {
  const mails = [];
  const server = testServer({ mailer: { send: async (mail) => void mails.push(mail) } });
  server.setTime(start);
  const app = { ...server, fire: async () => undefined };
  const desk = ticketDesk(app);

  const add = (id, details) =>
    server.addPerson({ id, displayName: `Sample ${id}`, email: `${id}@example.com`, ...details });
  const boss = await add('boss', { roles: ['member', 'editor', 'agent', 'admin'] });
  const call = (name, input) => server.call(boss, name, input);
  const { id: north } = await call('people.saveLocation', { name: 'North', region: '' });
  const [mia, jonas, leaver, mover, guest] = await Promise.all([
    ...['mia', 'jonas', 'leaver'].map((id) => add(id, { locationId: north })),
    add('mover', { roles: ['editor', 'agent'] }),
    add('guest', { roles: ['guest'] }),
  ]);
  const [group, shortLived] = [1, 2].map((nth) => `00000000-0000-4000-8000-00000000000${nth}`);

  const later = () => (server.advance(MINUTE), server.now());
  const say = async (conversationId, text) =>
    (await storeMessages(server, conversationId, [{ senderId: 'mia', text, at: later() }]))[0];
  const move = async (name, more) => call(`tickets.${name}`, { ...(await desk.stepFrom('till')), ...more });
  let regretted;

  const hours = [
    async () => {
      for (const person of [boss, leaver, mover]) await server.addDevice(person);
      await server.addDevice(jonas, 'tablet');
      later();
      await server.addDevice(mia, 'tablet');
      const file = Buffer.from('email,name\nada@example.com,Ada\nben@example.com,Ben').toString('base64');
      await call('people.startImport', { importId: 'starters', file });
      const document = { id: 'rules', scope: { kind: 'temporary', id: 'boss' }, name: 'Rules.md' };
      const chapters = Buffer.from('# Opening\n\nUnlock.\n\n# Closing\n\nLock up.');
      await storeFile(server.ctx, { ...document, uploaderId: 'boss' }, chapters);
      const choices = { split: true, name: 'Rules', categoryId: null };
      await call('wordImport.start', { fileId: 'rules', choices });
    },
    async () => {
      const audience = audienceOf({ locationIds: [north] });
      await publish(server, boss, { postId: 'recall', title: 'Recall', audience, requiresReceipt: true });
      await publish(server, boss, { postId: 'menu', title: 'Menu', publishAt: server.now() + HOUR / 2 });
      for (const [conversationId, memberIds] of [
        [group, ['mia', 'jonas', 'leaver']],
        [shortLived, ['mia']],
      ]) {
        await call('chat.createGroup', { conversationId, title: 'Shift', memberIds });
        await say(conversationId, 'First');
        await say(conversationId, 'Second');
      }
      regretted = await say(group, 'Wrong chat');
      await desk.storeTicket(mia, { id: 'till' });
      later();
      await desk.storeTicket(leaver, { id: 'door' });
      const revision = await saveDraft(server, boss, 'hygiene', hygiene);
      await call('learning.publish', { courseId: 'hygiene', revision, announce: true });
      await addReleased(server, boss, { manualId: 'allergens' });
      await addDraft(server, boss, { manualId: 'terrace' });
      const request = { userId: 'leaver', status: 'pending', createdAt: new Date(later()) };
      await server.db.doc('deletionRequests/leaver').set(request);
    },
    async () => {
      for (const person of [mia, leaver]) {
        await confirmRead(app, person, 'recall');
        await learnCards(app, person, 'hygiene', cleanHands);
      }
      await learnCards(app, mia, 'hygiene', coldChain);
      await learnCards(app, jonas, 'hygiene', cleanHands);
      const marker = { text: '', deletedAt: new Date(later()) };
      await server.db.doc(`conversations/${group}/messages/${regretted}`).update(marker);
      await server.db.doc(`conversations/${group}/retractions/${regretted}`).set({});
      await say(group, 'Last');
      await move('assign', { assigneeId: 'boss' });
      await move('ask');
      await call('people.update', { userId: 'mover', locationId: north });
      await call('people.resendInvites', { standing: 'invited' });
      await call('wordImport.finish', { fileId: 'rules', outcome: 'release' });
    },
    async () => {
      for (const text of ['It shows E-51.', 'And it beeps.'])
        await desk.storeComment(mia, 'till', text, { createdAt: new Date(later()) });
      await call('reports.remind', { postId: 'recall' });
      await call('news.archive', { postId: 'menu' });
      await publishCourse(server, boss, 'hygiene', { ...hygiene, lessons: [cleanHands], questions: [] });
      for (const person of [boss, mia])
        await server.call(person, 'chat.leaveGroup', { conversationId: shortLived });
    },
    async () => {
      await move('resolve');
      await call('news.correct', { postId: 'recall', revision: 1, askAgain: true, body: 'Batch 7 too.' });
    },
    async () => {
      await confirmRead(app, mia, 'recall', 2);
      await call('privacy.process', { userId: 'leaver' });
    },
  ];

  const newEvents = eventsOf(server);
  return {
    server,
    mails,
    people: { boss, mia, jonas, leaver, mover, guest },
    group,
    hours,
    /** Hands `deliver` the events that are waiting, and those that they raise. */
    async settle(deliver = inOrder) {
      for (let events = await newEvents(); events.length > 0; events = await newEvents())
        await deliver(events);
    },
  };
}
