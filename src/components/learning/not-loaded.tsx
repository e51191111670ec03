import type { Loading } from '@/hooks/data/use-live';

import { Pending, Unavailable } from '../templates/loaded';
import { Screen } from '../templates/screen';

/** Stands in for a screen that draws its own frame: its data is on the way, or lacks what the address names. */
export function NotLoaded({ title, query }: { title: string; query: Loading<unknown> }) {
  return (
    <Screen title={title}>
      {query.data === undefined ? <Pending query={query} shape="record" /> : <Unavailable />}
    </Screen>
  );
}
