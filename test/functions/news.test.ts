import { describe, expect, test } from 'vitest';

import { BODY_MAX, DAY, HOUR } from '@domain/common/fields';
import { OPENING_MAX } from '@domain/news/post';
import { REMIND_AFTER, requiredRead, standingAt } from '@domain/news/required-read';

import { audienceOf, confirmRead, publish } from '../../dev/news';
import { freshAddress, mailsTo } from '../support/mailbox';
import { refusal, testServer } from '../support/server';

import { PAGE } from '@server/core/documents';
import { newsArea } from '@server/news/area';
import { fanOut } from '@server/news/fan-out';
import { postImages } from '@server/news/images';
import { remindReaders } from '@server/news/remind';

const members = audienceOf({ roles: ['member'] });
const required = { requiresReceipt: true, audience: members };

/** A server with an editor, an admin, and these people, whom push reaches. */
async function newsroom(details = []) {
  const server = testServer();
  const [editor, admin, ...people] = await server.addCrowd([
    { roles: ['editor'] },
    { roles: ['admin'] },
    ...details,
  ]);
  await Promise.all(people.map((person) => server.addDevice(person)));
  const reads = async () => (await server.readAll('requiredReads')).map((read) => requiredRead.parse(read));
  async function run(caller, name, input) {
    server.advance(HOUR);
    await server.call(caller, name, input);
    await server.runJobs();
  }
  return {
    server,
    editor,
    admin,
    people,
    reads,
    run,
    titles: (person) => server.pushesTo(person).map(({ title }) => title),
    async post(content) {
      const postId = await publish(server, editor, content);
      await server.runJobs();
      return postId;
    },
    async tally() {
      const counted = (await reads()).filter(({ state }) => state !== 'released');
      return `${counted.filter(({ state }) => state === 'confirmed').length}/${counted.length}`;
    },
  };
}

const [ASKED, AGAIN, REMINDED] = [
  'Please read and confirm',
  'Updated: please confirm',
  'Reminder: please confirm',
];

describe('publishing', () => {
  test('a scheduled post keeps its time and audience when saved again, and goes out once, on the minute', async () => {
    const { server, post, people, titles } = await newsroom([
      { locationId: 'north' },
      { locationId: 'south' },
      { roles: ['guest'], locationId: 'north' },
    ]);
    server.setTime('2027-03-25T10:00Z');
    const content = {
      audience: audienceOf({ locationIds: ['north'] }),
      publishAt: Date.parse('2027-03-29T06:00Z'),
    };
    const postId = await post(content);
    await post({ ...content, postId });

    server.setTime('2027-03-29T05:59Z');
    await server.sweep();
    expect((await server.read(`news/${postId}`)).status).toBe('scheduled');
    expect(await server.readAll('inbox')).toEqual([]);

    server.setTime('2027-03-29T06:00Z');
    await Promise.all([server.sweep(), server.sweep()]);
    expect(await server.read(`news/${postId}`)).toMatchObject({ status: 'published', revision: 1 });
    expect(await server.readAll('auditLog')).toMatchObject([{ action: 'publishedPost' }]);
    expect(people.map(titles)).toEqual([['News'], [], []]);
  });

  test('what cannot be published is refused with its reason, and a repeated request publishes once', async () => {
    const { server, post, people } = await newsroom([{ roles: ['editor'] }]);
    const refuses = (content, key) => expect(post(content)).rejects.toMatchObject(refusal(key));
    await refuses({ audience: audienceOf({}) }, 'common.refusals.invalidInput');
    await refuses({ body: ' ' }, 'common.refusals.invalidInput');
    await refuses({ publishAt: server.now() - 1 }, 'news.refusals.publishTimePassed');
    await refuses({ ...required, confirmBy: server.now() - 1 }, 'news.refusals.confirmByTooEarly');
    expect(await server.readAll('news')).toEqual([]);

    const postId = await post({});
    await post({ postId });
    await refuses({ postId, title: 'Another' }, 'news.refusals.alreadyPublished');
    await refuses({ postId, audience: members }, 'news.refusals.alreadyPublished');
    expect(await server.readAll('auditLog')).toHaveLength(1);
    const colleagues = await publish(server, people[0], { publishAt: server.now() + DAY });
    await refuses({ postId: colleagues }, 'news.refusals.notYours');
  });

  test('a scheduled post that was taken over and moved back to the drafts does not go out', async () => {
    const { server, post, people, run } = await newsroom([{ roles: ['editor'] }]);
    const postId = await post({ publishAt: server.now() + DAY });
    await run(people[0], 'news.takeOver', { postId });
    await run(people[0], 'news.unschedule', { postId });
    server.advance(DAY);
    await server.sweep();
    expect(await server.read(`news/${postId}`)).toMatchObject({ status: 'draft', authorId: people[0].id });
  });

  test('a long post carries only its opening, and its revision the whole text', async () => {
    const { server, post } = await newsroom();
    const postId = await post({ body: 'x'.repeat(BODY_MAX) });
    expect(await server.read(`news/${postId}`)).toMatchObject({
      body: 'x'.repeat(OPENING_MAX),
      bodyCut: true,
    });
    expect((await server.read(`newsRevisions/${postId}_1`)).body).toHaveLength(BODY_MAX);
  });

  test('head count and fan-out agree across pages and many locations, though a step runs twice', async () => {
    const { server, editor, tally } = await newsroom();
    const quiet = { news: false, chat: true, tickets: true, learning: true };
    const crowd = await server.addCrowd(
      Array.from({ length: PAGE + 20 }, (_, index) => ({
        roles: [['member'], ['member', 'agent'], ['guest']][index % 3],
        status: index % 7 === 0 ? 'disabled' : 'active',
        locationId: `l${index % 50}`,
        notifyPrefs: quiet,
      })),
    );
    const locationIds = Array.from({ length: 35 }, (_, index) => `l${index}`);
    const audience = audienceOf({ roles: ['agent'], locationIds });
    const expected = crowd.filter(
      ({ status, roles, locationId }) =>
        status === 'active' &&
        roles[0] !== 'guest' &&
        (roles.includes('agent') || locationIds.includes(locationId)),
    ).length;
    expect(await server.call(editor, 'news.headCount', audience)).toEqual({ people: expected });

    await publish(server, editor, { audience, requiresReceipt: true });
    const [job] = await server.readAll('jobs');
    await fanOut.advance(server.ctx, job.state);
    await server.runJobs();
    expect(await tally()).toBe(`0/${expected}`);
    expect(await server.readAll('inbox')).toHaveLength(expected);
  });
});

