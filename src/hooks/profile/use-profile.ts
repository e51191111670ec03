import type { Locale } from '@domain/common/fields';
import type { NotifyArea } from '@domain/people/user';

import { saveLocale, saveNotifyPref } from '@/api-client/profile';
import { showError } from '@/lib/feedback';
import { requireOnline } from '@/services/connection';

import { useMe } from '../auth/use-me';

/** The choices that a person saves on their own user document. Each shows at once, and is undone if refused. */
export function useProfileChoices() {
  const { id } = useMe();
  const save = (write: () => Promise<void>) => {
    requireOnline();
    write().catch(showError);
  };
  return {
    setLocale: (locale: Locale) => save(() => saveLocale(id, locale)),
    setNotify: (area: NotifyArea, on: boolean) => save(() => saveNotifyPref(id, area, on)),
  };
}
