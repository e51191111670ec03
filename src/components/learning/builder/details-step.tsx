import { useTranslation } from 'react-i18next';

import { TITLE_MAX } from '@domain/common/fields';
import { DESCRIPTION_MAX } from '@domain/learning/course';

import { Card } from '../../ui/card';
import { BuilderText } from './builder-text';
import type { StepProps } from './step-props';

export function DetailsStep({ content, change }: StepProps) {
  const { t } = useTranslation();
  return (
    <Card>
      <BuilderText
        required
        label={t('learning.builder.courseTitle')}
        maxLength={TITLE_MAX}
        value={content.title}
        onChangeText={(title) => change((course) => ({ ...course, title }))}
      />
      <BuilderText
        multiline
        label={t('learning.builder.description')}
        hint={t('learning.builder.descriptionHint')}
        maxLength={DESCRIPTION_MAX}
        value={content.description}
        onChangeText={(description) => change((course) => ({ ...course, description }))}
      />
    </Card>
  );
}
