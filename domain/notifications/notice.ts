import type { Locale } from '../common/fields';
import type { NotifyArea } from '../people/user';

/** What a notice may mention. It never holds chat or comment text. */
interface NoticeFacts {
  /** The title of the record that the notice points to. */
  subject: string;
  /** The name of whoever caused it, looked up when the notice is shown. */
  actor: string;
}

export interface NoticeText {
  title: string;
  body: string;
}

/** One kind of notice, worded once for the inbox and for push. */
export type Notice = Record<Locale, (facts: NoticeFacts) => NoticeText> & {
  /** The Profile toggle that silences its push; null if none does. */
  toggle: NotifyArea | null;
};
