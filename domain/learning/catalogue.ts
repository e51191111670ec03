import { z } from 'zod';

import { id } from '../common/fields';
import { partId, type Course } from './course';

const entry = z.object({
  version: z.int(),
  title: z.string(),
  lessonIds: z.array(partId),
  hasTest: z.boolean(),
});

export type CourseOutline = z.infer<typeof entry> & { id: string };

/** `catalogue/courses`: every published course, so that listing them costs one read at any size. */
export const courseCatalogue = z.object({ entries: z.record(id, entry) });
export type CourseCatalogue = z.infer<typeof courseCatalogue>;

export const catalogueEntryOf = ({ version, title, lessons, questions }: Course): z.infer<typeof entry> => ({
  version,
  title,
  lessonIds: lessons.map((lesson) => lesson.id),
  hasTest: questions.length > 0,
});

export function listCourses(catalogue: CourseCatalogue | null): CourseOutline[] {
  const { compare } = new Intl.Collator(undefined, { numeric: true });
  const outlines = Object.entries(catalogue?.entries ?? {}).map(([key, facts]) => ({ ...facts, id: key }));
  return outlines.sort((a, b) => compare(a.title, b.title));
}
