import IconCopy from '@tabler/icons-react-native/IconCopy';
import IconTrash from '@tabler/icons-react-native/IconTrash';
import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';

import type { Message } from '@domain/chat/message';

import { useMe } from '@/hooks/auth/use-me';
import { showSuccess } from '@/lib/feedback';
import { formatDateTime } from '@/lib/format';
import { deleteMessage } from '@/services/chat/delete';
import { confirm } from '@/stores/confirm';

import { Button } from '../ui/button';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';

export function MessageMenu({ message, onClose }: { message: Message; onClose: () => void }) {
  const { t } = useTranslation();
  const own = useMe().id === message.senderId;

  async function copy() {
    await setStringAsync(message.text);
    showSuccess(t('chat.menu.copied'));
    onClose();
  }

  async function remove() {
    const question = { title: t('chat.menu.question'), message: t('chat.menu.forEveryone') };
    if (!(await confirm({ ...question, action: t('common.delete'), destructive: true }))) return;
    await deleteMessage(message);
    onClose();
  }

  return (
    <Sheet title={formatDateTime(message.createdAt)} onClose={onClose}>
      {!!message.text && (
        <Text kind="small" ink="muted" numberOfLines={3}>
          {message.text}
        </Text>
      )}
      {!!message.text && (
        <Button kind="secondary" icon={IconCopy} label={t('chat.menu.copy')} onPress={copy} />
      )}
      {own && <Button kind="danger" icon={IconTrash} label={t('chat.menu.delete')} onPress={remove} />}
    </Sheet>
  );
}
