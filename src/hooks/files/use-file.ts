import { useQuery } from '@tanstack/react-query';

import type { Attachment } from '@domain/files/file';
import type { Rendition } from '@domain/files/scope';

import { isRefusal } from '@/lib/refusals';
import { attachmentUri } from '@/services/files/attachments';
import { heldImageUri, loadFileInfo, loadImage, peekFileInfo } from '@/services/files/cache';
import { isOnline } from '@/stores/connection';

/** The device may hold the answer, so these run offline too. One that failed runs again when the connection is back. */
const deviceFirst = {
  networkMode: 'always',
  staleTime: Infinity,
  refetchOnReconnect: true,
  retry: (failures: number, error: Error) => failures < 2 && isOnline() && !isRefusal(error),
} as const;

export const useFileInfo = (url: string) =>
  useQuery({
    ...deviceFirst,
    queryKey: ['file', url, 'info'],
    queryFn: () => loadFileInfo(url),
    initialData: () => peekFileInfo(url),
  });

/** An address that an image view can show. If this size cannot be had, the other one stands in. */
export function useImageUri(url: string, rendition: Rendition): { uri?: string; failed: boolean } {
  const wanted = useQuery({
    ...deviceFirst,
    queryKey: ['file', url, rendition],
    queryFn: () => loadImage(url, rendition),
  });
  const other = useQuery({
    ...deviceFirst,
    staleTime: 0,
    queryKey: ['file', url, 'held'],
    queryFn: async () => (await heldImageUri(url)) ?? null,
    enabled: !wanted.data && (rendition === 'full' || wanted.isError),
  });
  const uri = wanted.data ?? other.data ?? undefined;
  return { uri, failed: !uri && wanted.isError };
}

export const useAttachmentUri = (file: Attachment) =>
  useQuery({
    ...deviceFirst,
    queryKey: ['file', file.id, 'attachment'],
    queryFn: async () => (await attachmentUri(file)) ?? null,
  }).data ?? undefined;
