import type { CommonRefusal } from './common/command';
import type { AuthRefusal } from './auth/commands';
import type { ChatRefusal } from './chat/commands';
import type { FilesRefusal } from './files/commands';
import type { VideoRefusal } from './files/video';
import type { LearningRefusal } from './learning/commands';
import type { ManualsRefusal } from './manuals/commands';
import type { NewsRefusal } from './news/commands';
import type { PeopleRefusal } from './people/commands';
import type { PrivacyRefusal } from './privacy/commands';
import type { ReportsRefusal } from './reports/commands';
import type { TicketsRefusal } from './tickets/commands';
import type { WordImportRefusal } from './word-import/commands';

/** Also the key of the refusal's translation, so the compiler finds any that lacks one. */
export type RefusalKey =
  | `common.refusals.${CommonRefusal}`
  | `auth.refusals.${AuthRefusal}`
  | `chat.refusals.${ChatRefusal}`
  | `files.refusals.${FilesRefusal}`
  | `video.refusals.${VideoRefusal}`
  | `learning.refusals.${LearningRefusal}`
  | `manuals.refusals.${ManualsRefusal}`
  | `news.refusals.${NewsRefusal}`
  | `people.refusals.${PeopleRefusal}`
  | `privacy.refusals.${PrivacyRefusal}`
  | `reports.refusals.${ReportsRefusal}`
  | `tickets.refusals.${TicketsRefusal}`
  | `wordImport.refusals.${WordImportRefusal}`;

/** A "no" with a reason that the person can act on. The app shows it in their language. */
export class Refusal extends Error {
  readonly key: RefusalKey;
  readonly params: Record<string, string | number>;

  constructor(key: RefusalKey, params: Record<string, string | number> = {}) {
    super(key);
    this.key = key;
    this.params = params;
  }
}
