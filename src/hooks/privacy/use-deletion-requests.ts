import { t } from 'i18next';

import type { DeletionRequest } from '@domain/privacy/deletion';

import { createRequest, latestRequestSource, requestsSource } from '@/api-client/privacy';
import { showSuccess } from '@/lib/feedback';
import { runCommand } from '@/services/commands';
import { requireOnline } from '@/services/connection';
import { confirm } from '@/stores/confirm';

import { useLiveList } from '../data/use-live';
import { usePagedList } from '../data/use-paged-list';

/** A person's latest request, as a list of one at most. */
export const useLatestRequest = (userId: string) => useLiveList(latestRequestSource(userId));

export const useRequests = (status: DeletionRequest['status']) =>
  usePagedList((limit) => requestsSource(status, limit));

export async function requestOwnDeletion(userId: string): Promise<void> {
  const agreed = await confirm({
    title: t('privacy.request.question'),
    message: t('privacy.request.consequence'),
    action: t('privacy.request.send'),
    destructive: true,
  });
  if (!agreed) return;
  requireOnline();
  await createRequest(userId);
}

export async function processRequest(userId: string, name: string): Promise<void> {
  const agreed = await confirm({
    title: t('privacy.admin.question', { name }),
    message: t('privacy.admin.consequence'),
    action: t('privacy.admin.deleteForGood'),
    destructive: true,
  });
  if (!agreed) return;
  await runCommand('privacy.process', { userId });
  showSuccess(t('privacy.admin.started'));
}
