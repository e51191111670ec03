import IconHistory from '@tabler/icons-react-native/IconHistory';
import { t } from 'i18next';

import type { AuditEntry } from '@domain/people/audit';

import type { Paged } from '@/hooks/data/use-paged-list';
import { usePerson } from '@/hooks/people/use-person';
import { useLayout } from '@/hooks/ui/use-layout';
import { formatDateTime } from '@/lib/format';

import { RecordTable } from '../templates/record-table';
import { Text } from '../ui/text';
import { roleNames } from './role-names';

function detailOf({ action, detail }: AuditEntry): string {
  if (action === 'invited' || action === 'changedRoles') return roleNames(detail.split(','));
  if (action === 'imported' || action === 'exportedPeople')
    return t('people.count', { count: Number(detail) });
  return action === 'changedLocation' ? detail || t('people.fields.noLocation') : detail;
}

function What({ entry }: { entry: AuditEntry }) {
  const about = [usePerson(entry.subjectId).name, detailOf(entry)].filter(Boolean).join(' · ');
  return (
    <>
      <Text kind="strong">{t(`people.audit.actions.${entry.action}`)}</Text>
      {!!about && (
        <Text kind="small" ink="muted">
          {about}
        </Text>
      )}
    </>
  );
}

function Who({ entry: { actorId, createdAt } }: { entry: AuditEntry }) {
  const { name } = usePerson(actorId);
  const { tablet } = useLayout();
  return (
    <>
      <Text kind="small">{actorId ? name : t('people.audit.operator')}</Text>
      {!tablet && (
        <Text kind="caption" ink="muted">
          {formatDateTime(createdAt)}
        </Text>
      )}
    </>
  );
}

export function AuditTable({ entries }: { entries: Paged<AuditEntry> }) {
  return (
    <RecordTable
      query={entries}
      empty={{ icon: IconHistory, title: t('people.audit.empty'), message: t('people.audit.emptyHint') }}
      columns={[
        { title: t('people.audit.action'), flex: 3, cell: (entry) => <What entry={entry} /> },
        { title: t('people.audit.by'), flex: 2, cell: (entry) => <Who entry={entry} /> },
        {
          title: t('people.audit.when'),
          width: 160,
          roomy: true,
          cell: ({ createdAt }) => formatDateTime(createdAt),
        },
      ]}
    />
  );
}
