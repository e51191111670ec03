import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Refusal } from '@domain/refusal';

import type { OpenCourse } from '@/hooks/learning/use-course-editor';
import { confirmDiscard } from '@/hooks/ui/use-leave-guard';
import { describeError } from '@/lib/errors';

import { Button } from '../../ui/button';
import { Callout } from '../../ui/callout';
import { Row } from '../../ui/stack';

/** Says why saving is stuck, where waiting will not help. */
export function SaveNotice({ editor, stored }: OpenCourse) {
  const { t } = useTranslation();
  const error = useStore(editor.store, (state) => state.error);
  if (!(error instanceof Refusal)) return null;
  return (
    <Callout accent="danger" message={describeError(error)}>
      {stored && error.key === 'learning.refusals.changedElsewhere' && (
        <Row wrap>
          <Button
            kind="secondary"
            label={t('learning.builder.keepMine')}
            onPress={() => editor.overwrite(stored)}
          />
          <Button
            kind="secondary"
            label={t('learning.builder.takeTheirs')}
            onPress={async () => (await confirmDiscard()) && editor.takeStored(stored)}
          />
        </Row>
      )}
    </Callout>
  );
}
