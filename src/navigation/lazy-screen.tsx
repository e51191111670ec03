import { useQuery } from '@tanstack/react-query';
import { use, type ComponentType } from 'react';

import { Pending } from '@/components/templates/loaded';
import { Ground } from '@/components/templates/page';
import { Screen } from '@/components/templates/screen';
import { MeContext } from '@/hooks/auth/use-me';
import type * as afterHome from '@/screens/after-home';

type Screens = typeof afterHome;

let screens: Screens | undefined;

/** Fetches the screens' code, so that each then opens at once and without a network. */
export const preloadScreens = async () => (screens ??= await import('@/screens/after-home'));

/** A screen by its name. Unlike `React.lazy`, it tries again after a failed download, which is routine with bad reception. */
export function lazyScreen<Name extends keyof Screens>(name: Name): Screens[Name] {
  function LazyScreen(props: object) {
    const query = useQuery({
      queryKey: ['screens'],
      queryFn: preloadScreens,
      initialData: screens,
      staleTime: Infinity,
      structuralSharing: false,
      networkMode: 'offlineFirst',
    });
    const Component = query.data?.[name] as ComponentType | undefined;
    if (Component) return <Component {...props} />;
    const pending = <Pending query={query} />;
    return use(MeContext) ? <Screen title="">{pending}</Screen> : <Ground>{pending}</Ground>;
  }
  return LazyScreen as Screens[Name];
}
