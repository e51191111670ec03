import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';

import { APP_SCHEME, type Routes } from '@/constants/routes';
import { useSession } from '@/stores/session';

import { screens, tabs } from './destinations';

const paths = (entries: { name: string; path: string }[]) =>
  Object.fromEntries(entries.map(({ name, path }) => [name, path]));

const doors = { SignIn: 'sign-in', ForgotPassword: 'forgot-password' };
const mailLinks = { Invite: 'invite/:token', ResetPassword: 'reset/:code' };

const config: LinkingOptions<Routes>['config'] = {
  screens: { Tabs: { screens: paths(tabs) }, ...doors, ...mailLinks, ...paths(screens) },
};

const home = { routes: [{ name: 'Tabs' }] };

/** The address that someone opened while signed out. */
let wanted: string | undefined;

function stateFor(path: string): ReturnType<typeof getStateFromPath> {
  const state = getStateFromPath(path, config);
  const route = state?.routes[0];
  if (!route || route.name in mailLinks) return state;
  if (!useSession.getState().user) {
    if (route.name in doors) return state;
    wanted = path;
    return { routes: [{ name: 'SignIn' }] };
  }
  return route.name in doors ? home : state;
}

export const linking: LinkingOptions<Routes> = {
  prefixes: [createURL('/'), APP_SCHEME],
  config,
  getStateFromPath: stateFor,
};

/** Where signing in leads: to the address that was opened, or Home. */
export function stateAfterSignIn() {
  const state = wanted === undefined ? undefined : stateFor(wanted);
  wanted = undefined;
  return state ?? home;
}
