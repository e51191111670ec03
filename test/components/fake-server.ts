/** What the screens under test read. A list gets all the rows of its collection, or what a function makes of its key. */
export const server = { records: {}, answers: {} };

const metadata = { fromCache: false, hasPendingWrites: false };

function rowsOf(path, key, schema) {
  const rows = server.records[path] ?? [];
  return (typeof rows === 'function' ? rows(key) : rows).map((row) => ({
    id: row.id,
    parse: () => schema.parse(row),
  }));
}

const source = (fields, current) => ({
  ...fields,
  read: async () => current(),
  count: async () => current().length,
  listen(next) {
    next({ data: current(), full: false, metadata });
    return () => undefined;
  },
});

export const docSource = (path, id, schema) =>
  source(
    { key: `${path}/${id}`, path, id, schema },
    () =>
      rowsOf(path, [], schema)
        .find((row) => row.id === id)
        ?.parse() ?? null,
  );

export const listSource = ({ path, key, schema, limit }) =>
  source({ key: `${path}?${JSON.stringify([...key, limit])}`, path, schema, limit }, () =>
    rowsOf(path, key, schema).map((row) => row.parse()),
  );

export const callCommand = jest.fn(async (name, input) => server.answers[name]?.(input) ?? null);
