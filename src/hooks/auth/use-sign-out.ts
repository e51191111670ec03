import { useTranslation } from 'react-i18next';

import { queuedRead } from '@/services/chat/unread';
import { countUnsavedCourses } from '@/services/learning/course-editor';
import { queuedInboxRead } from '@/services/notifications/read-marks';
import { isRecall } from '@/services/outbox/recall';
import { signOut } from '@/services/session';
import { confirm } from '@/stores/confirm';
import { useOutbox } from '@/stores/outbox';

/** These are nothing that the person wrote. */
const READ_MARKS = [queuedRead.name, queuedInboxRead.name];

/** Signs out, after saying what leaves the device. */
export function useSignOut() {
  const { t } = useTranslation();
  return async () => {
    const { items } = useOutbox.getState();
    const written = items.filter((item) => !READ_MARKS.includes(item.kind) && !isRecall(item));
    const count = written.length + countUnsavedCourses();
    const unsent = count > 0 ? `${t('outbox.lostBySigningOut', { count })} ` : '';
    const deleted = items.some(isRecall) ? `${t('outbox.recallLost')} ` : '';
    const question = {
      title: t('auth.signOut.title'),
      message: unsent + deleted + t('auth.signOut.message'),
      action: t('auth.signOut.action'),
    };
    if (await confirm({ ...question, destructive: true })) await signOut();
  };
}
