import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Platform, StyleSheet, View, type ScrollView } from 'react-native';

import type { Flashcard } from '@domain/learning/course';
import { afterAnswer } from '@domain/learning/review';

import { useKeys } from '@/hooks/ui/use-keys';
import { useAppNavigation } from '@/hooks/ui/use-app-navigation';
import { useLayout } from '@/hooks/ui/use-layout';
import { showError, tick } from '@/lib/feedback';

import { Page } from '../../templates/page';
import { Screen, type ScreenProps } from '../../templates/screen';
import { Text } from '../../ui/text';
import { Tally } from '../tally';
import { DeckButtons } from './deck-buttons';
import { FlipCard } from './flip-card';

interface Props<Card> extends Pick<ScreenProps, 'title' | 'subtitle'> {
  /** The cards to go through. Later changes are ignored, so the deck never shifts under the learner. */
  cards: Card[];
  /** How many more were known before. */
  knownBefore?: number;
  sourceOf?: (card: Card) => string;
  onAnswer?: (card: Card, known: boolean) => Promise<unknown>;
  /** Shown once every card is known. */
  children: ReactNode;
}

/** A screen of flashcards: flip, then "Known" or "Again", until none is left. */
export function Deck<Card extends Flashcard>({
  cards,
  knownBefore = 0,
  sourceOf,
  onAnswer,
  children,
  ...screen
}: Props<Card>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const hasKeyboard = useLayout().wide && Platform.OS === 'web';
  const [total] = useState(knownBefore + cards.length);
  const [{ queue, turn, flips }, setState] = useState({ queue: cards, turn: 0, flips: 0 });
  const [card] = queue;
  const [revealed, flipped] = [flips > 0, flips % 2 === 1];
  const known = total - queue.length;

  // iOS would take a swipe to the right, from anywhere, for "back".
  useEffect(() => navigation.setOptions({ fullScreenGestureEnabled: false }), [navigation]);

  // Each side starts at the top, also after a long one was scrolled.
  const page = useRef<ScrollView>(null);
  useEffect(() => void page.current?.scrollTo({ y: 0, animated: false }), [turn, flips]);

  function flip() {
    if (!card) return;
    tick();
    AccessibilityInfo.announceForAccessibility(flipped ? card.front : card.back);
    setState({ queue, turn, flips: flips + 1 });
  }

  function answer(isKnown: boolean) {
    if (!card || !revealed) return;
    tick();
    setState({ queue: afterAnswer(queue, isKnown), turn: turn + 1, flips: 0 });
    onAnswer?.(card, isKnown).catch(showError);
  }

  useKeys({ ' ': flip, ArrowLeft: () => answer(false), ArrowRight: () => answer(true) });

  const touchHint = revealed ? 'learning.deck.swipeHint' : 'learning.deck.tapHint';

  return (
    <Screen
      {...screen}
      footer={card && <DeckButtons revealed={revealed} onReveal={flip} onAnswer={answer} />}
    >
      <Page ref={page} contentContainerStyle={styles.fill}>
        {card ? (
          <>
            <Tally share={known / total} label={t('learning.cardsKnown', { known, count: total })} />
            <View aria-live={Platform.OS === 'web' ? 'polite' : undefined} style={styles.fill}>
              <FlipCard
                key={turn}
                card={card}
                source={sourceOf?.(card)}
                flipped={flipped}
                onFlip={flip}
                onSwipe={revealed ? answer : undefined}
              />
            </View>
            <Text kind="caption" ink="muted" center>
              {t(hasKeyboard ? 'learning.deck.keysHint' : touchHint)}
            </Text>
          </>
        ) : (
          children
        )}
      </Page>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
});
