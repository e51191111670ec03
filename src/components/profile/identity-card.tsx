import IconPencil from '@tabler/icons-react-native/IconPencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { personDetails } from '@domain/people/user';

import { useMe } from '@/hooks/auth/use-me';
import { useUpload } from '@/hooks/files/use-upload';
import { useLocationName } from '@/hooks/people/use-locations';
import { useSchemaForm } from '@/hooks/ui/use-schema-form';
import { runCommand } from '@/services/commands';

import { UploadProgress } from '../files/upload-progress';
import { PersonAvatar } from '../people/person-avatar';
import { RoleBadges } from '../people/role-badges';
import { LeadCard } from '../templates/detail-screen';
import { FormSheet } from '../templates/form-sheet';
import { Button } from '../ui/button';
import { FormText } from '../ui/form-fields';
import { Row } from '../ui/stack';
import { PhotoButtons } from './photo-buttons';

const ownName = personDetails.pick({ displayName: true });

function RenameSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const form = useSchemaForm(ownName, { displayName: useMe().displayName });
  const save = form.handleSubmit(async (name) => {
    await runCommand('people.renameSelf', name);
    onClose();
  });
  return (
    <FormSheet
      title={t('profile.changeName')}
      unsaved={form.formState.isDirty}
      onSubmit={save}
      onClose={onClose}
    >
      {(submit) => (
        <FormText
          control={form.control}
          name="displayName"
          label={t('profile.name')}
          autoComplete="name"
          autoFocus
          onSubmitEditing={submit}
        />
      )}
    </FormSheet>
  );
}

export function IdentityCard() {
  const { t } = useTranslation();
  const me = useMe();
  const locationName = useLocationName();
  const [renaming, setRenaming] = useState(false);
  const upload = useUpload({ kind: 'person', id: me.id }, ({ url }) =>
    runCommand('files.setPhoto', { photoUrl: url }),
  );
  return (
    <LeadCard
      leading={<PersonAvatar userId={me.id} size={72} />}
      title={me.displayName}
      subtitle={[me.email, locationName(me.locationId)].filter(Boolean).join('\n')}
      badges={<RoleBadges roles={me.roles} />}
    >
      <Row wrap>
        <Button
          kind="secondary"
          icon={IconPencil}
          label={t('profile.changeName')}
          onPress={() => setRenaming(true)}
        />
        <PhotoButtons onPicked={upload.start} />
      </Row>
      <UploadProgress upload={upload} />
      {renaming && <RenameSheet onClose={() => setRenaming(false)} />}
    </LeadCard>
  );
}
