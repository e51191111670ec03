import { fireEvent, screen } from '@testing-library/react-native';

import { ALL_STAFF } from '@domain/news/audience';
import { blankRead } from '@domain/news/settle';

import { receiptSource } from '@/api-client/news';
import { accountStorage } from '@/services/account-storage';
import { drafts } from '@/services/drafts';
import { mirror } from '@/services/mirror';

import { callCommand } from './fake-server';
import { press } from './press';
import { renderApp, samplePerson } from './render-app';

const recall = {
  id: 'recall',
  title: 'Recall',
  body: 'Remove batch 42.',
  imageUrls: [],
  audience: ALL_STAFF,
  audienceKeys: ['member'],
  requiresReceipt: true,
  confirmBy: Date.UTC(2020, 0, 15, 12),
  status: 'published',
  publishAt: null,
  authorId: 'me',
  revision: 2,
  askedRevision: 2,
  publishedAt: 1,
  updatedAt: 1,
};
const records = {
  news: [recall],
  requiredReads: [{ ...blankRead('recall', 'me'), state: 'outstanding', revision: 2 }],
  receipts: [
    { id: 'recall_me', postId: 'recall', userId: 'me', revision: 1, readAt: 1, confirmations: { 1: 1 } },
  ],
  newsRevisions: [
    {
      ...recall,
      id: 'recall_1',
      postId: 'recall',
      revision: 1,
      body: 'Remove batch 41.',
      asksToConfirm: true,
      editorId: 'me',
      createdAt: 1,
    },
  ],
};
const editor = samplePerson({ roles: ['editor'] });

test('an overdue post shows on Home and on the tab, and opens with what changed', async () => {
  await renderApp('/', { records });
  expect(await screen.findByRole('tab', { name: 'News, 1 waiting' })).toBeOnTheScreen();
  fireEvent.press(await screen.findByText('Overdue: was due 15 Jan 2020'));
  expect(await screen.findByRole('button', { name: 'Confirm read' })).toBeOnTheScreen();
  expect(await screen.findByText('41')).toBeOnTheScreen();
});

test('a post is not owed once the device holds its receipt, though the list still names it', async () => {
  const receipt = { ...records.receipts[0], revision: 2, confirmations: { 1: 1, 2: 2 } };
  await accountStorage.open('me');
  await mirror.writeDoc(receiptSource('recall', 'me'), receipt);
  const other = { ...blankRead('other', 'me'), state: 'outstanding', revision: 1 };
  await renderApp('/', { records: { ...records, requiredReads: [...records.requiredReads, other] } });
  expect(await screen.findByRole('tab', { name: 'News, 1 waiting' })).toBeOnTheScreen();
});

test('a member’s list marks required posts and offers no way to write one', async () => {
  await renderApp('/news', { records });
  expect(await screen.findByText('Read required')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'New post' })).toBeNull();
});

test('a colleague’s draft can be taken over, but not edited', async () => {
  const draft = { ...recall, status: 'draft', revision: 0, authorId: 'colleague' };
  await renderApp('/news/manage', { user: editor, records: { news: [draft] } });
  fireEvent.press(await screen.findByText('Recall'));
  expect(await screen.findByRole('button', { name: 'Take over' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
});

test('a draft needs only a title', async () => {
  await renderApp('/news/new', { user: editor });
  await press('Save draft');
  expect(await screen.findAllByText('This is required.')).toHaveLength(1);
});

test('text left on this device does not replace a newer save of the draft unasked', async () => {
  const draft = { ...recall, status: 'draft', revision: 0, confirmBy: null, updatedAt: 2 };
  await renderApp('/news/recall', { user: editor, records: { news: [draft] } });
  await drafts.write('post/recall', { postId: 'recall', basedOn: 1, values: { ...draft, askAgain: false } });
  await press('Edit');
  await press('Save draft');
  expect(await screen.findByText('Replace the newer changes?')).toBeOnTheScreen();
  await press('Cancel');
});

test('a small fix names the revision that it corrects', async () => {
  const answers = { 'news.headCount': () => ({ people: 1200 }) };
  await renderApp('/news/recall/edit', { user: editor, records, answers });
  fireEvent.changeText(await screen.findByLabelText('Title'), ' Recall  of sesame ');
  await press('Next');
  await screen.findByText('Reaches 1,200 people today.');
  await press('Next');
  fireEvent.press(await screen.findByRole('radio', { name: 'Small fix' }));
  await press('Publish correction');
  await screen.findByRole('button', { name: 'Archive' });
  expect(callCommand).toHaveBeenCalledWith(
    'news.correct',
    expect.objectContaining({ postId: 'recall', revision: 2, title: 'Recall of sesame', askAgain: false }),
    undefined,
  );
});
