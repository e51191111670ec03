import Papa from 'papaparse';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';

import { DAY, HOUR } from '@domain/common/fields';
import { REMINDERS_PER_DAY } from '@domain/reports/commands';
import { placesOf } from '@domain/reports/report';

import { audienceOf, confirmRead, publish } from '../../dev/news';
import { refusal, testServer } from '../support/server';

import { PAGE } from '@server/core/documents';
import { storeFile } from '@server/files/store';
import { READERS_PAGE } from '@server/reports/readers';

const noMail = { news: false, chat: true, tickets: true, learning: true };

/** A required post for all members. `staff` gives each person's location by its name. */
async function recall(staff, content = {}) {
  const server = testServer();
  server.setTime('2027-03-01T08:00:00Z');
  const [editor, admin] = await server.addCrowd([{ roles: ['editor'] }, { roles: ['admin'] }]);
  const places = {};
  for (const [name, region] of Object.entries({ Altona: 'North', Bremen: 'North', Köln: 'West' }))
    places[name] = (await server.call(admin, 'people.saveLocation', { name, region })).id;
  const people = await server.addCrowd(
    staff.map(([displayName, place, more]) => ({
      displayName,
      locationId: places[place] ?? null,
      notifyPrefs: noMail,
      ...more,
    })),
  );
  const audience = audienceOf({ roles: ['member'] });
  const postId = await publish(server, editor, {
    title: 'Recall',
    requiresReceipt: true,
    audience,
    ...content,
  });
  await server.runJobs();

  async function run(caller, name, input) {
    server.advance(HOUR);
    const result = await server.call(caller, name, input);
    await server.runJobs();
    return result;
  }
  const ask = (name, input = {}) => server.call(editor, `reports.${name}`, { postId, ...input });
  return {
    server,
    editor,
    admin,
    places,
    people,
    postId,
    run,
    ask,
    move: (person, place) => run(admin, 'people.update', { userId: person.id, locationId: places[place] }),
    scores: async () => placesOf(await ask('read')).map((one) => `${one.name} ${one.confirmed}/${one.asked}`),
    async confirm(...readers) {
      server.advance(HOUR);
      for (const reader of readers) await confirmRead(server, reader, postId);
    },
  };
}

const many = (count, place) => Array.from({ length: count }, (_, index) => [`Sample ${index}`, place]);
const invited = { status: 'invited', activatedAt: null };

