import { FieldValue } from 'firebase-admin/firestore';
import { expect, test } from 'vitest';

import { serverReads } from '../../bench/support/count-reads';
import { learnCards, publishCourse, saveDraft } from '../../dev/courses';
import { cardLesson, cleanHands, coldChain, complaints, hygiene } from '../../dev/sample/course-texts';
import { refusal, testServer } from '../support/server';

import { hashOf } from '@server/core/secrets';
import { learningArea } from '@server/learning/area';
import { writeStanding } from '@server/learning/standings';

const courseId = 'hygiene';
const RIGHT = Object.fromEntries(hygiene.questions.map(({ id, correctIdx }) => [id, correctIdx]));

async function school(content = hygiene) {
  const server = testServer();
  const [editor, member] = await server.addCrowd([
    { roles: ['editor'], displayName: 'Elias' },
    { displayName: 'Mia' },
  ]);
  await publishCourse(server, editor, courseId, content);
  return {
    server,
    editor,
    member,
    standing: (person = member) => server.read(`courseStandings/${courseId}_${person.id}`),
    submit: (answers, { person = member, ...fields } = {}) =>
      server.call(person, 'learning.submitTest', {
        courseId,
        version: 1,
        clientId: crypto.randomUUID(),
        answers,
        ...fields,
      }),
  };
}

test('publishing twice at once makes one version without answers, and tells staff once by their toggle', async () => {
  const server = testServer();
  const off = { news: true, chat: true, tickets: true, learning: false };
  const people = await server.addCrowd([
    { roles: ['editor'] },
    {},
    { notifyPrefs: off },
    { roles: ['guest'] },
    { status: 'disabled' },
  ]);
  for (const person of people) await server.addDevice(person);
  const revision = await saveDraft(server, people[0], courseId, hygiene);
  const publish = () => server.call(people[0], 'learning.publish', { courseId, revision, announce: true });
  await Promise.all([publish(), publish()]);
  await server.runJobs();

  const forLearners = [...(await server.readAll('courseVersions')), await server.read('catalogue/courses')];
  expect(forLearners).toHaveLength(2);
  expect(JSON.stringify(forLearners)).not.toContain('correctIdx');
  expect(people.map((person) => server.pushesTo(person).length)).toEqual([0, 1, 0, 0, 0]);
  expect(await server.readAll('inbox')).toHaveLength(2);
  expect(await server.readAll('auditLog')).toMatchObject([{ action: 'publishedCourse' }]);
});

test('only the owner publishes, only what they saw, and only a complete course', async () => {
  const { server, editor, submit } = await school();
  const [colleague] = await server.addCrowd([{ roles: ['editor'] }]);
  const publish = (caller, revision) =>
    server.call(caller, 'learning.publish', { courseId, revision, announce: false });
  await expect(publishCourse(server, editor, courseId, complaints)).rejects.toMatchObject(
    refusal('learning.refusals.incomplete'),
  );
  expect(await server.read('courseVersions/hygiene_1')).toMatchObject({ title: hygiene.title });

  const revision = await saveDraft(server, editor, courseId, { ...hygiene, title: 'Second' });
  await expect(publish(editor, 'older')).rejects.toMatchObject(refusal('learning.refusals.changedElsewhere'));
  await expect(publish(colleague, revision)).rejects.toMatchObject(refusal('learning.refusals.notOwner'));
  await server.call(colleague, 'learning.takeOver', { courseId });
  await publish(colleague, revision);
  expect(await server.readAll('courseVersions')).toMatchObject([{ id: 'hygiene_2', title: 'Second' }]);

  await server.call(colleague, 'learning.unpublish', { courseId });
  expect(await server.readAll('courseVersions')).toEqual([]);
  expect(await server.read('catalogue/courses')).toEqual({ entries: {} });
  await expect(submit(RIGHT)).rejects.toMatchObject(refusal('learning.refusals.notPublished'));
});

test('[4,1] scores 100%, all six options and [1] score 0%, and the best stays', async () => {
  const question = { id: 'q', text: 'Which?', options: [...'abcdef'], correctIdx: [1, 4], lessonId: 'cold' };
  const { submit, standing } = await school({ ...hygiene, questions: [question] });
  expect(await submit({ q: [4, 1] })).toEqual({
    scorePct: 100,
    passed: true,
    wrongQuestionIds: [],
    repeatLessonIds: [],
  });
  for (const q of [[0, 1, 2, 3, 4, 5], [1]]) {
    expect(await submit({ q })).toEqual({
      scorePct: 0,
      passed: false,
      wrongQuestionIds: ['q'],
      repeatLessonIds: ['cold'],
    });
  }
  expect(await standing()).toMatchObject({ bestScore: 100, attempts: 3, state: 'passed', complete: false });
});

