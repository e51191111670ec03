import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Text as NativeText, View, type Role } from 'react-native';

import type { Difference, Piece } from '@domain/markdown/difference';

import { radius, space } from '@/constants/tokens';
import { themedStyles } from '@/lib/theme';

import { Row, Stack } from '../ui/stack';
import { Text } from '../ui/text';

const CHANGES = ['removed', 'added'] as const;

/** Browsers have roles for changed text, which React Native's types do not list. */
const webRoles: Partial<Record<Piece['kind'], string>> = { added: 'insertion', removed: 'deletion' };

/** Parts old words from their replacement in the same line, or 41 and 42 would read as 4142. */
function arrowBetween(before: Piece | undefined, kind: Piece['kind']): string | null {
  if (before?.kind !== 'removed' || kind !== 'added' || before.text.endsWith('\n')) return null;
  return before.text.endsWith(' ') ? '→ ' : ' → ';
}

/** What changed between two wordings: old words struck out, new ones underlined. */
export function DifferenceView({ difference: { pieces, cut } }: { difference: Difference }) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (pieces.length === 0) {
    return (
      <Text kind="small" ink="muted">
        {t('markdown.changes.none')}
      </Text>
    );
  }

  // A phone's screen reader takes nested text as one string, without its styles.
  const spoken = () =>
    pieces
      .map(({ kind, text }) =>
        kind === 'added' || kind === 'removed'
          ? ` (${t(`markdown.changes.${kind}`)}: ${text}) `
          : text || ' … ',
      )
      .join('');

  return (
    <Stack gap="sm">
      <View style={styles.frame}>
        <Text selectable aria-label={Platform.OS === 'web' ? undefined : spoken()}>
          {pieces.map(({ kind, text }, index) => {
            const last = index === pieces.length - 1;
            if (kind === 'skipped') return index === 0 ? '… ' : last ? ' …' : ' …\n\n… ';
            return (
              <Fragment key={index}>
                {arrowBetween(pieces[index - 1], kind)}
                <NativeText
                  role={Platform.OS === 'web' ? (webRoles[kind] as Role) : undefined}
                  style={kind !== 'same' && styles[kind]}
                >
                  {last ? text.trimEnd() : text}
                </NativeText>
              </Fragment>
            );
          })}
        </Text>
      </View>
      <Row wrap aria-hidden>
        {CHANGES.map((kind) => (
          <Text key={kind} kind="caption" style={[styles[kind], styles.key]}>
            {t(`markdown.changes.${kind}`)}
          </Text>
        ))}
      </Row>
      {cut && (
        <Text kind="small" ink="muted">
          {t('markdown.changes.cut')}
        </Text>
      )}
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    padding: space.snug,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
    backgroundColor: colors.input,
  },
  added: { color: colors.brand, backgroundColor: colors.brandWash, textDecorationLine: 'underline' },
  removed: { color: colors.danger, backgroundColor: colors.dangerWash, textDecorationLine: 'line-through' },
  key: { paddingHorizontal: space.xs },
}));
