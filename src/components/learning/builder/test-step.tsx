import IconPlus from '@tabler/icons-react-native/IconPlus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { courseContent, QUESTIONS_MAX, type DraftQuestion } from '@domain/learning/course';
import { blankQuestion, withEdited, withMoved, without } from '@domain/learning/editing';

import { newPartId } from '@/services/learning/ids';

import { Button } from '../../ui/button';
import { Callout } from '../../ui/callout';
import { Card } from '../../ui/card';
import { Stack } from '../../ui/stack';
import { Block } from './block';
import { BuilderText } from './builder-text';
import { QuestionEditor } from './question-editor';
import type { BlocksProps, Change, StepProps } from './step-props';

const markOf = (text: string) =>
  courseContent.shape.passMark.safeParse(text.trim() ? Number(text) : undefined).data;

function PassMark({ content: { passMark, questions }, change }: StepProps) {
  const { t } = useTranslation();
  // Text that is no pass mark stays in the field, and the course keeps the last one that was.
  const [invalid, setInvalid] = useState<string>();

  function type(text: string) {
    const mark = markOf(text);
    setInvalid(mark === undefined ? text : undefined);
    if (mark !== undefined) change((course) => ({ ...course, passMark: mark }));
  }

  return (
    <Card>
      <BuilderText
        inputMode="numeric"
        selectTextOnFocus
        label={t('learning.builder.passMark')}
        hint={t('learning.builder.passMarkHint', {
          right: Math.ceil((passMark * questions.length) / 100),
          total: questions.length,
        })}
        error={invalid === undefined ? undefined : t('learning.builder.passMarkInvalid')}
        value={invalid ?? String(passMark)}
        onChangeText={type}
      />
    </Card>
  );
}

export function TestStep({ content, change, openId, onOpen }: BlocksProps) {
  const { t } = useTranslation();
  const { questions, lessons } = content;
  const changeAll: Change<DraftQuestion[]> = (edit) =>
    change((course) => ({ ...course, questions: edit(course.questions) }));

  function add() {
    const question = blankQuestion(newPartId(), content);
    changeAll((all) => [...all, question]);
    onOpen(question.id);
  }

  return (
    <Stack gap="snug">
      {questions.length === 0 ? (
        <Callout message={t('learning.builder.testHint')} />
      ) : (
        <PassMark content={content} change={change} />
      )}
      {questions.map((question, index) => {
        const { id, text, options } = question;
        return (
          <Block
            key={id}
            name={t('learning.test.question', { number: index + 1 })}
            title={text || t('learning.untitled')}
            open={id === openId}
            onToggle={() => onOpen(id === openId ? undefined : id)}
            first={index === 0}
            last={index === questions.length - 1}
            blank={!text && !options.some(Boolean)}
            onMove={(by) => changeAll((all) => withMoved(all, id, by))}
            onDelete={() => changeAll((all) => without(all, id))}
          >
            {id === openId && (
              <QuestionEditor
                question={question}
                lessons={lessons}
                change={(edit) => changeAll((all) => withEdited(all, id, edit))}
              />
            )}
          </Block>
        );
      })}
      {questions.length >= QUESTIONS_MAX ? (
        <Callout message={t('learning.builder.questionsFull', { limit: QUESTIONS_MAX })} />
      ) : (
        <Button kind="secondary" icon={IconPlus} label={t('learning.builder.addQuestion')} onPress={add} />
      )}
    </Stack>
  );
}
