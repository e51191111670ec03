import { useTranslation } from 'react-i18next';

import type { Manual } from '@domain/manuals/manual';

import { deleteDraft } from '@/api-client/manuals';
import { versionParams } from '@/constants/routes/manuals';
import { showSuccess } from '@/lib/feedback';
import { queryClient } from '@/lib/query-client';
import { runCommand } from '@/services/commands';
import { requireOnline } from '@/services/connection';
import { confirm } from '@/stores/confirm';

import { useMe } from '../auth/use-me';
import { usePerson } from '../people/use-person';
import { useAppNavigation } from '../ui/use-app-navigation';

/** What an editor can do with a version, apart from writing and releasing it. */
export function useManualActions({ manualId, version, ownerId }: Manual) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const me = useMe();
  const { name } = usePerson(ownerId);
  const key = { manualId, version };

  const asks = (action: 'takeOver' | 'discard' | 'withdraw') =>
    confirm({
      title: t(`manuals.actions.${action}Question`),
      message: t(`manuals.actions.${action}Message`, { name }),
      action: t(`manuals.actions.${action}`),
      destructive: action !== 'takeOver',
    });

  return {
    async newVersion() {
      const draft = await runCommand('manuals.newVersion', { manualId });
      // A colleague may have been quicker.
      const screen = draft.ownerId === me.id ? 'ManualEditor' : 'ManualVersion';
      navigation.navigate(screen, versionParams({ manualId, ...draft }));
    },
    async takeOver() {
      if (await asks('takeOver')) await runCommand('manuals.takeOver', key);
    },
    async discard() {
      if (!(await asks('discard'))) return;
      requireOnline();
      await deleteDraft(key);
      void queryClient.invalidateQueries({ queryKey: ['asked'] });
      navigation.goBack();
    },
    async withdraw() {
      if (!(await asks('withdraw'))) return;
      await runCommand('manuals.withdraw', key);
      showSuccess(t('manuals.actions.withdrawn'));
    },
  };
}
