import IconPlus from '@tabler/icons-react-native/IconPlus';
import IconSquare from '@tabler/icons-react-native/IconSquare';
import IconSquareCheck from '@tabler/icons-react-native/IconSquareCheck';
import IconX from '@tabler/icons-react-native/IconX';
import { useTranslation } from 'react-i18next';

import { toggled } from '@domain/common/lists';
import {
  OPTION_TEXT_MAX,
  OPTIONS_MAX,
  OPTIONS_MIN,
  QUESTION_TEXT_MAX,
  type DraftQuestion,
  type Lesson,
} from '@domain/learning/course';
import { withoutOption } from '@domain/learning/editing';

import { space, TOUCH } from '@/constants/tokens';

import { Button, IconButton } from '../../ui/button';
import { Field } from '../../ui/field';
import { Picker } from '../../ui/picker';
import { Row, Stack } from '../../ui/stack';
import { BuilderText, LimitedText } from './builder-text';
import { confirmDelete } from './confirm-delete';
import type { Change } from './step-props';

interface Props {
  question: DraftQuestion;
  change: Change<DraftQuestion>;
}

function OptionRow({ question: { options, correctIdx }, change, index }: Props & { index: number }) {
  const { t } = useTranslation();
  const name = t('learning.builder.option', { number: index + 1 });
  const correct = correctIdx.includes(index);
  const type = (text: string) =>
    change((one) => ({ ...one, options: one.options.map((old, at) => (at === index ? text : old)) }));
  return (
    <Row gap="none" align="flex-start">
      <IconButton
        role="checkbox"
        aria-checked={correct}
        icon={correct ? IconSquareCheck : IconSquare}
        ink={correct ? 'brand' : 'muted'}
        label={t('learning.builder.isCorrect', { name })}
        onPress={() => change((one) => ({ ...one, correctIdx: toggled(one.correctIdx, index) }))}
      />
      <Stack grow>
        <LimitedText
          multiline
          autoFocus={index >= OPTIONS_MIN && !options[index]}
          label={name}
          placeholder={name}
          maxLength={OPTION_TEXT_MAX}
          value={options[index]}
          onChangeText={(text) => type(text.replaceAll('\n', ' '))}
          style={{ minHeight: TOUCH, paddingVertical: space.snug }}
        />
      </Stack>
      {options.length > OPTIONS_MIN && (
        <IconButton
          icon={IconX}
          ink="muted"
          label={t('learning.builder.delete', { name })}
          onPress={async () =>
            (!options[index] || (await confirmDelete(name))) && change((one) => withoutOption(one, index))
          }
        />
      )}
    </Row>
  );
}

export function QuestionEditor({ question, change, lessons }: Props & { lessons: Lesson[] }) {
  const { t } = useTranslation();
  return (
    <>
      <BuilderText
        required
        multiline
        autoFocus={!question.text}
        label={t('learning.builder.questionText')}
        maxLength={QUESTION_TEXT_MAX}
        value={question.text}
        onChangeText={(text) => change((one) => ({ ...one, text }))}
        style={{ minHeight: 64 }}
      />
      <Field required label={t('learning.builder.options')} hint={t('learning.builder.optionsHint')}>
        <Stack gap="sm">
          {question.options.map((_, index) => (
            <OptionRow key={index} question={question} change={change} index={index} />
          ))}
          {question.options.length < OPTIONS_MAX && (
            <Row>
              <Button
                kind="quiet"
                icon={IconPlus}
                label={t('learning.builder.addOption')}
                onPress={() => change((one) => ({ ...one, options: [...one.options, ''] }))}
              />
            </Row>
          )}
        </Stack>
      </Field>
      <Field
        required
        label={t('learning.builder.questionLesson')}
        hint={t('learning.builder.questionLessonHint')}
      >
        <Picker
          label={t('learning.builder.questionLesson')}
          options={lessons.map(({ id, title }, index) => ({
            value: id,
            label: `${index + 1}. ${title || t('learning.untitled')}`,
          }))}
          value={question.lessonId}
          onChange={(lessonId: string) => change((one) => ({ ...one, lessonId }))}
        />
      </Field>
    </>
  );
}
