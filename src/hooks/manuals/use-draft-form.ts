import { randomUUID } from 'expo-crypto';
import { useEffect, useMemo, useState } from 'react';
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

import { useMe } from '../auth/use-me';
import { useAppNavigation } from '../ui/use-app-navigation';
import { useSchemaForm } from '../ui/use-schema-form';
import { useCategories } from './use-catalogue';
import type { UnsavedText } from './use-unsaved-text';

export interface Editing extends VersionKey {
  /** The version on the server: null if there is none, undefined while that is not known. */
  stored: Manual | null | undefined;
  kept: UnsavedText;
}

/** A draft's form, which notices when the draft changes elsewhere and never saves over that unasked. */
export function useDraftForm({ manualId, version, stored, kept: { restored, keep, forget } }: Editing) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const me = useMe();
  const categories = useCategories().data;
  const key = { manualId, version };
  const {
    control,
    handleSubmit,
    reset,
    setValue,
    formState: { isDirty },
  } = useSchemaForm(manualContent, restored?.content ?? contentOf(stored));
  const [knownSaves, setKnownSaves] = useState(restored?.knownSaves ?? (stored ? [stored.saveId] : []));
  const [showsRestored, setShowsRestored] = useState(!!restored);
  const [uploading, setUploading] = useState(false);

  const [title, categoryId, body] = useWatch({ control, name: ['title', 'categoryId', 'body'] });
  const text = useMemo(
    () => ({ manualId, content: { title, categoryId, body }, knownSaves }),
    [manualId, title, categoryId, body, knownSaves],
  );
  const unsaved = !sameContent(text.content, contentOf(stored));
  useEffect(() => (unsaved ? keep(text) : forget()), [unsaved, text, keep, forget]);
  const obstacle = obstacleTo({ version, stored, knownSaves, userId: me.id });

  const keepMine = () => setKnownSaves(stored ? [stored.saveId] : knownSaves);

  function revert() {
    reset(contentOf(stored));
    keepMine();
    setShowsRestored(false);
  }

  // With nothing typed there is nothing to lose, so the form simply follows the newer save.
  const [followed, setFollowed] = useState<Manual>();
  if (stored && obstacle === 'conflict' && !isDirty && !showsRestored) {
    keepMine();
    setFollowed(stored);
  }
  useEffect(() => followed && reset(contentOf(followed)), [followed, reset]);

  return {
    control,
    setValue,
    content: text.content,
    unsaved: unsaved || uploading,
    setUploading,
    obstacle,
    showsRestored: showsRestored && unsaved,
    keepMine,
    revert,

    takeBack: () => runCommand('manuals.takeOver', key),

    async continueInNewDraft() {
      const draft = await runCommand('manuals.newVersion', { manualId });
      navigation.setParams(versionParams({ manualId, ...draft }));
    },

    save: handleSubmit(async (content) => {
      requireOnline();
      if (obstacle) throw new Problem(t('manuals.editor.blocked'));
      if (uploading) throw new Problem(t('news.editor.stillUploading'));
      // A withdrawn manual can outlast its category.
      if (categories?.every(({ id }) => id !== content.categoryId))
        throw new Problem(t('manuals.refusals.unknownCategory'));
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
