import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';

import { catalogueEntryOf } from '@domain/learning/catalogue';
import { versionOf } from '@domain/learning/course';

import { saveCourseDraft, saveProgress } from '@/api-client/learning';
import { useConnection } from '@/stores/connection';

import { cleanHands, hygiene } from '../../dev/sample/course-texts';
import { callCommand } from './fake-server';
import { players } from './fake-video';
import { renderApp, samplePerson } from './render-app';

jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), selectionAsync: jest.fn() }));
jest.mock('@/api-client/files', () => ({
  ...jest.requireActual('@/api-client/files'),
  addressOf: (url) => url,
}));
jest.mock('@/api-client/learning', () => ({
  ...jest.requireActual('@/api-client/learning'),
  saveProgress: jest.fn(async () => undefined),
  saveReview: jest.fn(async () => undefined),
  saveCourseDraft: jest.fn(async () => undefined),
}));

const film = {
  id: 'film',
  kind: 'video',
  title: 'The film',
  cards: [],
  videoUrl: '/files/film',
  durationSec: 200,
};
const content = { ...hygiene, lessons: [cleanHands, film], questions: hygiene.questions.slice(0, 1) };
const course = versionOf(content, 'hygiene', 1);
const records = {
  catalogue: [{ id: 'courses', entries: { hygiene: catalogueEntryOf(course) } }],
  courseVersions: [{ ...course, id: 'hygiene_1' }],
  courses: [
    {
      ...content,
      id: 'hygiene',
      ownerId: 'me',
      published: true,
      version: 1,
      revision: 'r',
      publishedRevision: 'r',
      updatedAt: 0,
    },
  ],
};
const editor = samplePerson({ roles: ['editor'], claimedRoles: ['editor'] });

afterEach(() => act(() => useConnection.setState({ hasNetwork: true })));

async function press(name, role = 'button') {
  const target = await screen.findByRole(role, { name });
  await waitFor(() => expect(target).not.toHaveStyle({ pointerEvents: 'none' }));
  await act(async () => fireEvent.press(target));
}

async function knowEveryCard() {
  for (const { front } of cleanHands.cards) {
    await press(`Question: ${front}`);
    await press('Known');
  }
}

test('a deck ticks under the thumb, completes, and leads on to the video', async () => {
  await renderApp('/knowledge?section=learning', { records });
  await press(/Hygiene at the counter/);
  await press('Start the course');
  await knowEveryCard();
  expect(Haptics.selectionAsync).toHaveBeenCalledTimes(6);
  await waitFor(() => expect(saveProgress.mock.lastCall[1]).toMatchObject({ completed: true }));
  await press('Next lesson');
  expect(await screen.findByText('0% watched')).toBeOnTheScreen();
});

const whose = { userId: 'me', courseId: 'hygiene', updatedAt: 1 };

test('a passed course that gained a lesson is in progress again, and leads to no finished lesson or test', async () => {
  const watched = { completed: true, watchedPct: 100, knownCardIds: [], played: [] };
  const progress = [{ ...whose, ...watched, id: 'hygiene_film_me', lessonId: 'film' }];
  const passed = {
    state: 'passed',
    passed: true,
    attempts: 1,
    bestScore: 100,
    lastAttemptAt: 1,
    repeatLessonIds: [],
  };
  const place = { locationId: null, active: true, complete: false, doneLessonIds: ['film'] };
  const courseStandings = [{ ...whose, ...passed, ...place, id: 'hygiene_me' }];
  await renderApp('/', { records: { ...records, progress, courseStandings } });
  await press(/Hygiene at the counter/);
  await press('Continue');
  await knowEveryCard();
  await press('Done');
  expect(await screen.findByText('2 of 2 lessons done')).toBeOnTheScreen();
});