describe('the report', () => {
  test('goes 2/3, 2/2, 1/1 as people are disabled, and is overdue only while someone is outstanding', async () => {
    const {
      server,
      editor,
      postId,
      admin,
      people: [a, b, c],
      ask,
      confirm,
      run,
    } = await recall(many(3, 'Altona'), { confirmBy: Date.parse('2027-03-01T08:30:00Z') });
    expect(await ask('read')).toMatchObject({ confirmed: 0, asked: 3, overdue: false });
    await confirm(a, b);
    expect(await ask('read')).toMatchObject({ confirmed: 2, asked: 3, overdue: true });
    const whileOverdue = server.now();
    await run(admin, 'people.disable', { userId: c.id });
    expect(await ask('read')).toMatchObject({ confirmed: 2, asked: 2, overdue: false });
    await run(admin, 'people.disable', { userId: b.id });
    expect(await ask('progress')).toEqual({ confirmed: 1, asked: 1 });

    await run(editor, 'news.correct', {
      postId,
      revision: 1,
      askAgain: false,
      confirmBy: server.now() + DAY,
    });
    expect(await ask('read', { asOf: whileOverdue })).toMatchObject({ asked: 3, overdue: true });
  });

  test('puts the worst first, and follows a swap that changes no total, a broken tally and a deleted location', async () => {
    const { server, editor, admin, places, people, postId, confirm, move, run, scores } = await recall([
      ...many(4, 'Altona'),
      ...many(4, 'Bremen'),
      ...many(1, 'Köln'),
      ...many(1),
    ]);
    await confirm(people[0], people[9]);
    await Promise.all([server.sweep(), server.sweep()]);
    expect(await server.readAll('readTallies')).toHaveLength(1);
    expect(await scores()).toEqual(['Köln 0/1', 'Bremen 0/4', 'Altona 1/4', ' 1/1']);

    await move(people[0], 'Bremen');
    await move(people[4], 'Altona');
    const swapped = ['Köln 0/1', 'Altona 0/4', 'Bremen 1/4', ' 1/1'];
    expect(await scores()).toEqual(swapped);
    await server.db.doc(`readTallies/${postId}`).update({ places: 'broken' });
    expect(await scores()).toEqual(swapped);

    await run(editor, 'news.archive', { postId });
    await move(people[8], 'Altona');
    await run(admin, 'people.deleteLocation', { id: places.Köln });
    expect(await scores()).toEqual(swapped);
    const stored = JSON.stringify([await server.readAll('readTallies'), await server.readAll('counters')]);
    expect(people.filter(({ id }) => stored.includes(id))).toEqual([]);
  });

  test('lists everyone once across pages, finds people by name, and keeps the invited apart', async () => {
    const size = READERS_PAGE + 2;
    const { server, places, people, ask, confirm } = await recall([
      ...many(2 * size, 'Altona'),
      ['Jörg Müller'],
      ['Ida Müller', 'Köln', invited],
      ['Not addressed', 'Köln', { ...invited, roles: ['agent'] }],
    ]);
    // The report is open while confirmations arrive.
    await Promise.all([confirm(...people.slice(0, size)), ask('read').then(() => ask('read'))]);
    expect(await ask('read')).toMatchObject({ confirmed: size, asked: 2 * size + 1, invited: 1 });
    server.advance(HOUR);

    async function all(input, after = null) {
      const { rows, next } = await ask('readers', { ...input, after });
      return [...rows.map(({ id }) => id), ...(next ? await all(input, next) : [])].sort();
    }
    const ids = (from, to) =>
      people
        .slice(from, to)
        .map(({ id }) => id)
        .sort();
    for (const asOf of [null, server.now() - 1]) {
      expect(await all({ asOf, group: 'confirmed' })).toEqual(ids(0, size));
      expect(await all({ asOf, group: 'confirmed', placeId: places.Altona })).toEqual(ids(0, size));
      expect(await all({ asOf, group: 'outstanding' })).toEqual(ids(size, -2));
      expect(await all({ asOf, group: 'outstanding', placeId: places.Altona })).toEqual(ids(size, -3));
    }
    expect(await all({ group: 'invited', placeId: places.Köln })).toEqual(ids(-2, -1));
    expect(await all({ group: 'confirmed', search: 'mueller' })).toEqual(ids(-3, -1));
    expect(await all({ group: 'confirmed', search: 'sample' })).toEqual(ids(0, -3));
  });

  test('is refused for a post that asks nothing, to others than editors, and for bad input', async () => {
    const { server, editor, admin, postId, ask } = await recall([]);
    const plain = await publish(server, editor, {});
    await expect(ask('read', { postId: plain })).rejects.toMatchObject(refusal('reports.refusals.noReport'));
    await expect(ask('read', { postId: 'gone' })).rejects.toMatchObject(refusal('common.refusals.notFound'));
    await expect(server.call(admin, 'reports.read', { postId })).rejects.toMatchObject(
      refusal('common.refusals.forbidden'),
    );
    await expect(
      ask('export', { format: 'csv', locale: 'en', timeZone: 'Mars/Olympus' }),
    ).rejects.toMatchObject(refusal('common.refusals.invalidInput'));
  });
});

describe('reminding', () => {
  const reminded = async (server) =>
    (await server.readAll('inbox'))
      .filter(({ kind }) => kind === 'news.reminder')
      .map(({ userId }) => userId)
      .sort();

  test('reaches only those outstanding, at one place or everywhere, a few times a day', async () => {
    const { server, editor, places, people, postId, confirm, run } = await recall([
      ...many(2, 'Altona'),
      ...many(1, 'Köln'),
    ]);
    const remind = (placeId) => run(editor, 'reports.remind', { postId, placeId });
    await confirm(people[0]);
    expect(await remind(places.Altona)).toEqual({ people: 1 });
    expect(await reminded(server)).toEqual([people[1].id]);
    await expect(remind(places.Bremen)).rejects.toMatchObject(refusal('reports.refusals.nobodyOutstanding'));

    for (let round = 0; round < REMINDERS_PER_DAY; round++) expect(await remind()).toEqual({ people: 2 });
    await expect(remind()).rejects.toMatchObject(refusal('common.refusals.tooOften'));
    expect(await remind(places.Köln)).toEqual({ people: 1 });
    expect(new Set(await reminded(server))).toEqual(new Set([people[1].id, people[2].id]));

    server.advance(DAY);
    await run(editor, 'news.archive', { postId });
    await expect(remind()).rejects.toMatchObject(refusal('reports.refusals.archived'));
  });

  test('goes on past one page, and a round that runs twice reminds nobody twice', async () => {
    const { server, people, ask } = await recall(many(PAGE + 1, 'Altona'));
    await ask('remind');
    const [{ id, ...job }] = await server.readAll('jobs');
    await server.db.collection('jobs').add(job);
    await server.runJobs();
    expect(await reminded(server)).toEqual(people.map((person) => person.id).sort());
  });
});

