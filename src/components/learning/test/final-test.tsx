import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AnswerSheet } from '@domain/learning/answer-sheet';
import type { Course } from '@domain/learning/course';
import type { TestResult } from '@domain/learning/grading';

import { useAnswerSheet } from '@/hooks/learning/use-answer-sheet';
import { useAppNavigation } from '@/hooks/ui/use-app-navigation';
import { confirm } from '@/stores/confirm';
import { useOnline } from '@/stores/connection';

import { FormScreen } from '../../templates/form-screen';
import { Page } from '../../templates/page';
import { Screen } from '../../templates/screen';
import { Button } from '../../ui/button';
import { Callout } from '../../ui/callout';
import { QuestionCard } from './question-card';
import { TestOutcome } from './test-outcome';

interface Props {
  course: Course;
  /** Keeps the answers on the device under this name. */
  draftName?: string;
  onSubmit: (sheet: AnswerSheet) => Promise<TestResult>;
  onRepeat: (lessonId: string) => void;
}

function Attempt({ draftName, onSubmit, onRepeat, onAgain, ...props }: Props & { onAgain: () => void }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const online = useOnline();
  // An attempt keeps its questions, also if a new version is published meanwhile.
  const [course] = useState(props.course);
  const { sheet, choose, clear } = useAnswerSheet(course, draftName);
  const [result, setResult] = useState<TestResult>();
  const total = course.questions.length;
  const answered = course.questions.filter(({ id }) => sheet.answers[id]?.length).length;

  async function submit() {
    const question = {
      title: t('learning.test.unanswered', { count: total - answered }),
      message: t('learning.test.unansweredCounts'),
      action: t('learning.test.submitAnyway'),
    };
    if (answered < total && !(await confirm(question))) return;
    setResult(await onSubmit(sheet));
    clear();
  }

  if (result) {
    const footer = (
      <>
        <Button
          grow
          kind={result.passed ? 'primary' : 'secondary'}
          label={t('common.done')}
          onPress={() => navigation.goBack()}
        />
        <Button
          grow
          kind={result.passed ? 'secondary' : 'primary'}
          label={t('learning.test.again')}
          onPress={onAgain}
        />
      </>
    );
    return (
      <Screen title={t('learning.test.result')} subtitle={course.title} footer={footer}>
        <Page>
          <TestOutcome course={course} result={result} onRepeat={onRepeat} />
        </Page>
      </Screen>
    );
  }
  return (
    <FormScreen
      title={t('learning.test.title')}
      subtitle={t('learning.test.answered', { answered, total })}
      unsaved={false}
      submit={{ label: t('learning.test.submit'), onPress: submit }}
      others={[]}
    >
      {!online && <Callout accent="warning" message={t('learning.test.offline')} />}
      {course.questions.map((question, index) => (
        <QuestionCard
          key={question.id}
          question={question}
          number={index + 1}
          chosen={sheet.answers[question.id] ?? []}
          onChange={(chosen) => choose(question.id, chosen)}
        />
      ))}
    </FormScreen>
  );
}

/** A screen with a course's questions, and then the result, as often as the learner likes. */
export function FinalTest(props: Props) {
  const [attempt, setAttempt] = useState(0);
  return <Attempt key={attempt} {...props} onAgain={() => setAttempt(attempt + 1)} />;
}
