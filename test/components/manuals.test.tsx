import { fireEvent, screen, within } from '@testing-library/react-native';

import { IDS_PER_QUERY } from '@/api-client/manuals';
import { localFiles } from '@/services/local-files';

import { callCommand } from './fake-server';
import { renderApp, samplePerson } from './render-app';

const released = {
  id: 'cold_1',
  manualId: 'cold',
  version: 1,
  title: 'The cold chain',
  categoryId: 'safety',
  body: '## Deliveries\n\n| Goods | Limit |\n| --- | --- |\n| Cream | 4 °C |\n\n## Cleaning\n\nDie Kühlraumreinigung ist montags.',
  status: 'released',
  ownerId: null,
  saveId: 'first',
  updatedAt: 1000,
  releasedAt: 1000,
};
const draft = { ...released, id: 'cold_2', version: 2, status: 'draft', ownerId: 'me', releasedAt: null };

const records = {
  catalogue: [
    { id: 'manuals', entries: { cold: 1 }, recent: [released] },
    { id: 'manualCategories', entries: { safety: { name: 'Food safety', parentId: null, sort: 0 } } },
  ],
  manuals: ([query]) =>
    ({ released: [released], drafts: [draft], withdrawn: [] })[query] ?? [draft, released],
};
const asEditor = { user: samplePerson({ roles: ['editor'] }), records };
const press = async (name) => fireEvent.press((await screen.findAllByRole('button', { name })).at(-1));

test('a member finds part of a word and opens the manual, also on a device that is full', async () => {
  const noRoom = jest.spyOn(localFiles, 'writeText').mockRejectedValue(new Error('No space left on device'));
  await renderApp('/knowledge', { records });
  await screen.findByRole('button', { name: 'Food safety, 1 manual' });
  expect(screen.getByText(/no room for all manuals/)).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText('Search the manuals'), 'reinigung');
  fireEvent.press(await screen.findByText('Kühlraumreinigung'));
  expect(await screen.findByText('Cream')).toBeOnTheScreen();
  noRoom.mockRestore();
});

test('the first download shows how far it has come', async () => {
  const all = Array.from({ length: IDS_PER_QUERY + 2 }, (_, at) => ({
    ...released,
    id: `m${at}_1`,
    manualId: `m${at}`,
  }));
  let finish;
  const last = new Promise((resolve) => (finish = resolve));
  const slow = jest
    .spyOn(localFiles, 'writeText')
    .mockImplementation(async (name) => name.endsWith(all.at(-1).id) && last);
  const entries = Object.fromEntries(all.map(({ manualId }) => [manualId, 1]));
  await renderApp('/knowledge', {
    records: {
      catalogue: [{ id: 'manuals', entries, recent: [] }, records.catalogue[1]],
      manuals: (asked) => all.filter(({ manualId }) => asked.includes(manualId)),
    },
  });
  await screen.findByText('Saving manuals for offline use: 30 of 32');
  finish();
  await screen.findByRole('button', { name: 'Food safety, 32 manuals' });
  expect(screen.queryByText(/Saving manuals/)).toBeNull();
  slow.mockRestore();
});

test('a draft whose category has been deleted asks for another', async () => {
  const manuals = [{ ...draft, categoryId: 'deleted' }];
  await renderApp('/manuals/cold/versions/2/edit', { ...asEditor, records: { ...records, manuals } });
  await press('Save draft');
  expect(await screen.findByText(/This category no longer exists/)).toBeOnTheScreen();
});

test('Home leads to the search over everything', async () => {
  await renderApp('/', { records });
  await press('Search manuals, news and courses');
  await screen.findByText('What are you looking for?');
  fireEvent.changeText(screen.getByPlaceholderText('Search manuals, news and courses'), 'craem');
  expect(await screen.findByText('1 result')).toBeOnTheScreen();
});

test('an editor releases the draft as it was read', async () => {
  await renderApp('/manuals/drafts', asEditor);
  await press(/The cold chain/);
  await press('Release');
  fireEvent.changeText(await screen.findByLabelText('Change note'), 'Colder');
  fireEvent.press(
    within(screen.getByLabelText('Release version 2')).getByRole('button', { name: 'Release' }),
  );
  await screen.findAllByText('Version 2 released');
  expect(callCommand).toHaveBeenCalledWith(
    'manuals.release',
    {
      manualId: 'cold',
      version: 2,
      saveId: 'first',
      changeNote: 'Colder',
      askToConfirm: false,
      confirmBy: null,
    },
    undefined,
  );
});

test.each([
  ['/manuals/new', 'Category: Choose…'],
  ['/manuals/cold/versions/2/edit', 'Category: Food safety'],
  ['/manuals/cold/versions', /Draft of version 2/],
  ['/manuals/cold', 'Open the draft'],
  ['/manuals/categories', 'Edit Food safety'],
])('an editor opens %s', async (path, name) => {
  await renderApp(path, asEditor);
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

test('a ticket’s subject brings up the manual that may answer it', async () => {
  await renderApp('/tickets/new', { records });
  fireEvent.changeText(await screen.findByLabelText('Subject'), 'The cream arrived warm again');
  await screen.findByText('These manuals may help');
  fireEvent.press(screen.getByText('Cream'));
  expect(await screen.findByText(/ist montags/)).toBeOnTheScreen();
});
