import { randomUUID } from 'expo-crypto';
import { useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { contentOf, obstacleTo, sameContent } from '@domain/manuals/editing';
import { manualContent, type Manual, type VersionKey } from '@domain/manuals/manual';

import { saveDraft } from '@/api-client/manuals';
import { versionParams } from '@/constants/routes/manuals';
import { Problem } from '@/lib/errors';
import { showSuccess } from '@/lib/feedback';
import { queryClient } from '@/lib/query-client';
import { runCommand } from '@/services/commands';
import { requireOnline } from '@/services/connection';
import type { UnsavedText } from '@/services/manuals/unsaved-text';

import { useMe } from '../auth/use-me';
import { useAppNavigation } from '../ui/use-app-navigation';
import { useSchemaForm } from '../ui/use-schema-form';
import { useUnsavedText } from './use-unsaved-text';

export interface Editing extends VersionKey {
  isNew: boolean;
  /** The version on the server: null if there is none, undefined while that is not known. */
  stored: Manual | null | undefined;
  /** What was being typed when the app was closed. */
  restored: UnsavedText | null;
}

/** A draft's form, which notices when the draft changes elsewhere and never saves over that unasked. */
export function useDraftForm({ manualId, version, isNew, stored, restored }: Editing) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const me = useMe();
  const key = { manualId, version };
  const { control, handleSubmit, reset, setValue } = useSchemaForm(
    manualContent,
    restored?.content ?? contentOf(stored),
  );
  const [knownSaves, setKnownSaves] = useState(restored?.knownSaves ?? (stored ? [stored.saveId] : []));
  const [showsRestored, setShowsRestored] = useState(restored !== null);

  const [title, categoryId, body] = useWatch({ control, name: ['title', 'categoryId', 'body'] });
  const text = useMemo(
    () => ({ manualId, content: { title, categoryId, body }, knownSaves }),
    [manualId, title, categoryId, body, knownSaves],
  );
  const unsaved = !sameContent(text.content, contentOf(stored));
  const kept = useUnsavedText(isNew ? null : manualId, unsaved ? text : null);
  const obstacle = obstacleTo({ version, stored, knownSaves, userId: me.id });

  const keepMine = () => setKnownSaves(stored ? [stored.saveId] : knownSaves);

  return {
    control,
    setValue,
    content: text.content,
    unsaved,
    kept,
    obstacle,
    showsRestored: showsRestored && unsaved,
    keepMine,

    revert() {
      reset(contentOf(stored));
      keepMine();
      setShowsRestored(false);
    },

    takeBack: () => runCommand('manuals.takeOver', key),

    async continueInNewDraft() {
      const draft = await runCommand('manuals.newVersion', { manualId });
      navigation.setParams(versionParams({ manualId, ...draft }));
    },

    save: handleSubmit(async (content) => {
      requireOnline();
      if (obstacle) throw new Problem(t('manuals.editor.blocked'));
      const saveId = randomUUID();
      // Known beforehand, since the save may arrive although its answer does not.
      setKnownSaves([...knownSaves, saveId]);
      if (!(await saveDraft(key, { content, ownerId: me.id, saveId, knownSaves })))
        throw new Problem(t('manuals.editor.blocked'));
      void queryClient.invalidateQueries({ queryKey: ['asked'] });
      showSuccess(t('manuals.editor.saved'));
      navigation.popTo('ManualVersion', versionParams(key));
    }),
  };
}

export type DraftForm = ReturnType<typeof useDraftForm>;
