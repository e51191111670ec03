import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { solid } from '@/constants/palette';
import { radius } from '@/constants/tokens';
import { useLayout } from '@/hooks/ui/use-layout';
import { themedStyles } from '@/lib/theme';

import { Row, Stack } from './stack';
import { Text } from './text';
import { Touchable } from './touchable';

const DISC = 28;

export interface StepsProps {
  labels: string[];
  /** Counts from 0. */
  current: number;
  /** Makes each step a button, for a form whose steps can be done in any order. */
  onSelect?: (index: number) => void;
}

/** Where a person is in a stepped form. */
export function Steps({ labels, current, onSelect }: StepsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { cramped } = useLayout();
  const nameOf = (index: number) =>
    t('common.step', { step: index + 1, total: labels.length, name: labels[index] });

  const caption = (index: number) => (
    <Text
      kind={index === current ? 'tag' : 'caption'}
      ink={index === current ? 'brand' : 'muted'}
      center
      style={styles.caption}
    >
      {labels[index]}
    </Text>
  );

  const step = (index: number) => (
    <Stack gap="xs" align="center" style={styles.step}>
      <View style={[styles.disc, index <= current && styles.reached]}>
        <Text kind="tag" ink={index <= current ? 'onSolid' : 'text'}>
          {index + 1}
        </Text>
      </View>
      {!cramped && caption(index)}
    </Stack>
  );

  return (
    <Row wrap={cramped} accessible={!onSelect} role="group" aria-label={nameOf(current)} align="flex-start">
      {labels.map((label, index) => (
        <Fragment key={label}>
          {index > 0 && <View style={[styles.line, index <= current && styles.reached]} />}
          {onSelect ? (
            <Touchable aria-label={nameOf(index)} onPress={() => onSelect(index)} style={styles.step}>
              {step(index)}
            </Touchable>
          ) : (
            step(index)
          )}
        </Fragment>
      ))}
      {cramped && <View style={styles.ownLine}>{caption(current)}</View>}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  step: { flexShrink: 1, borderRadius: radius.control },
  caption: { maxWidth: '100%' },
  ownLine: { width: '100%' },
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
