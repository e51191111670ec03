import IconBellRinging from '@tabler/icons-react-native/IconBellRinging';
import { useTranslation } from 'react-i18next';

import { REMINDERS_PER_DAY } from '@domain/reports/commands';

import { showSuccess } from '@/lib/feedback';
import { runCommand } from '@/services/commands';
import { confirm } from '@/stores/confirm';

import { Button } from '../ui/button';

/** Notifies those outstanding again: everyone, or the people of one place. */
export function RemindButton({ count, ...whom }: { postId: string; placeId?: string; count: number }) {
  const { t } = useTranslation();

  async function remind() {
    const agreed = await confirm({
      title: t('reports.remind.question', { count }),
      message: t('reports.remind.message', { most: REMINDERS_PER_DAY }),
      action: t('reports.remind.send'),
    });
    if (!agreed) return;
    const { people } = await runCommand('reports.remind', whom);
    showSuccess(t('reports.remind.sent', { count: people }));
  }

  return (
    <Button grow icon={IconBellRinging} label={t('reports.remind.action', { count })} onPress={remind} />
  );
}
