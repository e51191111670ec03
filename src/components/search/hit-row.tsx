import IconBook2 from '@tabler/icons-react-native/IconBook2';
import IconNews from '@tabler/icons-react-native/IconNews';
import IconSchool from '@tabler/icons-react-native/IconSchool';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { excerptOf } from '@domain/search/excerpt';
import type { Hit } from '@domain/search/hit';

import { space } from '@/constants/tokens';
import { useOpenHit } from '@/hooks/search/use-open-hit';

import { IconTile } from '../ui/icon';
import { Stack } from '../ui/stack';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';
import { Marked } from './marked';

const icons = { manual: IconBook2, post: IconNews, course: IconSchool };

/** A record that a search found, with the passage that matches. `named` also says what kind of record it is. */
export function HitRow({ hit, named }: { hit: Hit; named?: boolean }) {
  const { t } = useTranslation();
  const open = useOpenHit();
  const { kind, title } = hit.record;
  const { section, text } = excerptOf(hit);
  const terms = new Set(hit.found.flat());
  return (
    <Touchable style={styles.row} onPress={() => open(hit, section?.anchor)}>
      <IconTile icon={icons[kind]} />
      <Stack gap="xxs" grow>
        <Text kind="strong" numberOfLines={2}>
          <Marked text={title} terms={terms} />
        </Text>
        {(named || !!section?.title) && (
          <Text kind="tag" ink="brand" numberOfLines={1}>
            {named && t(`search.kinds.${kind}`)}
            {named && !!section?.title && ' · '}
            <Marked text={section?.title ?? ''} terms={terms} />
          </Text>
        )}
        {!!text && (
          <Text kind="small" ink="muted" numberOfLines={4}>
            <Marked text={text} terms={terms} />
          </Text>
        )}
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.snug,
    paddingHorizontal: space.md,
    paddingVertical: space.snug,
  },
});
