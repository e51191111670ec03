import { useTranslation } from 'react-i18next';

import { signOut } from '@/services/session';
import { confirm } from '@/stores/confirm';

/** Signs out, after saying what leaves the device. */
export function useSignOut() {
  const { t } = useTranslation();
  return async () => {
    const question = {
      title: t('auth.signOut.title'),
      message: t('auth.signOut.message'),
      action: t('auth.signOut.action'),
    };
    if (await confirm({ ...question, destructive: true })) await signOut();
  };
}