describe('required reads', () => {
  test('leavers drop out of both numbers and get no reminder', async () => {
    const { server, admin, post, people, run, tally, titles } = await newsroom([{}, {}, {}]);
    const [a, b, c] = people;
    const postId = await post(required);
    for (const reader of [a, b]) await confirmRead(server, reader, postId);
    expect(await tally()).toBe('2/3');
    await run(admin, 'people.disable', { userId: c.id });
    expect(await tally()).toBe('2/2');
    await run(admin, 'people.disable', { userId: b.id });
    expect(await tally()).toBe('1/1');
    server.advance(REMIND_AFTER);
    await server.sweep();
    expect(people.map(titles)).toEqual([[ASKED], [ASKED], [ASKED]]);
  });

  test('a confirmation that overtakes the fan-out counts', async () => {
    const { server, editor, people, tally } = await newsroom([{}, {}]);
    await confirmRead(server, people[0], await publish(server, editor, required));
    await server.runJobs();
    expect(await tally()).toBe('1/2');
  });

  test('each person is reminded once, 48 hours after they came to owe the post', async () => {
    const { server, admin, post, people, run, titles } = await newsroom([{}, { roles: ['agent'] }]);
    const start = server.now();
    await post(required);
    await run(admin, 'people.update', { userId: people[1].id, roles: ['member'] });
    const remindersAt = async (time) => {
      server.setTime(start + time);
      await Promise.all([server.sweep(), server.sweep()]);
      return people.map((person) => titles(person).filter((title) => title === REMINDED).length);
    };
    expect(await remindersAt(REMIND_AFTER - 1)).toEqual([0, 0]);
    expect(await remindersAt(REMIND_AFTER)).toEqual([1, 0]);
    expect(await remindersAt(REMIND_AFTER + HOUR)).toEqual([1, 1]);
    expect(await remindersAt(3 * REMIND_AFTER)).toEqual([1, 1]);
  });

  test('archiving keeps the numbers and ends reminders; a confirmation that was on its way counts', async () => {
    const { server, editor, admin, post, people, run, tally, titles } = await newsroom([{}, {}]);
    const postId = await post(required);
    await confirmRead(server, people[0], postId);
    await run(editor, 'news.archive', { postId });
    await run(admin, 'people.disable', { userId: people[0].id });
    server.advance(REMIND_AFTER);
    await server.sweep();
    expect(await tally()).toBe('1/2');
    expect(titles(people[1])).toEqual([ASKED]);
    expect(await server.readAll('inbox')).toEqual([]);

    await confirmRead(server, people[1], postId);
    expect(await tally()).toBe('2/2');
  });

  test('mail goes to those whom push cannot reach, unless they turned news off', async () => {
    const { server, post, people } = await newsroom([{ email: freshAddress() }]);
    const [unreachable, quiet] = await server.addCrowd([
      { email: freshAddress(), locale: 'de' },
      { email: freshAddress(), notifyPrefs: { news: false, chat: true, tickets: true, learning: true } },
    ]);
    await post({ audience: members });
    const postId = await post({ ...required, title: '<b>Recall</b>' });
    const everyone = [people[0].id, unreachable.id, quiet.id];
    for (let run = 0; run < 2; run++) {
      await remindReaders(server.ctx, postId, everyone, server.now());
      await server.runJobs();
    }

    const mails = await mailsTo(unreachable.email);
    expect(mails.map(({ subject }) => subject)).toEqual([
      'Bitte lesen und bestätigen – <b>Recall</b>',
      'Erinnerung: bitte bestätigen – <b>Recall</b>',
    ]);
    expect(mails[0].text).toContain(`/news/${postId}`);
    expect(mails[0].html).not.toContain('<b>');
    expect([await mailsTo(people[0].email), await mailsTo(quiet.email)]).toEqual([[], []]);
  });

  test('erasing moves a person’s records to the alias, even before the disabling has been followed up', async () => {
    const { server, editor, admin, post, reads, tally } = await newsroom();
    const postId = await post({ requiresReceipt: true });
    await confirmRead(server, editor, postId);
    const before = server.now();
    server.advance(DAY);
    await server.call(admin, 'people.disable', { userId: editor.id });
    for (const own of Object.values(newsArea.ownRecords(server.ctx, editor.id)))
      expect((await own.get()).size).toBe(1);

    while ((await newsArea.erase(server.ctx, editor.id, 'alias')) > 0);
    await server.runJobs();
    for (const userId of [editor.id, 'alias']) await server.fire('receiptWritten', `${postId}_${userId}`);
    const all = await Promise.all(['news', 'newsRevisions', 'receipts', 'requiredReads'].map(server.readAll));
    expect(JSON.stringify(all)).not.toContain(editor.id);
    expect(await tally()).toBe('0/1');
    const kept = (await reads()).find(({ userId }) => userId === 'alias');
    expect(standingAt(kept, before).confirmation).toEqual({ revision: 1, at: before });
  });
});

