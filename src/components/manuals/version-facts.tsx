import { useTranslation } from 'react-i18next';

import type { Manual } from '@domain/manuals/manual';

import { useCan } from '@/hooks/auth/use-me';
import { usePerson } from '@/hooks/people/use-person';
import { formatDate } from '@/lib/format';

import { Badge } from '../ui/badge';
import { Row } from '../ui/stack';
import { Text } from '../ui/text';

const colors = { draft: 'amber', released: 'green', withdrawn: 'grey' } as const;

/** A version's number, status and dates. Editors also see whose it is. */
export function VersionFacts({ manual }: { manual: Manual }) {
  const { t } = useTranslation();
  const { version, status, releasedAt, updatedAt } = manual;
  const { name } = usePerson(useCan('editor') ? (manual.ownerId ?? manual.releasedBy) : null);
  const facts = [
    t(releasedAt ? 'manuals.releasedOn' : 'manuals.savedOn', { date: formatDate(releasedAt ?? updatedAt) }),
    name,
    status === 'withdrawn' && t('manuals.withdrawnOn', { date: formatDate(updatedAt) }),
  ];
  return (
    <Row wrap>
      <Badge color={colors[status]} label={t(`manuals.status.${status}`, { version })} />
      <Text kind="small" ink="muted" style={{ flexShrink: 1 }}>
        {facts.filter(Boolean).join(' · ')}
      </Text>
    </Row>
  );
}
