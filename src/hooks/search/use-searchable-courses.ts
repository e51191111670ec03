import { useEffect } from 'react';

import type { Course } from '@domain/learning/course';
import type { SearchText } from '@domain/search/hit';

import { loadCourse } from '@/services/learning/course-mirror';
import { setSearchable } from '@/services/search/indexer';
import { useOnline } from '@/stores/connection';

import { useCourseOutlines } from '../learning/use-courses';

/** The final test is left out: its wrong options would read like facts in an excerpt. */
const courseText = ({ title, description, lessons }: Course): SearchText => ({
  title,
  sections: [
    { anchor: 'top', title: '', text: description },
    ...lessons.map((lesson) => ({
      anchor: lesson.id,
      title: lesson.title,
      text: lesson.cards.map(({ front, back }) => `${front} – ${back}`).join('\n'),
    })),
  ],
});

/** Keeps the search index in step with the published courses. */
export function useSearchableCourses(): void {
  const outlines = useCourseOutlines().data;
  const online = useOnline();
  useEffect(() => {
    if (!outlines) return;
    setSearchable(
      'course',
      outlines.map((outline) => ({
        recordId: outline.id,
        version: outline.version,
        load: () => loadCourse(outline).then((course) => course && courseText(course)),
      })),
    );
  }, [outlines, online]);
}
