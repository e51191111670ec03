import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { accountStorage } from '@/services/account-storage';
import { useConnection } from '@/stores/connection';

import { callCommand } from './fake-server';
import { press } from './press';
import { renderApp, samplePerson } from './render-app';

jest.mock('@/api-client/chat', () => ({
  ...jest.requireActual('@/api-client/chat'),
  saveReadUpTo: jest.fn(async () => undefined),
  retractMessage: jest.fn(async () => undefined),
}));
const { saveReadUpTo, retractMessage } = jest.requireMock('@/api-client/chat');

const said = (id, senderId, text, createdAt) => ({
  id,
  clientId: id,
  conversationId: 'team',
  senderId,
  text,
  attachmentUrl: null,
  createdAt,
  deletedAt: null,
});

const records = {
  directory: [samplePerson({ id: 'jonas', displayName: 'Jonas Weber' })],
  conversations: [
    {
      id: 'team',
      type: 'group',
      title: 'Early shift',
      memberIds: ['me', 'jonas'],
      ownerId: 'me',
      lastMessage: { id: 'b', senderId: 'jonas', kind: 'text', text: 'The oven is on' },
      lastMessageAt: 2000,
      lastDeletedAt: null,
    },
  ],
  'conversations/team/messages': [
    said('b', 'jonas', 'The oven is on', 2000),
    said('a', 'me', 'Good morning', 1000),
  ],
};

afterEach(() => act(() => useConnection.setState({ hasNetwork: true })));

test('a chat opens from the list and is marked read, and a long press deletes one’s own message', async () => {
  await renderApp('/chat', { records });
  fireEvent.press(await screen.findByText('Jonas: The oven is on'));
  fireEvent(await screen.findByText('Good morning'), 'longPress');
  await waitFor(() => expect(saveReadUpTo).toHaveBeenCalledWith('team', 'me', 2000));
  await press('Delete message');
  await press('Delete');
  await act(async () => undefined);
  expect(retractMessage).toHaveBeenCalledWith(expect.objectContaining({ id: 'a' }));
});

test('offline a message waits with a clock, and on a full device it returns to the field', async () => {
  useConnection.setState({ hasNetwork: false });
  const chatReads = [{ id: 'team_me', conversationId: 'team', userId: 'me', lastReadAt: 2000 }];
  await renderApp('/chat/team', { records: { ...records, chatReads } });
  fireEvent.changeText(await screen.findByLabelText('Message'), 'On my way');
  await press('Send');
  expect(await screen.findByLabelText('Waiting to be sent')).toBeOnTheScreen();

  const full = jest.spyOn(AsyncStorage, 'setItem');
  fireEvent.changeText(screen.getByLabelText('Message'), 'No room for this');
  full.mockRejectedValueOnce(new Error('Full'));
  await press('Send');
  expect(await screen.findByText(/no storage left/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('No room for this');
  expect(accountStorage.list('outbox:')).toHaveLength(1);
});

test('signing out does not call a deleted message unsent', async () => {
  useConnection.setState({ hasNetwork: false });
  await renderApp('/chat/team', { records });
  fireEvent.changeText(await screen.findByLabelText('Message'), 'Wrong chat');
  await press('Send');
  fireEvent(await screen.findByText('Wrong chat'), 'longPress');
  await press('Delete message');
  await press('Delete');
  await press('Back');
  await press('Profile', 'tab');
  await press('Sign out');
  expect(await screen.findByText(/^Something that you deleted may already/)).toBeOnTheScreen();
});

test('a new group is made of the chosen people under a name', async () => {
  await renderApp('/chat/new', { records });
  await press('New group');
  fireEvent.press(await screen.findByRole('checkbox', { name: /Jonas Weber/ }));
  await press('Next');
  fireEvent.changeText(screen.getByLabelText('Group name'), 'Bakers');
  await press('Create group');
  await screen.findByText('You are not a member of this chat.');
  expect(callCommand).toHaveBeenCalledWith(
    'chat.createGroup',
    { conversationId: expect.any(String), title: 'Bakers', memberIds: ['jonas'] },
    undefined,
  );
});

test('an owner who leaves is told who takes over', async () => {
  await renderApp('/chat/team/details', { records });
  expect(await screen.findByRole('button', { name: 'Remove Jonas Weber' })).toBeOnTheScreen();
  await press('Leave group');
  expect(await screen.findByText(/longest-standing member becomes the owner/)).toBeOnTheScreen();
});
