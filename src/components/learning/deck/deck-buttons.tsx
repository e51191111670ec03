import IconCheck from '@tabler/icons-react-native/IconCheck';
import IconRepeat from '@tabler/icons-react-native/IconRepeat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useSettled } from '@/hooks/ui/use-settled';

import { Button } from '../../ui/button';

interface Props {
  revealed: boolean;
  onReveal: () => void;
  onAnswer: (known: boolean) => void;
}

/** The buttons take each other's place, so they rest for a moment after a tap: a double tap must not answer a card. */
export function DeckButtons({ revealed, onReveal, onAnswer }: Props) {
  const { t } = useTranslation();
  const [taps, setTaps] = useState(0);
  const resting = useSettled(taps) !== taps;
  const doing = (action: () => void) => ({
    style: [styles.thumb, resting && styles.resting],
    onPress() {
      setTaps(taps + 1);
      action();
    },
  });
  if (!revealed) return <Button key="reveal" label={t('learning.deck.reveal')} {...doing(onReveal)} />;
  return (
    <>
      <Button
        kind="secondary"
        icon={IconRepeat}
        label={t('learning.deck.again')}
        {...doing(() => onAnswer(false))}
      />
      <Button icon={IconCheck} label={t('learning.deck.known')} {...doing(() => onAnswer(true))} />
    </>
  );
}

const styles = StyleSheet.create({
  thumb: { flexGrow: 1, flexBasis: 120, minHeight: 56 },
  resting: { pointerEvents: 'none' },
});
