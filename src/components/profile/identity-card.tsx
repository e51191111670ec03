import IconKey from '@tabler/icons-react-native/IconKey';
import IconPencil from '@tabler/icons-react-native/IconPencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useMe } from '@/hooks/auth/use-me';
import { useUpload } from '@/hooks/files/use-upload';
import { useLocationName } from '@/hooks/people/use-locations';
import { runCommand } from '@/services/commands';

import { UploadProgress } from '../files/upload-progress';
import { PersonAvatar } from '../people/person-avatar';
import { RoleBadges } from '../people/role-badges';
import { LeadCard } from '../templates/detail-screen';
import { Button } from '../ui/button';
import { Row } from '../ui/stack';
import { PasswordSheet } from './password-sheet';
import { PhotoButtons } from './photo-buttons';
import { RenameSheet } from './rename-sheet';

export function IdentityCard() {
  const { t } = useTranslation();
  const me = useMe();
  const locationName = useLocationName();
  const [changing, setChanging] = useState<'name' | 'password'>();
  const close = () => setChanging(undefined);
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
          grow
          kind="secondary"
          icon={IconPencil}
          label={t('profile.changeName')}
          onPress={() => setChanging('name')}
        />
        <Button
          grow
          kind="secondary"
          icon={IconKey}
          label={t('profile.password.change')}
          onPress={() => setChanging('password')}
        />
        <PhotoButtons onPicked={upload.start} />
      </Row>
      <UploadProgress upload={upload} />
      {changing === 'name' && <RenameSheet onClose={close} />}
      {changing === 'password' && <PasswordSheet onClose={close} />}
    </LeadCard>
  );
}
