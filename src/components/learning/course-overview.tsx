import IconChecklist from '@tabler/icons-react-native/IconChecklist';
import IconCircleCheck from '@tabler/icons-react-native/IconCircleCheck';
import IconListNumbers from '@tabler/icons-react-native/IconListNumbers';
import IconSchool from '@tabler/icons-react-native/IconSchool';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Course, Lesson } from '@domain/learning/course';
import type { Achievement } from '@domain/learning/progress';
import { lessonsToRepeat, type CourseStanding } from '@domain/learning/standing';

import { LeadCard } from '../templates/detail-screen';
import { Badge } from '../ui/badge';
import { Button } from '../ui/button';
import { Divider, Section } from '../ui/card';
import { Icon, IconTile } from '../ui/icon';
import { ListRow } from '../ui/list-row';
import { Text } from '../ui/text';
import { lessonIcons } from './lesson-icons';
import { LessonsDone } from './lessons-done';
import { StateBadge } from './state-badge';
import { TestFigures } from './test-figures';

function LessonRow({
  lesson,
  progress,
  repeat,
  onPress,
}: {
  lesson: Lesson;
  progress: Achievement;
  repeat: boolean;
  onPress: () => void;
}) {
  const { t } = useTranslation();
  const known = lesson.cards.filter(({ id }) => progress.knownCardIds.includes(id)).length;
  const minutes = Math.ceil((lesson.durationSec ?? 0) / 60);
  return (
    <ListRow
      title={lesson.title}
      subtitle={
        lesson.kind === 'cards'
          ? t('learning.cardsKnown', { known, count: lesson.cards.length })
          : `${t('learning.video.minutes', { minutes })} · ${t('learning.video.watched', { value: progress.watchedPct })}`
      }
      leading={<IconTile icon={lessonIcons[lesson.kind]} accent={progress.completed ? 'brand' : 'info'} />}
      trailing={
        progress.completed ? (
          <Icon icon={IconCircleCheck} size={24} ink="brand" label={t('learning.states.complete')} />
        ) : undefined
      }
      onPress={onPress}
    >
      {repeat && <Badge label={t('learning.repeatAdvised')} color="amber" />}
    </ListRow>
  );
}

interface Props {
  course: Course;
  progressOf: (lessonId: string) => Achievement;
  standing?: CourseStanding;
  /** Shown under the progress bar. */
  note?: ReactNode;
  onLesson: (lessonId: string) => void;
  onTest: () => void;
}

/** A course's page: how far the learner is, its lessons and its test. */
export function CourseOverview({ course, progressOf, standing, note, onLesson, onTest }: Props) {
  const { t } = useTranslation();
  const { lessons, questions, passMark } = course;
  const open = lessons.filter(({ id }) => !progressOf(id).completed);
  const [next] = open;
  const lessonIds = lessons.map(({ id }) => id);
  const begun = lessonIds
    .map(progressOf)
    .some(({ watchedPct, knownCardIds }) => watchedPct + knownCardIds.length > 0);
  const toRepeat = lessonsToRepeat(lessonIds, standing);
  return (
    <>
      <LeadCard
        leading={<IconTile icon={IconSchool} size={48} />}
        title={course.title || t('learning.untitled')}
        badges={!next && lessons.length > 0 && <StateBadge state="complete" />}
      >
        {!!course.description && <Text kind="small">{course.description}</Text>}
        <LessonsDone done={lessons.length - open.length} total={lessons.length} />
        {note}
        {next && (
          <Button
            label={t(begun ? 'learning.course.continue' : 'learning.course.start')}
            onPress={() => onLesson(next.id)}
          />
        )}
      </LeadCard>

      <Section title={t('learning.lessons')} icon={IconListNumbers} flush>
        {lessons.map((lesson, index) => (
          <Fragment key={lesson.id}>
            {index > 0 && <Divider />}
            <LessonRow
              lesson={lesson}
              progress={progressOf(lesson.id)}
              repeat={toRepeat.includes(lesson.id)}
              onPress={() => onLesson(lesson.id)}
            />
          </Fragment>
        ))}
      </Section>

      {questions.length > 0 && (
        <Section
          title={t('learning.test.title')}
          icon={IconChecklist}
          aside={standing?.passed && <StateBadge state="passed" />}
        >
          <Text kind="small" ink="muted">
            {t('learning.test.terms', { count: questions.length, passMark })}
          </Text>
          <TestFigures standing={standing} />
          <Button
            kind={next || standing?.passed ? 'secondary' : 'primary'}
            label={t(standing?.attempts ? 'learning.test.retake' : 'learning.test.start')}
            onPress={onTest}
          />
        </Section>
      )}
    </>
  );
}
