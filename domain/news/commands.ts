import { z } from 'zod';

import { command } from '../common/command';
import { id } from '../common/fields';
import { audience } from './audience';
import { postContent } from './content';

const onePost = z.object({ postId: id });

/** Only what changes needs to be named. */
const correction = postContent
  .omit({ publishAt: true, requiresReceipt: true })
  .partial()
  .extend({
    postId: id,
    /** The revision that is being corrected, so that a colleague's correction is not overwritten unseen. */
    revision: z.int().min(1),
    /** True asks everyone to confirm this wording; false is a small fix, which keeps confirmations. */
    askAgain: z.boolean(),
  });
export type Correction = z.infer<typeof correction>;

export const newsCommands = {
  'news.headCount': command('editor', audience).returns<{ people: number }>(),
  /** Publishes a new post, a draft or a scheduled post; with `publishAt` it schedules it. */
  'news.publish': command('editor', postContent.extend(onePost.shape)).returns(),
  'news.unschedule': command('editor', onePost).returns(),
  'news.takeOver': command('editor', onePost).returns(),
  'news.correct': command('editor', correction).returns(),
  'news.archive': command('editor', onePost).returns(),
};

export type NewsRefusal =
  | 'notYours'
  | 'noLongerDraft'
  | 'noLongerAsked'
  | 'alreadyPublished'
  | 'notPublished'
  | 'publishTimePassed'
  | 'confirmByTooEarly'
  | 'correctedMeanwhile';
