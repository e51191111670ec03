import { useTranslation } from 'react-i18next';

import { COMPLETE_AT_PCT, resumeAt } from '@domain/learning/progress';

import { useMe } from '@/hooks/auth/use-me';
import { useWatching } from '@/hooks/learning/use-watching';
import { recordProgress } from '@/services/learning/record';
import { useOnline } from '@/stores/connection';

import { Page } from '../../templates/page';
import { Screen } from '../../templates/screen';
import { Callout } from '../../ui/callout';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';
import { VideoPlayer } from '../../video/video-player';
import { Tally } from '../tally';
import type { LessonProps } from './lesson-props';
import { OnwardButton } from './onward-button';

export function VideoLesson({ progress: saved, ...props }: LessonProps) {
  const { t } = useTranslation();
  const { course, lesson, forReal } = props;
  const userId = useMe().id;
  const duration = lesson.durationSec ?? 0;
  const { progress, ...playback } = useWatching(
    saved,
    duration,
    forReal ? (watched) => recordProgress(userId, course, lesson, watched) : undefined,
  );
  // Cards work offline, so a video that cannot play need not hold the learner up.
  const decks = useOnline() ? [] : (props.ahead ?? []).filter(({ kind }) => kind === 'cards');
  const ahead = decks.length > 0 ? decks : props.ahead;
  return (
    <Screen
      title={lesson.title}
      subtitle={forReal ? course.title : t('learning.preview.title')}
      footer={(progress.completed || decks.length > 0) && <OnwardButton {...props} ahead={ahead} grow />}
    >
      <Page>
        {lesson.videoUrl ? (
          <VideoPlayer
            url={lesson.videoUrl}
            label={lesson.title}
            startAt={resumeAt(saved, duration)}
            {...playback}
          />
        ) : (
          <Callout accent="warning" message={t('learning.video.missing')} />
        )}
        <Card>
          <Tally
            share={progress.watchedPct / 100}
            label={t('learning.video.watched', { value: progress.watchedPct })}
          />
          {progress.completed ? (
            <Callout accent="brand" message={t('learning.lessonComplete')} />
          ) : (
            <Text kind="small">{t('learning.video.rule', { value: COMPLETE_AT_PCT })}</Text>
          )}
        </Card>
      </Page>
    </Screen>
  );
}
