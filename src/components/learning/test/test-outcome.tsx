import IconCircleX from '@tabler/icons-react-native/IconCircleX';
import IconRepeat from '@tabler/icons-react-native/IconRepeat';
import IconRosetteDiscountCheck from '@tabler/icons-react-native/IconRosetteDiscountCheck';
import IconTargetArrow from '@tabler/icons-react-native/IconTargetArrow';
import { useTranslation } from 'react-i18next';

import type { Course } from '@domain/learning/course';
import type { TestResult } from '@domain/learning/grading';

import { useLayout } from '@/hooks/ui/use-layout';

import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { Card, Section } from '../../ui/card';
import { IconTile } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { lessonIcons } from '../lesson-icons';

interface Props {
  course: Course;
  result: TestResult;
  onRepeat: (lessonId: string) => void;
}

export function TestOutcome({ course: { lessons, questions, passMark }, result, onRepeat }: Props) {
  const { t } = useTranslation();
  const { tablet } = useLayout();
  const { passed, scorePct, wrongQuestionIds, repeatLessonIds } = result;
  const wrong = questions.filter(({ id }) => wrongQuestionIds.includes(id));
  const toRepeat = lessons.filter(({ id }) => repeatLessonIds.includes(id));
  return (
    <>
      <Card>
        <Stack role="alert" align="center" gap="sm">
          <IconTile
            icon={passed ? IconRosetteDiscountCheck : IconTargetArrow}
            accent={passed ? 'brand' : 'warning'}
            size={72}
            round
          />
          <Text kind="display" level={2}>
            {t('learning.percent', { value: scorePct })}
          </Text>
          <Badge
            label={t(passed ? 'learning.states.passed' : 'learning.test.failed')}
            color={passed ? 'green' : 'red'}
          />
          <Text kind="small" ink="muted" center>
            {t('learning.test.score', {
              right: questions.length - wrong.length,
              total: questions.length,
              passMark,
            })}
          </Text>
        </Stack>
      </Card>

      {toRepeat.length > 0 && (
        <Section title={t('learning.test.toRepeat')} icon={IconRepeat} flush>
          {toRepeat.map(({ id, kind, title }) => (
            <ListRow
              key={id}
              title={title}
              leading={tablet && <IconTile icon={lessonIcons[kind]} accent="warning" />}
              trailing={
                <Button
                  kind="secondary"
                  label={t('learning.test.repeat')}
                  aria-label={`${t('learning.test.repeat')}: ${title}`}
                  onPress={() => onRepeat(id)}
                />
              }
            />
          ))}
        </Section>
      )}

      {wrong.length > 0 && (
        <Section title={t('learning.test.wrong')} icon={IconCircleX}>
          {wrong.map((question) => (
            <Stack key={question.id} gap="xxs">
              <Text kind="overline" ink="muted">
                {t('learning.test.question', { number: questions.indexOf(question) + 1 })}
              </Text>
              <Text kind="small">{question.text}</Text>
            </Stack>
          ))}
        </Section>
      )}
    </>
  );
}
