import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { space } from '@/constants/tokens';

import { Button } from '../ui/button';
import { Divider, Section } from '../ui/card';
import { Row, Stack } from '../ui/stack';
import { Text } from '../ui/text';

const SHOWN_FIRST = 5;
const SHOWN_MORE = 50;

interface Props<Item> {
  title: string;
  items: Item[];
  /** How many there are, if not all are among the `items`. */
  total?: number;
  describe: (item: Item) => { row?: number; heading?: string; lines: string[] };
  /** A button beside "Show more". */
  action?: ReactNode;
}

/** One kind of row in an import's preview; nothing if the file has none. */
export function PreviewGroup<Item>({ title, items, total = items.length, describe, action }: Props<Item>) {
  const { t } = useTranslation();
  const [most, setMost] = useState(SHOWN_FIRST);
  if (total === 0) return null;
  const shown = items.slice(0, most).map(describe);
  const hasMore = items.length > most;
  const count = (
    <Text kind="caption" ink="muted">
      {t('common.shownOf', { shown: shown.length, total })}
    </Text>
  );
  return (
    <Section title={title} aside={count} flush>
      {shown.map(({ row, heading, lines }, index) => (
        <Fragment key={row ?? heading}>
          {index > 0 && <Divider />}
          <Row align="baseline" style={styles.entry}>
            {row !== undefined && (
              <Text kind="caption" ink="muted" style={styles.number}>
                {`${t('people.import.row')} ${row}`}
              </Text>
            )}
            <Stack gap="none" grow>
              {!!heading && <Text kind="strong">{heading}</Text>}
              {lines.some(Boolean) && (
                <Text kind="small" ink={heading ? 'muted' : 'danger'}>
                  {lines.filter(Boolean).join('\n')}
                </Text>
              )}
            </Stack>
          </Row>
        </Fragment>
      ))}
      {(hasMore || !!action) && (
        <>
          <Divider />
          <Row wrap justify="center">
            {hasMore && (
              <Button kind="quiet" label={t('common.showMore')} onPress={() => setMost(most + SHOWN_MORE)} />
            )}
            {action}
          </Row>
        </>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  entry: { paddingHorizontal: space.md, paddingVertical: 10 },
  number: { minWidth: 56 },
});
