import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { callCommand } from './fake-server';
import { renderApp, samplePerson } from './render-app';

test('a guest sees why their request was rejected, and may ask again', async () => {
  const deletionRequests = [
    { id: 'old', userId: 'me', status: 'rejected', reason: 'Talks are ongoing', createdAt: 0 },
  ];
  await renderApp('/profile', { user: samplePerson({ roles: ['guest'] }), records: { deletionRequests } });
  fireEvent.press(await screen.findByText('Rejected'));
  expect(await screen.findByText('Talks are ongoing')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Request deletion' })).toBeOnTheScreen();
  expect(screen.queryByText(/tickets and comments/)).toBeNull();
});

test('an admin is asked before a person is deleted', async () => {
  const records = {
    deletionRequests: [{ id: 'mia', userId: 'mia', status: 'pending', createdAt: 0 }],
    users: [samplePerson({ id: 'mia', displayName: 'Mia Sample' })],
  };
  await renderApp('/deletion-requests', { user: samplePerson({ roles: ['admin'] }), records });
  fireEvent.press(await screen.findByRole('button', { name: 'Delete the account' }));
  await screen.findByText('Delete Mia Sample for good?');
  expect(callCommand).not.toHaveBeenCalled();
  fireEvent.press(screen.getByRole('button', { name: 'Delete for good' }));
  await waitFor(() =>
    expect(callCommand).toHaveBeenCalledWith('privacy.process', { userId: 'mia' }, undefined),
  );
});
