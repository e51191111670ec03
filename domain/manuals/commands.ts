import { z } from 'zod';

import { command } from '../common/command';
import { id, millis } from '../common/fields';
import { categoryDetails } from './category';
import { CHANGE_NOTE_MAX, manualId, versionKey } from './manual';

const RELEASE_TOGETHER_MAX = 500;

/** What an editor decides when releasing. */
export const releaseDetails = z.object({
  changeNote: z.string().trim().max(CHANGE_NOTE_MAX).default(''),
  /** Publishes a required post with the note and a link. */
  askToConfirm: z.boolean().default(false),
  confirmBy: millis.nullable().default(null),
});
export type ReleaseDetails = z.infer<typeof releaseDetails>;

export const manualsCommands = {
  /** Adds a category, or renames or moves the one with this id. */
  'manuals.saveCategory': command('editor', categoryDetails.extend({ id: id.optional() })).returns<{
    id: string;
  }>(),
  /** Puts a category at this position among its siblings. */
  'manuals.placeCategory': command('editor', z.object({ id, position: z.number().int().min(0) })).returns(),
  'manuals.deleteCategory': command('editor', z.object({ id })).returns(),

  /** With `saveId`, it releases only the wording that the editor had on screen. */
  'manuals.release': command(
    'editor',
    releaseDetails.extend({ ...versionKey.shape, saveId: id.optional() }),
  ).returns(),
  /** Releases all of these drafts or none. Those that are released already are passed over. */
  'manuals.releaseTogether': command(
    'editor',
    z.object({ drafts: z.array(versionKey).min(1).max(RELEASE_TOGETHER_MAX) }),
  ).returns(),
  /** Copies the latest version into a draft. If there is a draft already, that one is the answer. */
  'manuals.newVersion': command('editor', z.object({ manualId })).returns<{
    version: number;
    ownerId: string | null;
  }>(),
  'manuals.takeOver': command('editor', versionKey).returns(),
  'manuals.withdraw': command('editor', versionKey).returns(),
};

export type ManualsRefusal =
  | 'unknownCategory'
  | 'categoryInsideItself'
  | 'categoryTooDeep'
  | 'categoryNameTaken'
  | 'categoryNotEmpty'
  | 'tooManyCategories'
  | 'tooManyManuals'
  | 'notADraft'
  | 'draftChanged'
  | 'emptyBody'
  | 'replaced';
