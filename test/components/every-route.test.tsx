import { screen, waitFor, within } from '@testing-library/react-native';

import { screens, tabs } from '@/navigation/destinations';

import documents from '../fixtures/format-1/firestore.json';
import { renderApp, samplePerson } from './render-app';

jest.mock('@/api-client/auth', () => ({
  ...jest.requireActual('@/api-client/auth'),
  checkResetCode: async () => 'me@example.com',
}));
jest.mock('@/api-client/notifications', () => ({
  ...jest.requireActual('@/api-client/notifications'),
  markEntryRead: async () => undefined,
}));

const toMillis = (_, value) => (value?.$timestamp ? Date.parse(value.$timestamp) : value);

/** The frozen franchise, by collection. */
const records = {};
for (const [path, fields] of Object.entries(JSON.parse(JSON.stringify(documents), toMillis))) {
  const [, collection, id] = path.match(/(.*)\/(.*)/);
  (records[collection] ??= []).push({ ...fields, id });
}

const { id: userId, roles } = records.users.find((user) => user.roles.length === 3);
const user = samplePerson({ id: userId, roles, claimedRoles: roles });
const first = (collection, status) => records[collection].find((record) => record.status === status);

const params = {
  id: records.conversations.find(({ memberIds }) => memberIds.includes(userId)).id,
  postId: first('news', 'published').id,
  placeId: records.locations[0].id,
  ticketId: first('tickets', 'waiting').id,
  manualId: first('manuals', 'released').manualId,
  version: 1,
  courseId: 'hygiene',
  lessonId: 'hands',
  importId: records.imports[0].id,
  userId,
};
const ownParams = { ManualEditor: { manualId: first('manuals', 'draft').manualId } };

/** These show what a command answers, and their areas' tests give them answers. Here they wait for one. */
const ASKING = ['ReadReport', 'PlaceReaders', 'Overview', 'CourseReport', 'UnsentMail'];
const answers = new Proxy({}, { get: () => () => new Promise(() => undefined) });

test.each([...tabs, ...screens].filter(({ name }) => name !== 'Unknown'))(
  '$name renders',
  async ({ name, path, component }) => {
    const address = path.replace(/:(\w+)/g, (_, key) => ownParams[name]?.[key] ?? params[key]);
    await renderApp(`/${address}`, { user, records, answers });
    const shown = within(screen.UNSAFE_getByType(component));
    await waitFor(() => {
      expect(shown.getAllByRole('heading')[0]).not.toHaveTextContent('Branchline');
      expect(shown.queryAllByLabelText('Loading…').length > 0).toBe(ASKING.includes(name));
    });
    expect(shown.queryAllByText(/^(That did not load|Not available)$/)).toHaveLength(0);

    // Browsers let text stand directly in a view; phones do not.
    const views = screen.root.findAll(({ type }) => type === 'View');
    expect(views.flatMap(({ children }) => children.filter((child) => typeof child === 'string'))).toEqual(
      [],
    );
  },
);

test.each([
  ['/sign-in', 'Password'],
  ['/forgot-password', 'E-mail address'],
  ['/invite/token', /password/i],
  ['/reset/code', /password/i],
])('%s renders for someone who is signed out', async (path, label) => {
  await renderApp(path, {
    user: null,
    answers: { 'auth.redeemInvite': () => ({ email: user.email, locale: 'en' }) },
  });
  expect(await screen.findAllByLabelText(label)).not.toHaveLength(0);
});
