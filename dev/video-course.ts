import type { User } from '@domain/people/user';

import type { Backend } from './backend';
import { publishCourse } from './courses';

/** Publishes a course whose one lesson is this video, and returns the lesson's address in the app. */
export async function publishVideoCourse(
  backend: Backend,
  owner: User,
  courseId: string,
  video: { videoUrl: string; durationSec: number },
): Promise<string> {
  await publishCourse(backend, owner, courseId, {
    title: 'Hygiene',
    description: '',
    passMark: 80,
    lessons: [{ id: 'video', kind: 'video', title: 'Washing hands', cards: [], ...video }],
    questions: [],
  });
  return `/courses/${courseId}/lessons/video`;
}
