import IconSend from '@tabler/icons-react-native/IconSend';
import { useTranslation } from 'react-i18next';

import type { PeopleFilter } from '@domain/people/filter';

import { useAdminTasks } from '@/hooks/home/use-admin-tasks';
import { useRunningImport } from '@/hooks/people/use-import';
import { useAppNavigation } from '@/hooks/ui/use-app-navigation';
import { showSuccess } from '@/lib/feedback';
import { runCommand } from '@/services/commands';
import { confirm } from '@/stores/confirm';

import { Button } from '../ui/button';
import { NoticeCard } from '../ui/notice-card';
import { Row } from '../ui/stack';

interface Props {
  filter: PeopleFilter;
  /** How many people the filter matches, if that is known. */
  total?: number;
  onShowFailed: () => void;
}

/** What needs attention above the people list: a running import, failed invites, and resending those on show. */
export function PeopleNotices({ filter, total, onShowFailed }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const running = useRunningImport();
  const someFailed = useAdminTasks().failedInvites;
  const standing = filter.standing === 'invited' || filter.standing === 'failed' ? filter.standing : null;
  const label = total ? t('people.resend.some', { count: total }) : t('people.resend.all');

  async function resend() {
    const question = {
      title: `${label}?`,
      message: t('people.resend.warning'),
      action: t('people.resend.action'),
    };
    if (!standing || !(await confirm(question))) return;
    await runCommand('people.resendInvites', { ...filter, standing });
    showSuccess(t('people.resend.started'));
  }

  return (
    <>
      {running && (
        <NoticeCard
          accent="info"
          title={t('people.import.running')}
          onPress={() => navigation.navigate('ImportProgress', { importId: running.id })}
        />
      )}
      {someFailed && !standing && (
        <NoticeCard accent="danger" title={t('people.list.someFailed')} onPress={onShowFailed} />
      )}
      {standing && total !== 0 && (
        <Row wrap>
          <Button kind="secondary" icon={IconSend} label={label} onPress={resend} />
          {someFailed && (
            <Button
              kind="quiet"
              label={t('people.mail.why')}
              onPress={() => navigation.navigate('UnsentMail')}
            />
          )}
        </Row>
      )}
    </>
  );
}
