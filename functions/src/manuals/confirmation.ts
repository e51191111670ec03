import { TITLE_MAX } from '@domain/common/fields';
import type { ReleaseDetails } from '@domain/manuals/commands';
import { manualPath, type Manual } from '@domain/manuals/manual';
import { ALL_STAFF } from '@domain/news/audience';
import type { User } from '@domain/people/user';
import { Refusal } from '@domain/refusal';

import type { Context } from '../core/context';
import type { Writer } from '../core/documents';
import { publishPost } from '../news/publish';

/** A post has one wording for everyone, so it is in the language of the editor who releases. */
const wordings = {
  en: {
    first: 'New manual',
    later: 'Updated manual',
    request: (link: string, version: number) =>
      `Please read version ${version} of ${link}, then confirm here.`,
  },
  de: {
    first: 'Neues Handbuch',
    later: 'Handbuch aktualisiert',
    request: (link: string, version: number) =>
      `Bitte lesen Sie Version ${version} von ${link} und bestätigen Sie dann hier.`,
  },
};

/** Asks all staff to confirm a release, by a required post like any other. */
export function askForConfirmation(
  ctx: Context,
  writer: Writer,
  { manualId, title, version }: Manual,
  { changeNote, confirmBy }: ReleaseDetails,
  editor: User,
): void {
  if (confirmBy !== null && confirmBy <= ctx.now()) throw new Refusal('news.refusals.confirmByTooEarly');
  const { first, later, request } = wordings[editor.locale];
  const heading = `${version === 1 ? first : later}: ${title}`;
  const link = `[${title.replace(/[\\`*_~[\]<>&]/g, '\\$&')}](${manualPath(manualId)})`;
  publishPost(ctx, writer, {
    id: ctx.db.collection('news').doc().id,
    title: heading.length > TITLE_MAX ? title : heading,
    body: [changeNote, request(link, version)].filter(Boolean).join('\n\n'),
    audience: ALL_STAFF,
    requiresReceipt: true,
    confirmBy,
    manualId,
    authorId: editor.id,
  });
}
