import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { ALL_STAFF } from '@domain/news/audience';

import { saveFile } from '@/services/save-file';

import { callCommand } from './fake-server';
import { press } from './press';
import { renderApp, samplePerson } from './render-app';

jest.mock('@/services/save-file');

const user = samplePerson({ roles: ['editor'] });
const altona = { id: 'altona', name: 'Altona', region: 'North' };
const progress = { asked: 3, confirmed: 1 };
const wording = { revision: 1, title: 'Recall', asksToConfirm: true, createdAt: 1000 };
const file = { name: 'report.csv', type: 'text/csv', content: 'Name' };
const body =
  '## Stop\n\n- [Call](tel:123) or [not](intent://x)\n\n| Batch |\n| - |\n| L-2207 |\n\n![Pixel](https://example.com/p.png)';

const server = {
  user,
  records: {
    catalogue: [{ id: 'locations', entries: { altona } }],
    newsRevisions: [{ ...wording, id: 'p_1', postId: 'p', body, imageUrls: [], editorId: 'me' }],
  },
  answers: {
    'reports.read': ({ asOf }) => ({
      ...progress,
      postId: 'p',
      title: 'Recall',
      asOf,
      at: 9000,
      archived: false,
      confirmBy: 5000,
      overdue: true,
      invited: 0,
      regions: [{ ...progress, name: 'North', places: [{ ...altona, ...progress }] }],
      curve: { from: 1000, step: 6000, counts: [1] },
      wordings: [wording],
    }),
    'reports.readers': () => ({
      rows: [{ id: 'gone', name: null, placeId: 'altona', state: 'outstanding', history: [] }],
      next: null,
    }),
    'reports.overview': () => ({
      rows: [{ ...altona, people: 3, reads: { done: 1, all: 3 }, courses: { done: 0, all: 0 } }],
      total: 1,
      next: null,
    }),
    'reports.backlog': () => [{ postId: 'p', title: 'Recall', outstanding: 2 }],
    'reports.remind': () => ({ people: 2 }),
    'reports.export': () => file,
  },
};

/** Browsers let text stand directly in a view; phones do not. */
const bareText = (node) =>
  [node?.children ?? node].flat().flatMap((child) => {
    if (typeof child === 'string') return node.type === 'View' ? [child] : [];
    return child?.children ? bareText(child) : [];
  });

test('the report draws its chart, goes back to a past day and shares that day’s export', async () => {
  await renderApp('/news/p/readers', server);
  expect(await screen.findByLabelText(/^1 of 3 confirmed between/)).toBeOnTheScreen();
  expect(bareText(screen.toJSON())).toEqual([]);
  await press('As of…');
  await press('Show');
  await screen.findByText(/^As of \d/);
  await press('Export');
  await press('Spreadsheet (CSV)');
  await waitFor(() => expect(saveFile).toHaveBeenCalledWith(file));
  const order = expect.objectContaining({ format: 'csv', asOf: expect.any(Number) });
  expect(callCommand).toHaveBeenCalledWith('reports.export', order, expect.any(Number));
});

test('an archived post leads to its report, which has no search for a few locations', async () => {
  const post = {
    ...wording,
    id: 'p',
    body: 'Stop',
    imageUrls: [],
    audience: ALL_STAFF,
    requiresReceipt: true,
    confirmBy: null,
    publishAt: null,
    status: 'archived',
    authorId: 'me',
    publishedAt: 1000,
    archivedAt: 2000,
    updatedAt: 2000,
  };
  await renderApp('/news/p', { ...server, records: { ...server.records, news: [post] } });
  fireEvent.press(await screen.findByText('See who confirmed, and when'));
  expect(await screen.findByText('Altona')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Find a location or region')).toBeNull();
});

test('among many locations a phone offers a search, whose results take the place of the figures', async () => {
  const others = Array.from({ length: 10 }, (_, at) => ({ id: `shop${at}`, name: `Shop ${at}` }));
  const places = [altona, ...others].map((place) => ({ ...place, ...progress }));
  const report = { ...server.answers['reports.read']({}), regions: [{ ...progress, name: 'North', places }] };
  await renderApp('/news/p/readers', { ...server, answers: { 'reports.read': () => report } });
  fireEvent.changeText(await screen.findByLabelText('Find a location or region'), 'shop 9');
  await waitFor(() => expect(screen.queryByText('Altona')).not.toBeOnTheScreen());
  expect(await screen.findByText('Shop 9')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/confirmed between/)).toBeNull();
});

test('a wording’s Markdown has roles, opens only safe links and loads no foreign image', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderApp('/news/p/readers', server);
  await press('Wordings');
  expect(await screen.findByRole('heading', { name: 'Stop' })).toBeOnTheScreen();
  expect(screen.getByText('L-2207')).toBeOnTheScreen();
  expect(screen.getByText(/“Pixel” is not shown/)).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('link'));
  expect(openURL).toHaveBeenCalledWith('tel:123');
});

test('the overview leads to a location’s people, who are reminded after a question', async () => {
  await renderApp('/overview', server);
  fireEvent.press(await screen.findByText('Altona'));
  fireEvent.press(await screen.findByText('2 outstanding'));
  expect(await screen.findByText('Former user')).toBeOnTheScreen();
  expect(bareText(screen.toJSON())).toEqual([]);
  await press('Remind 2 people');
  await press('Send reminder');
  await screen.findByText('The reminder is on its way to 2 people.');
  expect(callCommand).toHaveBeenCalledWith('reports.remind', { postId: 'p', placeId: 'altona' }, undefined);
});
