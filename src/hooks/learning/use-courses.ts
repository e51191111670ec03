import { queryOptions, skipToken, useQueries, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { listCourses, type CourseOutline } from '@domain/learning/catalogue';
import type { Course } from '@domain/learning/course';

import { courseCatalogueSource } from '@/api-client/learning';
import { loadCourse } from '@/services/learning/course-mirror';

import { useCan } from '../auth/use-me';
import { useLiveDoc, type Live, type Loading } from '../data/use-live';

/** The published courses by title, without their content. */
export function useCourseOutlines(): Live<CourseOutline[]> {
  const { data, ...live } = useLiveDoc(useCan('staff') ? courseCatalogueSource() : null, { mirrored: true });
  return { ...live, data: useMemo(() => (data === undefined ? undefined : listCourses(data)), [data]) };
}

const courseQuery = (outline: CourseOutline | undefined) =>
  queryOptions({
    queryKey: ['course', outline?.id, outline?.version],
    queryFn: outline ? () => loadCourse(outline) : skipToken,
    networkMode: 'offlineFirst',
    // A version never changes, but an older one may have stood in for it.
    staleTime: ({ state }) => (state.data?.version === outline?.version ? Infinity : 0),
  });

/** One published course with its lessons; null if there is none. */
export function useCourse(courseId: string): Loading<Course | null> {
  const catalogue = useCourseOutlines();
  const outline = catalogue.data?.find(({ id }) => id === courseId);
  const course = useQuery({
    ...courseQuery(outline),
    // A lesson carries on while a newer version arrives.
    placeholderData: (before) => (before?.courseId === courseId ? before : undefined),
  });
  return outline ? course : { ...catalogue, data: catalogue.confirmed ? null : undefined };
}

const gather = (results: UseQueryResult<Course | null>[]) =>
  results.some(({ isLoading, failureCount }) => isLoading && failureCount === 0)
    ? undefined
    : results.flatMap(({ data }) => data ?? []);

/** The content of these courses, as far as it can be had; undefined while it loads. */
export const useCourses = (outlines: CourseOutline[]): Course[] | undefined =>
  useQueries({ queries: outlines.map(courseQuery), combine: gather });
