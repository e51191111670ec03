import { chunked } from '../common/lists';

/** How many of the latest posts the search covers. */
const POSTS_SEARCHED = 2000;
const PAGE = 200;

interface Dated {
  id: string;
  updatedAt: number;
}

/** Both ends are included. */
export interface Period {
  from?: number;
  to?: number;
}

/** A collection on the server, the latest change first. */
export interface Remote<Row> {
  read: (period: Period, limit: number) => Promise<Row[]>;
  count: (period: Period) => Promise<number>;
}

/**
 * Brings a copy of a collection up to date, and hands it over after each step that changed it. A record that someone may
 * no longer see cannot be asked for. But a change moves a record to the top and nothing enters the past, so a past
 * period is intact exactly if the server counts as many there, which costs one read.
 */
export async function catchUp<Row extends Dated>(
  copy: Row[],
  remote: Remote<Row>,
  changed: (rows: Row[]) => Promise<void>,
  { most = POSTS_SEARCHED, page = PAGE } = {},
): Promise<void> {
  let rows = copy;
  const within = ({ from = 0, to = Infinity }: Period) =>
    rows.filter(({ updatedAt }) => updatedAt >= from && updatedAt <= to);

  async function take(fetched: Row[], dropped: Row[] = []): Promise<void> {
    const byId = new Map(rows.map((row) => [row.id, row]));
    const news = fetched.filter(({ id, updatedAt }) => byId.get(id)?.updatedAt !== updatedAt);
    const gone = dropped.filter(({ id }) => !fetched.some((row) => row.id === id));
    if (news.length + gone.length === 0) return;
    for (const { id } of gone) byId.delete(id);
    for (const row of news) byId.set(row.id, row);
    rows = [...byId.values()].sort((a, b) => b.updatedAt - a.updatedAt);
    rows = within({ from: rows[most - 1]?.updatedAt });
    await changed(rows);
  }

  /** Never stops between two of the same time, which would spoil that period's count. */
  async function readWhole(period: Period, limit: number): Promise<Row[]> {
    const fetched = await remote.read(period, limit);
    const last = fetched[limit - 1]?.updatedAt;
    return last === undefined
      ? fetched
      : [...fetched, ...(await remote.read({ from: last, to: last }, most))];
  }

  let to = copy[0]?.updatedAt;
  if (to !== undefined) await take(await readWhole({ from: to + 1 }, most));
  for (const past of chunked(copy, page)) {
    const period = { from: Math.max(past.at(-1)?.updatedAt ?? 0, rows.at(-1)?.updatedAt ?? 0), to };
    const held = within(period);
    if ((await remote.count(period)) !== held.length) await take(await remote.read(period, most), held);
    to = period.from;
  }
  for (let more = true; more && rows.length < most;) {
    const oldest = rows.at(-1);
    const older = await readWhole({ to: oldest && oldest.updatedAt - 1 }, page);
    await take(older);
    more = older.length >= page;
  }
}
