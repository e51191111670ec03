import { useTranslation } from 'react-i18next';

import { AUDIT_ACTIONS, auditFilter } from '@domain/people/audit';

import { AuditTable } from '@/components/people/audit-table';
import { ListScreen } from '@/components/templates/list-screen';
import { Picker } from '@/components/ui/picker';
import type { RouteProps } from '@/constants/routes';
import { useAuditLog } from '@/hooks/people/use-people';
import { usePerson } from '@/hooks/people/use-person';

export function AuditLogScreen({ route, navigation }: RouteProps<'AuditLog'>) {
  const { t } = useTranslation();
  const filter = auditFilter.parse(route.params);
  const { name } = usePerson(filter.actorId ?? filter.subjectId);
  const actions = (
    <Picker<string | undefined>
      label={t('people.audit.action')}
      options={[
        { value: undefined, label: t('people.audit.everything') },
        ...AUDIT_ACTIONS.map((value) => ({ value, label: t(`people.audit.actions.${value}`) })),
      ]}
      value={filter.action}
      onChange={(action: string | undefined) => navigation.setParams({ action })}
    />
  );
  return (
    <ListScreen
      title={t('people.audit.title')}
      subtitle={name && t(filter.actorId ? 'people.audit.byPerson' : 'people.audit.aboutPerson', { name })}
      width="table"
      toolbar={actions}
    >
      <AuditTable entries={useAuditLog(filter)} />
    </ListScreen>
  );
}
