import { fireEvent, screen } from '@testing-library/react-native';

import { callCommand } from './fake-server';
import { renderApp, samplePerson } from './render-app';

const record = {
  id: 'me',
  fileId: 'file',
  fileName: 'Operations.docx',
  choices: { split: true, name: 'Operations', categoryId: null },
  categoryId: 'operations',
  progress: 0.5,
  attempts: 1,
  drafts: [
    { manualId: 'a', title: 'Opening' },
    { manualId: 'b', title: 'Closing' },
  ],
  written: 1,
  losses: [{ kind: 'comments', count: 3, examples: [] }],
  failure: null,
};

const open = (fields) =>
  renderApp('/import-manuals', {
    user: samplePerson({ roles: ['editor'] }),
    records: { manualImports: [{ ...record, ...fields }] },
  });

test('a failed import names its cause, and one draft needs a category', async () => {
  await open({ status: 'failed', failure: { key: 'wordImport.refusals.noHeadings', params: {} } });
  await screen.findByText(/no headings to split it by/);
  fireEvent.press(screen.getByRole('switch', { name: 'Split into chapters' }));
  fireEvent.press(screen.getByRole('button', { name: 'Import' }));
  expect(await screen.findByText('This is required.')).toBeOnTheScreen();
});

test('a running import says how far it is', async () => {
  await open({ status: 'writing' });
  expect(await screen.findByRole('progressbar', { name: 'Saving draft 2 of 2…' })).toHaveAccessibilityValue({
    now: 50,
  });
});

test('a finished import lists its losses, and can be kept as drafts', async () => {
  await open({ status: 'done' });
  await screen.findByText('Comments (3)');
  fireEvent.press(screen.getByRole('button', { name: 'Keep as drafts' }));
  await screen.findByText('Kept under Drafts');
  expect(callCommand).toHaveBeenCalledWith(
    'wordImport.finish',
    { fileId: 'file', outcome: 'keep' },
    undefined,
  );
});
