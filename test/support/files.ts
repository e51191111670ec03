import { buffer } from 'node:stream/consumers';

import sharp from 'sharp';

import { PART_MAX } from '@domain/files/file';
import { answer } from '@server/files/routes';

export const picture = (width = 60, height = 40) =>
  sharp({ create: { width, height, channels: 3, background: '#b45309' } });

/** The file endpoint of a `testServer`. A refusal comes back as its key and parameters. */
export function fileEndpoint({ ctx }) {
  async function ask(person, method, url, body = undefined) {
    const token = person ? { uid: person.id, roles: person.roles } : undefined;
    const reply = await answer(ctx, { method, path: url.replace(/^\/files/, ''), token, body });
    const bytes = reply.body instanceof Uint8Array ? Buffer.from(reply.body) : await buffer(reply.body);
    const json =
      reply.headers['Content-Type'] === 'application/json' ? JSON.parse(bytes.toString()) : undefined;
    return { status: reply.status, headers: reply.headers, bytes, json };
  }

  const get = (person, url) => ask(person, 'GET', url);
  const put = async (person, url, body) => (await ask(person, 'PUT', url, body)).json;

  return {
    ask,
    get,
    put,
    async upload(person, scope, name, bytes) {
      const url = `/files/${crypto.randomUUID()}`;
      let status = await put(person, url, { scope, name, size: bytes.length });
      while (status.info === null) {
        const { received } = status;
        status = await put(person, `${url}/parts/${received}`, bytes.subarray(received, received + PART_MAX));
      }
      return status.info ?? status;
    },
    /** The names of those who get anything of the file. */
    async whoGets(people, url) {
      const through = [];
      for (const [name, person] of Object.entries(people)) {
        const replies = await Promise.all(
          ['', '/small', '/info', '/parts/0'].map((path) => get(person, url + path)),
        );
        if (replies.some(({ status }) => status === 200)) through.push(name);
      }
      return through;
    },
    /** Every stored document of every file. */
    async stored() {
      const files = await ctx.db.collection('files').listDocuments();
      const chunks = await Promise.all(files.map((file) => file.collection('chunks').select().get()));
      return [...files, ...chunks.flatMap(({ docs }) => docs)].map(({ id }) => id);
    },
  };
}
