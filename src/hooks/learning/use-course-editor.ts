import { useQuery } from '@tanstack/react-query';
import { useEffect, useLayoutEffect } from 'react';

import type { CourseDraft } from '@domain/learning/course';

import { courseDraftSource } from '@/api-client/learning';
import { openCourseEditor, type CourseEditor } from '@/services/learning/course-editor';
import { useOnline } from '@/stores/connection';

import { useMe } from '../auth/use-me';
import { useLiveDoc, type Loading } from '../data/use-live';

export interface OpenCourse {
  courseId: string;
  editor: CourseEditor;
  /** Null until a new course has been saved for the first time. */
  stored: CourseDraft | null;
}

/** A course's draft together with whatever this device has not saved of it. */
export function useCourseEditor(courseId: string): Loading<OpenCourse> {
  const userId = useMe().id;
  const online = useOnline();
  const { data: stored, ...request } = useLiveDoc(courseDraftSource(courseId));
  const { data: editor } = useQuery({
    queryKey: ['course-editor', courseId],
    queryFn: () => openCourseEditor(courseId, userId),
    networkMode: 'always',
    structuralSharing: false,
  });

  useLayoutEffect(() => {
    if (stored) editor?.follow(stored);
  }, [editor, stored]);

  const maySave = online && stored !== undefined && (stored?.ownerId ?? userId) === userId;
  useEffect(() => {
    if (maySave) editor?.saveSoon();
  }, [editor, maySave]);

  return { ...request, data: editor && stored !== undefined ? { courseId, editor, stored } : undefined };
}
