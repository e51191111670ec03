import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { wordingOf } from '@domain/manuals/editing';
import type { Manual } from '@domain/manuals/manual';
import { compareWordings } from '@domain/markdown/compare';

import type { DraftForm } from '@/hooks/manuals/use-draft-form';
import { confirmDiscard } from '@/hooks/ui/use-leave-guard';
import { useSettled } from '@/hooks/ui/use-settled';

import { DifferenceView } from '../markdown/difference-view';
import { Button } from '../ui/button';
import { Callout } from '../ui/callout';
import { Row } from '../ui/stack';

function Comparison({ saved, typed }: { saved: string; typed: string }) {
  const settled = useSettled(typed, 1000);
  return <DifferenceView difference={useMemo(() => compareWordings(saved, settled), [saved, settled])} />;
}

/** Tells the editor what has happened to their draft elsewhere, and offers the ways on. */
export function DraftNotice({ form, stored }: { form: DraftForm; stored: Manual | null | undefined }) {
  const { t } = useTranslation();
  const revert = async () => (await confirmDiscard()) && form.revert();
  const { obstacle } = form;
  if (!obstacle && !form.showsRestored) return null;
  return (
    <Callout accent={obstacle ? 'warning' : 'info'} message={t(`manuals.editor.${obstacle ?? 'restored'}`)}>
      {obstacle === 'conflict' && stored && (
        <Comparison saved={wordingOf(stored)} typed={wordingOf(form.content)} />
      )}
      <Row wrap>
        {obstacle === 'conflict' && (
          <Button kind="secondary" label={t('manuals.editor.keepMine')} onPress={form.keepMine} />
        )}
        {obstacle === 'conflict' && (
          <Button kind="secondary" label={t('manuals.editor.takeTheirs')} onPress={revert} />
        )}
        {obstacle === 'takenOver' && (
          <Button kind="secondary" label={t('manuals.actions.takeOver')} onPress={form.takeBack} />
        )}
        {obstacle === 'gone' && (
          <Button kind="secondary" label={t('manuals.editor.continue')} onPress={form.continueInNewDraft} />
        )}
        {!obstacle && stored !== undefined && (
          <Button kind="secondary" label={t('manuals.editor.dropRestored')} onPress={revert} />
        )}
      </Row>
    </Callout>
  );
}
