import { useTranslation } from 'react-i18next';

import { DisableButton } from '@/components/people/disable-button';
import { InvitationSection } from '@/components/people/invitation-section';
import { PersonFacts, PersonHistory, PersonLead } from '@/components/people/person-cards';
import { FileDeletionButton } from '@/components/privacy/file-deletion-button';
import { DetailScreen } from '@/components/templates/detail-screen';
import type { RouteProps } from '@/constants/routes';
import { useAccount } from '@/hooks/people/use-people';

export function PersonScreen({ route }: RouteProps<'Person'>) {
  const { t } = useTranslation();
  return (
    <DetailScreen title={t('people.person.title')} query={useAccount(route.params.userId)}>
      {(person) => (
        <>
          <PersonLead person={person} />
          {person.status === 'invited' && <InvitationSection person={person} />}
          <PersonFacts person={person} />
          <PersonHistory person={person} />
          <DisableButton person={person} />
          <FileDeletionButton person={person} />
        </>
      )}
    </DetailScreen>
  );
}
