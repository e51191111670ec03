import { fireEvent, screen } from '@testing-library/react-native';

import { Refusal } from '@domain/refusal';

import { callCommand } from './fake-server';
import { renderApp, samplePerson } from './render-app';

test('a link opened while signed out leads to sign-in, which checks its fields', async () => {
  await renderApp('/profile', { user: null });
  fireEvent.changeText(screen.getByLabelText('E-mail address'), 'not an address');
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  expect(await screen.findByText('Enter an address like name@example.com.')).toBeOnTheScreen();
  expect(screen.getByText('This is required.')).toBeOnTheScreen();
});

test('a forgotten password is requested for the tidied address that was typed at sign-in', async () => {
  await renderApp('/sign-in', { user: null });
  fireEvent.changeText(screen.getByLabelText('E-mail address'), ' Mia@Example.com ');
  fireEvent.press(screen.getByRole('button', { name: 'Forgot your password?' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Send the link' }));
  await screen.findByText(/a link is on its way/);
  expect(callCommand).toHaveBeenCalledWith('auth.requestReset', { email: 'mia@example.com' }, undefined);
});

test('an expired invite says what to do', async () => {
  const expired = () => Promise.reject(new Refusal('auth.refusals.inviteExpired', { days: 14 }));
  await renderApp('/invite/abc', { user: null, answers: { 'auth.redeemInvite': expired } });
  expect(await screen.findByText(/expired after 14 days/)).toBeOnTheScreen();
});

test('with push refused, Profile offers the phone’s settings; a guest has one toggle', async () => {
  await renderApp('/profile', { user: samplePerson({ roles: ['guest'] }) });
  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  expect(screen.getAllByRole('switch')).toHaveLength(1);
});

test('Back from a screen that a link opened leads Home', async () => {
  await renderApp('/inbox');
  await screen.findByText('No notifications');
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  expect(await screen.findByText(/^Good .*, Sample Person$/)).toBeOnTheScreen();
});
