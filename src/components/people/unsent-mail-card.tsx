import { useTranslation } from 'react-i18next';

import type { UnsentMail } from '@domain/people/unsent-mail';

import { useAppNavigation } from '@/hooks/ui/use-app-navigation';
import { showSuccess } from '@/lib/feedback';
import { formatDateTime, formatTime } from '@/lib/format';
import { runCommand } from '@/services/commands';
import { confirm } from '@/stores/confirm';

import { Badge } from '../ui/badge';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { Fact } from '../ui/field';
import { Row, Stack } from '../ui/stack';
import { Text } from '../ui/text';

export function RetryMailButton({ mails, label }: { mails: UnsentMail[]; label: string }) {
  const { t } = useTranslation();
  async function retry() {
    await runCommand('people.retryMail', { mailIds: mails.map(({ id }) => id) });
    showSuccess(t('people.mail.retrying'));
  }
  return <Button kind="secondary" label={label} onPress={retry} />;
}

function NextAttempt({ dueAt }: Pick<UnsentMail, 'dueAt'>) {
  const { t } = useTranslation();
  if (dueAt === null) return <Badge color="red" label={t('people.mail.givenUp')} />;
  return (
    <Badge
      color="amber"
      label={dueAt === 0 ? t('people.mail.retrying') : t('people.mail.next', { time: formatTime(dueAt) })}
    />
  );
}

export function UnsentMailCard({ mail }: { mail: UnsentMail }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id: userId, displayName, email } = mail.to;
  const kind = mail.kind === 'invite' || mail.kind === 'reset' ? mail.kind : 'other';
  const action = t('people.mail.discard');
  const question = {
    title: t('people.mail.discardTitle'),
    message: t('people.mail.discardMessage'),
    action,
    destructive: true,
  };
  const discard = async () =>
    (await confirm(question)) && runCommand('people.discardMail', { mailId: mail.id });
  return (
    <Card>
      <Row wrap justify="space-between">
        <Text kind="heading" level={2}>
          {t(`people.mail.kinds.${kind}`)}
        </Text>
        <NextAttempt dueAt={mail.dueAt} />
      </Row>
      <Stack gap="none">
        <Text kind="strong">{displayName}</Text>
        <Text kind="small" ink="muted" selectable>{`${email}\n${formatDateTime(mail.createdAt)}`}</Text>
      </Stack>
      <Fact label={t('people.mail.cause', { count: mail.attempts })}>{mail.error ?? ''}</Fact>
      <Row wrap>
        <RetryMailButton mails={[mail]} label={t('common.retry')} />
        {!!userId && (
          <Button
            kind="secondary"
            label={t('people.mail.openPerson')}
            onPress={() => navigation.navigate('Person', { userId })}
          />
        )}
        <Button kind="danger" label={action} onPress={discard} />
      </Row>
    </Card>
  );
}
