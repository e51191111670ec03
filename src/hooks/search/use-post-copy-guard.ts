import { useEffect } from 'react';

import { dropOtherPostCopies, postCopyName } from '@/services/search/post-copy';

import { useMe } from '../auth/use-me';

/** Removes the search's copy of the news once the person's roles or location have changed. */
export function usePostCopyGuard(): void {
  const name = postCopyName(useMe());
  useEffect(() => void dropOtherPostCopies(name).catch(console.warn), [name]);
}
