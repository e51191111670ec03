import { z } from 'zod';

import { command } from '../common/command';
import { id } from '../common/fields';
import { importChoices, isPlaced } from './import';

export const wordImportCommands = {
  'wordImport.start': command(
    'editor',
    z.object({ fileId: id, choices: importChoices.refine(isPlaced, 'One draft needs a category') }),
  ).returns(),
  /** Ends the caller's import. Only discarding is possible while it runs. */
  'wordImport.finish': command(
    'editor',
    z.object({ fileId: id, outcome: z.enum(['release', 'keep', 'discard']) }),
  ).returns(),
};

export type WordImportRefusal =
  | 'wrongType'
  | 'oldWord'
  | 'encrypted'
  | 'damaged'
  | 'empty'
  | 'tooLargeUnzipped'
  | 'tooMuchText'
  | 'tooManyChapters'
  | 'tooManyImages'
  | 'tooLongForOne'
  | 'chapterTooLong'
  | 'noHeadings'
  | 'gaveUp'
  | 'unfinished';
