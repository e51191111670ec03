import { MB } from '@domain/files/scope';
import { imageUrls } from '@domain/markdown/text';
import type { PostRevision } from '@domain/news/revision';
import type { User } from '@domain/people/user';

import type { Context } from '../../core/context';
import { mayOpen } from '../../files/access';
import { bytesOf } from '../../files/byte-store';
import { findFile } from '../../files/records';

const EMBEDDED_MAX = { images: 50, characters: 3 * MB };

/** The wordings' images as data addresses, by their URL, since a saved page cannot sign in to fetch them. */
export async function embedImages(ctx: Context, wordings: PostRevision[], caller: User) {
  const urls = new Set(wordings.flatMap((wording) => [...imageUrls(wording.body), ...wording.imageUrls]));
  const embedded = new Map<string, string>();
  let room = EMBEDDED_MAX.characters;
  for (const url of [...urls].slice(0, EMBEDDED_MAX.images)) {
    const file = await findFile(ctx, url);
    if (file?.info.form !== 'image' || !(await mayOpen(ctx, file, caller))) continue;
    const bytes = await bytesOf(ctx, file.id).readShort('small');
    const address = `data:${file.info.type};base64,${bytes.toString('base64')}`;
    const size = address.length * wordings.length;
    if (size > room) continue;
    room -= size;
    embedded.set(url, address);
  }
  return embedded;
}
