import { useTranslation } from 'react-i18next';

import { queuedRead } from '@/services/chat/unread';
import { countUnsavedCourses } from '@/services/learning/course-editor';
import { signOut } from '@/services/session';
import { confirm } from '@/stores/confirm';
import { useOutbox } from '@/stores/outbox';

/** Signs out, after saying what leaves the device. */
export function useSignOut() {
  const { t } = useTranslation();
  return async () => {
    // A chat's read mark is nothing that the person wrote.
    const written = useOutbox.getState().items.filter(({ kind }) => kind !== queuedRead.name);
    const count = written.length + countUnsavedCourses();
    const unsent = count > 0 ? `${t('outbox.lostBySigningOut', { count })} ` : '';
    const question = {
      title: t('auth.signOut.title'),
      message: unsent + t('auth.signOut.message'),
      action: t('auth.signOut.action'),
    };
    if (await confirm({ ...question, destructive: true })) await signOut();
  };
}
