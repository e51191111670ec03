import IconBell from '@tabler/icons-react-native/IconBell';
import { useTranslation } from 'react-i18next';

import { useUnreadEntries } from '@/hooks/notifications/use-inbox';
import { useAppNavigation } from '@/hooks/ui/use-app-navigation';

import { IconButton } from '../ui/button';

export function Bell() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data = [], hasMore } = useUnreadEntries();
  const unread = hasMore && data.length > 0 ? `${data.length}+` : data.length;
  return (
    <IconButton
      icon={IconBell}
      count={unread}
      label={unread ? t('notifications.unread', { unread }) : t('notifications.title')}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
