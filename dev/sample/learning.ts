import { DAY } from '@domain/common/fields';
import { BLANK_COURSE } from '@domain/learning/editing';
import { learnerLessonId } from '@domain/learning/progress';
import { scheduleCard } from '@domain/learning/schedule';

import { learnCards, publishCourse, saveDraft } from '../courses';
import { cleanHands, coffee, coldChain, complaints, espresso, hygiene } from './course-texts';
import type { Franchise } from './people';
import { addSampleVideo } from './video';

const ALL_RIGHT = Object.fromEntries(hygiene.questions.map(({ id, correctIdx }) => [id, correctIdx]));
const ATTEMPTS = [ALL_RIGHT, { ...ALL_RIGHT, q2: [0] }, { ...ALL_RIGHT, q2: [2], q4: [0] }];

export async function addLearning({
  backend,
  editor,
  member,
  secondMember,
  colleagues,
  daysAgo,
}: Franchise): Promise<void> {
  daysAgo(20);
  await publishCourse(backend, editor, 'hygiene', hygiene);
  await publishCourse(backend, editor, 'coffee', coffee);
  const video = await addSampleVideo(backend.ctx, 'first-day', editor.id);
  await publishCourse(backend, editor, 'first-day', {
    ...BLANK_COURSE,
    title: 'Your first day',
    description: 'One short film to watch before you put on the apron.',
    lessons: [{ id: 'film', kind: 'video', title: 'Washing hands', cards: [], ...video }],
  });
  await saveDraft(backend, editor, 'complaints', complaints);

  for (const [index, colleague] of colleagues.slice(0, 5).entries()) {
    daysAgo(15 - 2 * index);
    await learnCards(backend, colleague, 'hygiene', cleanHands);
    await learnCards(backend, colleague, 'hygiene', coldChain, index < 4 ? Infinity : 1);
    const answers = ATTEMPTS[index];
    if (answers)
      await backend.call(colleague, 'learning.submitTest', {
        courseId: 'hygiene',
        version: 1,
        clientId: 'sample',
        answers,
      });
  }
  await learnCards(backend, secondMember, 'coffee', espresso);

  // The member learnt a lesson four days ago, so its cards are due in the daily review.
  await learnCards(backend, member, 'hygiene', cleanHands);
  const lesson = { userId: member.id, courseId: 'hygiene', lessonId: cleanHands.id };
  const review = scheduleCard(undefined, { known: true, now: Date.now() - 4 * DAY, attempts: 0 });
  const cards = Object.fromEntries(cleanHands.cards.map(({ id }) => [id, review]));
  await backend.db.doc(`reviews/${learnerLessonId(lesson)}`).set({ ...lesson, cards, updatedAt: new Date() });
}
