import { create } from 'zustand';

import { hitId, type SearchKind, type SearchText } from '@domain/search/hit';
import { SearchIndex } from '@domain/search/search-index';

import { onTeardown } from '../teardown';

/** How long indexing may run before the screen gets its turn. */
const SLICE = 15;
/** How often the results on screen follow while indexing goes on. */
const ANNOUNCE_EVERY = 300;
const READ_AHEAD = 20;

/** A record that should be searchable. Its text is fetched and parsed only if the index lacks this version. */
export interface Indexable {
  recordId: string;
  version: number | string;
  load: () => Promise<SearchText | null>;
}

type Entry = Indexable & { kind: SearchKind };

interface Indexing {
  /** A new object whenever the index has changed. */
  current?: { index: SearchIndex };
  /** How many records are not searchable yet. */
  waiting: number;
  /** Why the engine's code could not be fetched. */
  error?: unknown;
}

export const useIndexing = create<Indexing>(() => ({ waiting: 0 }));

const fresh = () => ({
  index: undefined as SearchIndex | undefined,
  /** What is in the index or on its way there, by hit id. */
  known: new Map<string, Entry>(),
  queue: [] as Entry[],
  working: false,
});

let session = fresh();

onTeardown(() => {
  session.known.clear();
  session = fresh();
  useIndexing.setState({ waiting: 0 }, true);
});

function announce(): void {
  const { index, queue } = session;
  useIndexing.setState({ current: index && { index }, waiting: queue.length, error: undefined });
}

async function work(own: typeof session): Promise<void> {
  const index = (own.index ??= new SearchIndex());
  let [rested, announced] = [performance.now(), 0];
  async function rest() {
    if (performance.now() - rested < SLICE) return;
    await new Promise((resolve) => setTimeout(resolve));
    rested = performance.now();
  }

  async function add(entry: Entry, text?: SearchText | null) {
    const { kind, recordId } = entry;
    const id = hitId(kind, recordId);
    const sections = [];
    for (const section of text?.sections ?? []) {
      sections.push(section);
      await rest();
    }
    if (own.known.get(id) !== entry) return;
    // One that could not be read is tried again at the next `setSearchable`.
    if (!text) own.known.delete(id);
    else
      for (const steps = index.add({ ...text, sections, kind, recordId }); !steps.next().done;) await rest();
  }

  while (own === session && own.queue.length > 0) {
    const entries = own.queue.slice(0, READ_AHEAD);
    const texts = await Promise.all(entries.map(({ load }) => load().catch(() => null)));
    for (const [at, entry] of entries.entries()) {
      await rest();
      await add(entry, texts[at]);
    }
    own.queue.splice(0, entries.length);
    if (performance.now() - announced < ANNOUNCE_EVERY) continue;
    announced = performance.now();
    announce();
  }
}

/** Works off what waits to be indexed, unless that is under way. */
export async function resumeIndexing(): Promise<void> {
  const own = session;
  announce();
  if (own.working) return;
  own.working = true;
  try {
    do await work(own);
    while (own === session && own.queue.length > 0);
    announce();
  } catch (error) {
    useIndexing.setState({ error });
  } finally {
    own.working = false;
  }
}

/** Says which records of a kind there are now. The others leave the index at once; new ones follow bit by bit. */
export function setSearchable(kind: SearchKind, records: Indexable[]): void {
  const { known, index, queue } = session;
  const wanted = new Map(records.map((record) => [hitId(kind, record.recordId), { ...record, kind }]));
  for (const [id, entry] of known) {
    if (entry.kind !== kind || wanted.get(id)?.version === entry.version) continue;
    known.delete(id);
    index?.remove(id);
  }
  for (const [id, entry] of wanted) {
    if (known.has(id)) continue;
    known.set(id, entry);
    queue.push(entry);
  }
  void resumeIndexing();
}
