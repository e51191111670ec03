import { useTranslation } from 'react-i18next';
import { Animated, Pressable, View } from 'react-native';

import type { Flashcard } from '@domain/learning/course';

import { elevation, radius, space } from '@/constants/tokens';
import { useCardMotion } from '@/hooks/learning/use-card-motion';
import { themedStyles } from '@/lib/theme';

import { Badge } from '../../ui/badge';
import { Text } from '../../ui/text';

/** Short texts are set large, so that a card reads at arm's length, unless a long word would then break on a phone. */
function sizeFor(text: string) {
  if (text.length <= 90 && !/[^\s-]{21}/.test(text)) return 'display';
  return text.length <= 240 && !/[^\s-]{28}/.test(text) ? 'title' : 'body';
}

interface Props {
  card: Flashcard;
  /** Where the card is from, if the screen does not say so. */
  source?: string;
  flipped: boolean;
  onFlip: () => void;
  /** Given once the card may be answered. */
  onSwipe?: (known: boolean) => void;
}

export function FlipCard({ card, source, flipped, onFlip, onSwipe }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const motion = useCardMotion(flipped, onSwipe);
  return (
    <Animated.View {...motion.panHandlers} style={[styles.card, motion.card]}>
      <Pressable
        role="button"
        aria-label={
          flipped
            ? t('learning.deck.backIs', { text: card.back })
            : t('learning.deck.frontIs', { text: card.front })
        }
        onPress={onFlip}
        style={styles.faces}
      >
        <Animated.View aria-hidden={flipped} style={[styles.face, flipped && styles.behind, motion.front]}>
          <Text kind="overline" ink="muted" center>
            {source ?? t('learning.deck.front')}
          </Text>
          <Text kind={sizeFor(card.front)} center>
            {card.front}
          </Text>
        </Animated.View>
        <Animated.View
          aria-hidden={!flipped}
          style={[styles.face, styles.back, !flipped && styles.behind, motion.back]}
        >
          <Text kind="small" ink="muted" numberOfLines={3} center>
            {card.front}
          </Text>
          <View style={styles.rule} />
          <Text kind={sizeFor(card.back)} center>
            {card.back}
          </Text>
        </Animated.View>
      </Pressable>
      <View aria-hidden style={styles.verdicts}>
        <Animated.View style={motion.known}>
          <Badge label={t('learning.deck.known')} color="green" />
        </Animated.View>
        <Animated.View style={motion.again}>
          <Badge label={t('learning.deck.again')} color="amber" />
        </Animated.View>
      </View>
    </Animated.View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { flexGrow: 1, minHeight: 240 },
  faces: { flexGrow: 1, borderRadius: radius.sheet, userSelect: 'none' },
  face: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
    boxShadow: elevation.overlay,
    backfaceVisibility: 'hidden',
  },
  // Only the face in view sets the height, or a long answer would push its question off the screen.
  behind: { position: 'absolute', width: '100%', height: '100%', overflow: 'hidden' },
  back: { borderColor: colors.brand },
  rule: { alignSelf: 'center', width: space.xl, height: 2, backgroundColor: colors.brand },
  verdicts: {
    position: 'absolute',
    top: space.md,
    left: space.md,
    right: space.md,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
}));