test('an upright video gets a tall stage, and without a connection leads on to the cards', async () => {
  const answers = { 'files.grantVideo': () => ({ path: '/stream', shape: 9 / 16 }) };
  await renderApp('/courses/hygiene/lessons/film', { records, answers });
  await screen.findByTestId('video');
  expect(players.at(-1).source).toEqual({ uri: '/files/film/stream', contentType: 'hls' });
  expect(screen.getByLabelText(film.title)).toHaveStyle({ aspectRatio: 3 / 4 });
  expect(screen.queryByRole('button', { name: 'Next lesson' })).toBeNull();
  act(() => useConnection.setState({ hasNetwork: false }));
  await press('Next lesson');
  expect(await screen.findByText('0 of 3 cards known')).toBeOnTheScreen();
});

test('a submission that failed is sent again under the same id', async () => {
  const result = { scorePct: 0, passed: false, wrongQuestionIds: ['q1'], repeatLessonIds: ['hands'] };
  const submit = jest.fn().mockRejectedValueOnce(new Error('lost')).mockResolvedValue(result);
  await renderApp('/courses/hygiene/test', { records, answers: { 'learning.submitTest': submit } });
  await press('5 seconds', 'radio');
  await press('Submit answers');
  await screen.findByText(/Something went wrong/);
  await press('Submit answers');
  expect(await screen.findByRole('button', { name: 'Repeat: Clean hands' })).toBeOnTheScreen();
  expect(submit.mock.calls[1]).toEqual(submit.mock.calls[0]);
});

test('an empty My progress leads to the courses', async () => {
  await renderApp('/my-progress', { records });
  await press('See the courses');
  expect(await screen.findByRole('button', { name: /Hygiene at the counter/ })).toBeOnTheScreen();
});

test('My progress leads to the cards that are due', async () => {
  const mine = { ...whose, id: 'hygiene_hands_me', lessonId: 'hands' };
  const progress = [{ ...mine, completed: true, watchedPct: 0, knownCardIds: [], played: [] }];
  const reviews = [
    { ...mine, cards: { handsc2: { stability: 2, difficulty: 2, reviewedAt: 1, dueAt: 2, attempts: 0 } } },
  ];
  await renderApp('/my-progress', { records: { ...records, progress, reviews } });
  await press(/Daily review/);
  await press(`Question: ${cleanHands.cards[1].front}`);
  await press('Known');
  expect(await screen.findByText('All done for today')).toBeOnTheScreen();
});

test('the builder saves by itself, and the preview shows what was just typed', async () => {
  await renderApp('/courses', { user: editor, records });
  await press(/Hygiene at the counter/);
  fireEvent.changeText(await screen.findByLabelText('Course title'), 'Hygiene, renamed');
  await press('Preview');
  expect(await screen.findByRole('button', { name: 'Start the course' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Hygiene, renamed' })).toBeOnTheScreen();
  await waitFor(() =>
    expect(saveCourseDraft.mock.lastCall[1]).toEqual({ ...content, title: 'Hygiene, renamed' }),
  );
});

test('the report leads to those who have not started, and a location to its people', async () => {
  const counts = { notStarted: 1, underWay: 0, complete: 0, passed: 2 };
  const answers = {
    'learning.summary': () => ({ title: content.title, hasTest: false, counts }),
    'learning.byLocation': () => ({ rows: [{ id: 'north', name: 'North', counts }], next: null }),
    'learning.byPerson': () => ({ rows: [{ id: 'mia', name: 'Mia', state: 'passed' }], next: null }),
  };
  await renderApp('/courses/hygiene/report', { user: editor, records, answers });
  await screen.findByText('2 of 3 finished');
  await press('See who has not started');
  await screen.findByText('Mia');
  expect(callCommand).toHaveBeenCalledWith(
    'learning.byPerson',
    expect.objectContaining({ state: 'notStarted' }),
  );
  await press('Locations', 'tab');
  await press(/North/);
  await screen.findByText('Mia');
  expect(callCommand).toHaveBeenCalledWith(
    'learning.byPerson',
    expect.objectContaining({ locationId: 'north' }),
  );
});
