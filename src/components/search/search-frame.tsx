import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { QUERY_MAX } from '@domain/search/hit';

import { space } from '@/constants/tokens';

import { column } from '../templates/page';
import { Card } from '../ui/card';
import { Stack } from '../ui/stack';
import { SearchBox } from '../ui/text-box';

interface Props {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
  /** Filters and notices, between the box and the list. */
  between?: ReactNode;
  children: ReactNode;
}

/** A search box above a list in a card. */
export function SearchFrame({ between, children, ...box }: Props) {
  return (
    <Stack gap="sm" grow style={[styles.frame, column('reading')]}>
      <SearchBox {...box} maxLength={QUERY_MAX} />
      {between}
      <Card flush style={styles.list}>
        {children}
      </Card>
    </Stack>
  );
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: space.md, paddingVertical: space.snug },
  list: { flex: 1 },
});
