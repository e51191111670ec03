import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { Refusal } from '@domain/refusal';

import { accountStorage } from '@/services/account-storage';
import { changeDraft } from '@/services/composer-drafts';
import { commentDraftName } from '@/services/tickets/drafts';
import { useConnection } from '@/stores/connection';

import { press } from './press';
import { renderApp, samplePerson } from './render-app';

jest.mock('@/api-client/auth', () => ({
  ...jest.requireActual('@/api-client/auth'),
  refreshToken: async () => undefined,
}));
jest.mock('@/api-client/tickets', () => {
  const refuse = () => Promise.reject(Object.assign(new Error('Refused'), { code: 'permission-denied' }));
  return { ...jest.requireActual('@/api-client/tickets'), createTicket: refuse, createComment: refuse };
});

const agent = samplePerson({ roles: ['agent'] });
const ticket = (fields = {}) => ({
  id: 'till',
  number: 12,
  creatorId: 'me',
  category: 'it',
  priority: 'high',
  subject: 'The till freezes',
  description: 'Twice a day.',
  attachmentUrls: [],
  createdAt: 0,
  updatedAt: 0,
  ...fields,
});

test('a member goes from their tickets to the form, which checks its fields', async () => {
  await renderApp('/tickets', { records: { tickets: [ticket({ status: 'waiting' })] } });
  expect(await screen.findByText('Your turn')).toBeOnTheScreen();
  await press('New ticket');
  fireEvent.changeText(await screen.findByLabelText('Subject'), 'Hi');
  await press('Send ticket');
  expect(await screen.findByText('Use at least 3 characters.')).toBeOnTheScreen();
  expect(screen.getByText('This is required.')).toBeOnTheScreen();
});

test('the queue says who must act next', async () => {
  await renderApp('/tickets', { user: agent, records: { tickets: [ticket({ creatorId: 'mia' })] } });
  expect(await screen.findByText('Needs an agent')).toBeOnTheScreen();
});

test.each([
  ['member', 'me', 'open', []],
  ['member', 'me', 'resolved', ['Reopen']],
  ['member', 'me', 'closed', ['Raise a new ticket']],
  ['agent', 'mia', 'closed', []],
  ['agent', 'me', 'open', ['Assign…', 'Ask', 'Resolve']],
  ['agent', 'mia', 'waiting', ['Assign…', 'Ask', 'Resolve', 'Internal']],
  ['agent', 'mia', 'resolved', ['Internal']],
])(
  'the %s is offered only legal moves on a ticket by %s that is %s',
  async (role, creatorId, status, offered) => {
    const tickets = [ticket({ creatorId, status, resolvedAt: status === 'resolved' ? Date.now() : null })];
    await renderApp('/tickets/till', { user: samplePerson({ roles: [role] }), records: { tickets } });
    await screen.findByText('Twice a day.');
    await screen.findByText(creatorId === 'me' ? 'Sample Person' : 'Former user');
    const controls = ['Assign…', 'Ask', 'Resolve', 'Reopen', 'Internal', 'Raise a new ticket'];
    expect(controls.filter((name) => screen.queryByLabelText(new RegExp(`^${name}`)))).toEqual(offered);
  },
);

test('a refused move keeps the reply, and a note never becomes the reply', async () => {
  const answers = { 'tickets.resolve': () => Promise.reject(new Refusal('tickets.refusals.overtaken')) };
  await renderApp('/tickets/till', {
    user: agent,
    records: { tickets: [ticket({ creatorId: 'mia' })] },
    answers,
  });
  fireEvent.press(await screen.findByRole('switch'));
  fireEvent.changeText(screen.getByLabelText('Write an internal note'), 'Refuse the refund');
  fireEvent.press(screen.getByRole('switch'));
  expect(screen.getByLabelText('Write a reply')).toHaveDisplayValue('');

  fireEvent.changeText(screen.getByLabelText('Write a reply'), 'Fixed');
  await press(/resolve/i);
  expect(await screen.findByText(/^Someone else was quicker/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Write a reply')).toHaveDisplayValue('Fixed');
});

test('a file that is attached during a move stays in the composer', async () => {
  let finish;
  const answers = { 'tickets.ask': () => new Promise((resolve) => (finish = resolve)) };
  const records = { tickets: [ticket({ creatorId: 'mia' })] };
  await renderApp('/tickets/till', { user: agent, records, answers });
  fireEvent.press(await screen.findByRole('button', { name: /^Ask/ }));
  const attachments = [{ id: 'log', name: 'till.log', size: 1, image: false }];
  await act(() => changeDraft(commentDraftName('till', false), { attachments }));
  await act(async () => finish({}));
  expect(screen.getByRole('button', { name: 'Remove till.log' })).toBeOnTheScreen();
});

describe('what was written offline and then refused', () => {
  const connect = (hasNetwork) => act(async () => useConnection.setState({ hasNetwork }));

  async function reply(text) {
    fireEvent.changeText(await screen.findByLabelText('Write a reply'), text);
    await press('Send reply');
    await screen.findByText(text);
    await screen.findByDisplayValue('');
  }

  beforeEach(() => connect(false));
  afterEach(() => connect(true));

  test('returns to the composer in its order', async () => {
    await renderApp('/tickets/till', { records: { tickets: [ticket()] } });
    await reply('First this');
    await reply('Then that');
    await connect(true);
    expect(await screen.findByDisplayValue(/^First this\sThen that$/)).toBeOnTheScreen();
  });

  test('returns to the form of a new ticket, with the comments that waited behind it', async () => {
    await renderApp('/tickets/new');
    fireEvent.press(await screen.findByRole('radio', { name: 'IT' }));
    fireEvent.changeText(screen.getByLabelText('Subject'), 'No network');
    fireEvent.changeText(screen.getByLabelText('Description'), 'In the cellar.');
    await press('Send ticket');
    await reply('Nor upstairs.');
    await connect(true);
    await screen.findByText(/^Your ticket “No network” has not been sent/);
    await press('Open the draft');
    expect(await screen.findByLabelText('Subject')).toHaveDisplayValue('No network');
    expect(screen.getByLabelText('Description')).toHaveDisplayValue(/^In the cellar.\sNor upstairs.$/);
    expect([...accountStorage.list('outbox:'), ...accountStorage.list('draft:ticket/')]).toEqual([]);
  });
});

test('news of a resolved ticket counts on the tab, and not as an open ticket on Home', async () => {
  const notice = { id: 'n', userId: 'me', kind: 'tickets.resolve', subject: '', actorId: null };
  await renderApp('/', {
    records: { inbox: [{ ...notice, path: '/tickets/till', read: false, createdAt: 0 }] },
  });
  await screen.findByRole('tab', { name: 'Tickets, 1 waiting' });
  expect(within(screen.getByLabelText('Open tickets')).queryByText('1')).toBeNull();
});
