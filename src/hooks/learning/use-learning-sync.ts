import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { versionId } from '@domain/learning/course';

import { mirrorCourses } from '@/services/learning/course-mirror';
import { followLearner } from '@/services/learning/learner-records';

import { useMe } from '../auth/use-me';
import { useCourseOutlines } from './use-courses';

/** Keeps the published courses and the person's own progress on the device. */
export function useLearningSync(): void {
  const userId = useMe().id;
  useEffect(() => followLearner(userId), [userId]);

  const { data, confirmed } = useCourseOutlines();
  const outlines = confirmed ? data : undefined;
  useQuery({
    queryKey: ['course-mirror', outlines?.map(({ id, version }) => versionId(id, version))],
    queryFn: outlines ? ({ signal }) => mirrorCourses(outlines, signal).then(() => null) : skipToken,
    gcTime: 0,
  });
}
