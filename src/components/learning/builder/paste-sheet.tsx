import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Flashcard } from '@domain/learning/course';
import { readPastedCards } from '@domain/learning/pasted-cards';

import { Problem } from '@/lib/errors';

import { FormSheet } from '../../templates/form-sheet';
import { Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { BuilderText } from './builder-text';

const PREVIEWED = 3;

interface Props {
  room: number;
  onAdd: (cards: Omit<Flashcard, 'id'>[]) => void;
  onClose: () => void;
}

export function PasteSheet({ room, onAdd, onClose }: Props) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const read = readPastedCards(text, room);
  const cards = 'cards' in read ? read.cards : [];
  const error =
    'problem' in read
      ? t(`learning.paste.problems.${read.problem.kind}`, { replace: read.problem })
      : undefined;

  function add() {
    if (error) return;
    if (cards.length === 0) throw new Problem(t('learning.paste.hint'));
    onAdd(cards);
    onClose();
  }

  return (
    <FormSheet
      title={t('learning.paste.title')}
      unsaved={text !== ''}
      submitLabel={t('learning.paste.add', { count: cards.length })}
      onSubmit={add}
      onClose={onClose}
    >
      {() => (
        <>
          <BuilderText
            multiline
            autoFocus
            label={t('learning.paste.label')}
            hint={t('learning.paste.hint')}
            error={error}
            value={text}
            onChangeText={setText}
            style={{ height: 160 }}
          />
          {cards.slice(0, PREVIEWED).map(({ front, back }, index) => (
            <Row key={index} gap="md" align="flex-start">
              <Text kind="strong" numberOfLines={2} grow>
                {front}
              </Text>
              <Text kind="small" numberOfLines={2} grow>
                {back}
              </Text>
            </Row>
          ))}
        </>
      )}
    </FormSheet>
  );
}
