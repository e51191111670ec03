import { useQuery } from '@tanstack/react-query';
import { useId } from 'react';

import { fetchStream } from '@/api-client/video';

/** Grants expire, so each player asks for its own; and it asks only once, since a new address would restart it. */
export const useStream = (url: string) =>
  useQuery({
    queryKey: ['stream', url, useId()],
    queryFn: () => fetchStream(url),
    staleTime: 'static',
    gcTime: 0,
  });
