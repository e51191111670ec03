import IconEye from '@tabler/icons-react-native/IconEye';
import IconEyeOff from '@tabler/icons-react-native/IconEyeOff';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './button';

const asTyped = { autoCapitalize: 'none', autoCorrect: false } as const;

/** What makes a `TextBox` one for an e-mail address. */
export const emailBox = { ...asTyped, inputMode: 'email' } as const;

/** What makes a `TextBox` one for a password, with the eye that reveals it. */
export function usePasswordBox() {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  const trailing = (
    <IconButton
      icon={shown ? IconEyeOff : IconEye}
      ink="muted"
      label={t(shown ? 'auth.conceal' : 'auth.reveal')}
      onPress={() => setShown(!shown)}
    />
  );
  return { ...asTyped, secureTextEntry: !shown, trailing };
}
