import type { ReactNode } from 'react';

import type { Loading } from '@/hooks/data/use-live';
import { useLayout } from '@/hooks/ui/use-layout';

import { Card } from '../ui/card';
import { Row, Stack } from '../ui/stack';
import { Text } from '../ui/text';
import { Loaded } from './loaded';
import { Page, type Measure } from './page';
import { Screen, type ScreenProps } from './screen';

interface Props<T> extends ScreenProps {
  query: Loading<T | null>;
  width?: Measure;
  children: (record: T) => ReactNode;
}

/** One record as a column of cards. */
export function DetailScreen<T>({ query, width, children, ...screen }: Props<T>) {
  return (
    <Screen {...screen}>
      <Loaded query={query} shape="record">
        {(record) => <Page width={width}>{children(record)}</Page>}
      </Loaded>
    </Screen>
  );
}

interface LeadProps {
  /** An `IconTile` or an avatar. */
  leading: ReactNode;
  title: string;
  subtitle?: string;
  badges?: ReactNode;
  children?: ReactNode;
}

/** The first card of a detail screen: what this record is, and its state. */
export function LeadCard({ leading, title, subtitle, badges, children }: LeadProps) {
  const { cramped } = useLayout();
  return (
    <Card>
      {cramped && leading}
      <Row gap="md">
        {!cramped && leading}
        <Stack gap="xs" grow>
          <Text kind="title" level={2}>
            {title}
          </Text>
          {!!subtitle && (
            <Text kind="small" ink="muted">
              {subtitle}
            </Text>
          )}
          {!!badges && (
            <Row wrap gap="xs">
              {badges}
            </Row>
          )}
        </Stack>
      </Row>
      {children}
    </Card>
  );
}
