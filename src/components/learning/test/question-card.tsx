import IconCircle from '@tabler/icons-react-native/IconCircle';
import IconCircleDot from '@tabler/icons-react-native/IconCircleDot';
import IconSquare from '@tabler/icons-react-native/IconSquare';
import IconSquareCheck from '@tabler/icons-react-native/IconSquareCheck';
import { useTranslation } from 'react-i18next';

import { toggled } from '@domain/common/lists';
import type { Question } from '@domain/learning/course';

import { radius, space } from '@/constants/tokens';
import { tick } from '@/lib/feedback';
import { themedStyles } from '@/lib/theme';

import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';

interface Props {
  question: Question;
  number: number;
  chosen: number[];
  onChange: (chosen: number[]) => void;
}

export function QuestionCard({ question: { text, options, multiple }, number, chosen, onChange }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [off, on] = multiple ? [IconSquare, IconSquareCheck] : [IconCircle, IconCircleDot];
  return (
    <Card>
      <Stack gap="xs">
        <Text kind="overline" ink="muted">
          {t('learning.test.question', { number })} ·{' '}
          {t(multiple ? 'learning.test.multiple' : 'learning.test.single')}
        </Text>
        <Text kind="heading" level={2}>
          {text}
        </Text>
      </Stack>
      <Stack gap="sm" role={multiple ? 'group' : 'radiogroup'} aria-label={text}>
        {options.map((option, index) => {
          const checked = chosen.includes(index);
          return (
            <Touchable
              key={index}
              role={multiple ? 'checkbox' : 'radio'}
              aria-label={option}
              aria-checked={checked}
              style={[styles.option, checked && styles.checked]}
              onPress={() => {
                tick();
                onChange(multiple ? toggled(chosen, index) : [index]);
              }}
            >
              <Icon icon={checked ? on : off} size={22} ink={checked ? 'brand' : 'muted'} />
              <Text grow>{option}</Text>
            </Touchable>
          );
        })}
      </Stack>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.snug,
    padding: space.snug,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
    backgroundColor: colors.input,
  },
  checked: { borderColor: colors.brand, backgroundColor: colors.brandWash },
}));