test('a resent submission counts once, and is graded against the version that was shown', async () => {
  const { server, editor, submit, standing } = await school();
  await publishCourse(server, editor, courseId, { ...hygiene, passMark: 100 });
  const answers = { ...RIGHT, q1: [0] };
  const [first, second] = await Promise.all([
    submit(answers, { clientId: 'c1' }),
    submit(answers, { clientId: 'c1' }),
  ]);
  expect(first).toMatchObject({ scorePct: 80, passed: true });
  expect(second).toEqual(first);
  expect(await standing()).toMatchObject({ attempts: 1 });
  expect(await submit(answers, { version: 2 })).toMatchObject({ scorePct: 80, passed: false });
});

test('a standing follows progress however often its events come, and then the current lessons', async () => {
  const { server, editor, member, standing } = await school();
  await learnCards(server, member, courseId, cleanHands, 1);
  expect(await standing()).toMatchObject({ state: 'underWay', doneLessonIds: [] });
  const ids = [
    await learnCards(server, member, courseId, coldChain),
    await learnCards(server, member, courseId, cleanHands),
  ];
  await Promise.all([...ids, ...ids].map((id) => server.fire('progressWritten', id)));
  expect(await standing()).toMatchObject({
    state: 'complete',
    complete: true,
    doneLessonIds: ['cold', 'hands'],
  });

  for (const [lessons, state] of [
    [[...hygiene.lessons, cardLesson('new', 'New', { a: 'b' })], 'underWay'],
    [hygiene.lessons, 'complete'],
  ]) {
    await publishCourse(server, editor, courseId, { ...hygiene, lessons });
    await server.runJobs();
    expect(await standing()).toMatchObject({ state });
  }
});

test('the report counts active staff where they are now, and names the most missed questions', async () => {
  const { server, editor, member, submit } = await school();
  const admin = await server.addPerson({ roles: ['admin'], displayName: 'Astrid' });
  const { id: north } = await server.call(admin, 'people.saveLocation', { name: 'North', region: '' });
  const mover = await server.addPerson({ displayName: 'Jörg' });
  const leaver = await server.addPerson({ locationId: north });
  await learnCards(server, member, courseId, cleanHands);
  await submit({ ...RIGHT, q2: [0] }, { person: mover });
  await submit({ ...RIGHT, q1: [0], q2: [] }, { person: leaver });
  await server.call(admin, 'people.update', { userId: mover.id, locationId: north });
  await server.call(admin, 'people.disable', { userId: leaver.id });
  await server.runJobs();

  const ask = (name, filter) => server.call(editor, `learning.${name}`, { courseId, ...filter });
  const names = async (filter) => (await ask('byPerson', filter)).rows.map(({ name }) => name);
  expect((await ask('summary')).counts).toEqual({ notStarted: 2, underWay: 1, complete: 0, passed: 1 });
  expect((await ask('byLocation')).rows).toEqual([
    { id: north, name: 'North', counts: { notStarted: 0, underWay: 0, complete: 0, passed: 1 } },
    { id: 'none', name: '', counts: { notStarted: 2, underWay: 1, complete: 0, passed: 0 } },
  ]);
  expect(await names({ state: 'notStarted' })).toEqual(['Astrid', 'Elias']);
  expect(await names({ locationId: 'none' })).toEqual(['Astrid', 'Elias', 'Mia']);
  expect(await names({ locationId: north, search: 'joe' })).toEqual(['Jörg']);
  expect(await ask('missedQuestions')).toMatchObject([
    { id: 'q2', missed: 2, asked: 2 },
    { id: 'q1', missed: 1, asked: 2 },
  ]);
  expect((await ask('export')).rows.at(-1)).toMatchObject({
    name: 'Mia',
    lessonsDone: 1,
    lessons: 2,
    bestScore: null,
  });
  expect((await server.readAll('auditLog')).map(({ action }) => action)).toContain('exportedCourseReport');
});

test('paging by name or by state misses and doubles nobody, and a rare state is on the first page', async () => {
  const { server, editor, member, submit } = await school();
  const kims = await server.addCrowd(Array.from({ length: 200 }, () => ({ displayName: 'Kim' })));
  const batch = server.db.batch();
  for (const person of kims.slice(0, 30)) {
    writeStanding(server.ctx, batch, { person, courseId, lessonIds: ['hands'] }, {});
  }
  await batch.commit();
  await submit(RIGHT);

  async function pages(state, after) {
    const { rows, next } = await server.call(editor, 'learning.byPerson', { courseId, state, after });
    return [rows.map(({ id }) => id), ...(next ? await pages(state, next) : [])];
  }
  for (const [state, people] of Object.entries({ notStarted: 171, underWay: 30 })) {
    const ids = (await pages(state)).flat();
    expect([ids.length, new Set(ids).size]).toEqual([people, people]);
  }
  expect(await pages('passed')).toEqual([[member.id]]);
  expect(await pages('complete')).toEqual([[]]);
});

