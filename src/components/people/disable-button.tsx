import IconUserCheck from '@tabler/icons-react-native/IconUserCheck';
import IconUserOff from '@tabler/icons-react-native/IconUserOff';
import { useTranslation } from 'react-i18next';

import type { User } from '@domain/people/user';

import { runCommand } from '@/services/commands';
import { confirm } from '@/stores/confirm';

import { Button } from '../ui/button';

/** Disables an account, or enables a disabled one again. */
export function DisableButton({ person: { id: userId, displayName: name, status } }: { person: User }) {
  const { t } = useTranslation();
  if (status === 'disabled') {
    return (
      <Button
        kind="secondary"
        icon={IconUserCheck}
        label={t('people.disable.undo')}
        onPress={() => runCommand('people.enable', { userId })}
      />
    );
  }
  const action = t('people.disable.action');
  const question = {
    title: t('people.disable.title', { name }),
    message: t('people.disable.message'),
    action,
    destructive: true,
  };
  const disable = async () => (await confirm(question)) && runCommand('people.disable', { userId });
  return <Button kind="danger" icon={IconUserOff} label={action} onPress={disable} />;
}
