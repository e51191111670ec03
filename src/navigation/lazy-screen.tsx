import { useQuery } from '@tanstack/react-query';
import type { ComponentType } from 'react';

import { Pending } from '@/components/templates/loaded';
import { Screen } from '@/components/templates/screen';

const fetchers: (() => Promise<unknown>)[] = [];

/**
 * A screen whose code the browser fetches after Home is up. Unlike `React.lazy`, it tries again after a failed
 * download, which is routine with bad reception.
 */
export function lazyScreen<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
): ComponentType<Props> {
  let code: { Component: ComponentType<Props> } | undefined;
  const fetchCode = async () => (code ??= { Component: await load() });
  const id = fetchers.push(fetchCode);

  return function LazyScreen(props: Props) {
    const query = useQuery({
      queryKey: ['screen', id],
      queryFn: fetchCode,
      initialData: code,
      staleTime: Infinity,
      networkMode: 'offlineFirst',
    });
    if (query.data) return <query.data.Component {...props} />;
    return (
      <Screen title="">
        <Pending query={query} />
      </Screen>
    );
  };
}

/** Fetches every screen's code, one after the other, so that each opens at once and without a network. */
export async function preloadScreens(): Promise<void> {
  for (const fetchCode of fetchers) await fetchCode();
}
