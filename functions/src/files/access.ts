import type { FileScope } from '@domain/files/scope';
import type { User } from '@domain/people/user';
import { Refusal } from '@domain/refusal';

import type { Context } from '../core/context';
import { findFile, type StoredFile } from './records';

export const rulesOf = (ctx: Context, { kind }: FileScope) =>
  ctx.areas.map((area) => area.fileScopes?.[kind]).find(Boolean);

export async function mayOpen(ctx: Context, file: StoredFile, caller: User): Promise<boolean> {
  if (file.uploaderId === caller.id) return true;
  return (await rulesOf(ctx, file.scope)?.mayRead(ctx, file.scope, file.info.url, caller)) ?? false;
}

/** The file behind a URL, if it opens for this person. A file that is closed to them looks like one that is gone. */
export async function openFile(ctx: Context, url: string, caller: User): Promise<StoredFile> {
  const file = await findFile(ctx, url);
  if (!file || !(await mayOpen(ctx, file, caller))) throw new Refusal('common.refusals.notFound');
  return file;
}
