import IconHistory from '@tabler/icons-react-native/IconHistory';
import IconId from '@tabler/icons-react-native/IconId';
import IconPencil from '@tabler/icons-react-native/IconPencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { User } from '@domain/people/user';

import { useLocationName } from '@/hooks/people/use-locations';
import { useAppNavigation } from '@/hooks/ui/use-app-navigation';
import { useLayout } from '@/hooks/ui/use-layout';
import { formatDate } from '@/lib/format';

import { LeadCard } from '../templates/detail-screen';
import { Button } from '../ui/button';
import { Divider, Section } from '../ui/card';
import { Fact } from '../ui/field';
import { ListRow } from '../ui/list-row';
import { Row, Stack } from '../ui/stack';
import { EditPersonSheet } from './edit-person-sheet';
import { PortraitAvatar } from './person-avatar';
import { RoleBadges } from './role-badges';
import { StandingBadge } from './standing-badge';

export function PersonLead({ person }: { person: User }) {
  const { t } = useTranslation();
  const [editing, setEditing] = useState(false);
  const badges = (
    <>
      <StandingBadge person={person} />
      <RoleBadges roles={person.roles} />
    </>
  );
  return (
    <LeadCard
      leading={<PortraitAvatar person={person} size={56} />}
      title={person.displayName}
      subtitle={person.email}
      badges={badges}
    >
      <Row>
        <Button icon={IconPencil} label={t('common.edit')} onPress={() => setEditing(true)} />
      </Row>
      {editing && <EditPersonSheet person={person} onClose={() => setEditing(false)} />}
    </LeadCard>
  );
}

export function PersonFacts({ person }: { person: User }) {
  const { t } = useTranslation();
  const locationName = useLocationName();
  const flexBasis = useLayout().cramped ? '100%' : '40%';
  const facts = [
    [t('people.fields.locationId'), locationName(person.locationId) || t('people.fields.noLocation')],
    [t('people.fields.locale'), t(`common.languages.${person.locale}`)],
    [t('people.person.invitedOn'), formatDate(person.createdAt)],
    [
      t('people.person.joinedOn'),
      person.activatedAt === null ? t('people.person.notYet') : formatDate(person.activatedAt),
    ],
  ] as const;
  return (
    <Section title={t('people.person.details')} icon={IconId}>
      <Row wrap gap="md" align="flex-start">
        {facts.map(([label, value]) => (
          <Stack key={label} style={{ flexGrow: 1, flexBasis }}>
            <Fact label={label}>{value}</Fact>
          </Stack>
        ))}
      </Row>
    </Section>
  );
}

export function PersonHistory({ person: { id } }: { person: User }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Section title={t('people.audit.title')} icon={IconHistory} flush>
      <ListRow
        title={t('people.person.changesTo')}
        onPress={() => navigation.navigate('AuditLog', { subjectId: id })}
      />
      <Divider />
      <ListRow
        title={t('people.person.actionsBy')}
        onPress={() => navigation.navigate('AuditLog', { actorId: id })}
      />
    </Section>
  );
}
