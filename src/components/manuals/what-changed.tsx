import IconArrowsDiff from '@tabler/icons-react-native/IconArrowsDiff';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Manual } from '@domain/manuals/manual';

import { DifferenceView } from '../markdown/difference-view';
import { MarkdownView } from '../markdown/markdown-view';
import { Button } from '../ui/button';
import { Section } from '../ui/card';

/** The change note, and on request the differences that were worked out at the release. */
export function WhatChanged({ manual: { changeNote, changes } }: { manual: Manual }) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  if (!changeNote && !changes) return null;
  return (
    <Section title={t('manuals.changes.title')} icon={IconArrowsDiff}>
      {!!changeNote && <MarkdownView body={changeNote} />}
      {changes && (
        <Button
          kind="secondary"
          label={t(shown ? 'manuals.changes.hide' : 'manuals.changes.show')}
          aria-expanded={shown}
          onPress={() => setShown(!shown)}
        />
      )}
      {changes && shown && <DifferenceView difference={changes} />}
    </Section>
  );
}
