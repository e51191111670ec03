import IconChecks from '@tabler/icons-react-native/IconChecks';
import IconUsers from '@tabler/icons-react-native/IconUsers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isAllStaff } from '@domain/news/audience';
import type { PostContent } from '@domain/news/content';

import { useLocationName } from '@/hooks/people/use-locations';
import { formatDate } from '@/lib/format';

import { Icon, type Glyph } from '../ui/icon';
import { Row, Stack } from '../ui/stack';
import { Text } from '../ui/text';

/** More locations than this are given as a number. */
const NAMED_MAX = 6;

export function SummaryLine({ icon, text }: { icon: Glyph; text: string }) {
  return (
    <Row align="flex-start">
      <Icon icon={icon} ink="muted" />
      <Text kind="small" grow>
        {text}
      </Text>
    </Row>
  );
}

interface Props {
  content: Pick<PostContent, 'audience' | 'requiresReceipt' | 'confirmBy'>;
  /** Further lines. */
  children?: ReactNode;
}

/** Whom a post is for and what it asks of them, in words. */
export function DeliverySummary({ content: { audience, requiresReceipt, confirmBy }, children }: Props) {
  const { t } = useTranslation();
  const locations = audience.locationIds.map(useLocationName()).filter(Boolean);
  const staff = isAllStaff(audience)
    ? [t('news.audience.allStaff')]
    : [
        ...audience.roles.map((role) => t(`news.audience.holders.${role}`)),
        ...(locations.length > NAMED_MAX
          ? [t('news.audience.manyLocations', { number: locations.length })]
          : locations),
      ];
  const groups = audience.guests ? [...staff, t('news.audience.guests')] : staff;
  const request =
    confirmBy === null
      ? t('news.summary.confirm')
      : t('news.summary.confirmBy', { date: formatDate(confirmBy) });
  return (
    <Stack gap="sm">
      <SummaryLine icon={IconUsers} text={t('news.summary.audience', { groups: groups.join(', ') || '–' })} />
      {requiresReceipt && <SummaryLine icon={IconChecks} text={request} />}
      {children}
    </Stack>
  );
}
