import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { DAY } from '@domain/common/fields';

import { App } from '@/app';
import { DateField } from '@/components/ui/date-field';
import { localFiles } from '@/services/local-files';

import { callCommand } from './fake-server';
import { press } from './press';
import { renderApp, samplePerson } from './render-app';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({
  getDocumentAsync: async () => ({ assets: [{ uri: 'file:///picked.csv', name: 'picked.csv' }] }),
}));

const user = samplePerson({ roles: ['admin'] });
const nora = samplePerson({ id: 'nora', displayName: 'Nora Nord', status: 'invited', inviteState: 'failed' });
const records = {
  users: [nora],
  directory: [nora],
  catalogue: [{ id: 'locations', entries: { north: { name: 'Kiel', region: 'North' } } }],
  auditLog: [{ id: 'a', action: 'invited', actorId: null, subjectId: 'nora', detail: 'admin', createdAt: 0 }],
  imports: [
    { id: 'i', actorId: 'me', total: 4, added: 1, changed: 0, skipped: 0, createdAt: 0, finishedAt: null },
  ],
};
const none = { count: 0, rows: [] };
const answers = {
  'people.export': () => ({ csv: 'E-mail,Name' }),
  'people.unsentMail': () => ({
    waiting: 0,
    failed: [
      { id: 'm', kind: 'invite', to: nora, attempts: 1, error: '550 Unknown', dueAt: null, createdAt: 0 },
    ],
  }),
  'people.previewImport': () => ({
    added: { count: 1, rows: [{ row: 2, email: nora.email, before: null, after: nora }] },
    changed: none,
    unchanged: none,
    problems: [],
    newLocations: [],
    ignoredColumns: [],
    namesToCheck: ['Jörg Müller'],
  }),
};
const open = (path) => renderApp(path, { user, records, answers });

test.each([
  ['/people/invite', 'Send invitation'],
  ['/people/locations', 'Kiel'],
  ['/people/import/i', 'An import is running'],
  ['/unsent-mail', '550 Unknown'],
  ['/audit-log', 'Nora Nord · Admin'],
])('%s shows “%s”', async (path, content) => {
  await open(path);
  expect(await screen.findByText(content)).toBeOnTheScreen();
});

test.each([
  [13, /is not accepted yet/],
  [14, /its link has expired/],
])('an invitation that went out %i days ago says %s', async (days, message) => {
  const users = [{ ...nora, inviteState: 'sent', inviteSentAt: Date.now() - days * DAY }];
  await renderApp('/people/nora', { user, records: { ...records, users } });
  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('the people list hands its export to the share sheet', async () => {
  await open('/people');
  await screen.findByText('Invite failed');
  await press('Export');
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(
      expect.stringMatching(/People.*\.csv$/),
      expect.objectContaining({ mimeType: 'text/csv' }),
    ),
  );
});

test('choosing Guest drops the other roles, and only what changed is sent', async () => {
  await open('/people/nora');
  await press('Edit');
  await press('Guest', 'checkbox');
  await press('Save');
  await waitFor(() => expect(screen.queryByText('Edit person')).toBeNull());
  expect(callCommand).toHaveBeenCalledWith('people.update', { userId: 'nora', roles: ['guest'] }, undefined);
});

test('a chosen file reaches the preview byte for byte, and assumed letters must be confirmed', async () => {
  const bytes = Buffer.alloc(60_001, 'Jörg;');
  jest.spyOn(localFiles, 'open').mockResolvedValue({
    size: bytes.length,
    read: async (from, length) => bytes.subarray(from, from + length),
  });
  await open('/people/import');
  await press('Choose a file');
  await screen.findByRole('button', { name: 'Import 1 person' });
  expect(callCommand).toHaveBeenCalledWith(
    'people.previewImport',
    { file: bytes.toString('base64') },
    expect.any(Number),
  );

  const starts = () => callCommand.mock.calls.filter(([name]) => name === 'people.startImport');
  await press('Import 1 person');
  await screen.findByText(/Windows-1252[^]*Jörg Müller/);
  expect(starts()).toHaveLength(0);
  await press('Yes, import');
  await waitFor(() => expect(screen.queryByText('picked.csv')).toBeNull());
  expect(starts()).toHaveLength(1);
});

test.each([
  ['admin', 2],
  ['editor', 0],
])('Home tells an %s of %i things that wait for an admin', async (role, count) => {
  const deletionRequests = [{ id: 'nora', userId: 'nora', status: 'pending', createdAt: 0 }];
  await renderApp('/', { user: samplePerson({ roles: [role] }), records: { ...records, deletionRequests } });
  await screen.findByText('There is nothing for you to confirm.');
  const notices = () => screen.queryAllByText(/deletion request is waiting|invitations could not be sent/);
  await waitFor(() => expect(notices()).toHaveLength(count));
});

test('a date and time is chosen with the platform’s own picker', async () => {
  const [chosen, onChange] = [new Date(2027, 2, 29, 8, 0, 30), jest.fn()];
  const dialog = jest
    .spyOn(DateTimePickerAndroid, 'open')
    .mockImplementation(({ onValueChange }) => onValueChange({}, chosen));
  render(
    <App>
      <DateField label="Publish at" mode="datetime" value={null} onChange={onChange} />
    </App>,
  );
  await press(/^Publish at/);
  if (Platform.OS === 'ios') {
    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, chosen);
    await press('Done');
  }
  expect(dialog.mock.calls.map(([{ mode }]) => mode)).toEqual(Platform.OS === 'ios' ? [] : ['date', 'time']);
  expect(onChange.mock.calls).toEqual([[new Date(2027, 2, 29, 8, 0).getTime()]]);
});
