import IconHome from '@tabler/icons-react-native/IconHome';

import { useMe } from '@/hooks/auth/use-me';
import { HomeScreen } from '@/screens/home/home-screen';
import { UnavailableScreen } from '@/screens/home/unavailable-screen';

import { allowed, type ScreenEntry, type TabEntry } from './area';
import { areas } from './areas';

const widgets = areas.flatMap((area) => area.widgets ?? []);
export const shortcuts = areas.flatMap((area) => area.shortcuts ?? []);

function HomeTab() {
  const { roles } = useMe();
  return (
    <HomeScreen
      widgets={allowed(widgets, roles).map(({ component }) => component)}
      shortcuts={allowed(shortcuts, roles)}
    />
  );
}

export const tabs: TabEntry[] = [
  { name: 'Home', path: '', title: 'home.title', icon: IconHome, access: 'signedIn', component: HomeTab },
  ...areas.flatMap((area) => area.tab ?? []),
];

export const screens: ScreenEntry[] = [
  ...areas.flatMap((area) => area.screens ?? []),
  {
    name: 'Unknown',
    path: '*',
    title: 'common.unavailable.title',
    access: 'signedIn',
    component: UnavailableScreen,
  },
];

export const tabOf = (screenName: string | undefined) => screens.find(({ name }) => name === screenName)?.tab;

/** The address of the management screen that a screen is, or lies under. */
export function shortcutOf(screenName: string | undefined): string | undefined {
  const screen = screens.find(({ name }) => name === screenName);
  return shortcuts
    .filter(({ path, access }) => access === screen?.access && `/${screen.path}/`.startsWith(`${path}/`))
    .map(({ path }) => path)
    .sort()
    .at(-1);
}