test('the few who have not started are found without reading those who have', async () => {
  const { server, editor, member } = await school();
  async function start(people) {
    const writer = server.db.bulkWriter({ throttling: false });
    for (const person of people)
      writeStanding(server.ctx, writer, { person, courseId, lessonIds: ['hands'] }, {});
    await writer.close();
  }
  const crowd = (length, idOf) => server.addCrowd(Array.from({ length }, (_, n) => ({ id: idOf(n) })));
  const page = (after) => server.call(editor, 'learning.byPerson', { courseId, state: 'notStarted', after });
  await start(await crowd(400, (n) => hashOf(`early${n}`)));

  expect(await page()).toMatchObject({ rows: [{ name: 'Elias' }, { name: 'Mia' }], next: null });
  const { documents, counts } = await serverReads(server.db, page);
  expect(documents + counts).toBeLessThan(150);

  // Ids that begin alike, and that are the beginning of each other.
  const late = await crowd(40, (n) => `late${n}`);
  await start(late.slice(0, 10));
  const first = await page();
  const second = await page(first.next);
  expect([first.rows.length, second.next]).toEqual([25, null]);
  expect([...first.rows, ...second.rows].map(({ id }) => id).sort()).toEqual(
    [editor, member, ...late.slice(10)].map(({ id }) => id).sort(),
  );
});

test.each([
  ['today’s format', { ownerId: 'editor' }],
  ['the first format', { publishedTitle: FieldValue.delete(), publishedVideoUrls: FieldValue.delete() }],
])('the report keeps the published title while the draft is renamed, in %s', async (_, stored) => {
  const server = testServer();
  const [editor] = await server.addCrowd([{ id: 'editor', roles: ['editor'] }]);
  await publishCourse(server, editor, courseId, hygiene);
  await server.db.doc('courses/hygiene').update(stored);
  await saveDraft(server, editor, courseId, { ...hygiene, title: 'Not ready' });
  const summary = () => server.call(editor, 'learning.summary', { courseId });
  expect(await summary()).toMatchObject({ title: hygiene.title });
  await server.call(editor, 'learning.unpublish', { courseId });
  expect(await summary()).toMatchObject({ title: hygiene.title });
});

test('a video opens for staff only while a published version lists it, and only the owner uploads', async () => {
  const { server, editor, member } = await school();
  const [coEditor, guest] = await server.addCrowd([{ roles: ['editor'] }, { roles: ['guest'] }]);
  const [scope, url] = [{ kind: 'course', id: courseId }, '/files/film'];
  const rules = learningArea.fileScopes.course;
  const everyone = (may) => Promise.all([editor, coEditor, member, guest].map(may));
  const readers = () => everyone((person) => rules.mayRead(server.ctx, scope, url, person));
  const film = { id: 'film', kind: 'video', title: 'Film', cards: [], videoUrl: url, durationSec: 9 };
  const publish = () =>
    publishCourse(server, editor, courseId, { ...hygiene, lessons: [...hygiene.lessons, film] });
  const storeIn = (where) => {
    const file = { name: 'film.mp4', size: 1 };
    const info = { ...file, url, type: 'video/mp4', form: 'video' };
    return server.db
      .doc('files/film')
      .set({ ...file, scope: where, uploaderId: editor.id, state: 'ready', received: 1, info });
  };

  expect(await everyone((person) => rules.mayUpload(server.ctx, scope, person))).toEqual([
    true,
    false,
    false,
    false,
  ]);
  await storeIn({ kind: 'course', id: 'another' });
  await expect(publish()).rejects.toMatchObject({
    key: 'learning.refusals.videoMissing',
    params: { number: 3 },
  });
  expect(await readers()).toEqual([true, true, false, false]);
  await storeIn(scope);
  await publish();
  expect(await readers()).toEqual([true, true, true, false]);
  await server.call(editor, 'learning.unpublish', { courseId });
  expect(await readers()).toEqual([true, true, false, false]);
  await saveDraft(server, editor, courseId, hygiene);
  expect(await rules.isListed(server.ctx, scope, url)).toBe(false);
});

test('a person’s records can be downloaded and erased; a late event brings nothing back, and their course lives on', async () => {
  const { server, editor, submit } = await school();
  const progressId = await learnCards(server, editor, courseId, cleanHands);
  await server.db.doc(`reviews/${progressId}`).set({ userId: editor.id });
  await submit(RIGHT, { person: editor });
  await submit(RIGHT);
  const own = await Promise.all(
    Object.values(learningArea.ownRecords(server.ctx, editor.id)).map((query) => query.get()),
  );
  expect(own.map(({ size }) => size)).toEqual([1, 1, 1, 1, 1]);

  while ((await learningArea.erase(server.ctx, editor.id, 'alias')) > 0);
  await server.fire('progressWritten', progressId);
  const collections = [
    'courses',
    'courseVersions',
    'answerKeys',
    'progress',
    'reviews',
    'attempts',
    'courseStandings',
  ];
  expect(JSON.stringify(await Promise.all(collections.map(server.readAll)))).not.toContain(editor.id);
  expect(await server.readAll('attempts')).toHaveLength(1);

  const [heir] = await server.addCrowd([{ roles: ['editor'] }]);
  await server.call(heir, 'learning.takeOver', { courseId });
  await publishCourse(server, heir, courseId, hygiene);
  expect(await server.read('courses/hygiene')).toMatchObject({ version: 2 });
});
