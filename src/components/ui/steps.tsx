import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { solid } from '@/constants/palette';
import { radius } from '@/constants/tokens';
import { themedStyles } from '@/lib/theme';

import { Row, Stack } from './stack';
import { Text } from './text';

const DISC = 28;

/** Where a person is in a stepped form; `current` counts from 0. */
export function Steps({ labels, current }: { labels: string[]; current: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const position = t('common.step', { step: current + 1, total: labels.length, name: labels[current] });
  return (
    <Row accessible role="group" aria-label={position} align="flex-start">
      {labels.map((label, index) => (
        <Fragment key={label}>
          {index > 0 && <View style={[styles.line, index <= current && styles.reached]} />}
          <Stack gap="xs" align="center" style={styles.step}>
            <View style={[styles.disc, index <= current && styles.reached]}>
              <Text kind="tag" ink={index <= current ? 'onSolid' : 'text'}>
                {index + 1}
              </Text>
            </View>
            <Text
              kind={index === current ? 'tag' : 'caption'}
              ink={index === current ? 'brand' : 'muted'}
              center
            >
              {label}
            </Text>
          </Stack>
        </Fragment>
      ))}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  step: { flexShrink: 1 },
  disc: {
    minWidth: DISC,
    minHeight: DISC,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.border,
  },
  line: { flex: 1, height: 2, marginTop: DISC / 2 - 1, backgroundColor: colors.border },
  reached: { backgroundColor: solid.green },
}));
