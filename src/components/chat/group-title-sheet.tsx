import { useTranslation } from 'react-i18next';

import { groupTitle } from '@domain/chat/conversation';

import { useSchemaForm } from '@/hooks/ui/use-schema-form';

import { FormSheet } from '../templates/form-sheet';
import { FormText } from '../ui/form-fields';

interface Props {
  /** The group's title so far; none for a new group. */
  current?: string | null;
  onSubmit: (title: string) => Promise<unknown>;
  onClose: () => void;
}

export function GroupTitleSheet({ current, onSubmit, onClose }: Props) {
  const { t } = useTranslation();
  const { control, formState, handleSubmit } = useSchemaForm(groupTitle, { title: current ?? '' });
  return (
    <FormSheet
      title={t(current ? 'chat.group.rename' : 'chat.group.new')}
      submitLabel={current ? undefined : t('chat.group.create')}
      unsaved={formState.isDirty}
      onSubmit={handleSubmit(({ title }) => onSubmit(title).then(onClose))}
      onClose={onClose}
    >
      {(submit) => (
        <FormText
          control={control}
          name="title"
          label={t('chat.group.title')}
          hint={current ? undefined : t('chat.group.history')}
          required
          autoFocus
          onSubmitEditing={submit}
        />
      )}
    </FormSheet>
  );
}
