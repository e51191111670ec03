import { act, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { App } from '@/app';
import { RootNavigator } from '@/navigation/root-navigator';
import { accountStorage } from '@/services/account-storage';
import { tearDown } from '@/services/teardown';
import { useSession } from '@/stores/session';

import { callCommand, server } from './fake-server';

export const samplePerson = (fields = {}) => ({
  id: 'me',
  email: 'me@example.com',
  displayName: 'Sample Person',
  photoUrl: null,
  roles: ['member'],
  claimedRoles: ['member'],
  locationId: null,
  status: 'active',
  locale: 'en',
  notifyPrefs: { news: true, chat: true, tickets: true, learning: true },
  createdAt: 0,
  activatedAt: 0,
  inviteState: null,
  claimsVersion: 1,
  ...fields,
});

const refusedPush = {
  requestPermission: async () => 'denied',
  getToken: async () => null,
  onMessage: () => () => undefined,
};

/** Renders the whole app as a phone would, opened by a link. `records` go by collection and `answers` by command. */
export async function renderApp(path, { user = samplePerson(), records = {}, answers = {} } = {}) {
  Object.assign(server, { records, answers });
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`branchline:/${path}`);
  if (user) await accountStorage.open(user.id);
  useSession.setState({ phase: user ? 'signedIn' : 'signedOut', user });
  render(
    <App>
      <RootNavigator pushGateway={refusedPush} />
    </App>,
  );
  await screen.findAllByRole('heading');
  // Listeners start after the first frame.
  await act(() => new Promise((resolve) => setTimeout(resolve)));
}

afterEach(async () => {
  await act(tearDown);
  callCommand.mockClear();
});
