import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { TITLE_MAX } from '@domain/common/fields';
import { isBlankCard, LESSONS_MAX, type Flashcard, type Lesson } from '@domain/learning/course';
import { blankLesson, withEdited, withMoved, without } from '@domain/learning/editing';

import { newPartId } from '@/services/learning/ids';

import { Button } from '../../ui/button';
import { Callout } from '../../ui/callout';
import { Row, Stack } from '../../ui/stack';
import { VideoUploadField } from '../../video/video-upload-field';
import { lessonIcons } from '../lesson-icons';
import { Block } from './block';
import { BuilderText } from './builder-text';
import { CardsEditor } from './cards-editor';
import type { BlocksProps, Change } from './step-props';

interface Props extends BlocksProps {
  courseId: string;
  /** Whether a video is on its way, by lesson. */
  uploading: Record<string, boolean>;
  onUploading: (lessonId: string, busy: boolean) => void;
}

function LessonBlock({
  courseId,
  uploading,
  onUploading,
  lesson,
  index,
  content,
  change,
  openId,
  onOpen,
}: Props & { lesson: Lesson; index: number }) {
  const { t } = useTranslation();
  const { id, kind, title, cards } = lesson;
  const open = id === openId;
  const changeLesson = useCallback<Change<Lesson>>(
    (edit) => change((course) => ({ ...course, lessons: withEdited(course.lessons, id, edit) })),
    [change, id],
  );
  const changeCards = useCallback<Change<Flashcard[]>>(
    (edit) => changeLesson((one) => ({ ...one, cards: edit(one.cards) })),
    [changeLesson],
  );
  const filled = cards.filter((card) => !isBlankCard(card)).length;
  return (
    <Block
      name={t('learning.builder.lesson', { number: index + 1 })}
      detail={
        kind === 'cards'
          ? t('learning.cards', { count: filled })
          : t(uploading[id] ? 'learning.builder.uploading' : 'video.name')
      }
      title={title || t('learning.untitled')}
      open={open}
      onToggle={() => onOpen(open ? undefined : id)}
      first={index === 0}
      last={index === content.lessons.length - 1}
      blank={kind === 'cards' && !title && filled === 0}
      onMove={(by) => change((course) => ({ ...course, lessons: withMoved(course.lessons, id, by) }))}
      onDelete={() => change((course) => ({ ...course, lessons: without(course.lessons, id) }))}
    >
      {open && (
        <BuilderText
          required
          autoFocus={!title}
          label={t('learning.builder.lessonTitle')}
          maxLength={TITLE_MAX}
          value={title}
          onChangeText={(typed) => changeLesson((one) => ({ ...one, title: typed }))}
        />
      )}
      {open && kind === 'cards' && <CardsEditor cards={cards} change={changeCards} />}
      {kind === 'video' && (
        <VideoUploadField
          required
          label={t('video.name')}
          courseId={courseId}
          videoUrl={lesson.videoUrl}
          onChange={(video) => changeLesson((one) => ({ ...one, ...video }))}
          onBusyChange={(busy) => onUploading(id, busy)}
        />
      )}
    </Block>
  );
}

export function LessonsStep(props: Props) {
  const { t } = useTranslation();
  const { lessons } = props.content;

  function add(kind: Lesson['kind']) {
    const lesson = blankLesson(kind, newPartId);
    props.change((course) => ({ ...course, lessons: [...course.lessons, lesson] }));
    props.onOpen(lesson.id);
  }

  return (
    <Stack gap="snug">
      {lessons.length === 0 && <Callout message={t('learning.builder.lessonsHint')} />}
      {lessons.map((lesson, index) => (
        <LessonBlock key={lesson.id} {...props} lesson={lesson} index={index} />
      ))}
      {lessons.length >= LESSONS_MAX ? (
        <Callout message={t('learning.builder.lessonsFull', { limit: LESSONS_MAX })} />
      ) : (
        <Row wrap>
          {(['cards', 'video'] as const).map((kind) => (
            <Button
              key={kind}
              grow
              kind="secondary"
              icon={lessonIcons[kind]}
              label={t(`learning.builder.addLesson.${kind}`)}
              onPress={() => add(kind)}
            />
          ))}
        </Row>
      )}
    </Stack>
  );
}