describe('corrections', () => {
  test('a small fix keeps confirmations; asking again does not, and every wording stays', async () => {
    const { server, editor, post, people, reads, run, tally, titles } = await newsroom([{}]);
    const postId = await post({ ...required, body: 'Batch 41' });
    await confirmRead(server, people[0], postId);
    await run(editor, 'news.correct', { postId, revision: 1, body: 'Batch 41.', askAgain: false });
    expect(await tally()).toBe('1/1');
    await expect(run(editor, 'news.correct', { postId, revision: 1, askAgain: true })).rejects.toMatchObject(
      refusal('news.refusals.correctedMeanwhile'),
    );

    await run(editor, 'news.correct', { postId, revision: 2, body: 'Batch 42.', askAgain: true });
    await confirmRead(server, people[0], postId, 2);
    expect(await tally()).toBe('0/1');
    await confirmRead(server, people[0], postId, 3);
    expect(await tally()).toBe('1/1');
    expect(Object.keys((await reads())[0].confirmations)).toEqual(['1', '2', '3']);
    expect(titles(people[0])).toEqual([ASKED, AGAIN]);
    expect(await server.readAll('newsRevisions')).toMatchObject([
      { body: 'Batch 41', asksToConfirm: true },
      { body: 'Batch 41.', asksToConfirm: false },
      { body: 'Batch 42.', asksToConfirm: true },
    ]);
  });

  test('a new audience notifies only those added and releases those taken out', async () => {
    const { server, editor, post, people, run, tally, titles } = await newsroom(
      ['north', 'south', 'west'].map((locationId) => ({ locationId })),
    );
    const postId = await post({ ...required, audience: audienceOf({ locationIds: ['north', 'south'] }) });
    const audience = audienceOf({ locationIds: ['south', 'west'] });
    await server.db.recursiveDelete(server.db.collection('inbox'));
    await confirmRead(server, people[0], postId);
    await run(editor, 'news.correct', { postId, revision: 1, audience, askAgain: false });

    expect(people.map(titles)).toEqual([[ASKED], [ASKED], [ASKED]]);
    expect(await tally()).toBe('0/2');
    expect(await server.read(`news/${postId}`)).toMatchObject({ revision: 1, correctedAt: null });
  });
});

test('an image opens for the audience while the current wording shows it, and for editors ever after', async () => {
  const { server, editor, post, people, run } = await newsroom([{}, { roles: ['guest'] }]);
  const body = `${'x'.repeat(OPENING_MAX)} ![Label](/files/inline)`;
  const postId = await post({ audience: members, body, imageUrls: ['/files/below'] });
  const scope = { kind: 'post', id: postId };
  const readers = (url) =>
    Promise.all([editor, ...people].map((caller) => postImages.mayRead(server.ctx, scope, url, caller)));
  expect(await readers('/files/inline')).toEqual([true, true, false]);
  expect(await readers('/files/unlisted')).toEqual([false, false, false]);
  expect(postImages.mayUpload(server.ctx, scope, people[0])).toBe(false);

  await run(editor, 'news.correct', { postId, revision: 1, body: 'No picture', askAgain: false });
  expect(await readers('/files/inline')).toEqual([true, false, false]);
  expect(await readers('/files/below')).toEqual([true, true, false]);
  await run(editor, 'news.archive', { postId });
  expect(await readers('/files/below')).toEqual([true, false, false]);
});
