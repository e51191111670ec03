import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Section } from '@domain/markdown/sections';

import { space } from '@/constants/tokens';

import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

export function Contents({
  headings,
  onChoose,
}: {
  headings: Section[];
  onChoose: (anchor: string) => void;
}) {
  const { t } = useTranslation();
  const top = Math.min(...headings.map(({ level }) => level));
  return (
    <View role="navigation" aria-label={t('manuals.contents')}>
      {headings.map(({ anchor, title, level }) => (
        <Touchable
          key={anchor}
          onPress={() => onChoose(anchor)}
          style={{ padding: space.sm, paddingLeft: space.md * (level - top + 1) }}
        >
          <Text kind={level === top ? 'label' : 'small'} ink={level === top ? 'text' : 'muted'}>
            {title}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
