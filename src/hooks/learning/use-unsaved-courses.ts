import { useEffect } from 'react';

import { saveUnsavedCourses } from '@/services/learning/course-editor';
import { useOnline } from '@/stores/connection';

import { useMe } from '../auth/use-me';

/** Finishes the builder's saves that a closed app or a lost connection left over. */
export function useUnsavedCourses(): void {
  const userId = useMe().id;
  const online = useOnline();
  useEffect(() => {
    if (online) saveUnsavedCourses(userId).catch(console.warn);
  }, [online, userId]);
}
