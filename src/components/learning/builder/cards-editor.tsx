import IconClipboardList from '@tabler/icons-react-native/IconClipboardList';
import IconPlus from '@tabler/icons-react-native/IconPlus';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CARD_TEXT_MAX, CARDS_MAX, isBlankCard, type Flashcard } from '@domain/learning/course';
import { blankCard, withEdited, withMoved, without } from '@domain/learning/editing';

import { space } from '@/constants/tokens';
import { newPartId } from '@/services/learning/ids';

import { Button } from '../../ui/button';
import { Callout } from '../../ui/callout';
import { Row, Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { BlockTools } from './block';
import { LimitedText } from './builder-text';
import { PasteSheet } from './paste-sheet';
import type { Change } from './step-props';

interface RowProps {
  card: Flashcard;
  number: number;
  last: boolean;
  added: boolean;
  change: Change<Flashcard[]>;
}

/** Memoised, so that typing in one card of two hundred redraws only that one. */
const CardRow = memo(function CardRow({ card, number, last, added, change }: RowProps) {
  const { t } = useTranslation();
  const name = t('learning.builder.card', { number });
  return (
    <Stack gap="none">
      <Row style={styles.heading}>
        <Text kind="label" grow>
          {name}
        </Text>
        <BlockTools
          name={name}
          first={number === 1}
          last={last}
          blank={isBlankCard(card)}
          onMove={(by) => change((cards) => withMoved(cards, card.id, by))}
          onDelete={() => change((cards) => without(cards, card.id))}
        />
      </Row>
      <Row wrap align="flex-start">
        {(['front', 'back'] as const).map((side) => (
          <View key={side} style={styles.side}>
            <LimitedText
              multiline
              autoFocus={added && side === 'front'}
              label={`${name}: ${t(`learning.deck.${side}`)}`}
              placeholder={t(`learning.deck.${side}`)}
              maxLength={CARD_TEXT_MAX}
              value={card[side]}
              onChangeText={(text) =>
                change((cards) => withEdited(cards, card.id, (one) => ({ ...one, [side]: text })))
              }
              style={styles.input}
            />
          </View>
        ))}
      </Row>
    </Stack>
  );
});

export function CardsEditor({ cards, change }: { cards: Flashcard[]; change: Change<Flashcard[]> }) {
  const { t } = useTranslation();
  const [pasting, setPasting] = useState(false);
  const [addedId, setAddedId] = useState<string>();
  const filled = cards.filter((card) => !isBlankCard(card));

  function add() {
    const card = blankCard(newPartId());
    change((before) => [...before, card]);
    setAddedId(card.id);
  }

  return (
    <>
      <Stack gap="sm">
        {cards.map((card, index) => (
          <CardRow
            key={card.id}
            card={card}
            number={index + 1}
            last={index === cards.length - 1}
            added={card.id === addedId}
            change={change}
          />
        ))}
      </Stack>
      {cards.length >= CARDS_MAX ? (
        <Callout message={t('learning.paste.problems.tooMany', { limit: CARDS_MAX })} />
      ) : (
        <Row wrap>
          <Button grow kind="secondary" icon={IconPlus} label={t('learning.builder.addCard')} onPress={add} />
          <Button
            grow
            kind="secondary"
            icon={IconClipboardList}
            label={t('learning.paste.title')}
            onPress={() => setPasting(true)}
          />
        </Row>
      )}
      {pasting && (
        <PasteSheet
          room={CARDS_MAX - filled.length}
          onAdd={(pasted) =>
            change(() => [...filled, ...pasted.map((sides) => ({ id: newPartId(), ...sides }))])
          }
          onClose={() => setPasting(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginRight: -space.snug },
  side: { flexGrow: 1, flexBasis: 240 },
  input: { minHeight: 64 },
});
