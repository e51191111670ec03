import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { rejection, stateOf, type DeletionRequest } from '@domain/privacy/deletion';

import { userSource } from '@/api-client/profile';
import { useLiveDoc } from '@/hooks/data/use-live';
import { useLocationName } from '@/hooks/people/use-locations';
import { processRequest } from '@/hooks/privacy/use-deletion-requests';
import { useSchemaForm } from '@/hooks/ui/use-schema-form';
import { formatDate } from '@/lib/format';
import { runCommand } from '@/services/commands';

import { PersonAvatar } from '../people/person-avatar';
import { LeadCard } from '../templates/detail-screen';
import { FormSheet } from '../templates/form-sheet';
import { Button } from '../ui/button';
import { Fact } from '../ui/field';
import { FormText } from '../ui/form-fields';
import { Row } from '../ui/stack';
import { Text } from '../ui/text';
import { RequestBadge } from './request-badge';

function RejectSheet({ request, onClose }: { request: DeletionRequest; onClose: () => void }) {
  const { t } = useTranslation();
  const form = useSchemaForm(rejection, { reason: '' });
  const reject = form.handleSubmit(({ reason }) =>
    runCommand('privacy.reject', { userId: request.userId, reason }).then(onClose),
  );
  return (
    <FormSheet
      title={t('privacy.admin.rejectTitle')}
      submitLabel={t('privacy.admin.reject')}
      unsaved={form.formState.isDirty}
      onSubmit={reject}
      onClose={onClose}
    >
      {() => (
        <FormText
          control={form.control}
          name="reason"
          label={t('privacy.reason')}
          hint={t(request.filedByAdmin ? 'privacy.admin.reasonShown' : 'privacy.admin.reasonHint')}
          required
          multiline
          autoFocus
        />
      )}
    </FormSheet>
  );
}

/** One request as an admin sees it, with the decision while it is open. */
export function RequestCard({ request }: { request: DeletionRequest }) {
  const { t } = useTranslation();
  const { userId, status, filedByAdmin, createdAt, decidedAt, reason } = request;
  const { data: person } = useLiveDoc(status === 'done' ? null : userSource(userId));
  const locationName = useLocationName();
  const [rejecting, setRejecting] = useState(false);
  const dates = [
    t(filedByAdmin ? 'privacy.admin.filedOn' : 'privacy.admin.requestedOn', { date: formatDate(createdAt) }),
    decidedAt !== null && t('privacy.admin.decidedOn', { date: formatDate(decidedAt) }),
  ];
  return (
    <LeadCard
      leading={<PersonAvatar userId={userId} size={48} />}
      title={person?.displayName ?? t(status === 'done' ? 'common.formerUser' : 'common.loading')}
      subtitle={[person?.email, locationName(person?.locationId)].filter(Boolean).join(' · ')}
      badges={<RequestBadge request={request} />}
    >
      <Text kind="small" ink="muted">
        {dates.filter(Boolean).join(' · ')}
      </Text>
      {!!reason && <Fact label={t('privacy.reason')}>{reason}</Fact>}
      {person && stateOf(request) === 'pending' && (
        <Row wrap>
          <Button
            grow
            kind="secondary"
            label={t('privacy.admin.reject')}
            onPress={() => setRejecting(true)}
          />
          <Button
            grow
            kind="danger"
            label={t('privacy.admin.process')}
            onPress={() => processRequest(userId, person.displayName)}
          />
        </Row>
      )}
      {rejecting && <RejectSheet request={request} onClose={() => setRejecting(false)} />}
    </LeadCard>
  );
}