test('exports keep typed text as text, hold every wording and only images that the editor may open, and are logged', async () => {
  const { server, editor, people, postId, ask, confirm, run } = await recall([
    ['=SUM(A1;A2)', 'Köln'],
    ['<script>x</script>', 'Altona'],
    ['Ida', 'Köln', invited],
  ]);
  const png = await sharp({ create: { width: 4, height: 4, channels: 3, background: 'red' } })
    .png()
    .toBuffer();
  const store = async (uploaderId, scope) =>
    (await storeFile(server.ctx, { uploaderId, scope, name: 'a.png' }, png)).url;
  const own = await store(editor.id, { kind: 'post', id: postId });
  const closed = await store(people[0].id, { kind: 'ticket', id: 'someone-elses' });
  await confirm(people[0]);
  const body = `<b>raw</b> [form](https://example.com/f) ![Label](${own}) ![Private](${closed}) ![Pixel](https://example.com/p.png)`;
  await run(editor, 'news.correct', { postId, revision: 1, askAgain: false, title: 'Rückruf <i>', body });

  const csv = await ask('export', { format: 'csv', locale: 'de', timeZone: 'Europe/Berlin' });
  expect(csv.name).toBe('lesebericht-ruckruf-i-2027-03-01.csv');
  expect(csv.content).toMatch(/^\uFEFFName;Standort;/);
  const rows = Papa.parse(csv.content.trim(), { delimiter: ';' }).data;
  expect(rows.slice(1).map((row) => row.slice(0, 9).join('|'))).toEqual([
    '<script>x</script>|Altona|North|Offen|1|2027-03-01 09:00:00|||',
    "'=SUM(A1;A2)|Köln|West|Bestätigt|1|2027-03-01 09:00:00||1|2027-03-01 10:00:00",
    'Ida|Köln|West|Eingeladen, noch nicht aktiv|||||',
  ]);

  const { content } = await ask('export', { format: 'page', locale: 'en', timeZone: 'UTC' });
  for (const part of [
    '1/2 (50%)',
    'Sample text.',
    '&lt;b&gt;raw',
    '(https://example.com/f)',
    '[Image: Private]',
    '[Image: Pixel]',
  ])
    expect(content).toContain(part);
  expect(content.match(/<(script|b|i|a)\b|<img src=".{14}/g)).toEqual(['<img src="data:image/png']);
  const logged = (await server.readAll('auditLog')).filter(({ action }) => action === 'exportedReadReport');
  expect(logged).toMatchObject(Array(2).fill({ actorId: editor.id, detail: 'Rückruf <i>' }));
});

test('the overview counts active staff, live required posts and published courses', async () => {
  const { server, editor, places, people, postId, ask, confirm, run } = await recall([
    ...many(2, 'Altona'),
    ['Guest', 'Altona', { roles: ['guest'] }],
    ['Ida', 'Altona', invited],
    ...many(1, 'Köln'),
  ]);
  await confirm(people[0]);
  const old = await publish(server, editor, { requiresReceipt: true });
  await server.runJobs();
  await run(editor, 'news.archive', { postId: old });

  const course = { version: 1, title: 'Course', lessonIds: [], hasTest: false };
  await server.db.doc('catalogue/courses').set({ entries: { hygiene: course, till: course } });
  for (const [courseId, complete, active] of [
    ['hygiene', true, true],
    ['till', false, true],
    ['withdrawn', true, true],
    ['till', true, false],
  ])
    await server.db
      .collection('courseStandings')
      .add({ courseId, complete, active, locationId: places.Altona });

  const { rows, total } = await ask('overview');
  expect(total).toBe(4);
  expect(
    rows.map(
      ({ name, people, reads, courses }) =>
        `${name} ${people} ${reads.done}/${reads.all} ${courses.done}/${courses.all}`,
    ),
  ).toEqual(['Altona 2 1/2 1/4', 'Bremen 0 0/0 0/0', 'Köln 1 0/1 0/2', ' 2 0/0 0/4']);
  expect(await ask('backlog', { placeId: places.Altona })).toEqual([
    { postId, title: 'Recall', outstanding: 1 },
  ]);
});
